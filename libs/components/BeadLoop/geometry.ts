import { LOOP_NODES, PENDANT_NODES, type NodeKind } from '../../core/beads';

interface Point {
  x: number;
  y: number;
}

export interface NodeLayout extends Point {
  kind: NodeKind;
  /** Multiplier of the node's base size. */
  scale: number;
}

export interface LoopLayout {
  width: number;
  height: number;
  /** Parallel to `ROSARY_NODES`. */
  nodes: NodeLayout[];
  chainPath: string;
}

/** The length of chain that each node occupies at scale 1. */
const NODE_LENGTHS: Record<NodeKind, number> = {
  crucifix: 44,
  largeBead: 20,
  smallBead: 12.4,
  gap: 11,
  medal: 24,
};
const MARGIN = 12;
/** Below 1, the ellipse becomes a superellipse with more room in its corners. */
const CURVE_EXPONENT = 0.88;
const SAMPLE_COUNT = 180;

const sumLengths = (kinds: readonly NodeKind[]) =>
  kinds.reduce((sum, kind) => sum + NODE_LENGTHS[kind], 0);

/** Returns the distance from the start of a chain of `kinds` to each node's center. */
function getCenterOffsets(kinds: readonly NodeKind[]): number[] {
  return kinds.map(
    (kind, index) => sumLengths(kinds.slice(0, index)) + NODE_LENGTHS[kind] / 2,
  );
}

/** Samples the closed curve clockwise from the top, with cumulative arc lengths. */
function sampleCurve(width: number, height: number) {
  const applyExponent = (value: number) =>
    Math.sign(value) * Math.abs(value) ** CURVE_EXPONENT;
  const samples: (Point & { arcLength: number })[] = [];
  for (let index = 0; index <= SAMPLE_COUNT; index++) {
    const angle = (2 * Math.PI * index) / SAMPLE_COUNT;
    const x = width / 2 + (width / 2 - MARGIN) * applyExponent(Math.sin(angle));
    const y =
      height / 2 - (height / 2 - MARGIN) * applyExponent(Math.cos(angle));
    const previous = samples.at(-1) ?? { x, y, arcLength: 0 };
    const arcLength =
      previous.arcLength + Math.hypot(x - previous.x, y - previous.y);
    samples.push({ x, y, arcLength });
  }
  return samples;
}

function getPointAtArcLength(
  samples: ReturnType<typeof sampleCurve>,
  arcLength: number,
): Point {
  const endIndex = samples.findIndex(
    (sample, index) => sample.arcLength > arcLength || index === SAMPLE_COUNT,
  );
  const start = samples[endIndex - 1];
  const end = samples[endIndex];
  const ratio =
    (arcLength - start.arcLength) / (end.arcLength - start.arcLength);
  return {
    x: start.x + (end.x - start.x) * ratio,
    y: start.y + (end.y - start.y) * ratio,
  };
}

/** Spaces the loop's nodes by arc length, and hangs the pendant inside it. */
export function computeLoopLayout(width: number, height: number): LoopLayout {
  const samples = sampleCurve(width, height);
  // An empty gap after the medal mirrors the gap marker before it.
  const startOffset = NODE_LENGTHS.medal / 2 + NODE_LENGTHS.gap;
  const loopScale =
    samples[SAMPLE_COUNT].arcLength /
    (sumLengths(LOOP_NODES) + NODE_LENGTHS.gap);
  const loopNodes = getCenterOffsets(LOOP_NODES).map((offset, index) => ({
    ...getPointAtArcLength(samples, (startOffset + offset) * loopScale),
    kind: LOOP_NODES[index],
    scale: loopScale,
  }));

  const pendantTop = MARGIN + (NODE_LENGTHS.medal / 2) * loopScale;
  const availableLength =
    height - MARGIN - NODE_LENGTHS.gap * loopScale - pendantTop;
  const pendantScale = Math.min(
    loopScale,
    availableLength / sumLengths(PENDANT_NODES),
  );
  const pendantBottom = pendantTop + sumLengths(PENDANT_NODES) * pendantScale;
  const pendantNodes = getCenterOffsets(PENDANT_NODES).map((offset, index) => ({
    x: width / 2,
    y: pendantBottom - offset * pendantScale,
    kind: PENDANT_NODES[index],
    scale: pendantScale,
  }));

  const loopPath = samples
    .map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`)
    .join('L');
  return {
    width,
    height,
    nodes: [...pendantNodes, ...loopNodes],
    chainPath: `M${loopPath}V${pendantNodes[0].y.toFixed(1)}`,
  };
}
