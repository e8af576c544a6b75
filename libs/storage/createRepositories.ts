import type { Repositories } from '../common/ports';
import type {
  CompletedSession,
  PrayerLog,
  RosarySession,
} from '../common/types';
import { abandonSession } from '../core/session';
import { createTaskQueue } from '../core/taskQueue';
import { Database } from './Database';
import type { HistoryRecord } from './format';
import { loadSnapshot } from './loadSnapshot';
import { createRowStore, type KeyValueStorage } from './rowStore';

const isCompleted = (record: HistoryRecord): record is CompletedSession =>
  'state' in record && record.state === 'completed';

const isLog = (record: HistoryRecord): record is PrayerLog =>
  'prayerId' in record;

function saveSession(
  database: Database,
  session: RosarySession,
): Promise<void> {
  const inProgress = database.getHead().session;
  const otherSession = inProgress?.id === session.id ? null : inProgress;
  if (session.state !== 'in_progress') {
    return database.appendRecord(session, { session: otherSession });
  }
  if (otherSession) {
    return database.appendRecord(abandonSession(otherSession), { session });
  }
  return database.updateHead({ session });
}

/** Does not access `storage` until `openStorage` is called. */
export function createRepositories(storage: KeyValueStorage): Repositories {
  const rowStore = createRowStore(storage);
  const enqueueTask = createTaskQueue();
  let openDatabase: Database | null = null;

  function runOperation<Result>(
    operation: (database: Database) => Result | Promise<Result>,
  ): Promise<Result> {
    return enqueueTask(async () => {
      if (!openDatabase) {
        throw new Error('openStorage() must succeed before a repository call.');
      }
      return operation(openDatabase);
    });
  }

  return {
    openStorage: () =>
      enqueueTask(async () => {
        openDatabase = null;
        const result = await loadSnapshot(rowStore);
        if (result.status !== 'newer-format') {
          openDatabase = new Database(rowStore, result.snapshot);
        }
        return result.status;
      }),
    sessions: {
      saveSession: session =>
        runOperation(database => saveSession(database, session)),
      getInProgress: () => runOperation(database => database.getHead().session),
      listCompleted: () =>
        runOperation(database => database.listRecords().filter(isCompleted)),
      deleteSession: id => runOperation(database => database.deleteRecord(id)),
      resetAll: () => runOperation(database => database.clearHistory()),
    },
    prayerLogs: {
      logPrayer: log => runOperation(database => database.appendRecord(log)),
      listLogs: () =>
        runOperation(database => database.listRecords().filter(isLog)),
      deleteLog: id => runOperation(database => database.deleteRecord(id)),
    },
    settings: {
      getSettings: () => runOperation(database => database.getHead().settings),
      setSettings: settings =>
        runOperation(database => database.updateHead({ settings })),
    },
  };
}
