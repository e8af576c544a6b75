import { PRAYERS } from '../common/content';
import type { Prayer } from '../common/types';
import { memoizeByKey } from './memoize';

const APOSTROPHES = /['`´‘’ʼ]/g;
const COMBINING_MARKS = /[\u0300-\u036f]/g;
/** Whitespace, and the punctuation of ASCII, Latin-1 and General Punctuation. */
const SEPARATORS = /[\s!-/:-@[-`{-~\u00a1-\u00bf\u2000-\u206f]+/;
/** Words that people add to a name, as in "the Memorare prayer". */
const STOP_WORDS = ['the', 'prayer', 'prayers', 'of', 'to'];
/** A shorter query matches too many aliases for the results to make sense. */
const MIN_ALIAS_QUERY_LENGTH = 3;

function tokenizeText(text: string): string[] {
  return text
    .replace(APOSTROPHES, '')
    .normalize('NFKD')
    .replace(COMBINING_MARKS, '')
    .toLowerCase()
    .replaceAll('æ', 'ae')
    .replaceAll('œ', 'oe')
    .split(SEPARATORS)
    .filter(token => token !== '')
    .map(token => (token === 'st' ? 'saint' : token));
}

/** Indexes both synonyms, so that a prefix of either one matches. */
const getIndexTokens = memoizeByKey((name: string) =>
  tokenizeText(name).flatMap(token =>
    token === 'spirit' || token === 'ghost' ? ['spirit', 'ghost'] : [token],
  ),
);

function matchesAllTokens(names: string[], queryTokens: string[]): boolean {
  const indexTokens = names.flatMap(getIndexTokens);
  return queryTokens.every(queryToken =>
    indexTokens.some(indexToken => indexToken.startsWith(queryToken)),
  );
}

/** Title matches precede alias matches. */
function findPrayers(queryTokens: string[]): Prayer[] {
  const titleMatches = PRAYERS.filter(({ title }) =>
    matchesAllTokens([title], queryTokens),
  );
  if (
    titleMatches.length > 0 &&
    queryTokens.join('').length < MIN_ALIAS_QUERY_LENGTH
  ) {
    return titleMatches;
  }
  const allMatches = PRAYERS.filter(({ title, aliases }) =>
    matchesAllTokens([title, ...aliases], queryTokens),
  );
  return [...new Set([...titleMatches, ...allMatches])];
}

export function isBlankQuery(query: string): boolean {
  return tokenizeText(query).length === 0;
}

/**
 * Returns the prayers in which every word of `query` is a prefix of a word in
 * the title or aliases. If there are none, it ignores the stop words.
 */
export function searchPrayers(query: string): Prayer[] {
  const queryTokens = tokenizeText(query);
  const significantTokens = queryTokens.filter(
    token => !STOP_WORDS.includes(token),
  );
  const exactMatches = findPrayers(queryTokens);
  return exactMatches.length > 0
    ? exactMatches
    : findPrayers(significantTokens);
}
