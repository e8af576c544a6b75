import { useLayoutEffect } from 'react';
import { View } from 'react-native';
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
}

export function StepContent({
  layout,
  hasBeadScripture,
  onStepChange,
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
        <StepPrayer title={title} text={text} intention={intention} />
        {isOnFirstStep && (
          <AppText variant="caption" color="muted" isCentered>
            Tap the prayer to move on.
          </AppText>
        )}
      </View>
    );
  }
  if (step.kind === 'announcement') {
    return <MysteryAnnouncement mystery={mystery} windowSize={windowSize} />;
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
      <StepPrayer title={title} text={text} hasTopMargin={!beadVerse} />
      {textOrder === 'prayer-first' && beadVerse}
      {textOrder !== 'meditation-first' && meditationCard}
    </View>
  );
}
