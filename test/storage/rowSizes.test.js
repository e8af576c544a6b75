import { DEFAULT_SETTINGS } from '../../libs/common/constants';
import { createUuid } from '../../libs/core/uuid';
import { createMemoryStorage } from '../support/memoryStorage';
import {
  buildCompletedSession,
  buildCompletedSessions,
  buildSession,
  buildStoredRows,
} from '../support/records';
import { openRepositories } from '../support/repositoryHelpers';

test('a bead press makes one write under 1 KB with ten years of history', async () => {
  const session = buildSession({ setId: 'sorrowful' });
  const storage = createMemoryStorage(
    buildStoredRows(buildCompletedSessions(3653), {
      session,
      latestRecord: buildCompletedSession(),
      settings: { ...DEFAULT_SETTINGS, notificationId: createUuid() },
    }),
  );
  const { sessions } = await openRepositories(storage);
  storage.beforeWrite = jest.fn();
  await sessions.saveSession({
    ...session,
    stepIndex: 70,
    durationMs: 12345678,
  });
  expect(storage.beforeWrite).toHaveBeenCalledTimes(1);
  expect(Buffer.byteLength(storage.beforeWrite.mock.lastCall[1])).toBeLessThan(
    1000,
  );
});

test('no row exceeds 200 KB as the history grows', async () => {
  const storage = createMemoryStorage();
  const { sessions } = await openRepositories(storage);
  for (const session of buildCompletedSessions(1200)) {
    await sessions.saveSession(session);
  }
  expect(
    Math.max(...Object.values(storage.rows).map(row => row.length)),
  ).toBeLessThan(200000);
});

test('fifty years at four Rosaries a day open whole and in order', async () => {
  const stored = buildCompletedSessions(73052);
  const { sessions } = await openRepositories(
    createMemoryStorage(buildStoredRows(stored)),
  );
  const listedIds = (await sessions.listCompleted()).map(session => session.id);
  expect(listedIds).toEqual(stored.map(session => session.id).reverse());
});
