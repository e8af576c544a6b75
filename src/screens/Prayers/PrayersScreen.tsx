import { KeyboardAvoidingView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Screen, ScreenTitle, ScrollContent } from '../../../libs/components';
import { PrayerBrowser } from './PrayerBrowser';
import { styles } from './PrayersScreen.styles';

export function PrayersScreen() {
  const insets = useSafeAreaInsets();
  return (
    <Screen hasTabBar>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={insets.top}
        style={styles.container}
      >
        <ScrollContent>
          <ScreenTitle title="Prayers" />
          <PrayerBrowser />
        </ScrollContent>
      </KeyboardAvoidingView>
    </Screen>
  );
}
