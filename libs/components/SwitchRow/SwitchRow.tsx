import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useMotionDuration } from '../hooks/useMotionDuration';
import { Row, type RowProps } from '../Row/Row';
import { ScalePressable } from '../ScalePressable/ScalePressable';
import { THUMB_TRANSITION, styles } from './SwitchRow.styles';

interface SwitchRowProps extends Pick<RowProps, 'title' | 'caption' | 'icon'> {
  value: boolean;
  onValueChange(value: boolean): void;
  disabled?: boolean;
}

/** A switch whose touch target is the whole row. */
export function SwitchRow({
  value,
  onValueChange,
  disabled,
  ...rowProps
}: SwitchRowProps) {
  const transitionDuration = useMotionDuration(160);
  const track = (
    <View
      style={[
        styles.track,
        value && styles.checkedTrack,
        disabled && styles.disabled,
      ]}
    >
      <Animated.View
        style={[
          styles.thumb,
          value && styles.checkedThumb,
          THUMB_TRANSITION,
          { transitionDuration },
        ]}
      />
    </View>
  );
  return (
    <ScalePressable
      role="switch"
      aria-label={rowProps.title}
      aria-checked={value}
      accessibilityHint={rowProps.caption}
      disabled={disabled}
      onPress={() => onValueChange(!value)}
    >
      <Row {...rowProps} trailing={track} />
    </ScalePressable>
  );
}
