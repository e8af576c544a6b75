import {
  CRUCIFIX_NODE_INDEX,
  getDecadeNodeIndex,
  MEDAL_NODE_INDEX,
} from '../../../libs/core/beads';

interface Instruction {
  title: string;
  text: string;
  /** The node that the diagram labels with this instruction's number. */
  nodeIndex: number;
  /** The label's position relative to that node. */
  labelOffset: { x: number; y: number };
}

const LEFT = { x: -27, y: 0 };
const RIGHT = { x: 27, y: 0 };

export const INSTRUCTIONS: readonly Instruction[] = [
  {
    title: 'The crucifix',
    text: 'Make the Sign of the Cross and say the Apostles’ Creed.',
    nodeIndex: CRUCIFIX_NODE_INDEX,
    labelOffset: { x: 27, y: 6 },
  },
  {
    title: 'The first large bead',
    text: 'Say the Our Father.',
    nodeIndex: CRUCIFIX_NODE_INDEX + 1,
    labelOffset: LEFT,
  },
  {
    title: 'Three small beads',
    text: 'Say a Hail Mary on each, for faith, hope and charity. Then say the Glory Be.',
    nodeIndex: CRUCIFIX_NODE_INDEX + 3,
    labelOffset: RIGHT,
  },
  {
    title: 'The next large bead',
    text: 'Name the first mystery, picture it for a moment, and say the Our Father.',
    nodeIndex: getDecadeNodeIndex(1),
    labelOffset: { x: -27, y: 4 },
  },
  {
    title: 'Ten small beads: a decade',
    text: 'Say a Hail Mary on each, keeping the mystery in mind.',
    nodeIndex: getDecadeNodeIndex(1) + 6,
    labelOffset: { x: -4, y: 24 },
  },
  {
    title: 'The gap',
    text: 'Say the Glory Be, and the Fatima Prayer if you wish. Repeat 4 to 6 for the other four mysteries.',
    nodeIndex: getDecadeNodeIndex(2) - 1,
    labelOffset: { x: -16, y: 19 },
  },
  {
    title: 'The medal',
    text: 'Say the Hail Holy Queen and the concluding prayer, and end with the Sign of the Cross.',
    nodeIndex: MEDAL_NODE_INDEX,
    labelOffset: { x: 0, y: -26 },
  },
];
