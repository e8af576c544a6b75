import { useState } from 'react';
import { View, type StyleProp, type TextStyle } from 'react-native';
import type { Quotation } from '../../../libs/common/types';
import {
  AppText,
  useContentSize,
  useTextScale,
} from '../../../libs/components';
import { InlineReference } from './InlineReference';
import { styles } from './BeadVerse.styles';

function VerseText({
  verse,
  style,
}: {
  verse: Quotation;
  style?: StyleProp<TextStyle>;
}) {
  return (
    <AppText
      variant="verse"
      color="brightGold"
      isCentered
      style={[styles.fullWidth, style]}
    >
      {verse.text}
      <InlineReference reference={verse.reference} color="muted" />
    </AppText>
  );
}

interface BeadVerseProps {
  verse: Quotation;
  decadeVerses: readonly Quotation[];
}

/**
 * Shows `verse` in a slot as tall as the tallest of `decadeVerses`, so that the
 * prayer below it stays still. Until that height is measured, invisible copies
 * of the verses overlap in the slot and give it the same height.
 */
export function BeadVerse({ verse, decadeVerses }: BeadVerseProps) {
  const measurementKey = [
    decadeVerses[0].reference,
    useContentSize().width,
    useTextScale(),
  ].join();
  return (
    <VerseSlot key={measurementKey} verse={verse} decadeVerses={decadeVerses} />
  );
}

function VerseSlot({ verse, decadeVerses }: BeadVerseProps) {
  const [minHeight, setMinHeight] = useState(0);
  return (
    <View
      testID="bead-verse"
      onLayout={event => setMinHeight(event.nativeEvent.layout.height)}
      style={[styles.row, { minHeight }]}
    >
      <VerseText verse={verse} />
      {minHeight === 0 && (
        <View
          aria-hidden
          style={[
            styles.row,
            styles.fullWidth,
            styles.overlapped,
            styles.invisible,
          ]}
        >
          {decadeVerses.map((decadeVerse, index) => (
            <VerseText
              key={index}
              verse={decadeVerse}
              style={index > 0 && styles.overlapped}
            />
          ))}
        </View>
      )}
    </View>
  );
}
