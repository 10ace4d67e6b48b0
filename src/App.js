import { useEffect, useState } from 'react';
import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { Provider, useSelector } from 'react-redux';
import { AmountVisibilityProvider } from './components/Amount';
import { AppErrorBoundary } from './components/AppErrorBoundary';
import { OverlayProvider } from './components/OverlayProvider';
import { createRuntime } from './controllers/createRuntime';
import { ServicesContext } from './hooks/useServices';
import { SessionSwitch } from './navigation/SessionSwitch';
import { selectSettings } from './store/selectors';
import { AppThemeProvider } from './theme';

/** `services` holds everything that touches the device or the network. */
export function App({ services }) {
  const [runtime] = useState(() => createRuntime(services));

  useEffect(() => {
    runtime.start();
    return runtime.stop;
  }, [runtime]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <Provider store={runtime.store}>
              <ThemedApp />
            </Provider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function ThemedApp() {
  const { appearance, shouldHideAmounts } = useSelector(selectSettings);
  return (
    <AppThemeProvider appearance={appearance}>
      <StatusBar barStyle="light-content" />
      <AppErrorBoundary>
        <AmountVisibilityProvider shouldHide={shouldHideAmounts}>
          <OverlayProvider>
            <SessionSwitch />
          </OverlayProvider>
        </AmountVisibilityProvider>
      </AppErrorBoundary>
    </AppThemeProvider>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
