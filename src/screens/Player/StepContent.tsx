import { useLayoutEffect } from 'react';
import { View, type ViewProps } from 'react-native';
import { AppText } from '../../../libs/components';
import {
  selectCurrentStep,
  selectIsOnFirstStep,
  useAppSelector,
} from '../../../libs/redux';
import { BeadVerse } from './BeadVerse';
import { MeditationCard, MysteryTitleLine } from './MeditationCard';
import { MysteryAnnouncement } from './MysteryAnnouncement';
import type { PlayerLayout } from './playerLayout';
import { StepPrayer } from './StepPrayer';
import { styles } from './StepContent.styles';

interface StepContentProps {
  layout: PlayerLayout;
  hasBeadScripture: boolean;
  onStepChange(): void;
  onPrayerLayout: ViewProps['onLayout'];
}

export function StepContent({
  layout,
  hasBeadScripture,
  onStepChange,
  onPrayerLayout,
}: StepContentProps) {
  const step = useAppSelector(selectCurrentStep);
  const isOnFirstStep = useAppSelector(selectIsOnFirstStep);
  useLayoutEffect(() => {
    onStepChange();
  }, [step, onStepChange]);

  if (!step) {
    return null;
  }
  const { textOrder, windowSize } = layout;
  const { title, text, mystery, verse, intention } = step;
  if (!mystery) {
    return (
      <View style={styles.standalonePrayer}>
        <StepPrayer
          title={title}
          text={text}
          intention={intention}
          onLayout={onPrayerLayout}
        />
        {isOnFirstStep && (
          <AppText variant="caption" color="muted" isCentered>
            Tap the prayer to move on.
          </AppText>
        )}
      </View>
    );
  }
  if (step.kind === 'announcement') {
    return (
      <MysteryAnnouncement
        mystery={mystery}
        windowSize={windowSize}
        onLayout={onPrayerLayout}
      />
    );
  }

  const meditationCard = <MeditationCard mystery={mystery} />;
  const beadVerse = hasBeadScripture && verse && (
    <BeadVerse verse={verse} decadeVerses={mystery.verses} />
  );
  return (
    <View
      style={textOrder === 'verse-first' ? styles.compactDecade : styles.decade}
    >
      {textOrder === 'meditation-first' && meditationCard}
      {textOrder === 'verse-first' && <MysteryTitleLine mystery={mystery} />}
      {textOrder !== 'prayer-first' && beadVerse}
      <StepPrayer
        title={title}
        text={text}
        hasTopMargin={!beadVerse}
        onLayout={onPrayerLayout}
      />
      {textOrder === 'prayer-first' && beadVerse}
      {textOrder !== 'meditation-first' && meditationCard}
    </View>
  );
}
