import { useImperativeHandle, useState } from 'react';
import { Pressable, Text, View } from 'react-native';

/**
 * A plain list of the pins. A test reads the remaining props, and `camera` (the
 * last camera request), from the view with the test id `map`, and fires
 * `tilesLoad` or `mapPress` on it.
 */
export function FakeMapView({ ref, onPinPress, ...props }) {
  const [camera, setCamera] = useState(null);

  useImperativeHandle(
    ref,
    () => ({
      fitToCoordinates: coordinates => setCamera({ coordinates }),
      centerOn: center => setCamera({ center }),
    }),
    [],
  );

  return (
    <View testID="map" camera={camera} {...props}>
      {props.pins.map(pin => (
        <Pressable
          key={pin.id}
          role="button"
          aria-label={pin.accessibilityLabel}
          onPress={() => onPinPress(pin.id)}
        >
          <Text>{pin.label}</Text>
        </Pressable>
      ))}
    </View>
  );
}
