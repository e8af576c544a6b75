import type { SetId } from '../common/types';

export const colors = {
  background: '#0B0A0C',
  card: '#1B191C',
  raised: '#29262A',
  hairline: '#353136',
  text: '#F4EEE1',
  muted: '#B0A898',
  gold: '#D9B45B',
  brightGold: '#F6DF9A',
  deepGold: '#A97F2C',
  onGold: '#1A1405',
  danger: '#FF8A7A',
  beadRim: '#78706A',
  unlitBead: '#4A454B',
  currentBead: '#FFF8E2',
  black: '#020203',
  scrim: '#020203B8',
  /** The darkest gray with a 4.5:1 contrast ratio on `black`. */
  dim: '#7F786D',
} as const;

export type ColorName = keyof typeof colors;

export const glassColors: Record<SetId, string> = {
  joyful: '#2B4A86',
  sorrowful: '#7A2334',
  glorious: '#8A5A16',
  luminous: '#1D6668',
};

/** Appends `alpha` (0 to 1) to a `#RRGGBB` color. */
export function applyAlpha(color: string, alpha: number): string {
  const alphaHex = Math.round(alpha * 255).toString(16);
  return color + alphaHex.padStart(2, '0');
}
