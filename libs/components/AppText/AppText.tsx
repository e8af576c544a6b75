import { Text, type TextProps } from 'react-native';
import {
  colors,
  typography,
  type ColorName,
  type TextVariant,
} from '../../styles';
import { useTextScale } from './TextScaleContext';
import { styles } from './AppText.styles';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
  /** Inherits the line height of the parent `AppText`. */
  isNested?: boolean;
  /** Overrides the upper bound that `variant` sets on the text scale. */
  maxScale?: number;
}

/**
 * Scales by `TextScaleContext`, which holds the system font scale multiplied by
 * the Text size setting. Native scaling is off because it would apply twice.
 */
export function AppText({
  variant = 'body',
  color = 'text',
  isCentered,
  isNested,
  maxScale = typography[variant].maxScale,
  style,
  ...textProps
}: AppTextProps) {
  const scale = Math.min(useTextScale(), maxScale);
  const {
    fontSize,
    lineHeight,
    leftOverhang,
    style: variantStyle,
  } = typography[variant];
  // Native text clips to its box, which would cut a line's first "f" or "J".
  const leftInset = isCentered ? 0 : leftOverhang * fontSize * scale;
  return (
    <Text
      {...textProps}
      allowFontScaling={false}
      style={[
        variantStyle,
        {
          color: colors[color],
          fontSize: fontSize * scale,
          lineHeight: isNested ? undefined : lineHeight * scale,
        },
        isCentered && styles.centered,
        leftInset > 0 && { paddingLeft: leftInset, marginLeft: -leftInset },
        style,
      ]}
    />
  );
}
