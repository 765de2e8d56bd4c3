import { useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import ErrorBoundary from './src/components/providers/ErrorBoundary';
import FeedbackProvider from './src/components/providers/FeedbackProvider';
import StartupGate from './src/components/providers/StartupGate';
import ThemeProvider from './src/components/providers/ThemeProvider';
import { AdaptersContext } from './src/hooks/useAdapters';
import RootNavigator from './src/navigation/RootNavigator';
import { createStore } from './src/store/store';

/** `adapters` holds everything that touches the device or the network. */
export default function App({ adapters }) {
  const [store] = useState(() => createStore(adapters));

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <AdaptersContext value={adapters}>
          <StoreProvider store={store}>
            <ThemeProvider>
              <ErrorBoundary onError={adapters.crashReporter.recordError}>
                <StartupGate>
                  <FeedbackProvider>
                    <RootNavigator />
                  </FeedbackProvider>
                </StartupGate>
              </ErrorBoundary>
            </ThemeProvider>
          </StoreProvider>
        </AdaptersContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
