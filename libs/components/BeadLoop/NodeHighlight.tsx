import { memo, useId } from 'react';
import type { ViewStyle } from 'react-native';
import Animated, { type CSSStyle } from 'react-native-reanimated';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';
import type { NodeKind } from '../../core/beads';
import { colors } from '../../styles';
import { useMotionDuration } from '../hooks/useMotionDuration';
import type { NodeLayout } from './geometry';
import { NodeShape } from './NodeShape';
import { styles } from './NodeHighlight.styles';

const SIZE = 72;
const RING_RADII: Record<NodeKind, number> = {
  crucifix: 0,
  largeBead: 11.5,
  smallBead: 9.5,
  gap: 9.5,
  medal: 14,
};
const SHAPE_SCALES: Record<NodeKind, number> = {
  crucifix: 1.04,
  largeBead: 1.1,
  smallBead: 1.2,
  gap: 1.6,
  medal: 1.06,
};

const Halo = memo(function HaloComponent({
  kind,
  scale,
}: Pick<NodeLayout, 'kind' | 'scale'>) {
  const id = useId();
  return (
    <Svg
      width={SIZE}
      height={SIZE}
      viewBox={`${-SIZE / 2} ${-SIZE / 2} ${SIZE} ${SIZE}`}
    >
      <Defs>
        <RadialGradient id={id}>
          <Stop offset={0} stopColor={colors.brightGold} stopOpacity={0.7} />
          <Stop offset={0.5} stopColor={colors.brightGold} stopOpacity={0.24} />
          <Stop offset={1} stopColor={colors.brightGold} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Circle
        r={(kind === 'crucifix' ? 32 : 26) * scale}
        fill={`url(#${id})`}
      />
      <Circle
        r={RING_RADII[kind] * scale}
        fill="none"
        stroke={colors.brightGold}
        strokeWidth={1.2}
      />
      <NodeShape
        node={{ kind, x: 0, y: 0, scale: scale * SHAPE_SCALES[kind] }}
        fill={colors.currentBead}
        isLit
      />
    </Svg>
  );
});

/**
 * The pale node with its ring and halo. When it stops being current, it fades
 * out to reveal the node beneath: gold after Next, dark after Back.
 */
export function NodeHighlight({
  node,
  isCurrent,
}: {
  node: NodeLayout;
  isCurrent: boolean;
}) {
  const fadeOutDuration = useMotionDuration(450);
  const highlightStyle: CSSStyle<ViewStyle> = {
    transform: [
      { translateX: node.x - SIZE / 2 },
      { translateY: node.y - SIZE / 2 },
    ],
    opacity: isCurrent ? 1 : 0,
    transitionProperty: 'opacity',
    transitionDuration: isCurrent ? 0 : fadeOutDuration,
  };
  return (
    <Animated.View aria-hidden style={[styles.highlight, highlightStyle]}>
      <Halo kind={node.kind} scale={node.scale} />
    </Animated.View>
  );
}
