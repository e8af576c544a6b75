export const DECADE_COUNT = 5;
export const HAIL_MARYS_PER_DECADE = 10;

/** A node is any part of the rosary that a step can highlight. */
export type NodeKind = 'crucifix' | 'largeBead' | 'smallBead' | 'gap' | 'medal';

/** From the crucifix to the medal. The last bead starts the first decade. */
export const PENDANT_NODES: readonly NodeKind[] = [
  'crucifix',
  'largeBead',
  'smallBead',
  'smallBead',
  'smallBead',
  'gap',
  'largeBead',
];

const DECADE_NODES: readonly NodeKind[] = [
  'largeBead',
  ...Array<NodeKind>(HAIL_MARYS_PER_DECADE).fill('smallBead'),
  'gap',
];

/** Clockwise from the medal, without the large bead that is on the pendant. */
export const LOOP_NODES: readonly NodeKind[] = [
  ...Array.from({ length: DECADE_COUNT }, () => DECADE_NODES)
    .flat()
    .slice(1),
  'medal',
];

/** Every node in prayer order. A `nodeIndex` is an index into this array. */
export const ROSARY_NODES = [...PENDANT_NODES, ...LOOP_NODES];

export const CRUCIFIX_NODE_INDEX = 0;
export const MEDAL_NODE_INDEX = ROSARY_NODES.length - 1;

/** Returns the index of the Our Father bead of `decade` (1 to 5). */
export function getDecadeNodeIndex(decade: number): number {
  return PENDANT_NODES.length - 1 + (decade - 1) * DECADE_NODES.length;
}
