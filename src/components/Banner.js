import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { radii, sizes, spacing, useColors } from '../theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text, useIsInCompactTextScope } from './Text';
import { Touchable } from './Touchable';

/**
 * A tinted strip that states a condition. `detail` is a short figure at its end,
 * `action` is `{ label, onPress }`, and `onDismiss` adds a close button.
 */
export function Banner({
  tone = 'primary',
  icon,
  title,
  message,
  detail,
  action,
  onDismiss,
  style,
}) {
  const colors = useColors();
  const isLargeText = useIsLargeText();
  const isCompact = useIsInCompactTextScope();
  const isStacked = isLargeText && !isCompact;
  const isAlert = tone === 'danger';
  // The smaller size keeps the title and the detail on one line.
  const titleVariant = detail ? 'chip' : 'label';
  useAnnouncement(isAlert ? title : null);
  return (
    <View
      style={[
        styles.banner,
        { backgroundColor: colors[`${tone}Tint`] },
        (action || onDismiss) && styles.withControl,
        style,
      ]}
    >
      {icon && !isLargeText && <Icon name={icon} size={20} color={tone} />}
      <View style={[styles.body, !isStacked && styles.bodyRow]}>
        <View
          accessible
          role={isAlert ? 'alert' : 'status'}
          aria-live="polite"
          style={[styles.texts, !isStacked && styles.textsInRow]}
        >
          <View style={styles.titleRow}>
            <Text variant={titleVariant} color={tone} style={styles.title}>
              {title}
            </Text>
            {detail ? (
              <Text variant={titleVariant} color={tone}>
                {detail}
              </Text>
            ) : null}
          </View>
          {message ? (
            <Text variant="secondary" color="text">
              {message}
            </Text>
          ) : null}
        </View>
        {action && (
          <Touchable
            label={action.accessibilityLabel ?? action.label}
            onPress={action.onPress}
            style={[styles.action, isStacked && styles.actionBelow]}
          >
            <Text
              variant="controlStrong"
              color={tone === 'neutral' ? 'primary' : tone}
              align="center"
            >
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
      {onDismiss && (
        <IconButton
          label={`Dismiss: ${title}`}
          icon="close"
          color={tone}
          onPress={onDismiss}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    paddingHorizontal: spacing.md,
    borderRadius: radii.card,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  withControl: { paddingRight: spacing.xs },
  body: { flex: 1 },
  bodyRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  texts: { paddingVertical: spacing.md },
  textsInRow: { flex: 1 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  title: { flexShrink: 1 },
  action: {
    minWidth: sizes.touchTarget,
    maxWidth: '50%',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
    justifyContent: 'center',
  },
  actionBelow: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    marginTop: -spacing.sm,
    paddingHorizontal: 0,
  },
});
