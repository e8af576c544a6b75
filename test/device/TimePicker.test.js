import { setUpPlatform } from './support/platform';

const INITIAL_TIME = { hour: 8, minute: 5 };
const INITIAL_TIMESTAMP = Date.parse('2020-01-01T08:05Z');
const SELECTED_TIME = { hour: 21, minute: 30 };
const SELECTED_TIMESTAMP = Date.parse('2020-01-01T21:30Z');

let nativeModule;
let onConfirm;
let onError;
let screen;
let testingLibrary;

function renderPicker(platform) {
  nativeModule = setUpPlatform(platform).RNCTimePicker;
  testingLibrary = require('@testing-library/react-native/pure');
  const { createElement } = require('react');
  const { Button } = require('../../libs/components');
  const { TimePicker } = require('../../libs/device/TimePicker');
  onConfirm = jest.fn();
  onError = jest.fn();
  // JSX would bind to the React instance that setUpPlatform discards.
  screen = testingLibrary.render(
    createElement(TimePicker, {
      time: INITIAL_TIME,
      onConfirm,
      onError,
      renderTrigger: onPress =>
        createElement(Button, { label: 'Time', onPress }),
    }),
  );
}

async function pressButton(name) {
  await testingLibrary.fireEventAsync.press(
    screen.getByRole('button', { name }),
  );
}

afterEach(() => testingLibrary.cleanup());

describe('on android', () => {
  beforeEach(() => renderPicker('android'));

  test('does not open the dialog on render', () => {
    expect(nativeModule.open).not.toHaveBeenCalled();
  });

  test('opens the dialog at the given time in UTC', async () => {
    await pressButton('Time');

    expect(nativeModule.open.mock.calls).toMatchObject([
      [{ value: INITIAL_TIMESTAMP, timeZoneName: 'UTC' }],
    ]);
  });

  test('confirms the selected time once', async () => {
    nativeModule.open.mockResolvedValue({
      action: 'timeSetAction',
      timestamp: SELECTED_TIMESTAMP,
      utcOffset: 0,
    });

    await pressButton('Time');

    expect(onConfirm.mock.calls).toEqual([[SELECTED_TIME]]);
  });

  test('confirms nothing on dismissal', async () => {
    nativeModule.open.mockResolvedValue({ action: 'dismissedAction' });

    await pressButton('Time');

    expect(onConfirm).not.toHaveBeenCalled();
  });

  test('calls onError if the dialog cannot open', async () => {
    nativeModule.open.mockRejectedValue(new Error('E_NO_ACTIVITY'));

    await pressButton('Time');

    expect(onError).toHaveBeenCalledTimes(1);
  });
});

describe('on ios', () => {
  const querySpinner = () => screen.queryByTestId('time-spinner');

  function changeSpinner(timestamp) {
    testingLibrary.fireEvent(querySpinner(), 'change', {
      nativeEvent: { timestamp, utcOffset: 0 },
    });
  }

  beforeEach(async () => {
    renderPicker('ios');
    await pressButton('Time');
  });

  test('shows a dark spinner at the given time in UTC', () => {
    expect(querySpinner().props).toMatchObject({
      date: INITIAL_TIMESTAMP,
      displayIOS: 'spinner',
      mode: 'time',
      themeVariant: 'dark',
      timeZoneName: 'UTC',
    });
  });

  test('Done confirms only the last value', async () => {
    changeSpinner(Date.parse('2020-01-01T21:05Z'));
    changeSpinner(SELECTED_TIMESTAMP);

    await pressButton('Done');

    expect(onConfirm.mock.calls).toEqual([[SELECTED_TIME]]);
  });

  test('Dismiss confirms nothing', async () => {
    changeSpinner(SELECTED_TIMESTAMP);

    await pressButton('Dismiss');

    expect(onConfirm).not.toHaveBeenCalled();
  });

  test.each(['Done', 'Dismiss'])('%s closes the sheet', async buttonName => {
    await pressButton(buttonName);

    expect(querySpinner()).toBeNull();
  });

  test('reopens without the dismissed draft', async () => {
    changeSpinner(SELECTED_TIMESTAMP);
    await pressButton('Dismiss');

    await pressButton('Time');

    expect(querySpinner().props.date).toBe(INITIAL_TIMESTAMP);
  });
});
