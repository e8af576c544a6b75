import { memo, useId, useMemo } from 'react';
import Svg, { Defs, Path, RadialGradient, Stop } from 'react-native-svg';
import { colors } from '../../styles';
import type { LoopLayout } from './geometry';
import { NodeShape } from './NodeShape';

const ChainBase = memo(function ChainBaseComponent({
  id,
  chainPath,
}: {
  id: string;
  chainPath: string;
}) {
  return (
    <>
      <Defs>
        <RadialGradient
          id={`${id}lit`}
          cx="35%"
          cy="30%"
          fx="35%"
          fy="30%"
          r="80%"
        >
          <Stop offset={0} stopColor={colors.brightGold} />
          <Stop offset={0.55} stopColor={colors.gold} />
          <Stop offset={1} stopColor={colors.deepGold} />
        </RadialGradient>
        <RadialGradient
          id={`${id}unlit`}
          cx="35%"
          cy="30%"
          fx="35%"
          fy="30%"
          r="80%"
        >
          <Stop offset={0} stopColor={colors.unlitBead} />
          <Stop offset={1} stopColor={colors.card} />
        </RadialGradient>
      </Defs>
      <Path
        d={chainPath}
        fill="none"
        stroke={colors.beadRim}
        strokeOpacity={0.6}
      />
    </>
  );
});

interface BeadChainProps {
  layout: LoopLayout;
  /** Nodes with a lower index are gold. */
  litCount: number;
}

function renderNodes(layout: LoopLayout, id: string, state: 'lit' | 'unlit') {
  return layout.nodes.map((node, index) => (
    <NodeShape
      key={index}
      testID={`${node.kind}-${state}`}
      node={node}
      fill={`url(#${id}${state})`}
      isLit={state === 'lit'}
    />
  ));
}

/** The rosary, without the highlight of the current node. */
export function BeadChain({ layout, litCount }: BeadChainProps) {
  const id = useId();
  // React skips an element whose identity is unchanged.
  const litNodes = useMemo(() => renderNodes(layout, id, 'lit'), [layout, id]);
  const unlitNodes = useMemo(
    () => renderNodes(layout, id, 'unlit'),
    [layout, id],
  );
  return (
    <Svg aria-hidden width={layout.width} height={layout.height}>
      <ChainBase id={id} chainPath={layout.chainPath} />
      {[...litNodes.slice(0, litCount), ...unlitNodes.slice(litCount)]}
    </Svg>
  );
}
