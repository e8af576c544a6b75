import { screen } from '@testing-library/react-native';
import { MYSTERY_SETS } from '../../libs/common/content';
import {
  getButton,
  getPositionLabel,
  launchApp,
  launchWithData,
  pressButton,
  pressTab,
  STEP_INDEXES,
} from '../support/appDriver';
import { buildSession } from '../support/records';

async function chooseSetDuringSession(session) {
  const services = await launchWithData({ sessions: [session] });
  await pressTab('Rosary');
  await pressButton('Joyful Mysteries');
  return services;
}

test('marks only today’s set', async () => {
  await launchApp();
  await pressTab('Rosary');
  expect(getButton(/, today$/)).toHaveAccessibleName(
    'Luminous Mysteries, today',
  );
});

test.each(MYSTERY_SETS)(
  'the $shortName card starts its set',
  async ({ name, shortName }) => {
    await launchApp();
    await pressTab('Rosary');
    await pressButton(new RegExp(`^${name}`));
    await pressButton('Next', STEP_INDEXES.firstAnnouncement);
    expect(screen.getByTestId('step-title')).toHaveTextContent(
      `The First ${shortName} Mystery`,
    );
  },
);

test('Cancel keeps the session in progress', async () => {
  const session = buildSession({ stepIndex: 40 });
  const { repositories } = await chooseSetDuringSession(session);
  await pressButton('Cancel');
  expect(await repositories.sessions.getInProgress()).toEqual(session);
});

test('Keep praying resumes the session in progress', async () => {
  await chooseSetDuringSession(buildSession({ stepIndex: 40 }));
  await pressButton('Keep praying');
  expect(getPositionLabel()).toBe('Decade 3 of 5, Hail Mary 6 of 10');
});

test('the guide shows all 20 meditations', async () => {
  await launchApp();
  await pressTab('Rosary');
  await pressButton('How to pray the Rosary');
  for (const { meditation } of MYSTERY_SETS.flatMap(set => set.mysteries)) {
    expect(screen.getByText(meditation)).toBeOnTheScreen();
  }
});
