import { PRAYERS } from '../../libs/common/content';
import { isBlankQuery, searchPrayers } from '../../libs/core/search';

const searchIds = query => searchPrayers(query).map(prayer => prayer.id);

test.each([
  ['  HAIL   mary ', 'hail-mary'],
  ['mary hail', 'hail-mary'],
  ['Ave María', 'hail-mary'],
  ['ave\u00a0maria', 'hail-mary'],
  ['Ｈａｉｌ Ｍａｒｙ', 'hail-mary'],
  ['memor', 'memorare'],
  ["lord's prayer", 'our-father'],
  ['lord’s prayer', 'our-father'],
  ['lords prayer', 'our-father'],
  ['“Apostle’s Creed”', 'apostles-creed'],
  ['St.Michael', 'st-michael'],
  ['saint michael', 'st-michael'],
  ['come holy ghost', 'come-holy-spirit'],
  ['Regina Cæli', 'regina-caeli'],
  ['regina cœli', 'regina-caeli'],
  ['hail, holy-queen!', 'hail-holy-queen'],
  ['psalm 51', 'miserere'],
  ['memorare prayer', 'memorare'],
  ['the hail mary', 'hail-mary'],
  ['jesus prayer', 'jesus-prayer'],
])('"%s" finds %s first', (query, expectedId) => {
  expect(searchIds(query)[0]).toBe(expectedId);
});

test.each([
  ['st', 'saint'],
  ['ghost', 'spirit'],
])('"%s" and "%s" give the same results', (query, synonym) => {
  expect(searchIds(query)).toEqual(searchIds(synonym));
});

test('a two-letter query that matches a title ignores aliases', () => {
  expect(searchIds('me')).not.toContain('miserere');
  expect(searchIds('mer')).toContain('miserere');
});

test('every title and alias finds its prayer', () => {
  for (const { id, title, aliases } of PRAYERS) {
    for (const name of [title, ...aliases]) {
      expect(searchIds(name)).toContain(id);
    }
  }
});

test.each(['xyzzy', 'молитва', '<script>', 'constructor'])(
  '"%s" finds nothing',
  query => {
    expect(searchIds(query)).toEqual([]);
  },
);

test.each(['', '   ', '.*'])('"%s" is a blank query', query => {
  expect(isBlankQuery(query)).toBe(true);
});
