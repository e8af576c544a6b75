import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { Clock, Services } from '../../libs/common/ports';
import { clock as deviceClock } from '../../libs/device/clock';
import { createRepositories } from '../../libs/storage/createRepositories';
import { openSampleStorage } from '../samples/openSampleStorage';
import { createPreviewReminders } from './createPreviewReminders';
import { injectStorageFaults } from './injectStorageFaults';
import { parsePreviewOptions } from './previewOptions';
import { PreviewTimePicker } from './PreviewTimePicker';

const doNothing = () => {};

export async function createPreviewServices(
  parameters: URLSearchParams,
): Promise<Services> {
  const options = parsePreviewOptions(parameters);
  const offsetMs = options.date ? options.date.getTime() - Date.now() : 0;
  const clock: Clock = {
    ...deviceClock,
    getTimestamp: () => Date.now() + offsetMs,
  };
  const storage = options.sample
    ? await openSampleStorage(
        options.sample,
        clock.getLocalDate(clock.getTimestamp()),
      )
    : createAsyncStorage('rosa-aurea');
  return {
    repositories: createRepositories(injectStorageFaults(storage, options)),
    reminders: createPreviewReminders(options.permission),
    haptics: {
      light: doNothing,
      playDecadeEnd: doNothing,
      playDecadeStart: doNothing,
    },
    clock,
    setKeepAwake: doNothing,
    hideSplash: doNothing,
    useFontScale: () => options.fontScale,
    TimePicker: PreviewTimePicker,
  };
}
