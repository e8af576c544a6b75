import {
  Ionicons,
  type IoniconsIconName,
} from '@react-native-vector-icons/ionicons/static';
import { memo } from 'react';
import { colors, type ColorName } from '../../styles';
import { RosaryGlyph } from './RosaryGlyph';

export type GlyphName = IoniconsIconName | 'rosary';

interface GlyphProps {
  name: GlyphName;
  size?: number;
  color?: ColorName;
}

/** A decorative icon, hidden from screen readers. */
export const Glyph = memo(function GlyphComponent({
  name,
  size = 22,
  color = 'text',
}: GlyphProps) {
  return name === 'rosary' ? (
    <RosaryGlyph size={size} color={colors[color]} />
  ) : (
    <Ionicons aria-hidden name={name} size={size} color={colors[color]} />
  );
});
