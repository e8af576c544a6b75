import { AppText } from '../AppText/AppText';
import type { ButtonProps } from '../Button/Button';
import { ScalePressable } from '../ScalePressable/ScalePressable';
import { styles } from './TextButton.styles';

type TextButtonProps = Pick<
  ButtonProps,
  'label' | 'onPress' | 'disabled' | 'style'
>;

/** A low-emphasis action without a background. */
export function TextButton({
  label,
  onPress,
  disabled,
  style,
}: TextButtonProps) {
  return (
    <ScalePressable
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, style]}
    >
      <AppText variant="label" color={disabled ? 'muted' : 'gold'} isCentered>
        {label}
      </AppText>
    </ScalePressable>
  );
}
