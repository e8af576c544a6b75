import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { Keyboard, View } from 'react-native';
import { CATEGORY_LABELS } from '../../../libs/common/constants';
import type { Prayer } from '../../../libs/common/types';
import { AppText, Glyph, ScalePressable } from '../../../libs/components';
import { getPreviewText } from '../../../libs/core/prayerText';
import { selectTodaysLog, useAppSelector } from '../../../libs/redux';
import { styles } from './PrayerRow.styles';

interface PrayerRowProps {
  prayer: Prayer;
  /** Replaces the preview of the text with the category name. */
  showsCategory: boolean;
}

export const PrayerRow = memo(function PrayerRowComponent({
  prayer,
  showsCategory,
}: PrayerRowProps) {
  const navigation = useNavigation();
  const isPrayedToday = useAppSelector(
    state => selectTodaysLog(state, prayer.id) !== undefined,
  );
  const categoryLabel = CATEGORY_LABELS[prayer.category];
  const labelParts = [
    prayer.title,
    showsCategory && categoryLabel,
    isPrayedToday && 'prayed today',
  ];

  function openPrayer() {
    Keyboard.dismiss();
    navigation.navigate('PrayerDetail', { prayerId: prayer.id });
  }

  return (
    <ScalePressable
      testID="prayer-row"
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={openPrayer}
      style={styles.row}
    >
      <View style={styles.labels}>
        <AppText variant="title">{prayer.title}</AppText>
        <AppText
          variant="caption"
          color={showsCategory ? 'gold' : 'muted'}
          numberOfLines={1}
        >
          {showsCategory ? categoryLabel : getPreviewText(prayer.text)}
        </AppText>
      </View>
      {isPrayedToday && (
        <Glyph name="checkmark-circle" size={20} color="gold" />
      )}
      <Glyph name="chevron-forward" size={16} color="muted" />
    </ScalePressable>
  );
});
