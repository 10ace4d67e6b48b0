import { StyleSheet, View } from 'react-native';
import { radii, useColors } from '../theme';
import { formatInitials } from '../utils/formatText';
import { Icon } from './Icon';
import { Text } from './Text';

const VARIANT_COLORS = {
  tonal: { background: 'primaryTint', content: 'primary' },
  primary: { background: 'primary', content: 'onPrimary' },
  header: { background: 'onHeader', content: 'brand' },
};
const LARGE_SIZE = 56;

/** Shows `icon` if given, and otherwise the initials of `name`. */
export function Avatar({ name, icon, variant = 'tonal', size = 44 }) {
  const colors = useColors();
  const { background, content } = VARIANT_COLORS[variant];
  return (
    <View
      aria-hidden
      style={[
        styles.circle,
        { width: size, height: size, backgroundColor: colors[background] },
      ]}
    >
      {icon ? (
        <Icon name={icon} color={content} />
      ) : (
        <Text
          variant={size >= LARGE_SIZE ? 'heading' : 'bodyStrong'}
          color={content}
          allowFontScaling={false}
        >
          {formatInitials(name)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
