const {
  chooseOption,
  clickButton,
  clickTab,
  openApp,
  swipeLeft,
} = require('./pageActions');

async function openTab(page, tabName, parameters) {
  await openApp(page, parameters);
  await clickTab(page, tabName);
}

/** Opens `tabName`, then presses each of `buttonNames`. */
const createOpener =
  (tabName, buttonNames = [], stateParameters = {}) =>
  async (page, parameters) => {
    await openTab(page, tabName, { ...stateParameters, ...parameters });
    for (const name of buttonNames) {
      await clickButton(page, name);
    }
  };

const createStartupOpener = stateParameters => async (page, parameters) => {
  await openApp(page, { ...stateParameters, ...parameters });
  await page.getByRole('heading').waitFor();
};

const SAMPLE = { sample: 'months' };
const OPEN_OPTIONS = ['Pray the Rosary', 'Options'];

/** Maps each screen, dialog, banner and empty state to `open(page, parameters)`. */
const SCREEN_STATES = {
  home: createOpener('Home', [], SAMPLE),
  'home-resume': createOpener('Home', [...OPEN_OPTIONS, 'Decade 3', 'Close']),
  'home-recovered': createOpener('Home', [], { sample: 'corrupt' }),
  rosary: createOpener('Rosary'),
  'rosary-discard': createOpener('Rosary', [
    'Joyful Mysteries',
    'Close',
    'Glorious Mysteries',
  ]),
  guide: createOpener('Rosary', ['How to pray the Rosary']),
  'player-opening': createOpener('Home', ['Pray the Rosary']),
  'player-announcement': createOpener('Home', [...OPEN_OPTIONS, 'Decade 2']),
  'player-hail-mary': createOpener('Home', [
    ...OPEN_OPTIONS,
    'Decade 2',
    ...Array(6).fill('Next'),
  ]),
  'player-options': createOpener('Home', OPEN_OPTIONS),
  'player-eyes-closed': createOpener('Home', [...OPEN_OPTIONS, 'Eyes closed']),
  async 'player-hands-free'(page, parameters) {
    await SCREEN_STATES['player-options'](page, parameters);
    await page.getByRole('switch', { name: 'Hands-free' }).click();
    await clickButton(page, 'Decade 1');
  },
  async 'player-discard'(page, parameters) {
    await SCREEN_STATES['player-opening'](page, parameters);
    await chooseOption(page, 'Discard this Rosary');
    await page.getByText('Discard this Rosary?').waitFor();
  },
  'player-save-error': createOpener(
    'Home',
    ['Pray the Rosary', 'Next', 'Next'],
    { writes: 'flaky' },
  ),
  completion: createOpener(
    'Home',
    [...OPEN_OPTIONS, 'Closing', 'Next', 'Next', 'Next'],
    SAMPLE,
  ),
  prayers: createOpener('Prayers'),
  async 'prayers-no-match'(page, parameters) {
    await openTab(page, 'Prayers', parameters);
    await page.getByRole('textbox').fill('xyzzy');
  },
  'prayer-detail': createOpener('Prayers', ['Come, Holy Spirit']),
  'prayer-detail-prayed': createOpener('Prayers', [
    'Grace Before and After Meals',
    'Mark as prayed',
  ]),
  journey: createOpener('Journey', [], SAMPLE),
  'journey-empty': createOpener('Journey'),
  async 'journey-delete'(page, parameters) {
    await SCREEN_STATES.journey(page, parameters);
    await swipeLeft(page, page.getByTestId('history-row').first());
    await page.getByRole('dialog').waitFor();
  },
  settings: createOpener('Home', ['Settings']),
  'settings-text-size': createOpener('Home', [
    'Settings',
    'Text size, Standard',
  ]),
  'settings-time': createOpener('Home', ['Settings', 'Reminder time, 8:00 AM']),
  'settings-reset': createOpener('Home', ['Settings', 'Reset journey']),
  async 'settings-permission-denied'(page, parameters) {
    await SCREEN_STATES.settings(page, { permission: 'denied', ...parameters });
    await page.getByRole('switch', { name: 'Daily reminder' }).click();
  },
  about: createOpener('Home', ['Settings', 'Rosa Aurea']),
  'startup-read-failed': createStartupOpener({ reads: 'fail' }),
  'startup-slow-read': createStartupOpener({ reads: 'slow' }),
  'startup-newer-format': createStartupOpener({ sample: 'newer-format' }),
};

/** Opens the state `name` and waits for its entry animation to end. */
async function openScreenState(page, name, parameters) {
  await SCREEN_STATES[name](page, parameters);
  await page.waitForTimeout(1000);
}

module.exports = {
  openScreenState,
  SCREEN_STATE_NAMES: Object.keys(SCREEN_STATES),
};
