import {
  getPrayer,
  MYSTERY_SETS,
  PRAYERS,
  VERSES,
} from '../../libs/common/content';
import emblemPaths from '../../libs/components/Emblem/emblemPaths.json';
import { getVerseForDate } from '../../libs/core/calendar';

const MYSTERIES = MYSTERY_SETS.flatMap(set => set.mysteries);
const REFERENCE_PATTERN = /^(\d )?[A-Z][A-Za-z ]+ \d+( \(\d+\))?:\d+(–\d+)?$/;
const SENTENCE_PATTERN = /^[A-Z].*[.?!]$/;

const findDuplicates = values =>
  values.filter((value, index) => values.indexOf(value) !== index);
const findRepeatedQuotations = quotations =>
  findDuplicates(
    quotations.flatMap(({ text, reference }) => [text, reference]),
  );
const findInvalidQuotations = (quotations, maxLength) =>
  quotations.filter(
    ({ text, reference }) =>
      text.length > maxLength ||
      !SENTENCE_PATTERN.test(text) ||
      !REFERENCE_PATTERN.test(reference),
  );

describe('mysteries', () => {
  test('there are four sets', () => {
    expect(MYSTERY_SETS.map(set => set.id)).toEqual([
      'joyful',
      'sorrowful',
      'glorious',
      'luminous',
    ]);
  });

  test.each(MYSTERY_SETS)('$name are five, in order', ({ id, mysteries }) => {
    expect(mysteries).toMatchObject(
      [1, 2, 3, 4, 5].map(order => ({ setId: id, order })),
    );
  });

  test.each(MYSTERY_SETS)('$name repeat no verse', ({ mysteries }) => {
    expect(
      findRepeatedQuotations(mysteries.flatMap(mystery => mystery.verses)),
    ).toEqual([]);
  });

  test.each(MYSTERIES)(
    '$title has a meditation, reference and fruit',
    mystery => {
      expect(mystery).toMatchObject({
        meditation: expect.stringMatching(/^.{130,200}$/),
        scriptureRef: expect.stringMatching(REFERENCE_PATTERN),
        fruit: expect.stringMatching(/^[A-Z]/),
      });
    },
  );

  test.each(MYSTERIES)(
    '$title has ten verses of at most 150 characters',
    ({ verses }) => {
      expect(verses).toHaveLength(10);
      expect(findInvalidQuotations(verses, 150)).toEqual([]);
    },
  );

  test('each mystery has an emblem', () => {
    expect(Object.keys(emblemPaths).sort()).toEqual(
      MYSTERIES.map(mystery => mystery.id).sort(),
    );
  });
});

describe('daily verses', () => {
  test('the ids are 0 to 365', () => {
    expect(VERSES.map(verse => verse.id)).toEqual([...Array(366).keys()]);
  });

  test('none repeats', () => {
    expect(findRepeatedQuotations(VERSES)).toEqual([]);
  });

  test('each is a sentence of at most 200 characters', () => {
    expect(findInvalidQuotations(VERSES, 200)).toEqual([]);
  });

  test.each([
    ['2027-03-25', 'Luke 1:28'],
    ['2028-03-25', 'Luke 1:38'],
    ['2027-08-15', 'Revelation 12:1'],
    ['2028-08-15', 'Luke 1:46–47'],
    ['2027-12-25', 'Luke 2:11'],
    ['2028-12-25', 'John 1:14'],
  ])('the feast on %s has %s', (date, expectedReference) => {
    expect(getVerseForDate(date).reference).toBe(expectedReference);
  });
});

describe('prayers', () => {
  test('there are 48 distinct ids', () => {
    expect(PRAYERS).toHaveLength(48);
    expect(findDuplicates(PRAYERS.map(prayer => prayer.id))).toEqual([]);
  });

  test.each(['essential', 'marian', 'saints', 'penitential'])(
    'the %s category has twelve, in order',
    category => {
      const orders = PRAYERS.filter(prayer => prayer.category === category).map(
        prayer => prayer.order,
      );
      expect(orders).toEqual([1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12]);
    },
  );

  test.each(PRAYERS)('$title is complete and cleanly typeset', ({ text }) => {
    expect(text).toMatch(/^[A-Z[].*[.!]$/s);
    expect(text).not.toMatch(/['"]| {2}| \n|\n |\n{3}/);
  });

  test('the Hail Mary has the traditional wording', () => {
    expect(getPrayer('hail-mary').text).toBe(
      'Hail Mary, full of grace, the Lord is with thee; blessed art thou among women, and blessed is the fruit of thy womb, Jesus.\n\n' +
        'Holy Mary, Mother of God, pray for us sinners, now and at the hour of our death. Amen.',
    );
  });

  test('the closing prayers contain the versicle once', () => {
    const closingText =
      getPrayer('hail-holy-queen').text + getPrayer('concluding-prayer').text;
    expect(
      closingText.match(/Pray for us, O holy Mother of God/g),
    ).toHaveLength(1);
  });
});
