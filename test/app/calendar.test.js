import { screen } from '@testing-library/react-native';
import { getMysterySet, VERSES } from '../../libs/common/content';
import calendarCases from '../fixtures/calendar-cases.json';
import {
  launchApp,
  prayWholeRosary,
  pressTab,
  setAppState,
} from '../support/appDriver';

/** Changes the process time zone and the clock while the app is in the background. */
async function moveClockTo({ instant, zone }) {
  await setAppState('background');
  global.setTimeZone(zone);
  jest.setSystemTime(new Date(instant));
  await setAppState('active');
}

test.each(calendarCases)(
  '$name',
  async ({ prayedAt, now, expect: expected }) => {
    await launchApp();
    for (const moment of prayedAt) {
      await moveClockTo(moment);
      await prayWholeRosary();
    }
    await moveClockTo(now);

    expect(screen.getByTestId('todays-set')).toHaveTextContent(
      getMysterySet(expected.todaysSet).name,
    );
    expect(screen.getByTestId('verse-reference')).toHaveTextContent(
      VERSES[expected.verseIndex].reference,
    );
    await pressTab('Journey');
    expect(screen.getByTestId('current-streak')).toHaveTextContent(
      String(expected.current),
    );
    expect(screen.getByTestId('longest-streak')).toHaveTextContent(
      String(expected.longest),
    );
  },
);
