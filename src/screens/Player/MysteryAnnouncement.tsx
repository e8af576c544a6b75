import { View } from 'react-native';
import type { Mystery } from '../../../libs/common/types';
import { AppText, Chip, RoseWindow } from '../../../libs/components';
import { formatMysteryOrdinal } from '../../../libs/core/steps';
import { MAX_SCALES } from '../../../libs/styles';
import { styles } from './MysteryAnnouncement.styles';

/** A longer title uses smaller type to stay on one line. */
const MAX_HEADING_LENGTH = 23;

export function MysteryAnnouncement({
  mystery,
  windowSize,
}: {
  mystery: Mystery;
  windowSize: number;
}) {
  return (
    <View style={styles.container}>
      <RoseWindow
        setId={mystery.setId}
        mysteryId={mystery.id}
        size={windowSize}
      />
      <View style={styles.titles}>
        <AppText
          testID="step-title"
          variant="overline"
          color="gold"
          maxScale={MAX_SCALES.title}
          isCentered
        >
          {formatMysteryOrdinal(mystery)}
        </AppText>
        <AppText
          role="heading"
          variant={
            mystery.title.length > MAX_HEADING_LENGTH ? 'subheading' : 'heading'
          }
          isCentered
        >
          {mystery.title}
        </AppText>
      </View>
      <AppText variant="prose" isCentered style={styles.meditation}>
        {mystery.meditation}
      </AppText>
      <View style={styles.chips}>
        <Chip label={mystery.scriptureRef} />
        <Chip label={`Fruit: ${mystery.fruit}`} />
      </View>
    </View>
  );
}
