import { memo, useId } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, {
  Defs,
  LinearGradient,
  RadialGradient,
  Rect,
  Stop,
} from 'react-native-svg';
import { styles } from './Gradient.styles';

interface GradientProps {
  /** `linear` runs from top to bottom, and `radial` from the center outward. */
  shape: 'linear' | 'radial';
  color: string;
  /** The opacity at evenly spaced stops. */
  opacities: readonly number[];
  style?: StyleProp<ViewStyle>;
}

/** A decorative single-color gradient. It fills its parent unless `style` positions it. */
export const Gradient = memo(function GradientComponent({
  shape,
  color,
  opacities,
  style,
}: GradientProps) {
  const id = useId();
  const Definition = shape === 'linear' ? VerticalGradient : RadialGradient;
  return (
    <View aria-hidden style={[styles.container, style ?? styles.fill]}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 100 100"
        preserveAspectRatio="none"
      >
        <Defs>
          <Definition id={id}>
            {opacities.map((opacity, index) => (
              <Stop
                key={index}
                offset={index / (opacities.length - 1)}
                stopColor={color}
                stopOpacity={opacity}
              />
            ))}
          </Definition>
        </Defs>
        <Rect width={100} height={100} fill={`url(#${id})`} />
      </Svg>
    </View>
  );
});

function VerticalGradient(props: LinearGradient['props']) {
  return <LinearGradient {...props} x1={0} y1={0} x2={0} y2={1} />;
}
