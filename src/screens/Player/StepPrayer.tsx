import { memo } from 'react';
import { View, type ViewProps } from 'react-native';
import { AppText, Divider, PrayerText } from '../../../libs/components';
import { styles } from './StepPrayer.styles';

interface StepPrayerProps extends Pick<ViewProps, 'onLayout'> {
  title: string;
  text: string;
  intention?: string;
  hasTopMargin?: boolean;
}

export const StepPrayer = memo(function StepPrayerComponent({
  title,
  text,
  intention,
  hasTopMargin,
  onLayout,
}: StepPrayerProps) {
  return (
    <View
      onLayout={onLayout}
      style={[styles.container, hasTopMargin && styles.topMargin]}
    >
      <Divider>
        <AppText
          testID="step-title"
          role="heading"
          variant="overline"
          color="gold"
          isCentered
        >
          {title}
        </AppText>
      </Divider>
      {intention !== undefined && (
        <AppText
          variant="verse"
          color="brightGold"
          isCentered
          style={styles.intention}
        >
          {intention}
        </AppText>
      )}
      <PrayerText text={text} variant="prayer" />
    </View>
  );
});
