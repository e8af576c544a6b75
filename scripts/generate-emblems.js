/**
 * Writes the emblem paths that the app uses. Importing the icon set directly
 * would put all of its icons in the Metro bundle.
 */
const fs = require('node:fs');
const path = require('node:path');
const { icons } = require('@iconify-json/game-icons/icons.json');

const OUTPUT_FILE = path.join(
  __dirname,
  '../libs/components/Emblem/emblemPaths.json',
);
const LATIN_CROSS_PATH = 'M226 16h60v120h120v60H286v300h-60V196H106v-60h120z';

const ICON_NAMES_BY_MYSTERY_ID = {
  annunciation: 'fleur-de-lys',
  visitation: 'shut-rose',
  nativity: 'polar-star',
  presentation: 'candle-light',
  finding: 'scroll-unfurled',
  agony: 'olive',
  scourging: 'ionic-column',
  crowning: 'crown-of-thorns',
  carrying: 'crucifix',
  resurrection: 'sunrise',
  ascension: 'sunbeams',
  pentecost: 'dove',
  assumption: 'rose',
  coronation: 'queen-crown',
  baptism: 'scallop',
  cana: 'amphora',
  kingdom: 'wheat',
  transfiguration: 'sun',
  eucharist: 'jeweled-chalice',
};

const emblemPaths = { crucifixion: LATIN_CROSS_PATH };
for (const [mysteryId, iconName] of Object.entries(ICON_NAMES_BY_MYSTERY_ID)) {
  const matches = [...icons[iconName].body.matchAll(/ d="([^"]+)"/g)];
  if (matches.length !== 1) {
    throw new Error(
      `Icon "${iconName}" has ${matches.length} paths; expected 1.`,
    );
  }
  emblemPaths[mysteryId] = matches[0][1];
}
fs.writeFileSync(OUTPUT_FILE, `${JSON.stringify(emblemPaths, null, 2)}\n`);
