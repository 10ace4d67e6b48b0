import { useSyncExternalStore } from 'react';

export function useControlState(controls) {
  return useSyncExternalStore(controls.subscribe, controls.getState);
}
