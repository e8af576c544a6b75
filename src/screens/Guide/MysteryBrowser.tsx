import { View } from 'react-native';
import { MYSTERY_SETS } from '../../../libs/common/content';
import type { Mystery } from '../../../libs/common/types';
import {
  AppText,
  Card,
  RoseWindow,
  Section,
  useIsLargeText,
} from '../../../libs/components';
import { ReadingScale } from '../../containers/ReadingScale';
import { styles } from './MysteryBrowser.styles';

function MysteryCard({ mystery }: { mystery: Mystery }) {
  const isLargeText = useIsLargeText();
  return (
    <Card>
      <View style={isLargeText ? styles.stackedHeader : styles.header}>
        <RoseWindow setId={mystery.setId} mysteryId={mystery.id} size={88} />
        <View style={styles.titles}>
          <AppText role="heading" variant="title">
            {mystery.title}
          </AppText>
          <AppText variant="caption" color="gold">
            {mystery.scriptureRef}
          </AppText>
          <AppText variant="caption" color="muted">
            {`Fruit: ${mystery.fruit}`}
          </AppText>
        </View>
      </View>
      <ReadingScale>
        <AppText variant="prose">{mystery.meditation}</AppText>
      </ReadingScale>
    </Card>
  );
}

export function MysteryBrowser() {
  return MYSTERY_SETS.map(set => (
    <Section key={set.id} title={`The ${set.name}`}>
      {set.mysteries.map(mystery => (
        <MysteryCard key={mystery.id} mystery={mystery} />
      ))}
    </Section>
  ));
}
