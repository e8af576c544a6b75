import fc from 'fast-check';
import { DEFAULT_SETTINGS } from '../../libs/common/constants';
import { MAX_PAGE_RECORDS } from '../../libs/storage/format';
import { createMemoryRepositories } from '../support/memoryRepositories';
import {
  createMemoryStorage,
  silenceConsoleErrors,
  throwStorageError,
} from '../support/memoryStorage';
import {
  buildCompletedSession,
  buildLog,
  buildSession,
  buildStoredRows,
} from '../support/records';
import { openRepositories, readAllData } from '../support/repositoryHelpers';

/** Abandoned sessions are never listed. They nearly fill the first page, so runs cross into the second. */
const INITIAL_ROWS = buildStoredRows(
  Array.from({ length: MAX_PAGE_RECORDS - 2 }, () =>
    buildSession({ state: 'abandoned' }),
  ),
);

const pickId = (records, value) =>
  records[value % records.length]?.id ?? 'unknown-id';

/** Each builder returns [repository, method, argument] for the current `data`. */
const CALL_BUILDERS = {
  start: () => ['sessions', 'saveSession', buildSession()],
  move: ({ inProgress }, value) => [
    'sessions',
    'saveSession',
    buildSession({ ...inProgress, stepIndex: value }),
  ],
  complete: ({ inProgress }) => [
    'sessions',
    'saveSession',
    buildCompletedSession(
      '2027-01-07',
      inProgress ? { id: inProgress.id } : {},
    ),
  ],
  discard: ({ inProgress }) => [
    'sessions',
    'saveSession',
    buildSession({ ...inProgress, state: 'abandoned' }),
  ],
  deleteSession: ({ completed }, value) => [
    'sessions',
    'deleteSession',
    pickId(completed, value),
  ],
  log: () => ['prayerLogs', 'logPrayer', buildLog()],
  deleteLog: ({ logs }, value) => [
    'prayerLogs',
    'deleteLog',
    pickId(logs, value),
  ],
  setSettings: (_, value) => [
    'settings',
    'setSettings',
    { ...DEFAULT_SETTINGS, reminderMinute: value },
  ],
  reset: () => ['sessions', 'resetAll'],
};

const commandsArbitrary = fc.array(
  fc.record({
    name: fc.constantFrom(
      ...Object.keys(CALL_BUILDERS),
      'complete',
      'complete',
      'log',
      'start',
    ),
    value: fc.nat(59),
  }),
  { minLength: 6, maxLength: 16 },
);

/**
 * Runs `commands` on the real repositories and on the in-memory model, and
 * compares them after each one. Write number `faultIndex` fails. If `isKill`,
 * the command's later writes fail too, and the storage is reopened. A rejected
 * command is not applied to the model. Returns the number of writes attempted.
 */
async function runAgainstModel(commands, { faultIndex, isKill }) {
  const model = createMemoryRepositories();
  const storage = createMemoryStorage(INITIAL_ROWS);
  let repositories = await openRepositories(storage);
  let writeCount = 0;
  let isKilled = false;
  storage.beforeWrite = () => {
    if (writeCount++ === faultIndex || isKilled) {
      isKilled = isKill;
      throwStorageError();
    }
  };

  for (const { name, value } of commands) {
    const [repository, method, argument] = CALL_BUILDERS[name](
      await readAllData(model),
      value,
    );
    const [{ status, reason }] = await Promise.allSettled([
      repositories[repository][method](argument),
    ]);
    if (status === 'fulfilled') {
      await model[repository][method](argument);
    } else {
      expect(reason.message).toBe('Injected storage failure.');
    }
    if (isKilled) {
      isKilled = false;
      repositories = await openRepositories(storage);
    }
    expect(await readAllData(repositories)).toEqual(await readAllData(model));
  }

  expect(await readAllData(await openRepositories(storage))).toEqual(
    await readAllData(model),
  );
  return writeCount;
}

silenceConsoleErrors();

test.each([
  ['failure', false],
  ['kill', true],
])('a %s at any write loses and duplicates nothing', async (_, isKill) => {
  await fc.assert(
    fc.asyncProperty(commandsArbitrary, async commands => {
      const writeCount = await runAgainstModel(commands, {
        faultIndex: -1,
        isKill,
      });
      for (let faultIndex = 0; faultIndex < writeCount; faultIndex++) {
        await runAgainstModel(commands, { faultIndex, isKill });
      }
    }),
    { seed: 20270108, numRuns: 50 },
  );
});
