import { View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { makeStyles, radii, shadows, spacing, useColors } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';

const TONE_ICONS = {
  primary: 'information-outline',
  neutral: 'information-outline',
  success: 'check-circle-outline',
  warning: 'alert-outline',
  danger: 'alert-circle-outline',
};

/** An announced message with a colored left edge: the body of a toast. */
export function MessageCard({
  tone = 'primary',
  icon = TONE_ICONS[tone],
  title,
  message,
}) {
  const styles = useStyles();
  const colors = useColors();
  const isLargeText = useIsLargeText();
  useAnnouncement([title, message].filter(Boolean).join(' '));
  return (
    <View
      accessible
      role="alert"
      aria-live="polite"
      style={[styles.edge, { backgroundColor: colors[tone] }]}
    >
      <View style={styles.card}>
        {!isLargeText && <Icon name={icon} size={24} color={tone} />}
        <View style={styles.texts}>
          <Text variant="bodyStrong">{title}</Text>
          {message ? <Text variant="secondary">{message}</Text> : null}
        </View>
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  edge: {
    paddingLeft: 5,
    borderRadius: radii.card,
    // A larger radius keeps the edge color from showing around the right corners.
    borderTopRightRadius: radii.sheet,
    borderBottomRightRadius: radii.sheet,
    boxShadow: shadows.floating,
  },
  card: {
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.floating,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  texts: { flex: 1 },
}));
