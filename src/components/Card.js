import { View } from 'react-native';
import { makeStyles, radii, shadows, spacing, useColors } from '../theme';
import { Icon } from './Icon';
import { CompactTextScope, Text } from './Text';

/**
 * `accessory` sits at the end of the title row. `tone` tints the card and its
 * title. `isList` drops the vertical padding that list rows already have.
 */
export function Card({
  title,
  icon,
  accessory,
  tone,
  isList = false,
  style,
  children,
}) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View
      style={[
        styles.card,
        isList && styles.list,
        isList && title && styles.titledList,
        tone && { backgroundColor: colors[`${tone}Tint`] },
        style,
      ]}
    >
      {title ? (
        <View style={[styles.titleRow, isList && styles.listTitleRow]}>
          {icon && <Icon name={icon} color={tone} />}
          <Text
            role="heading"
            variant="rowTitle"
            color={tone}
            style={[styles.title, isList && styles.listTitle]}
          >
            {title}
          </Text>
          <CompactTextScope>{accessory}</CompactTextScope>
        </View>
      ) : null}
      {children}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: {
    gap: spacing.xs,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  list: { gap: 0, paddingVertical: 0 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  listTitleRow: { minHeight: 48 },
  titledList: { paddingBottom: spacing.xs },
  title: { flex: 1 },
  listTitle: { paddingVertical: spacing.sm },
}));
