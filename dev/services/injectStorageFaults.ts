import type { KeyValueStorage } from '../../libs/storage/rowStore';
import type { PreviewOptions } from './previewOptions';

const FLAKY_WRITE_INTERVAL = 3;
const SLOW_READ_MS = 6000;

export function injectStorageFaults(
  storage: KeyValueStorage,
  { reads, writes }: PreviewOptions,
): KeyValueStorage {
  let writeCount = 0;
  return {
    getItem: key => storage.getItem(key),
    removeItem: key => storage.removeItem(key),
    async getAllKeys() {
      if (reads === 'fail') {
        throw new Error('Injected read failure (reads=fail).');
      }
      if (reads === 'slow') {
        await new Promise(resolve => setTimeout(resolve, SLOW_READ_MS));
      }
      return storage.getAllKeys();
    },
    async setItem(key, value) {
      writeCount++;
      if (
        writes === 'fail' ||
        (writes === 'flaky' && writeCount % FLAKY_WRITE_INTERVAL === 0)
      ) {
        throw new Error(`Injected write failure (writes=${writes}).`);
      }
      return storage.setItem(key, value);
    },
  };
}
