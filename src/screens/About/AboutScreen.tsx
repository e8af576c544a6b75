import { View } from 'react-native';
import {
  AppLogo,
  AppText,
  Card,
  Screen,
  ScrollContent,
  Section,
} from '../../../libs/components';
import { version } from '../../../package.json';
import { StackHeader } from '../../navigation/StackHeader';
import { ABOUT_SECTIONS } from './aboutSections';
import { styles } from './AboutScreen.styles';

export function AboutScreen() {
  return (
    <Screen>
      <StackHeader title="About" />
      <ScrollContent>
        <View style={styles.identity}>
          <AppLogo size={120} />
          <AppText role="heading" variant="heading">
            Rosa Aurea
          </AppText>
          <AppText variant="caption" color="muted">
            {`Version ${version}`}
          </AppText>
        </View>
        {ABOUT_SECTIONS.map(({ title, paragraphs }) => (
          <Section key={title} title={title}>
            <Card>
              {paragraphs.map(paragraph => (
                <AppText key={paragraph} variant="meditation">
                  {paragraph}
                </AppText>
              ))}
            </Card>
          </Section>
        ))}
      </ScrollContent>
    </Screen>
  );
}
