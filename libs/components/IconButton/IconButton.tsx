import type { ColorName } from '../../styles';
import { Glyph, type GlyphName } from '../Glyph/Glyph';
import { ScalePressable } from '../ScalePressable/ScalePressable';
import { styles } from './IconButton.styles';

interface IconButtonProps {
  icon: GlyphName;
  /** The accessible name. */
  label: string;
  onPress(): void;
  color?: ColorName;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  disabled,
}: IconButtonProps) {
  return (
    <ScalePressable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, disabled && styles.disabled]}
    >
      <Glyph name={icon} size={24} color={color} />
    </ScalePressable>
  );
}
