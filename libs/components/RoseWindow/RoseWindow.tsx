import { memo } from 'react';
import Svg, { Circle, G, Path } from 'react-native-svg';
import type { SetId } from '../../common/types';
import { colors, glassColors } from '../../styles';
import { Emblem } from '../Emblem/Emblem';
import { WINDOW_PATHS } from './geometry';

interface RoseWindowProps {
  setId: SetId;
  /** Omit for the window of the whole set, which has a smaller center. */
  mysteryId?: string;
  size: number;
}

export const RoseWindow = memo(function RoseWindowComponent({
  setId,
  mysteryId,
  size,
}: RoseWindowProps) {
  const glassColor = glassColors[setId];
  const centerRadius = mysteryId ? 47 : 30;
  return (
    <Svg
      aria-hidden
      testID={`rose-window-${mysteryId ?? setId}`}
      width={size}
      height={size}
      viewBox="-100 -100 200 200"
    >
      <G fill="none" stroke={colors.gold} strokeLinejoin="round">
        <Circle r={99} fill={colors.background} fillOpacity={0.45} />
        <Circle
          r={94}
          fill={glassColor}
          fillOpacity={0.2}
          strokeOpacity={0.5}
        />
        <Path d={WINDOW_PATHS.evenPetals} fill={glassColor} strokeWidth={1.1} />
        <Path
          d={WINDOW_PATHS.oddPetals}
          fill={glassColor}
          fillOpacity={0.62}
          strokeWidth={1.1}
        />
        <Path d={WINDOW_PATHS.tracery} strokeOpacity={0.6} />
        <Path
          d={WINDOW_PATHS.petalCircles}
          fill={colors.gold}
          fillOpacity={0.28}
        />
        <Path d={WINDOW_PATHS.rimCircles} strokeOpacity={0.75} />
        <Circle r={centerRadius} fill={colors.background} strokeWidth={1.2} />
        <Circle r={centerRadius - 3.5} strokeOpacity={0.45} />
      </G>
      <Emblem setId={setId} mysteryId={mysteryId} size={centerRadius * 1.24} />
    </Svg>
  );
});
