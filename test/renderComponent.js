import { render } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { OverlayProvider } from '../src/components/OverlayProvider';
import { ServicesContext } from '../src/hooks/useServices';
import { AppThemeProvider } from '../src/theme';
import { systemClock } from '../src/utils/systemClock';
import { runAndFlush, WINDOW_METRICS } from './renderApp';

const SERVICES = { clock: systemClock };

function DesignSystemProviders({ children }) {
  return (
    <SafeAreaProvider initialMetrics={WINDOW_METRICS}>
      <ServicesContext value={SERVICES}>
        <AppThemeProvider>
          <OverlayProvider>{children}</OverlayProvider>
        </AppThemeProvider>
      </ServicesContext>
    </SafeAreaProvider>
  );
}

/** Renders a design-system component without the store or navigation. */
export function renderComponent(element) {
  render(element, { wrapper: DesignSystemProviders });
  return runAndFlush();
}
