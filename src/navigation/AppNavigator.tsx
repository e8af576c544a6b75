import {
  DarkTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type Theme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect } from 'react';
import { dismissSaveError, useAppDispatch } from '../../libs/redux';
import { colors } from '../../libs/styles';
import { SaveErrorBanner } from '../containers/SaveErrorBanner';
import { useForegroundSync } from '../hooks/useForegroundSync';
import { useServices } from '../hooks/useServices';
import { AboutScreen } from '../screens/About/AboutScreen';
import { GuideScreen } from '../screens/Guide/GuideScreen';
import { PlayerScreen } from '../screens/Player/PlayerScreen';
import { PrayerDetailScreen } from '../screens/PrayerDetail/PrayerDetailScreen';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';
import { AppTabs } from './AppTabs';
import type { StackParamList } from './routes';

const Stack = createNativeStackNavigator<StackParamList>();

const THEME: Theme = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    background: colors.background,
    card: colors.background,
  },
};

export function AppNavigator() {
  const dispatch = useAppDispatch();
  const { hideSplash, reminders } = useServices();
  const navigationRef = useNavigationContainerRef();
  useForegroundSync();

  useEffect(
    () =>
      reminders.addPressListener(() => {
        // A navigator that is not ready yet starts on Home anyway.
        if (navigationRef.isReady()) {
          navigationRef.resetRoot({ routes: [{ name: 'Tabs' }] });
        }
      }),
    [navigationRef, reminders],
  );

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={THEME}
      documentTitle={{ enabled: false }}
      onReady={hideSplash}
      // Retry must not repeat a command of a screen that the user has left.
      onStateChange={() => dispatch(dismissSaveError())}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={AppTabs} />
        <Stack.Screen
          name="Player"
          component={PlayerScreen}
          options={{ animation: 'fade', gestureEnabled: false }}
        />
        <Stack.Screen name="PrayerDetail" component={PrayerDetailScreen} />
        <Stack.Screen name="Guide" component={GuideScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
      </Stack.Navigator>
      <SaveErrorBanner />
    </NavigationContainer>
  );
}
