import { StyleSheet } from 'react-native';
import { ListRow, SequenceBadge, Text } from '../../components';
import { spacing } from '../../theme';

/** A stop in the drawer. `children` go below its name, and the other props to `ListRow`. */
export function StopLine({
  assignment,
  name,
  detail,
  isClosed,
  style,
  children,
  ...props
}) {
  const { sequence, status } = assignment;
  return (
    <ListRow
      leading={<SequenceBadge sequence={sequence} status={status} />}
      style={[styles.row, style]}
      {...props}
    >
      <Text variant="bodyStrong" numberOfLines={2}>
        {name}
      </Text>
      {children}
      <Text variant="secondary" color={isClosed ? 'danger' : undefined}>
        {detail}
      </Text>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: spacing.lg },
});
