import { StyleSheet, View } from 'react-native';
import {
  radii,
  sizes,
  spacing,
  STATUS_APPEARANCE,
  useBackgroundStyles,
} from '../theme';
import { Text } from './Text';

export function SequenceBadge({ sequence, status, style }) {
  const backgrounds = useBackgroundStyles();
  const { tone } = STATUS_APPEARANCE[status];
  return (
    <View style={[styles.badge, backgrounds[tone], style]}>
      <Text variant="controlStrong" color="onPrimary" allowFontScaling={false}>
        {sequence}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: sizes.sequenceBadge,
    height: sizes.sequenceBadge,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
