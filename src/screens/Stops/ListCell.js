import { useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';

/**
 * A FlashList cell whose layout events go to its current handler, or nowhere once
 * it is removed. An event can arrive after a search has shortened the list, and
 * the earlier handler would then throw "index out of bounds".
 */
export function ListCell({ ref, style, onLayout, children }) {
  const onLayoutRef = useRef(null);

  useLayoutEffect(() => {
    onLayoutRef.current = onLayout;
    return () => {
      onLayoutRef.current = null;
    };
  }, [onLayout]);

  return (
    <View
      ref={ref}
      style={style}
      onLayout={event => onLayoutRef.current?.(event)}
    >
      {children}
    </View>
  );
}
