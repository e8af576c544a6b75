import Svg, { Circle } from 'react-native-svg';
import type { SetId } from '../../common/types';
import { colors, glassColors } from '../../styles';
import { Emblem } from '../Emblem/Emblem';

/** A two-element alternative to `RoseWindow` for list rows. */
export function EmblemDisc({ setId }: { setId: SetId }) {
  return (
    <Svg aria-hidden width={40} height={40} viewBox="-20 -20 40 40">
      <Circle
        r={19}
        fill={glassColors[setId]}
        stroke={colors.gold}
        strokeOpacity={0.55}
      />
      <Emblem setId={setId} size={22} />
    </Svg>
  );
}
