import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, {
  Circle,
  Defs,
  LinearGradient,
  Path,
  Rect,
  Stop,
} from 'react-native-svg';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { spacing, useColors } from '../theme';
import { Text } from './Text';

const LOGO_SIZE = 96;
const SMALL_LOGO_SIZE = 48;

/** The gradient and logo of launch and sign-in, with `children` at the bottom. */
export function BrandScreen({ children }) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  // Large text needs the room of the logo and the tagline for its message.
  const isLargeText = useIsLargeText();
  return (
    <View style={[styles.screen, { backgroundColor: colors.brand }]}>
      <Gradient />
      <ScrollView
        bounces={false}
        style={{ marginTop: insets.top }}
        contentContainerStyle={[
          styles.content,
          { paddingBottom: insets.bottom + spacing.lg },
        ]}
      >
        <View style={[styles.identity, isLargeText && styles.identityRow]}>
          <Logo size={isLargeText ? SMALL_LOGO_SIZE : LOGO_SIZE} />
          <Text
            role="heading"
            variant="display"
            color="onHeader"
            allowFontScaling={false}
            style={!isLargeText && styles.name}
          >
            Dropline
          </Text>
          {!isLargeText && (
            <Text variant="reading" color="onHeaderSecondary" align="center">
              {'Your route, your cash load\nand the way in at every stop.'}
            </Text>
          )}
        </View>
        {children}
      </ScrollView>
    </View>
  );
}

function Gradient() {
  const colors = useColors();
  return (
    <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Defs>
        <LinearGradient id="brand" x1="0.35" y1="0" x2="0.65" y2="1">
          <Stop offset="0" stopColor={colors.brandLight} />
          <Stop offset="0.45" stopColor={colors.brand} />
          <Stop offset="1" stopColor={colors.brandDark} />
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill="url(#brand)" />
    </Svg>
  );
}

function Logo({ size }) {
  const { brand, badge, onHeader } = useColors();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 96 96">
      <Rect width="96" height="96" rx="26" fill={onHeader} />
      <Path
        d="M27 69h27a10.5 10.5 0 0 0 0-21H42a10.5 10.5 0 0 1 0-21h18"
        stroke={brand}
        strokeWidth="7"
        strokeLinecap="round"
        fill="none"
      />
      <Circle cx="27" cy="69" r="7.5" fill={brand} />
      <Circle
        cx="68"
        cy="27"
        r="10"
        fill={badge}
        stroke={brand}
        strokeWidth="4"
      />
    </Svg>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.lg },
  identity: {
    flexGrow: 1,
    paddingVertical: spacing.lg,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  identityRow: { flexDirection: 'row', gap: spacing.md },
  name: { marginTop: spacing.lg },
});
