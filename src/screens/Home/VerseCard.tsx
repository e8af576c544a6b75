import type { Verse } from '../../../libs/common/types';
import { AppText, Card } from '../../../libs/components';

/** A longer verse uses smaller type, which keeps the main button on screen. */
const MAX_LARGE_VERSE_LENGTH = 100;

export function VerseCard({ verse }: { verse: Verse }) {
  return (
    <Card>
      <AppText role="heading" variant="overline" color="gold">
        Verse of the day
      </AppText>
      <AppText
        variant={
          verse.text.length > MAX_LARGE_VERSE_LENGTH
            ? 'verseMedium'
            : 'verseLarge'
        }
      >
        {verse.text}
      </AppText>
      <AppText testID="verse-reference" variant="caption" color="muted">
        {verse.reference}
      </AppText>
    </Card>
  );
}
