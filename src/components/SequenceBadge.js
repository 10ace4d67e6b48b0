import { StyleSheet, View } from 'react-native';
import { radii, spacing, STATUS_APPEARANCE, useColors } from '../theme';
import { Text } from './Text';

export function SequenceBadge({ sequence, status }) {
  const colors = useColors();
  const backgroundColor = colors[STATUS_APPEARANCE[status].tone];
  return (
    <View style={[styles.badge, { backgroundColor }]}>
      <Text variant="controlStrong" color="onPrimary" allowFontScaling={false}>
        {sequence}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 32,
    height: 32,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
