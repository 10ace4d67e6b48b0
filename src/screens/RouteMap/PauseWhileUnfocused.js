import { useIsFocused } from '@react-navigation/native';
import { Provider, useStore } from 'react-redux';

/** Returns a store that dispatches to `store`, and keeps its current state. */
function createPausedStore(store) {
  const state = store.getState();
  return { ...store, getState: () => state, subscribe: () => () => {} };
}

/**
 * While the screen has no focus, `children` neither select nor render when the store
 * changes. `Activity` would also hide their native views.
 */
export function PauseWhileUnfocused({ children }) {
  const store = useStore();
  const isFocused = useIsFocused();
  return (
    <Provider store={isFocused ? store : createPausedStore(store)}>
      {children}
    </Provider>
  );
}
