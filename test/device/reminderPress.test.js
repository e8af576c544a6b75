import { createNotificationEmitter } from './support/notificationEvents';
import { PLATFORMS, setUpPlatform } from './support/platform';

describe.each(PLATFORMS)('on %s', platform => {
  let emitter;
  let listener;
  let unsubscribe;

  beforeEach(() => {
    setUpPlatform(platform);
    emitter = createNotificationEmitter();
    const adapter = require('../../libs/device/reminders');
    adapter.registerReminderBackgroundHandler();
    listener = jest.fn();
    unsubscribe = adapter.reminders.addPressListener(listener);
  });

  describe.each(['emitInForeground', 'emitInBackground'])('%s', methodName => {
    test('a press calls the listener once', async () => {
      await emitter[methodName]('PRESS');

      expect(listener).toHaveBeenCalledTimes(1);
    });

    test.each(['DELIVERED', 'DISMISSED'])('%s is ignored', async typeName => {
      await emitter[methodName](typeName);

      expect(listener).not.toHaveBeenCalled();
    });

    test('an unsubscribed listener is not called', async () => {
      unsubscribe();

      await emitter[methodName]('PRESS');

      expect(listener).not.toHaveBeenCalled();
    });
  });
});
