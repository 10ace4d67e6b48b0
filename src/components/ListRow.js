import { View } from 'react-native';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { makeStyles, sizes, spacing } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/**
 * One row of a card or sheet: `icon` or `leading`, then the texts and
 * `children`, then `value` and `trailing`. With `onPress` the row is a control,
 * and the remaining props go to `Touchable`. Large text drops `icon` and moves
 * `value` below.
 */
export function ListRow({
  icon,
  leading,
  overline,
  title,
  titleVariant = 'body',
  subtitle,
  subtitleColor,
  value,
  trailing,
  hasDivider = true,
  onPress,
  style,
  children,
  ...props
}) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const Container = onPress ? Touchable : View;
  return (
    <Container
      onPress={onPress}
      style={[styles.row, hasDivider && styles.divider, style]}
      {...props}
    >
      {icon && !isLargeText && <Icon name={icon} />}
      {leading}
      <View style={styles.content}>
        {overline ? <Text variant="secondary">{overline}</Text> : null}
        {title ? <Text variant={titleVariant}>{title}</Text> : null}
        {subtitle ? (
          <Text variant="secondary" color={subtitleColor}>
            {subtitle}
          </Text>
        ) : null}
        {children}
        {value && isLargeText ? (
          <Text color="textSecondary" isTabular>
            {value}
          </Text>
        ) : null}
      </View>
      {value && !isLargeText ? (
        <Text
          color="textSecondary"
          align="right"
          isTabular
          style={styles.value}
        >
          {value}
        </Text>
      ) : null}
      {trailing}
    </Container>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  divider: { borderTopWidth: 1, borderTopColor: colors.border },
  content: { flex: 1, paddingVertical: spacing.sm },
  value: { maxWidth: '50%' },
}));
