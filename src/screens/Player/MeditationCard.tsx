import { memo } from 'react';
import { View } from 'react-native';
import type { Mystery } from '../../../libs/common/types';
import { AppText, Card } from '../../../libs/components';
import { InlineReference } from './InlineReference';
import { styles } from './MeditationCard.styles';

/** A longer title fills its line, so the reference follows the meditation. */
const MAX_SHORT_TITLE_LENGTH = 20;

export const MeditationCard = memo(function MeditationCardComponent({
  mystery,
}: {
  mystery: Mystery;
}) {
  const hasShortTitle = mystery.title.length <= MAX_SHORT_TITLE_LENGTH;
  return (
    <Card testID="meditation" style={styles.card}>
      <View style={styles.header}>
        <AppText role="heading" variant="title" style={styles.title}>
          {mystery.title}
        </AppText>
        {hasShortTitle && (
          <AppText variant="caption" color="gold">
            {mystery.scriptureRef}
          </AppText>
        )}
      </View>
      <AppText variant="meditation" color="muted">
        {mystery.meditation}
        {!hasShortTitle && (
          <InlineReference reference={mystery.scriptureRef} color="gold" />
        )}
      </AppText>
    </Card>
  );
});

/** Names the mystery above the prayer when `MeditationCard` is below it. */
export const MysteryTitleLine = memo(function MysteryTitleLineComponent({
  mystery,
}: {
  mystery: Mystery;
}) {
  return (
    <AppText variant="title" isCentered>
      {mystery.title}
    </AppText>
  );
});
