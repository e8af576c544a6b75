import { DEFAULT_SETTINGS } from '../../libs/common/constants';
import { createMemoryRepositories } from '../support/memoryRepositories';
import {
  createMemoryStorage,
  silenceConsoleErrors,
  throwStorageError,
} from '../support/memoryStorage';
import {
  buildCompletedSession,
  buildCompletedSessions,
  buildLog,
  buildSession,
} from '../support/records';
import { openRepositories, readAllData } from '../support/repositoryHelpers';

async function createRealRepositories() {
  const storage = createMemoryStorage();
  storage.beforeWrite = jest.fn();
  return {
    ...(await openRepositories(storage)),
    failNextWrite: () =>
      storage.beforeWrite.mockImplementationOnce(throwStorageError),
  };
}

silenceConsoleErrors();

describe.each([
  ['real', createRealRepositories],
  ['in-memory', createMemoryRepositories],
])('%s repositories', (_, createSubject) => {
  const changedSettings = { ...DEFAULT_SETTINGS, includeFatima: true };
  let repositories, sessions, prayerLogs, settings;

  beforeEach(async () => {
    repositories = await createSubject();
    ({ sessions, prayerLogs, settings } = repositories);
  });

  test('start empty, with the default settings', async () => {
    expect(await readAllData(repositories)).toEqual({
      inProgress: null,
      completed: [],
      logs: [],
      settings: DEFAULT_SETTINGS,
    });
  });

  test('return the latest state of the session in progress', async () => {
    const session = buildSession();
    await sessions.saveSession(session);
    await sessions.saveSession({ ...session, stepIndex: 9 });
    expect(await sessions.getInProgress()).toEqual({
      ...session,
      stepIndex: 9,
    });
  });

  test('move a completed session to the history', async () => {
    const completed = buildCompletedSession();
    await sessions.saveSession(buildSession({ id: completed.id }));
    await sessions.saveSession(completed);
    expect(await readAllData(repositories)).toMatchObject({
      inProgress: null,
      completed: [completed],
    });
  });

  test('abandon the session in progress when another starts', async () => {
    const second = buildSession();
    await sessions.saveSession(buildSession());
    await sessions.saveSession(second);
    await sessions.saveSession({ ...second, state: 'abandoned' });
    expect(await readAllData(repositories)).toMatchObject({
      inProgress: null,
      completed: [],
    });
  });

  test('keep every one of several concurrent writes, newest first', async () => {
    const completed = buildCompletedSessions(5);
    await Promise.all(completed.map(session => sessions.saveSession(session)));
    expect(await sessions.listCompleted()).toEqual(completed.toReversed());
  });

  test.each([0, 1, 2])(
    'delete only session %i of three',
    async deletedIndex => {
      const completed = buildCompletedSessions(3);
      await Promise.all(
        completed.map(session => sessions.saveSession(session)),
      );
      await sessions.deleteSession(completed[deletedIndex].id);
      expect(await sessions.listCompleted()).toEqual(
        completed.toSpliced(deletedIndex, 1).toReversed(),
      );
    },
  );

  test('delete only the given log', async () => {
    const [first, second] = [buildLog(), buildLog()];
    await prayerLogs.logPrayer(first);
    await prayerLogs.logPrayer(second);
    await prayerLogs.deleteLog(first.id);
    expect(await prayerLogs.listLogs()).toEqual([second]);
  });

  describe('with data', () => {
    const completed = buildCompletedSession();
    const log = buildLog();

    beforeEach(async () => {
      await settings.setSettings(changedSettings);
      await sessions.saveSession(completed);
      await prayerLogs.logPrayer(log);
      await sessions.saveSession(buildSession());
    });

    test('keep only the settings after resetAll', async () => {
      await sessions.resetAll();
      expect(await readAllData(repositories)).toEqual({
        inProgress: null,
        completed: [],
        logs: [],
        settings: changedSettings,
      });
    });

    test.each([
      ['saveSession', () => sessions.saveSession(buildSession())],
      ['deleteSession', () => sessions.deleteSession(completed.id)],
      ['resetAll', () => sessions.resetAll()],
      ['logPrayer', () => prayerLogs.logPrayer(buildLog())],
      ['deleteLog', () => prayerLogs.deleteLog(log.id)],
      ['setSettings', () => settings.setSettings(DEFAULT_SETTINGS)],
    ])('reject and change nothing when %s fails', async (_name, runWrite) => {
      const dataBefore = await readAllData(repositories);
      repositories.failNextWrite();
      await expect(runWrite()).rejects.toThrow('Injected');
      expect(await readAllData(repositories)).toEqual(dataBefore);
    });
  });
});
