import { MYSTERY_SETS } from '../../libs/common/content';
import { ROSARY_NODES } from '../../libs/core/beads';
import { getHandsFreeDelayMs } from '../../libs/core/pacing';
import { getSteps } from '../../libs/core/steps';

const isBead = nodeIndex => ROSARY_NODES[nodeIndex].endsWith('Bead');
const BEAD_INDEXES = [...ROSARY_NODES.keys()].filter(isBead);

test('the rosary has 59 beads', () => {
  expect(BEAD_INDEXES).toHaveLength(59);
});

describe.each(
  MYSTERY_SETS.flatMap(({ id }) => [
    [id, false],
    [id, true],
  ]),
)('%s with includeFatima=%s', (setId, includeFatima) => {
  const steps = getSteps({ setId, includeFatima });
  const listNodeKinds = predicate => [
    ...new Set(
      steps.filter(predicate).map(step => ROSARY_NODES[step.nodeIndex]),
    ),
  ];

  test('has the prayers in the traditional order', () => {
    const decade = [
      expect.stringMatching(/ Mystery$/),
      'Our Father',
      ...Array(10).fill('Hail Mary'),
      'Glory Be',
      ...(includeFatima ? ['Fatima Prayer'] : []),
    ];
    expect(steps.map(step => step.title)).toEqual([
      'Sign of the Cross',
      'Apostles’ Creed',
      'Our Father',
      ...Array(3).fill('Hail Mary'),
      'Glory Be',
      ...Array(5).fill(decade).flat(),
      'Hail Holy Queen',
      'Concluding Prayer',
      'Sign of the Cross',
    ]);
  });

  test('each bead belongs to exactly one step', () => {
    expect(steps.map(step => step.nodeIndex).filter(isBead)).toEqual(
      BEAD_INDEXES,
    );
  });

  test('each Our Father is on a large bead', () => {
    expect(listNodeKinds(step => step.title === 'Our Father')).toEqual([
      'largeBead',
    ]);
  });

  test('announcements, the Glory Be and the Fatima Prayer are on gap markers', () => {
    expect(
      listNodeKinds(step => /Mystery|Glory Be|Fatima/.test(step.title)),
    ).toEqual(['gap']);
  });

  test('the closing is on the medal', () => {
    expect(listNodeKinds(step => step.decade === 6)).toEqual(['medal']);
  });
});

describe('hands-free timing', () => {
  const steps = getSteps({ setId: 'joyful', includeFatima: false });

  test('the prayers alone take about 20 minutes at the steady pace', () => {
    const totalMs = steps
      .filter(step => step.kind !== 'announcement')
      .reduce(
        (sum, step) =>
          sum +
          getHandsFreeDelayMs(step, { pace: 'steady', beadScripture: false }),
        0,
      );
    expect(Math.round(totalMs / 60000)).toBe(20);
  });

  test('a verse on screen adds time to its bead', () => {
    const step = steps.find(candidate => candidate.verse);
    expect(
      getHandsFreeDelayMs(step, { pace: 'steady', beadScripture: true }),
    ).toBeGreaterThan(
      getHandsFreeDelayMs(step, { pace: 'steady', beadScripture: false }),
    );
  });
});
