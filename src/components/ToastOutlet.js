import { useEffect } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { spacing } from '../theme';
import { MessageCard } from './MessageCard';

const SUCCESS_DURATION_MS = 2500;
const DEFAULT_DURATION_MS = 6000;

const TOAST_CONFIG = {
  message: ({ props, isVisible, hide }) =>
    isVisible && (
      <Pressable accessible={false} onPress={() => hide()} style={styles.toast}>
        <MessageCard {...props} />
      </Pressable>
    ),
};

export function ToastOutlet({ toast, onHide }) {
  const insets = useSafeAreaInsets();

  useEffect(() => {
    Toast.show({
      props: toast,
      visibilityTime:
        toast.tone === 'success' ? SUCCESS_DURATION_MS : DEFAULT_DURATION_MS,
    });
  }, [toast]);

  return (
    <Toast
      type="message"
      config={TOAST_CONFIG}
      topOffset={insets.top + spacing.sm}
      onHide={onHide}
    />
  );
}

const styles = StyleSheet.create({
  toast: { width: '100%', paddingHorizontal: spacing.lg },
});
