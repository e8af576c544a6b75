import Svg, { Circle, Path } from 'react-native-svg';

const RING_RADIUS = 9.6;
const DOT_COUNT = 14;
const DOT_LENGTH = 0.01;
const DOT_GAP = (2 * Math.PI * RING_RADIUS) / DOT_COUNT - DOT_LENGTH;

export function RosaryGlyph({ size, color }: { size: number; color: string }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="-12 -12 24 24">
      <Circle
        r={RING_RADIUS}
        fill="none"
        stroke={color}
        strokeWidth={2.6}
        strokeLinecap="round"
        strokeDasharray={[DOT_LENGTH, DOT_GAP]}
      />
      <Path
        d="M0 -5V5.5M-3.2 -1.6H3.2"
        stroke={color}
        strokeWidth={1.6}
        strokeLinecap="round"
      />
    </Svg>
  );
}
