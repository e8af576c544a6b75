import { memo } from 'react';
import { View } from 'react-native';
import { parsePrayerText } from '../../core/prayerText';
import { AppText } from '../AppText/AppText';
import { styles } from './PrayerText.styles';

interface PrayerTextProps {
  text: string;
  /** `prayer` is centered for the player. `prayerLarge` is left-aligned for reading. */
  variant: 'prayer' | 'prayerLarge';
}

export const PrayerText = memo(function PrayerTextComponent({
  text,
  variant,
}: PrayerTextProps) {
  const isCentered = variant === 'prayer';
  return (
    <View testID="prayer-text" style={styles[variant]}>
      {parsePrayerText(text).map((paragraph, paragraphIndex) => (
        <View key={paragraphIndex} style={styles.paragraph}>
          {paragraph.map((line, lineIndex) => (
            <AppText
              key={lineIndex}
              variant={line.isRubric ? 'overline' : variant}
              color={line.isRubric ? 'gold' : 'text'}
              isCentered={isCentered}
            >
              {line.marker !== undefined && (
                <AppText variant={variant} color="gold">
                  {line.marker}
                </AppText>
              )}
              {line.text}
            </AppText>
          ))}
        </View>
      ))}
    </View>
  );
});
