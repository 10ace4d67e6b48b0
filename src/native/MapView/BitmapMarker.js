import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Marker } from 'react-native-maps';
import { toLatLng } from './toLatLng';

const MARKER_SIZE = 48;
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

/**
 * The map draws a marker's children into a bitmap. Tracking stops after
 * layout, as it is costly, so change the `key` when the children change.
 */
export function BitmapMarker({ position, children, ...markerProps }) {
  const [hasLayout, setHasLayout] = useState(false);

  return (
    <Marker
      {...markerProps}
      coordinate={toLatLng(position)}
      anchor={CENTER_ANCHOR}
      tracksViewChanges={!hasLayout}
    >
      <View
        collapsable={false}
        style={styles.canvas}
        onLayout={() => setHasLayout(true)}
      >
        {children}
      </View>
    </Marker>
  );
}

const styles = StyleSheet.create({
  canvas: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
