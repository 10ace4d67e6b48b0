import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useRef,
  useState,
} from 'react';
import { View } from 'react-native';
import ActionSheet, { ScrollView } from 'react-native-actions-sheet';
import { useReducedMotion } from 'react-native-reanimated';
import {
  COMPACT_MAX_FONT_SCALE,
  makeStyles,
  radii,
  spacing,
  useColors,
} from '../theme';
import { OverlayHost } from './OverlayProvider';
import { CompactTextScope, RegularTextScope, Text } from './Text';

const BACKDROP_OPACITY = 0.55;

/** Supplies `SheetBody`, so that new content does not render `ActionSheet` again. */
const SheetBodyContext = createContext(null);

/**
 * A bottom sheet that its parent controls. A swipe, the backdrop and Android's
 * back button call `onClose`; the sheet closes when `isVisible` turns false.
 * The remaining props are those of `SheetContent`.
 */
export function Sheet({
  isVisible,
  onClose,
  backdropOpacity = BACKDROP_OPACITY,
  ...contentProps
}) {
  // It reads `visiblePropsRef` while rendering, which React Compiler cannot cache.
  'use no memo';
  const sheetRef = useRef(null);
  // Remounting after each close lets the sheet reopen during its exit animation.
  const [closeCount, setCloseCount] = useState(0);
  // The library is costly to render, so it is mounted only until it has closed.
  const [isMounted, setIsMounted] = useState(false);
  if (isVisible && !isMounted) {
    setIsMounted(true);
  }

  // The library keeps its first gesture callbacks, and the exit animation needs
  // the content as it was while visible.
  const visiblePropsRef = useRef(null);
  if (isVisible) {
    visiblePropsRef.current = {
      onClose,
      content: <SheetContent {...contentProps} />,
    };
  }

  useEffect(() => {
    if (isVisible) {
      sheetRef.current.show();
    } else if (sheetRef.current?.isOpen()) {
      sheetRef.current.hide();
    }
  }, [isVisible, closeCount]);

  // Stable callbacks let `SheetFrame` reuse its `ActionSheet` element.
  const requestClose = useCallback(() => {
    visiblePropsRef.current.onClose();
    return false;
  }, []);

  const handleClosed = useCallback(() => {
    setCloseCount(count => count + 1);
    setIsMounted(false);
  }, []);

  if (!isMounted) {
    return null;
  }
  const { content } = visiblePropsRef.current;
  return (
    <SheetBodyContext value={{ isVisible, content }}>
      <SheetFrame
        key={closeCount}
        ref={sheetRef}
        backdropOpacity={backdropOpacity}
        onRequestClose={requestClose}
        onClosed={handleClosed}
      />
    </SheetBodyContext>
  );
}

function SheetFrame({ ref, backdropOpacity, onRequestClose, onClosed }) {
  const styles = useStyles();
  const colors = useColors();
  const isMotionReduced = useReducedMotion();
  return (
    <ActionSheet
      ref={ref}
      gestureEnabled
      animated={!isMotionReduced}
      drawUnderStatusBar={false}
      overlayColor={colors.backdrop}
      defaultOverlayOpacity={backdropOpacity}
      backdropProps={{ role: 'button', 'aria-label': 'Close' }}
      containerStyle={styles.sheet}
      indicatorStyle={styles.handle}
      onRequestClose={onRequestClose}
      onClose={onClosed}
      ExtraOverlayComponent={<OverlayHost />}
    >
      <SheetBody />
    </ActionSheet>
  );
}

function SheetBody() {
  const styles = useStyles();
  const { isVisible, content } = useContext(SheetBodyContext);
  return (
    <View
      aria-hidden={!isVisible}
      style={[styles.body, !isVisible && styles.closing]}
    >
      <RegularTextScope>{content}</RegularTextScope>
    </View>
  );
}

/**
 * `header` and `footer` stay fixed around the scrolling `children`. Pass
 * `isScrollable={false}` when `children` is a list that scrolls by itself.
 */
function SheetContent({
  title,
  subtitle,
  accessory,
  header,
  footer,
  isScrollable = true,
  children,
}) {
  const styles = useStyles();
  return (
    <>
      <View style={styles.titleRow}>
        <View style={styles.titles}>
          <Text
            role="heading"
            variant="heading"
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          >
            {title}
          </Text>
          {subtitle ? (
            <Text
              variant="secondary"
              maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            >
              {subtitle}
            </Text>
          ) : null}
        </View>
        <CompactTextScope>{accessory}</CompactTextScope>
      </View>
      {header && <View style={styles.header}>{header}</View>}
      {isScrollable ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
      ) : (
        children
      )}
      {footer && (
        <View style={styles.footer}>
          <CompactTextScope>{footer}</CompactTextScope>
        </View>
      )}
    </>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  sheet: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  handle: {
    width: 40,
    height: 4,
    marginTop: spacing.sm,
    marginBottom: 0,
    backgroundColor: colors.borderStrong,
  },
  body: { flexShrink: 1, paddingBottom: spacing.md },
  closing: { pointerEvents: 'none' },
  titleRow: {
    paddingHorizontal: spacing.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  titles: { flex: 1, paddingVertical: spacing.md },
  header: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
  content: { paddingHorizontal: spacing.lg },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
  },
}));
