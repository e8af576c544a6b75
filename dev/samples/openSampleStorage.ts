import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { LocalDate } from '../../libs/common/types';
import {
  EMPTY_HEAD,
  FORMAT_VERSION,
  getPageKey,
  HEAD_KEY,
  MAX_PAGE_RECORDS,
} from '../../libs/storage/format';
import {
  createRowStore,
  type KeyValueStorage,
} from '../../libs/storage/rowStore';
import { buildSampleRecords, type SampleName } from './samples';

/** Opens a database separate from the preview's own, and seeds it on first use. */
export async function openSampleStorage(
  name: SampleName,
  today: LocalDate,
): Promise<KeyValueStorage> {
  const storage = createAsyncStorage(`rosa-aurea-sample-${name}-${today}`);
  if ((await storage.getItem(HEAD_KEY)) !== null) {
    return storage;
  }
  const rowStore = createRowStore(storage);
  const records = buildSampleRecords(name, today);
  for (let pageIndex = 0; records.length > 0; pageIndex++) {
    await rowStore.writeRow(getPageKey(pageIndex), {
      records: records.splice(0, MAX_PAGE_RECORDS),
    });
  }
  if (name === 'corrupt') {
    await storage.setItem(getPageKey(0), '{"records":[');
  }
  const formatVersion = FORMAT_VERSION + (name === 'newer-format' ? 1 : 0);
  await rowStore.writeRow(HEAD_KEY, { ...EMPTY_HEAD, formatVersion });
  return storage;
}
