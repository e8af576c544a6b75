import { View } from 'react-native';
import type { MysterySet } from '../../../libs/common/types';
import {
  AppText,
  Gradient,
  RoseWindow,
  ScalePressable,
  useContentSize,
  useIsLargeText,
} from '../../../libs/components';
import { getWeekdayNames } from '../../../libs/core/calendar';
import { glassColors } from '../../../libs/styles';
import { styles } from './SetCard.styles';

const TINT_OPACITIES = [0.3, 0.08, 0];
const MAX_WINDOW_SIZE = 122;

interface SetCardProps {
  set: MysterySet;
  isToday: boolean;
  onPress(): void;
}

export function SetCard({ set, isToday, onPress }: SetCardProps) {
  const isLargeText = useIsLargeText();
  const windowSize = Math.min(MAX_WINDOW_SIZE, useContentSize().width / 3.2);
  const weekdayNames = getWeekdayNames(set.id);
  return (
    <ScalePressable
      aria-label={isToday ? `${set.name}, today` : set.name}
      accessibilityHint={`Prayed on ${weekdayNames.join(' and ')}`}
      onPress={onPress}
      style={[styles.card, isLargeText && styles.fullWidthCard]}
    >
      <Gradient
        shape="linear"
        color={glassColors[set.id]}
        opacities={TINT_OPACITIES}
      />
      <RoseWindow setId={set.id} size={windowSize} />
      <AppText variant="subheading" style={styles.name}>
        {set.shortName}
      </AppText>
      <AppText variant="caption" color="muted" isCentered>
        {weekdayNames.join(' · ')}
      </AppText>
      {isToday && (
        <View style={styles.todayOutline}>
          <View style={styles.todayBadge}>
            <AppText variant="tabLabel" color="onGold">
              Today
            </AppText>
          </View>
        </View>
      )}
    </ScalePressable>
  );
}
