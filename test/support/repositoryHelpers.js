import { createRepositories } from '../../libs/storage/createRepositories';

export async function openRepositories(storage) {
  const repositories = createRepositories(storage);
  await repositories.openStorage();
  return repositories;
}

export async function readAllData({ sessions, prayerLogs, settings }) {
  return {
    inProgress: await sessions.getInProgress(),
    completed: await sessions.listCompleted(),
    logs: await prayerLogs.listLogs(),
    settings: await settings.getSettings(),
  };
}
