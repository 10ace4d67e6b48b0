import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles, sizes, spacing } from '../theme';
import { CompactTextScope } from './Text';

const ACTION_BAR_HEIGHT = sizes.button + 2 * spacing.md;

export function Screen({ children }) {
  const styles = useStyles();
  return <View style={styles.screen}>{children}</View>;
}

/**
 * The scrolling body of a screen. It keeps the focused field above the keyboard,
 * and with `hasActionBar` above the `BottomActionBar` too.
 */
export function ScreenScrollView({
  hasActionBar = false,
  contentContainerStyle,
  ...props
}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = hasActionBar || hasTabBar ? 0 : insets.bottom;
  return (
    <KeyboardAwareScrollView
      bottomOffset={(hasActionBar ? ACTION_BAR_HEIGHT : 0) + spacing.xxl}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={[
        styles.content,
        { paddingBottom: bottomInset + spacing.lg },
        contentContainerStyle,
      ]}
      {...props}
    />
  );
}

/** Holds a screen's main action above the safe area and the keyboard. */
export function BottomActionBar({ children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardStickyView offset={{ opened: insets.bottom }}>
      <View style={[styles.bar, { paddingBottom: insets.bottom + spacing.md }]}>
        <CompactTextScope>{children}</CompactTextScope>
      </View>
    </KeyboardStickyView>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  scrollView: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  bar: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
}));
