import { StyleSheet, View } from 'react-native';
import { BitmapMarker } from './BitmapMarker';

// Below the pins, so that it never takes a tap from the stop that the user is at.
const POSITION_Z_INDEX = 1;

export function PositionMarker({ position }) {
  return (
    <BitmapMarker
      position={position}
      zIndex={POSITION_Z_INDEX}
      accessibilityLabel="Your position"
    >
      <View style={styles.halo}>
        <View style={styles.dot} />
      </View>
    </BitmapMarker>
  );
}

const styles = StyleSheet.create({
  halo: {
    width: 44,
    height: 44,
    borderRadius: 22,
    backgroundColor: 'rgba(26, 115, 232, 0.2)',
    alignItems: 'center',
    justifyContent: 'center',
  },
  dot: {
    width: 16,
    height: 16,
    borderRadius: 8,
    borderWidth: 3,
    borderColor: '#FFFFFF',
    backgroundColor: '#1A73E8',
  },
});
