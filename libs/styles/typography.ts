import type { TextStyle } from 'react-native';
import type { TextSize } from '../common/types';

/**
 * PostScript names, one per face. Never combine them with `fontWeight` or
 * `fontStyle`: Android then falls back to the system font.
 */
export const fonts = {
  display: 'CormorantGaramond-SemiBold',
  serif: 'EBGaramond-Regular',
  serifItalic: 'EBGaramond-Italic',
  sans: 'Inter-Regular',
  sansBold: 'Inter-SemiBold',
} as const;

/** How far the widest glyph of a face extends to the left of its origin, in em. */
const LEFT_OVERHANGS: Partial<Record<string, number>> = {
  [fonts.serifItalic]: 0.2,
  [fonts.serif]: 0.08,
  [fonts.display]: 0.08,
};

export const TEXT_SIZE_SCALES: Record<TextSize, number> = {
  small: 0.9,
  standard: 1,
  large: 1.2,
  largest: 1.45,
};

/** Upper bounds of the text scale. Larger faces have lower bounds. */
export const MAX_SCALES = {
  reading: 3,
  interface: 2,
  title: 1.6,
  /** For headings and for labels in fixed-size controls. */
  constrained: 1.25,
} as const;

function defineVariant(
  fontFamily: string,
  fontSize: number,
  lineHeight: number,
  maxScale: number,
  style: TextStyle = {},
) {
  return {
    fontSize,
    lineHeight,
    maxScale,
    leftOverhang: LEFT_OVERHANGS[fontFamily] ?? 0,
    style: { fontFamily, ...style },
  };
}

// Cormorant's default old-style "1" and "0" resemble "I" and "o".
const liningNumerals: TextStyle = { fontVariant: ['lining-nums'] };
const capitals: TextStyle = { textTransform: 'uppercase', letterSpacing: 1.5 };

// prettier-ignore
export const typography = {
  display:     defineVariant(fonts.display,     40, 48, MAX_SCALES.constrained, liningNumerals),
  heading:     defineVariant(fonts.display,     34, 40, MAX_SCALES.constrained, liningNumerals),
  subheading:  defineVariant(fonts.display,     27, 32, MAX_SCALES.constrained, liningNumerals),
  title:       defineVariant(fonts.display,     22, 26, MAX_SCALES.title, liningNumerals),
  numeral:     defineVariant(fonts.display,     19, 22, MAX_SCALES.constrained, liningNumerals),
  prayerLarge: defineVariant(fonts.serif,       24, 33, MAX_SCALES.reading),
  prayer:      defineVariant(fonts.serif,       22, 29, MAX_SCALES.reading),
  prose:       defineVariant(fonts.serif,       20, 27, MAX_SCALES.reading),
  meditation:  defineVariant(fonts.serif,       17, 22, MAX_SCALES.reading),
  verseLarge:  defineVariant(fonts.serifItalic, 23, 30, MAX_SCALES.interface),
  verseMedium: defineVariant(fonts.serifItalic, 20, 25, MAX_SCALES.interface),
  verse:       defineVariant(fonts.serifItalic, 18, 23, MAX_SCALES.reading),
  button:      defineVariant(fonts.sansBold,    17, 22, MAX_SCALES.title),
  body:        defineVariant(fonts.sans,        16, 22, MAX_SCALES.interface),
  label:       defineVariant(fonts.sansBold,    13, 18, MAX_SCALES.interface),
  caption:     defineVariant(fonts.sans,        13, 18, MAX_SCALES.interface),
  overline:    defineVariant(fonts.sansBold,    12, 16, MAX_SCALES.interface, capitals),
  countLabel:  defineVariant(fonts.sansBold,    11, 14, MAX_SCALES.constrained, { ...capitals, letterSpacing: 1 }),
  tabLabel:    defineVariant(fonts.sansBold,    11, 14, MAX_SCALES.constrained),
};

export type TextVariant = keyof typeof typography;
