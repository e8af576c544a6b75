import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { View } from 'react-native';
import { CATEGORY_LABELS } from '../../../libs/common/constants';
import { getPrayer } from '../../../libs/common/content';
import {
  AppText,
  Divider,
  FadingScrollView,
  IconButton,
  PrayerText,
  Screen,
} from '../../../libs/components';
import { ReadingScale } from '../../containers/ReadingScale';
import { TextSizeSheet } from '../../containers/TextSizeSheet';
import { useSheetState } from '../../hooks/useSheetState';
import type { StackParamList } from '../../navigation/routes';
import { StackHeader } from '../../navigation/StackHeader';
import { PrayerLogControl } from './PrayerLogControl';
import { styles } from './PrayerDetailScreen.styles';

export function PrayerDetailScreen({
  route,
}: NativeStackScreenProps<StackParamList, 'PrayerDetail'>) {
  const prayer = getPrayer(route.params.prayerId);
  const { isSheetOpen, openSheet, closeSheet } = useSheetState();
  return (
    <Screen>
      <StackHeader
        trailing={
          <IconButton
            icon="text-outline"
            label="Text size"
            onPress={openSheet}
          />
        }
      />
      <FadingScrollView>
        <View style={styles.content}>
          <View style={styles.titles}>
            <AppText variant="overline" color="gold" isCentered>
              {CATEGORY_LABELS[prayer.category]}
            </AppText>
            <AppText role="heading" variant="display" isCentered>
              {prayer.title}
            </AppText>
            {prayer.reference !== undefined && (
              <AppText variant="caption" color="muted" isCentered>
                {prayer.reference}
              </AppText>
            )}
          </View>
          <View style={styles.divider}>
            <Divider />
          </View>
          <ReadingScale>
            <PrayerText text={prayer.text} variant="prayerLarge" />
          </ReadingScale>
        </View>
      </FadingScrollView>
      <View style={styles.footer}>
        <PrayerLogControl prayerId={prayer.id} />
      </View>
      {isSheetOpen && <TextSizeSheet onClose={closeSheet} />}
    </Screen>
  );
}
