import { useRef } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { isSecondTap, recordTap } from './doubleTap';

/**
 * The base of every control. It shows the pressed state and ignores the second
 * tap of a double tap. A button also ignores presses while the promise that
 * `onPress` returned is pending; other roles toggle, so each press counts.
 */
export function Touchable({
  role = 'button',
  label,
  isDisabled = false,
  onPress,
  style,
  ...props
}) {
  const isPendingRef = useRef(false);

  async function runAction(event) {
    recordTap(event);
    const result = onPress();
    if (typeof result?.finally !== 'function') {
      return;
    }
    isPendingRef.current = true;
    await result.finally(() => {
      isPendingRef.current = false;
    });
  }

  function handlePress(event) {
    if (isPendingRef.current || isSecondTap(event)) {
      return;
    }
    if (role === 'button') {
      runAction(event);
    } else {
      onPress();
    }
  }

  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={isDisabled}
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...props}
    />
  );
}

export function assertLabel(componentName, label) {
  if (!label) {
    throw new Error(
      `${componentName} label must be a non-empty string, received ${label}`,
    );
  }
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
});
