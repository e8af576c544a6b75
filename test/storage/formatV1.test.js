import { createRepositories } from '../../libs/storage/createRepositories';
import { formatSessionPosition } from '../../libs/core/stepLabels';
import storedRows from '../fixtures/storage-v1.json';
import { createMemoryStorage } from '../support/memoryStorage';
import { openRepositories, readAllData } from '../support/repositoryHelpers';

// The fixture is what released versions stored. Never edit it; add a migration.

const readFixture = async () =>
  readAllData(await openRepositories(createMemoryStorage(storedRows)));

test('opens without recovery', async () => {
  expect(
    await createRepositories(createMemoryStorage(storedRows)).openStorage(),
  ).toBe('opened');
});

test('keeps every setting', async () => {
  expect((await readFixture()).settings).toEqual({
    includeFatima: true,
    haptics: false,
    beadScripture: false,
    textSize: 'large',
    pace: 'slow',
    reminderEnabled: true,
    reminderHour: 21,
    reminderMinute: 30,
    notificationId: '5b0c7c1e-2f55-4d0b-9c43-7a1d6e0f8a90',
  });
});

test('resumes on the same bead', async () => {
  expect(formatSessionPosition((await readFixture()).inProgress)).toBe(
    'Sorrowful Mysteries · Decade 3, Hail Mary 6',
  );
});

test('lists each completed session once, without those from before a reset', async () => {
  expect((await readFixture()).completed).toMatchObject([
    { setId: 'luminous', localDate: '2027-01-07', durationMs: 1260000 },
    { setId: 'joyful', localDate: '2027-01-04', durationMs: 1140000 },
  ]);
});

test('keeps the prayer logs', async () => {
  expect((await readFixture()).logs).toMatchObject([
    { prayerId: 'memorare', localDate: '2027-01-05' },
  ]);
});
