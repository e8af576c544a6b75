import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { styles } from './ScalePressable.styles';

interface ScalePressableProps extends PressableProps {
  style?: StyleProp<ViewStyle>;
}

/** A `Pressable` with the app's press feedback. Its default role is `button`. */
export function ScalePressable({
  style,
  ...pressableProps
}: ScalePressableProps) {
  return (
    <Pressable
      role="button"
      android_disableSound
      {...pressableProps}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    />
  );
}
