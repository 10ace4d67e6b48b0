import { Divider as BaseDivider } from '@rneui/themed';
import { useColors } from '../theme';

export function Divider({ style }) {
  const colors = useColors();
  return <BaseDivider width={1} color={colors.border} style={style} />;
}
