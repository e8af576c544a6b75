import { createUuid } from '../core/uuid';
import { decodeHead, decodePage } from './decoding';
import {
  EMPTY_HEAD,
  FORMAT_VERSION,
  getBackupKey,
  getPageKey,
  HEAD_KEY,
  listPageIndexes,
  type Page,
  type Snapshot,
} from './format';
import type { RowStore } from './rowStore';
import type { UnknownObject } from './validation';

type LoadResult =
  | { status: 'opened' | 'recovered'; snapshot: Snapshot }
  | { status: 'newer-format' };

function hasNewerFormat({ formatVersion }: UnknownObject): boolean {
  return typeof formatVersion === 'number' && formatVersion > FORMAT_VERSION;
}

/**
 * Reads every row before it writes any. A corrupt row is copied to a backup key
 * and then replaced with its valid part, so it is reported only once.
 */
export async function loadSnapshot(rowStore: RowStore): Promise<LoadResult> {
  const keys = await rowStore.listKeys();
  const headRow = keys.includes(HEAD_KEY)
    ? await rowStore.readRow(HEAD_KEY)
    : { ...EMPTY_HEAD };
  const { value: head, isCorrupt: isHeadCorrupt } = decodeHead(headRow);
  const pageIndexes = listPageIndexes(keys).filter(
    index => index >= head.firstPageIndex,
  );
  const pageRows = await Promise.all(
    pageIndexes.map(index => rowStore.readRow(getPageKey(index))),
  );
  if ([headRow, ...pageRows].some(hasNewerFormat)) {
    return { status: 'newer-format' };
  }

  const repairedRows = new Map<string, object>();
  if (isHeadCorrupt) {
    repairedRows.set(HEAD_KEY, head);
  }
  const pages: Page[] = [];
  for (const [rowIndex, index] of pageIndexes.entries()) {
    const { value: records, isCorrupt } = decodePage(pageRows[rowIndex]);
    pages.push({ index, records });
    if (isCorrupt) {
      repairedRows.set(getPageKey(index), { records });
    }
  }

  for (const [key, fields] of repairedRows) {
    await rowStore.copyRow(
      key,
      getBackupKey(head.firstPageIndex, createUuid()),
    );
    await rowStore.writeRow(key, fields);
  }
  await rowStore.purgeObsoleteRows(head.firstPageIndex);

  const status = repairedRows.size > 0 ? 'recovered' : 'opened';
  return { status, snapshot: { head, pages } };
}
