import { Path } from 'react-native-svg';
import type { SetId } from '../../common/types';
import { colors } from '../../styles';
import emblemPaths from './emblemPaths.json';

const PATHS_BY_MYSTERY_ID: Record<string, string> = emblemPaths;
const PATH_VIEWBOX_SIZE = 512;

/** The mystery whose emblem represents each set. */
const SET_EMBLEM_IDS: Record<SetId, string> = {
  joyful: 'nativity',
  sorrowful: 'crucifixion',
  glorious: 'coronation',
  luminous: 'transfiguration',
};

interface EmblemProps {
  setId: SetId;
  mysteryId?: string;
  /** In the units of the parent SVG. */
  size: number;
}

/** An SVG path centered on the origin of the parent SVG. */
export function Emblem({
  setId,
  mysteryId = SET_EMBLEM_IDS[setId],
  size,
}: EmblemProps) {
  return (
    <Path
      d={PATHS_BY_MYSTERY_ID[mysteryId]}
      fill={colors.brightGold}
      transform={`translate(${-size / 2} ${-size / 2}) scale(${size / PATH_VIEWBOX_SIZE})`}
    />
  );
}
