import type { MysterySet, Prayer, SetId, Verse } from '../types';
import mysteries from './mysteries.json';
import prayers from './prayers.json';
import verses from './verses.json';

// JSON imports widen string unions. test/content validates the asserted types.
export const MYSTERY_SETS = mysteries as readonly MysterySet[];
export const PRAYERS = prayers as readonly Prayer[];
export const VERSES: readonly Verse[] = verses;

function getById<Item extends { id: string }>(
  items: readonly Item[],
  id: string,
): Item {
  const item = items.find(candidate => candidate.id === id);
  if (!item) {
    throw new Error(`No bundled content has id "${id}".`);
  }
  return item;
}

export const getMysterySet = (id: SetId) => getById(MYSTERY_SETS, id);
export const getPrayer = (id: string) => getById(PRAYERS, id);
