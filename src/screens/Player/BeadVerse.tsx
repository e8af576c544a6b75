import { memo } from 'react';
import { View } from 'react-native';
import type { Quotation } from '../../../libs/common/types';
import { AppText } from '../../../libs/components';
import { InlineReference } from './InlineReference';
import { styles } from './BeadVerse.styles';

const VerseText = memo(function VerseTextComponent({
  verse,
}: {
  verse: Quotation;
}) {
  return (
    <AppText variant="verse" color="brightGold" isCentered>
      {verse.text}
      <InlineReference reference={verse.reference} color="muted" />
    </AppText>
  );
});

const VerseLayer = memo(function VerseLayerComponent({
  verse,
  isCurrent,
}: {
  verse: Quotation;
  isCurrent: boolean;
}) {
  return (
    <View
      aria-hidden={!isCurrent}
      collapsable={false}
      style={isCurrent ? styles.layer : styles.hiddenLayer}
    >
      <VerseText verse={verse} />
    </View>
  );
});

interface BeadVerseProps {
  verse: Quotation;
  decadeVerses: readonly Quotation[];
}

/**
 * Stacks all of `decadeVerses` and shows only `verse`. The stack is as tall as
 * its tallest verse, so the prayer below stays still and a press lays out no verse.
 */
export function BeadVerse({ verse, decadeVerses }: BeadVerseProps) {
  return (
    <View testID="bead-verse" style={styles.stack}>
      {decadeVerses.map((decadeVerse, index) => (
        <VerseLayer
          key={index}
          verse={decadeVerse}
          isCurrent={decadeVerse === verse}
        />
      ))}
    </View>
  );
}
