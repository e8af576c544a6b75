import { View } from 'react-native';
import { MYSTERY_SETS } from '../../../libs/common/content';
import {
  AppText,
  Card,
  EmblemDisc,
  Row,
  RowGroup,
  Screen,
  ScrollContent,
  Section,
} from '../../../libs/components';
import { getWeekdayNames } from '../../../libs/core/calendar';
import { StackHeader } from '../../navigation/StackHeader';
import { INSTRUCTIONS } from './instructions';
import { LabeledLoop } from './LabeledLoop';
import { MysteryBrowser } from './MysteryBrowser';
import { NumberBadge } from './NumberBadge';
import { styles } from './GuideScreen.styles';

export function GuideScreen() {
  return (
    <Screen>
      <StackHeader title="How to pray the Rosary" />
      <ScrollContent>
        <AppText variant="prose" isCentered>
          In the Rosary you repeat a few simple prayers while you dwell on five
          mysteries: scenes from the lives of Jesus and Mary. It takes about
          twenty minutes.
        </AppText>
        <LabeledLoop />
        <Section title="The order of prayers">
          <Card style={styles.instructions}>
            {INSTRUCTIONS.map(({ title, text }, index) => (
              <View key={title} accessible style={styles.instruction}>
                <NumberBadge value={index + 1} />
                <View style={styles.instructionText}>
                  <AppText>{title}</AppText>
                  <AppText variant="meditation" color="muted">
                    {text}
                  </AppText>
                </View>
              </View>
            ))}
          </Card>
        </Section>
        <Section title="The mysteries for each day">
          <RowGroup>
            {MYSTERY_SETS.map(({ id, name }) => (
              <Row
                key={id}
                leading={<EmblemDisc setId={id} />}
                title={name}
                caption={getWeekdayNames(id).join(' and ')}
              />
            ))}
          </RowGroup>
        </Section>
        <MysteryBrowser />
      </ScrollContent>
    </Screen>
  );
}
