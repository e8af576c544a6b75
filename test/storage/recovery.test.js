import { DEFAULT_SETTINGS } from '../../libs/common/constants';
import { createRepositories } from '../../libs/storage/createRepositories';
import { MAX_PAGE_RECORDS } from '../../libs/storage/format';
import {
  createMemoryStorage,
  throwStorageError,
} from '../support/memoryStorage';
import {
  buildCompletedSession,
  buildCompletedSessions,
  buildSession,
  buildStoredRows,
} from '../support/records';
import { openRepositories, readAllData } from '../support/repositoryHelpers';

const SESSIONS = buildCompletedSessions(MAX_PAGE_RECORDS + 3);
const TWO_PAGE_ROWS = buildStoredRows(SESSIONS);
const CORRUPT_VALUES = ['{"records":[', '', 'null', '42', '[]', '{}'];

const listBackups = storage =>
  Object.keys(storage.rows)
    .filter(key => key.startsWith('backup:'))
    .map(key => storage.rows[key]);

describe.each([
  ['head', SESSIONS.length],
  ['page:0', 3],
])('a corrupt %s row', (key, expectedSessionCount) => {
  test.each(CORRUPT_VALUES)(
    'holding %j is backed up, and the rest opens',
    async value => {
      const storage = createMemoryStorage({ ...TWO_PAGE_ROWS, [key]: value });
      const repositories = createRepositories(storage);
      expect(await repositories.openStorage()).toBe('recovered');
      expect(listBackups(storage)).toEqual([value]);
      expect(await repositories.sessions.listCompleted()).toHaveLength(
        expectedSessionCount,
      );
    },
  );

  test('is not replaced if its backup fails', async () => {
    const rows = { ...TWO_PAGE_ROWS, [key]: '{' };
    const storage = createMemoryStorage(rows);
    storage.beforeWrite = jest.fn().mockImplementationOnce(throwStorageError);
    await expect(openRepositories(storage)).rejects.toThrow('Injected');
    expect(storage.rows).toEqual(rows);
  });
});

test.each([
  { setId: 'unknown' },
  { localDate: '2027-02-30' },
  { localDate: null },
  { durationMs: -1 },
])('a record with %j is dropped and its neighbor is kept', async fields => {
  const valid = buildCompletedSession();
  const rows = buildStoredRows([
    { ...buildCompletedSession(), ...fields },
    valid,
  ]);
  const repositories = await openRepositories(createMemoryStorage(rows));
  expect(await repositories.sessions.listCompleted()).toEqual([valid]);
});

test('invalid head fields get defaults and valid ones are kept', async () => {
  const latestRecord = buildCompletedSession();
  const rows = buildStoredRows([], {
    settings: { ...DEFAULT_SETTINGS, includeFatima: true, reminderHour: 24 },
    session: buildSession({ stepIndex: 75 }),
    latestRecord,
  });
  expect(
    await readAllData(await openRepositories(createMemoryStorage(rows))),
  ).toMatchObject({
    settings: { includeFatima: true, reminderHour: 8 },
    inProgress: null,
    completed: [latestRecord],
  });
});

test.each(['head', 'page:1'])(
  'a failed read of %s blocks all writes',
  async failingKey => {
    const storage = createMemoryStorage(TWO_PAGE_ROWS);
    storage.beforeRead = key => key === failingKey && throwStorageError();
    const repositories = createRepositories(storage);
    await expect(repositories.openStorage()).rejects.toThrow('Injected');
    await expect(repositories.sessions.resetAll()).rejects.toThrow(
      'openStorage',
    );
    expect(storage.rows).toEqual(TWO_PAGE_ROWS);
  },
);

test.each(['head', 'page:1'])(
  'a newer format in %s is refused and untouched',
  async key => {
    const rows = { ...TWO_PAGE_ROWS, [key]: '{"formatVersion":2}' };
    const storage = createMemoryStorage(rows);
    const repositories = createRepositories(storage);
    expect(await repositories.openStorage()).toBe('newer-format');
    await expect(repositories.sessions.resetAll()).rejects.toThrow(
      'openStorage',
    );
    expect(storage.rows).toEqual(rows);
  },
);

test('resetAll removes the pages and backups', async () => {
  const storage = createMemoryStorage({ ...TWO_PAGE_ROWS, 'page:0': '{' });
  await (await openRepositories(storage)).sessions.resetAll();
  expect(Object.keys(storage.rows)).toEqual(['head']);
});

test('pages left by an interrupted reset are removed at the next launch', async () => {
  const storage = createMemoryStorage(
    buildStoredRows(SESSIONS, { firstPageIndex: 2 }),
  );
  await openRepositories(storage);
  expect(Object.keys(storage.rows)).toEqual(['head']);
});
