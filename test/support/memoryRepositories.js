import { DEFAULT_SETTINGS } from '../../libs/common/constants';

export function createMemoryRepositories({
  sessions = [],
  logs = [],
  settings = {},
} = {}) {
  let data = { sessions, logs, settings: { ...DEFAULT_SETTINGS, ...settings } };
  let shouldFailNextWrite = false;

  async function writeData(changes) {
    if (shouldFailNextWrite) {
      shouldFailNextWrite = false;
      throw new Error('Injected write failure.');
    }
    data = { ...data, ...changes };
  }

  const isInProgress = session => session.state === 'in_progress';
  const omitById = (records, id) => records.filter(record => record.id !== id);

  function saveSession(session) {
    const otherSessions = omitById(data.sessions, session.id).map(other =>
      isInProgress(session) && isInProgress(other)
        ? { ...other, state: 'abandoned' }
        : other,
    );
    return writeData({ sessions: [session, ...otherSessions] });
  }

  return {
    openStorage: async () => 'opened',
    sessions: {
      saveSession,
      getInProgress: async () => data.sessions.find(isInProgress) ?? null,
      listCompleted: async () =>
        data.sessions.filter(session => session.state === 'completed'),
      deleteSession: id => writeData({ sessions: omitById(data.sessions, id) }),
      resetAll: () => writeData({ sessions: [], logs: [] }),
    },
    prayerLogs: {
      logPrayer: log => writeData({ logs: [log, ...data.logs] }),
      listLogs: async () => data.logs,
      deleteLog: id => writeData({ logs: omitById(data.logs, id) }),
    },
    settings: {
      getSettings: async () => data.settings,
      setSettings: newSettings => writeData({ settings: newSettings }),
    },
    failNextWrite() {
      shouldFailNextWrite = true;
    },
  };
}
