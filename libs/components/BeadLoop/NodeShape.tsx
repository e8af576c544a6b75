import { Path } from 'react-native-svg';
import type { NodeKind } from '../../core/beads';
import { colors } from '../../styles';
import type { NodeLayout } from './geometry';

const drawEllipse = (radiusX: number, radiusY: number) =>
  `M${-radiusX} 0A${radiusX} ${radiusY} 0 1 0 ${radiusX} 0A${radiusX} ${radiusY} 0 1 0 ${-radiusX} 0Z`;

/** Outlines at scale 1, centered on the origin. */
const NODE_PATHS: Record<NodeKind, string> = {
  crucifix: 'M-2.7 -20H2.7V-11H12V-5.6H2.7V19H-2.7V-5.6H-12V-11H-2.7Z',
  largeBead: drawEllipse(7, 7),
  smallBead: drawEllipse(4.8, 4.8),
  gap: 'M0 -3L3 0L0 3L-3 0Z',
  medal: drawEllipse(8, 10),
};
const MONOGRAM_PATH = 'M-3.6 3.6L-3 -3.6L0 2.8L3 -3.6L3.6 3.6';

interface NodeShapeProps {
  node: NodeLayout;
  fill: string;
  isLit: boolean;
  testID?: string;
}

export function NodeShape({ node, fill, isLit, testID }: NodeShapeProps) {
  const transform = `translate(${node.x} ${node.y}) scale(${node.scale})`;
  return (
    <>
      <Path
        testID={testID}
        d={NODE_PATHS[node.kind]}
        transform={transform}
        fill={fill}
        stroke={isLit ? 'none' : colors.beadRim}
      />
      {node.kind === 'medal' && (
        <Path
          d={MONOGRAM_PATH}
          transform={transform}
          fill="none"
          stroke={isLit ? colors.onGold : colors.muted}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      )}
    </>
  );
}
