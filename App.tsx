import { useState } from 'react';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import type { Services } from './libs/common/ports';
import { TextScaleContext } from './libs/components';
import { createAppStore } from './libs/redux';
import { ServicesContext } from './src/hooks/useServices';
import { AppNavigator } from './src/navigation/AppNavigator';
import { ErrorBoundary } from './src/screens/Startup/ErrorBoundary';
import { StorageGate } from './src/screens/Startup/StorageGate';

export default function App({ services }: { services: Services }) {
  const [store] = useState(() => createAppStore(services));
  const { useFontScale } = services;
  return (
    <ServicesContext value={services}>
      <Provider store={store}>
        <TextScaleContext value={useFontScale()}>
          <GestureHandlerRootView>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
              <StatusBar barStyle="light-content" />
              <ErrorBoundary>
                <StorageGate>
                  <AppNavigator />
                </StorageGate>
              </ErrorBoundary>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </TextScaleContext>
      </Provider>
    </ServicesContext>
  );
}
