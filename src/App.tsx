import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import { AppShell } from '@/AppShell';
import { ServicesContext } from '@/components/App/ServicesContext';
import { useStartup } from '@/hooks/useStartup';
import { RecoveryScreen } from '@/screens/RecoveryScreen';
import type { Services } from '@/services/services';
import { ThemeProvider, useAppFonts } from '@/theme';

// The splash screen stays until the stored theme is known, so the first frame has that theme.
void preventAutoHideAsync();

interface AppProps {
  services: Services;
  /** Rendered inside every provider once the database is open. */
  children?: ReactNode;
}

export function App({ services, children }: AppProps): ReactNode {
  const areFontsLoaded = useAppFonts();
  const { startup, retry } = useStartup(services);
  if (!areFontsLoaded || startup.status === 'loading') return null;

  return (
    <GestureHandlerRootView style={styles.root} onLayout={hideSplashScreen}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          {startup.status === 'ready' ? (
            <ServicesContext value={services}>
              <Provider store={startup.store}>
                <AppShell>{children}</AppShell>
              </Provider>
            </ServicesContext>
          ) : (
            <ThemeProvider preference="system">
              <RecoveryScreen
                failure={startup.failure}
                isRetrying={startup.isRetrying}
                onRetry={retry}
              />
            </ThemeProvider>
          )}
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
