import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { spacing } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';

export function FieldError({ message }) {
  const isLargeText = useIsLargeText();
  useAnnouncement(message);
  if (!message) {
    return null;
  }
  return (
    <View accessible role="alert" aria-live="polite" style={styles.error}>
      {!isLargeText && (
        <Icon name="alert-circle-outline" size={18} color="danger" />
      )}
      <Text variant="label" color="danger" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  error: { flexDirection: 'row', gap: spacing.xs },
  message: { flex: 1 },
});
