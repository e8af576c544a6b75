import { sizes, spacing } from '../../../libs/styles';

/** Which text comes first in a decade. The rest follows the prayer. */
type TextOrder = 'meditation-first' | 'verse-first' | 'prayer-first';

export interface PlayerLayout {
  loopWidth: number;
  loopHeight: number;
  /** Otherwise the counts are on one line below the loop. */
  hasCountsInLoop: boolean;
  textOrder: TextOrder;
  windowSize: number;
}

interface LayoutConstraints {
  width: number;
  height: number;
  fontScale: number;
  readingScale: number;
  hasBeadScripture: boolean;
  hasHandsFreeBar: boolean;
}

const CONTROLS_HEIGHT = sizes.button + spacing.sm + spacing.md;
const MAX_LOOP_HEIGHT = 200;
const MAX_LOOP_ASPECT_RATIO = 2.5;
const MIN_HEIGHT_FOR_COUNTS_IN_LOOP = 140;
const MAX_FONT_SCALE_FOR_COUNTS_IN_LOOP = 1.2;
const MIN_LOOP_HEIGHT = 92;
export const COUNT_LINE_HEIGHT = 28;
export const MIN_WINDOW_SIZE = 88;
const MAX_WINDOW_SIZE = 220;

/** The tallest that each block gets at reading scale 1 and `REFERENCE_WIDTH`. */
const BLOCK_HEIGHTS = {
  meditation: 152,
  titleLine: 34,
  scrollHint: 24,
  verse: 81,
  hailMary: 240,
  ourFather: 300,
  announcement: 272,
};
const REFERENCE_WIDTH = 390;

const clampValue = (value: number, min: number, max: number) =>
  Math.max(min, Math.min(value, max));

/**
 * Divides the height between the loop and the text. It estimates instead of
 * measuring, so that the result is the same on every step and nothing moves.
 * The loop shrinks first, then the meditation and the verse move below the prayer.
 */
export function computePlayerLayout({
  width,
  height,
  fontScale,
  readingScale,
  hasBeadScripture,
  hasHandsFreeBar,
}: LayoutConstraints): PlayerLayout {
  const sharedHeight =
    height -
    sizes.header -
    CONTROLS_HEIGHT -
    (hasHandsFreeBar ? sizes.touchTarget : 0);
  // Larger text has both taller lines and more of them.
  const lineCountScale = Math.max(
    0.85,
    (readingScale * REFERENCE_WIDTH) / width,
  );
  const blockScale = readingScale * lineCountScale;
  const verseHeight = hasBeadScripture ? BLOCK_HEIGHTS.verse : 0;
  const prayerHeight = Math.max(
    BLOCK_HEIGHTS.ourFather,
    verseHeight + BLOCK_HEIGHTS.hailMary,
  );
  const maxTextHeight = sharedHeight - MIN_LOOP_HEIGHT - COUNT_LINE_HEIGHT;

  let textOrder: TextOrder = 'prayer-first';
  if ((BLOCK_HEIGHTS.meditation + prayerHeight) * blockScale <= maxTextHeight) {
    textOrder = 'meditation-first';
  } else if (
    (BLOCK_HEIGHTS.titleLine + verseHeight) * blockScale <=
    maxTextHeight / 2
  ) {
    textOrder = 'verse-first';
  }

  const extraHeight =
    textOrder === 'meditation-first'
      ? BLOCK_HEIGHTS.meditation
      : BLOCK_HEIGHTS.titleLine + BLOCK_HEIGHTS.scrollHint;
  const progressHeight = clampValue(
    Math.floor(sharedHeight - (extraHeight + prayerHeight) * blockScale),
    MIN_LOOP_HEIGHT + COUNT_LINE_HEIGHT,
    MAX_LOOP_HEIGHT,
  );
  const hasCountsInLoop =
    progressHeight >= MIN_HEIGHT_FOR_COUNTS_IN_LOOP &&
    fontScale <= MAX_FONT_SCALE_FOR_COUNTS_IN_LOOP;
  const loopHeight = progressHeight - (hasCountsInLoop ? 0 : COUNT_LINE_HEIGHT);
  const windowSize =
    sharedHeight - progressHeight - BLOCK_HEIGHTS.announcement * blockScale;

  return {
    loopWidth: Math.min(
      width - 2 * spacing.gutter,
      loopHeight * MAX_LOOP_ASPECT_RATIO,
    ),
    loopHeight,
    hasCountsInLoop,
    textOrder,
    windowSize: clampValue(
      Math.floor(windowSize),
      MIN_WINDOW_SIZE,
      MAX_WINDOW_SIZE,
    ),
  };
}
