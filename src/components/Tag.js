import { StyleSheet, View } from 'react-native';
import {
  radii,
  spacing,
  STATUS_APPEARANCE,
  useBackgroundStyles,
} from '../theme';
import { STATUS_LABELS } from '../utils/labels';
import { Icon } from './Icon';
import { Text } from './Text';

export function Tag({ label, icon, tone = 'neutral', style }) {
  const backgrounds = useBackgroundStyles();
  return (
    <View style={[styles.tag, backgrounds[`${tone}Tint`], style]}>
      {icon && <Icon name={icon} size={14} color={tone} />}
      <Text variant="chip" color={tone} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

export function StatusChip({ status, style }) {
  return (
    <Tag
      label={STATUS_LABELS[status]}
      {...STATUS_APPEARANCE[status]}
      style={style}
    />
  );
}

const styles = StyleSheet.create({
  tag: {
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.chip,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  label: { flexShrink: 1 },
});
