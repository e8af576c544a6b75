import { getMysterySet, getPrayer } from '../common/content';
import type { Mystery, Quotation, RosarySession, SetId } from '../common/types';
import {
  CRUCIFIX_NODE_INDEX,
  DECADE_COUNT,
  getDecadeNodeIndex,
  HAIL_MARYS_PER_DECADE,
  MEDAL_NODE_INDEX,
} from './beads';
import { memoizeByKey } from './memoize';

export const OPENING_DECADE = 0;
export const CLOSING_DECADE = DECADE_COUNT + 1;

const ORDINALS = ['First', 'Second', 'Third', 'Fourth', 'Fifth'];
const OPENING_VIRTUES = ['faith', 'hope', 'charity'];
const CLOSING_PRAYER_IDS = [
  'hail-holy-queen',
  'concluding-prayer',
  'sign-of-the-cross',
];

interface StepPosition {
  /** 0 for the opening, 1 to 5, or 6 for the closing. */
  decade: number;
  nodeIndex: number;
  /** The Hail Marys reached in this decade. In the closing, the prayers reached. */
  count: number;
  countTotal: number;
}

export interface Step extends StepPosition {
  kind: 'announcement' | 'hailMary' | 'prayer';
  title: string;
  /** The prayer, or the meditation of an announcement. */
  text: string;
  mystery?: Mystery;
  verse?: Quotation;
  intention?: string;
}

function buildPrayerStep(prayerId: string, position: StepPosition): Step {
  const { title, text } = getPrayer(prayerId);
  const kind = prayerId === 'hail-mary' ? 'hailMary' : 'prayer';
  return { ...position, kind, title, text };
}

function buildOpeningSteps(): Step[] {
  const countTotal = OPENING_VIRTUES.length;
  const getPosition = (nodeOffset: number, count: number): StepPosition => ({
    decade: OPENING_DECADE,
    nodeIndex: CRUCIFIX_NODE_INDEX + nodeOffset,
    count,
    countTotal,
  });
  return [
    buildPrayerStep('sign-of-the-cross', getPosition(0, 0)),
    buildPrayerStep('apostles-creed', getPosition(0, 0)),
    buildPrayerStep('our-father', getPosition(1, 0)),
    ...OPENING_VIRTUES.map((virtue, index) => ({
      ...buildPrayerStep('hail-mary', getPosition(2 + index, index + 1)),
      intention: `For an increase of ${virtue}`,
    })),
    buildPrayerStep('glory-be', getPosition(2 + countTotal, countTotal)),
  ];
}

/** Returns, for example, "The Third Joyful Mystery". */
export function formatMysteryOrdinal({ order, setId }: Mystery): string {
  return `The ${ORDINALS[order - 1]} ${getMysterySet(setId).shortName} Mystery`;
}

function buildDecadeSteps(mystery: Mystery, includeFatima: boolean): Step[] {
  const countTotal = HAIL_MARYS_PER_DECADE;
  const getPosition = (nodeOffset: number, count: number): StepPosition => ({
    decade: mystery.order,
    nodeIndex: getDecadeNodeIndex(mystery.order) + nodeOffset,
    count,
    countTotal,
  });
  const precedingGap = getPosition(-1, 0);
  const followingGap = getPosition(countTotal + 1, countTotal);
  const steps: Step[] = [
    {
      ...precedingGap,
      kind: 'announcement',
      title: formatMysteryOrdinal(mystery),
      text: mystery.meditation,
    },
    buildPrayerStep('our-father', getPosition(0, 0)),
    ...mystery.verses.map((verse, index) => ({
      ...buildPrayerStep('hail-mary', getPosition(index + 1, index + 1)),
      verse,
    })),
    buildPrayerStep('glory-be', followingGap),
    ...(includeFatima ? [buildPrayerStep('fatima-prayer', followingGap)] : []),
  ];
  return steps.map(step => ({ ...step, mystery }));
}

function buildClosingSteps(): Step[] {
  return CLOSING_PRAYER_IDS.map((prayerId, index) =>
    buildPrayerStep(prayerId, {
      decade: CLOSING_DECADE,
      nodeIndex: MEDAL_NODE_INDEX,
      count: index + 1,
      countTotal: CLOSING_PRAYER_IDS.length,
    }),
  );
}

function buildSteps(setId: SetId, includeFatima: boolean): readonly Step[] {
  return [
    ...buildOpeningSteps(),
    ...getMysterySet(setId).mysteries.flatMap(mystery =>
      buildDecadeSteps(mystery, includeFatima),
    ),
    ...buildClosingSteps(),
  ];
}

const getStepLists = memoizeByKey((setId: SetId) => ({
  withFatima: buildSteps(setId, true),
  withoutFatima: buildSteps(setId, false),
}));

/** Returns the same array for the same `setId` and `includeFatima`. */
export function getSteps({
  setId,
  includeFatima,
}: Pick<RosarySession, 'setId' | 'includeFatima'>): readonly Step[] {
  const stepLists = getStepLists(setId);
  return includeFatima ? stepLists.withFatima : stepLists.withoutFatima;
}

export function getCurrentStep(session: RosarySession): Step {
  return getSteps(session)[session.stepIndex];
}
