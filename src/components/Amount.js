import { createContext, useContext, useEffect, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useServices } from '../hooks/useServices';
import { sizes, spacing } from '../theme';
import { formatMoney } from '../utils/formatNumber';
import { Text } from './Text';
import { Touchable } from './Touchable';

const MASKED_AMOUNT = '$••••';
const REVEAL_DURATION_MS = 15_000;

const AmountVisibilityContext = createContext({ isMasked: false });

/** While `shouldHide` is true, amounts are masked until a tap shows them all briefly. */
export function AmountVisibilityProvider({ shouldHide, children }) {
  const { clock } = useServices();
  const [isRevealed, setIsRevealed] = useState(false);

  useEffect(() => {
    if (!isRevealed) {
      return undefined;
    }
    const timer = clock.setTimeout(
      () => setIsRevealed(false),
      REVEAL_DURATION_MS,
    );
    return () => clock.clearTimeout(timer);
  }, [clock, isRevealed]);

  const isMasked = shouldHide && !isRevealed;
  const visibility = useMemo(
    () => ({ isMasked, revealAmounts: () => setIsRevealed(true) }),
    [isMasked],
  );
  return (
    <AmountVisibilityContext value={visibility}>
      {children}
    </AmountVisibilityContext>
  );
}

/** Returns `{ isMasked, revealAmounts, formatAmount }`, for amounts inside sentences and labels. */
export function useAmountVisibility() {
  const { isMasked, revealAmounts } = useContext(AmountVisibilityContext);
  const formatAmount = cents => (isMasked ? MASKED_AMOUNT : formatMoney(cents));
  return { isMasked, revealAmounts, formatAmount };
}

/**
 * A cash amount that honors "Hide cash amounts". Pass `canReveal={false}` inside
 * another control. The remaining props go to `Text`.
 */
export function Amount({ cents, canReveal = true, style, ...textProps }) {
  const { isMasked, revealAmounts, formatAmount } = useAmountVisibility();
  const isButton = isMasked && canReveal;
  const text = (
    <Text
      variant="bodyStrong"
      isTabular
      numberOfLines={1}
      adjustsFontSizeToFit
      style={!isButton && style}
      {...textProps}
    >
      {formatAmount(cents)}
    </Text>
  );
  if (!isButton) {
    return text;
  }
  return (
    <Touchable
      label="Show cash amounts"
      onPress={revealAmounts}
      style={[styles.target, style]}
    >
      {text}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The margin cancels the padding, so that the target grows and the layout does not.
  target: {
    minWidth: sizes.touchTarget,
    paddingVertical: spacing.lg,
    marginVertical: -spacing.lg,
  },
});
