import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { useColors } from '../theme';

/** A decorative glyph: the control or text beside it carries the label. */
export function Icon({ name, size = 22, color = 'textSecondary', style }) {
  const colors = useColors();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
      style={style}
    />
  );
}
