import { useState } from 'react';
import { StyleSheet } from 'react-native';
import GoogleMap, { Polyline, PROVIDER_GOOGLE } from 'react-native-maps';
import { DARK_MAP_STYLE, LIGHT_MAP_STYLE } from './mapStyles';
import { PinMarker } from './PinMarker';
import { PositionMarker } from './PositionMarker';
import { toLatLng } from './toLatLng';
import { useMapCamera } from './useMapCamera';

/**
 * A Google map that fills its parent. `ref` receives `fitToCoordinates` and
 * `centerOn`, which are safe to call before the map is ready.
 */
export function MapView({
  ref,
  pins,
  polylines,
  currentPosition,
  isDark,
  padding,
  onPinPress,
  onMapPress,
  onTilesLoad,
}) {
  const [isReady, setIsReady] = useState(false);
  const [hasLayout, setHasLayout] = useState(false);
  // Android throws when it fits coordinates into a map of size zero.
  const mapRef = useMapCamera(ref, isReady && hasLayout);

  function handlePress({ nativeEvent }) {
    // A marker's press event bubbles up to the map.
    if (nativeEvent.action !== 'marker-press') {
      onMapPress();
    }
  }

  return (
    <GoogleMap
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      // The JSON style sets the colors; the default would add the system's theme.
      userInterfaceStyle="light"
      customMapStyle={isDark ? DARK_MAP_STYLE : LIGHT_MAP_STYLE}
      mapPadding={padding}
      moveOnMarkerPress={false}
      pitchEnabled={false}
      rotateEnabled={false}
      showsIndoors={false}
      showsMyLocationButton={false}
      toolbarEnabled={false}
      onLayout={({ nativeEvent }) =>
        setHasLayout(nativeEvent.layout.height > 0)
      }
      onMapReady={() => setIsReady(true)}
      onMapLoaded={() => onTilesLoad()}
      onPress={handlePress}
    >
      {polylines.map(({ id, coordinates, color, width }) => (
        <Polyline
          key={id}
          coordinates={coordinates.map(toLatLng)}
          strokeColor={color}
          strokeWidth={width}
        />
      ))}
      {pins.map(pin => (
        <PinMarker key={pin.id} pin={pin} onPress={onPinPress} />
      ))}
      {currentPosition && <PositionMarker position={currentPosition} />}
    </GoogleMap>
  );
}
