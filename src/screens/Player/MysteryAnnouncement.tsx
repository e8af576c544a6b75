import { View, type ViewProps } from 'react-native';
import type { Mystery } from '../../../libs/common/types';
import { AppText, Chip, RoseWindow } from '../../../libs/components';
import { formatMysteryOrdinal } from '../../../libs/core/steps';
import { MAX_SCALES } from '../../../libs/styles';
import { styles } from './MysteryAnnouncement.styles';
import { MIN_WINDOW_SIZE } from './playerLayout';

/** A longer title uses smaller type to stay on one line. */
const MAX_HEADING_LENGTH = 23;
/** Longer chip labels wrap, and the window gives up the height of the second row. */
const MAX_CHIP_ROW_LENGTH = 36;
const CHIP_ROW_HEIGHT = 40;

interface MysteryAnnouncementProps extends Pick<ViewProps, 'onLayout'> {
  mystery: Mystery;
  windowSize: number;
}

export function MysteryAnnouncement({
  mystery,
  windowSize,
  onLayout,
}: MysteryAnnouncementProps) {
  const hasTwoChipRows =
    mystery.scriptureRef.length + mystery.fruit.length > MAX_CHIP_ROW_LENGTH;
  return (
    <View onLayout={onLayout} style={styles.container}>
      <RoseWindow
        setId={mystery.setId}
        mysteryId={mystery.id}
        size={Math.max(
          MIN_WINDOW_SIZE,
          windowSize - (hasTwoChipRows ? CHIP_ROW_HEIGHT : 0),
        )}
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
