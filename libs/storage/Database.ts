import {
  getPageKey,
  HEAD_KEY,
  MAX_PAGE_RECORDS,
  type Head,
  type HistoryRecord,
  type Page,
  type Snapshot,
} from './format';
import type { RowStore } from './rowStore';

function hasRecord(page: Page, id: string): boolean {
  return page.records.some(record => record.id === id);
}

/**
 * The stored rows and their cached copy. The cache changes only after a write
 * succeeds, and the stored history is valid between any two writes. Callers
 * must not overlap calls.
 */
export class Database {
  private readonly rowStore: RowStore;
  private head: Head;
  private pages: Page[];

  constructor(rowStore: RowStore, snapshot: Snapshot) {
    this.rowStore = rowStore;
    this.head = snapshot.head;
    this.pages = snapshot.pages;
  }

  getHead(): Head {
    return this.head;
  }

  /** Returns every record once, newest first. */
  listRecords(): HistoryRecord[] {
    const records = this.pages.flatMap(page => page.records);
    const unpagedRecord = this.getUnpagedRecord();
    if (unpagedRecord) {
      records.push(unpagedRecord);
    }
    return records.reverse();
  }

  async updateHead(changes: Partial<Head>): Promise<void> {
    const head = { ...this.head, ...changes };
    await this.rowStore.writeRow(HEAD_KEY, head);
    this.head = head;
  }

  /** Commits `record` and `headChanges` in a single write. */
  async appendRecord(
    record: HistoryRecord,
    headChanges: Partial<Head> = {},
  ): Promise<void> {
    const unpagedRecord = this.getUnpagedRecord();
    if (unpagedRecord) {
      await this.appendToLastPage(unpagedRecord);
    }
    await this.updateHead({ ...headChanges, latestRecord: record });
  }

  async deleteRecord(id: string): Promise<void> {
    const page = this.pages.find(candidate => hasRecord(candidate, id));
    if (page) {
      const records = page.records.filter(record => record.id !== id);
      await this.writePage({ index: page.index, records });
    }
    if (this.head.latestRecord?.id === id) {
      await this.updateHead({ latestRecord: null });
    }
  }

  async clearHistory(): Promise<void> {
    const firstPageIndex = this.getLastPage().index + 1;
    await this.updateHead({
      session: null,
      latestRecord: null,
      firstPageIndex,
    });
    this.pages = [];
    await this.rowStore.purgeObsoleteRows(firstPageIndex);
  }

  private getLastPage(): Page {
    return (
      this.pages.at(-1) ?? { index: this.head.firstPageIndex, records: [] }
    );
  }

  /** Returns `latestRecord` unless an interrupted append already copied it. */
  private getUnpagedRecord(): HistoryRecord | null {
    const { latestRecord } = this.head;
    return latestRecord && !hasRecord(this.getLastPage(), latestRecord.id)
      ? latestRecord
      : null;
  }

  private appendToLastPage(record: HistoryRecord): Promise<void> {
    const { index, records } = this.getLastPage();
    return this.writePage(
      records.length < MAX_PAGE_RECORDS
        ? { index, records: [...records, record] }
        : { index: index + 1, records: [record] },
    );
  }

  private async writePage({ index, records }: Page): Promise<void> {
    await this.rowStore.writeRow(getPageKey(index), { records });
    const cachedPage = this.pages.find(page => page.index === index);
    if (cachedPage) {
      cachedPage.records = records;
    } else {
      this.pages.push({ index, records });
    }
  }
}
