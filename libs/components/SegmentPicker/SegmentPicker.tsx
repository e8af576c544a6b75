import { Pressable, View, type ViewStyle } from 'react-native';
import Animated, { type CSSStyle } from 'react-native-reanimated';
import { MAX_SCALES, spacing } from '../../styles';
import { AppText } from '../AppText/AppText';
import { useTextScale } from '../AppText/TextScaleContext';
import { useContentSize } from '../hooks/useContentSize';
import { useMotionDuration } from '../hooks/useMotionDuration';
import { styles } from './SegmentPicker.styles';

/** Above this text scale the labels no longer fit one row on a narrow phone. */
const MAX_SINGLE_ROW_SCALE = 1.15;
/** The segment width that the longest label needs at scale 1. */
const MIN_SEGMENT_WIDTH = 82;

interface SegmentPickerProps<Value extends string> {
  /** The accessible name of the group. */
  label: string;
  optionLabels: Record<Value, string>;
  value: Value;
  onValueChange(value: Value): void;
}

export function SegmentPicker<Value extends string>({
  label,
  optionLabels,
  value,
  onValueChange,
}: SegmentPickerProps<Value>) {
  const options = Object.keys(optionLabels) as Value[];
  const isSingleRow =
    useTextScale() <= MAX_SINGLE_ROW_SCALE || options.length <= 3;
  const columnCount = isSingleRow ? options.length : 2;
  const rowCount = Math.ceil(options.length / columnCount);
  const segmentWidth =
    (useContentSize().width - 2 * spacing.gutter) / columnCount;
  const maxLabelScale = Math.min(
    MAX_SCALES.title,
    segmentWidth / MIN_SEGMENT_WIDTH,
  );
  const selectedIndex = options.indexOf(value);
  const width = `${100 / columnCount}%` as const;
  const thumbStyle: CSSStyle<ViewStyle> = {
    width,
    height: `${100 / rowCount}%`,
    transform: [
      { translateX: `${(selectedIndex % columnCount) * 100}%` },
      { translateY: `${Math.floor(selectedIndex / columnCount) * 100}%` },
    ],
    transitionProperty: 'transform',
    transitionDuration: useMotionDuration(200),
  };
  return (
    <View
      role="radiogroup"
      collapsable={false}
      aria-label={label}
      style={styles.track}
    >
      <Animated.View style={[styles.thumbFrame, thumbStyle]}>
        <View style={styles.thumb} />
      </Animated.View>
      {options.map(option => (
        <Pressable
          key={option}
          role="radio"
          aria-checked={option === value}
          onPress={() => onValueChange(option)}
          style={({ pressed }) => [
            styles.segment,
            isSingleRow ? styles.singleRowSegment : { width },
            pressed && styles.pressed,
          ]}
        >
          <AppText
            variant="label"
            color={option === value ? 'onGold' : 'text'}
            maxScale={maxLabelScale}
          >
            {optionLabels[option]}
          </AppText>
        </Pressable>
      ))}
    </View>
  );
}
