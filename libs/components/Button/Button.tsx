import type { StyleProp, ViewStyle } from 'react-native';
import type { ColorName } from '../../styles';
import { AppText } from '../AppText/AppText';
import { Glyph, type GlyphName } from '../Glyph/Glyph';
import { ScalePressable } from '../ScalePressable/ScalePressable';
import { styles } from './Button.styles';

const LABEL_COLORS = {
  primary: 'onGold',
  secondary: 'text',
  destructive: 'danger',
} satisfies Record<string, ColorName>;

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof LABEL_COLORS;
  leadingIcon?: GlyphName;
  trailingIcon?: GlyphName;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  leadingIcon,
  trailingIcon,
  disabled,
  style,
}: ButtonProps) {
  const color = LABEL_COLORS[variant];
  return (
    <ScalePressable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[variant],
        disabled && styles.disabled,
        style,
      ]}
    >
      {leadingIcon && <Glyph name={leadingIcon} size={18} color={color} />}
      <AppText variant="button" color={color} isCentered style={styles.label}>
        {label}
      </AppText>
      {trailingIcon && <Glyph name={trailingIcon} size={18} color={color} />}
    </ScalePressable>
  );
}
