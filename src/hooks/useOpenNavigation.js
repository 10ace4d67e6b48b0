import { useToast } from '../components/OverlayProvider';
import { useServices } from './useServices';

/** Returns `openNavigation(location)`, which opens the device's maps app. */
export function useOpenNavigation() {
  const { linking } = useServices();
  const showToast = useToast();
  return async ({ lat, lng, address }) => {
    try {
      await linking.openNavigation({ lat, lng });
    } catch {
      showToast({
        tone: 'danger',
        title: 'Couldn’t open a maps app',
        message: `The address is ${address}.`,
      });
    }
  };
}
