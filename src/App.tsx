import { useFonts } from 'expo-font';
import type { ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import { ControlFontsProvider } from './controls/ControlFonts';
import { Navigator, type NavigationRef } from './navigation/Navigator';
import { getRuntime } from './runtime/useRuntime';
import { ErrorScreen } from './screens/error/ErrorScreen';
import type { Services } from './services/Services';
import { ServicesContext } from './services/ServicesContext';
import { FONT_ASSETS } from './ui/fonts';
import { colors } from './ui/theme';

type AppProps = { services: Services; navigationRef?: NavigationRef };

export function App({ services, navigationRef }: AppProps): ReactElement {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const { store, reportScheduler } = getRuntime(services);

  return (
    <GestureHandlerRootView style={styles.root}>
      <ServicesContext value={services}>
        <StoreProvider store={store}>
          <SafeAreaProvider>
            <ErrorBoundary FallbackComponent={ErrorScreen} onError={() => reportScheduler.releaseAll()}>
              <ControlFontsProvider>
                {(areFontsLoaded || fontError) && <Navigator navigationRef={navigationRef} />}
              </ControlFontsProvider>
            </ErrorBoundary>
          </SafeAreaProvider>
        </StoreProvider>
      </ServicesContext>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
});
