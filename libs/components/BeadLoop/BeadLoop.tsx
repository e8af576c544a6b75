import { useState } from 'react';
import { BeadChain } from './BeadChain';
import type { LoopLayout } from './geometry';
import { NodeHighlight } from './NodeHighlight';

interface BeadLoopProps {
  layout: LoopLayout;
  nodeIndex: number;
}

/** The rosary, gold before `nodeIndex` and highlighted at it. Give it its own parent `View`. */
export function BeadLoop({ layout, nodeIndex }: BeadLoopProps) {
  // Two highlights alternate, so that a step change mounts no view: one moves
  // to the new node while the other fades out on the previous node.
  const [highlights, setHighlights] = useState([
    { nodeIndex, isCurrent: true },
    { nodeIndex, isCurrent: false },
  ]);
  if (highlights.some(item => item.isCurrent && item.nodeIndex !== nodeIndex)) {
    setHighlights(
      highlights.map(item =>
        item.isCurrent
          ? { ...item, isCurrent: false }
          : { nodeIndex, isCurrent: true },
      ),
    );
  }
  return (
    <>
      <BeadChain layout={layout} litCount={nodeIndex} />
      {highlights.map((item, index) => (
        <NodeHighlight
          key={index}
          node={layout.nodes[item.nodeIndex]}
          isCurrent={item.isCurrent}
        />
      ))}
    </>
  );
}
