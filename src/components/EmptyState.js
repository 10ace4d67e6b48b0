import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { radii, spacing, useColors } from '../theme';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

/** Fills and centers in its parent. `action` holds the props of a `Button`. */
export function EmptyState({ icon, tone = 'primary', title, message, action }) {
  const colors = useColors();
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.container}>
      {/* With large text, the picture would push the action out of view. */}
      {!isLargeText && (
        <View
          style={[styles.circle, { backgroundColor: colors[`${tone}Tint`] }]}
        >
          <Icon name={icon} size={44} color={tone} />
        </View>
      )}
      <Text role="heading" variant="subheading" align="center">
        {title}
      </Text>
      {message ? (
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      ) : null}
      {action && (
        <Button variant="tonal" isCompact style={styles.action} {...action} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    padding: spacing.lg,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  circle: {
    width: 96,
    height: 96,
    marginBottom: spacing.sm,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  action: { minWidth: 136, marginTop: spacing.sm },
});
