import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useConfirm } from '../../components';

/**
 * Asks before the screen closes while `hasEdits` is true. Returns
 * `closeScreen()`, which closes it without asking.
 */
export function useDiscardGuard(hasEdits) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const shouldAskRef = useRef(true);

  function confirmDiscard() {
    return confirm({
      title: 'Discard your changes?',
      message: 'What you typed hasn’t been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
  }

  usePreventRemove(hasEdits, async ({ data }) => {
    if (!shouldAskRef.current || (await confirmDiscard())) {
      navigation.dispatch(data.action);
    }
  });

  return function closeScreen() {
    shouldAskRef.current = false;
    navigation.goBack();
  };
}
