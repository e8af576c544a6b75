import { useLayoutEffect } from 'react';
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
  hasVerses: boolean;
  onStepChange(): void;
}

export function StepContent({
  layout,
  hasVerses,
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
  const { mystery, verse, intention } = step;
  if (mystery && step.kind === 'announcement') {
    return <MysteryAnnouncement mystery={mystery} windowSize={windowSize} />;
  }

  const meditationCard = mystery && <MeditationCard mystery={mystery} />;
  const beadVerse = hasVerses && mystery && verse && (
    <BeadVerse verse={verse} decadeVerses={mystery.verses} />
  );
  return (
    <>
      {textOrder === 'meditation-first' && meditationCard}
      {textOrder === 'verse-first' && mystery && (
        <MysteryTitleLine mystery={mystery} />
      )}
      {textOrder !== 'prayer-first' && beadVerse}
      <StepPrayer
        title={step.title}
        text={step.text}
        intention={intention}
        hasTopMargin={!beadVerse}
      />
      {textOrder === 'prayer-first' && beadVerse}
      {textOrder !== 'meditation-first' && meditationCard}
      {isOnFirstStep && (
        <AppText variant="caption" color="muted" isCentered style={styles.hint}>
          Tap the prayer to move on.
        </AppText>
      )}
    </>
  );
}
