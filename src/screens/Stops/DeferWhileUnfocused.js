import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Provider, useStore } from 'react-redux';
import { useServices } from '../../hooks/useServices';

/** Returns `store` with a `subscribe` that notifies in a later task while `navigation` has no focus. */
function createDeferringStore(store, navigation, clock) {
  function subscribe(listener) {
    let timer;

    function notifyOrDefer() {
      clock.clearTimeout(timer);
      if (navigation.isFocused()) {
        listener();
      } else {
        timer = clock.setTimeout(listener, 0);
      }
    }

    const unsubscribeFromStore = store.subscribe(notifyOrDefer);
    const unsubscribeFromFocus = navigation.addListener('focus', notifyOrDefer);
    return () => {
      clock.clearTimeout(timer);
      unsubscribeFromStore();
      unsubscribeFromFocus();
    };
  }

  return { ...store, subscribe };
}

/**
 * While another screen has focus, that screen renders a store change before
 * `children` do. They are not paused, because a swipe back reveals them before
 * they regain focus.
 */
export function DeferWhileUnfocused({ children }) {
  const store = useStore();
  const navigation = useNavigation();
  const { clock } = useServices();
  const [deferringStore] = useState(() =>
    createDeferringStore(store, navigation, clock),
  );
  return <Provider store={deferringStore}>{children}</Provider>;
}
