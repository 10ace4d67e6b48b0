import { StyleSheet, Text, View } from 'react-native';
import { fonts } from '../../theme/tokens';
import { BitmapMarker } from './BitmapMarker';

const PIN_Z_INDEX = 2;
const EMPHASIZED_PIN_Z_INDEX = 3;

export function PinMarker({ pin, onPress }) {
  const { id, label, color, textColor, isEmphasized, accessibilityLabel } = pin;

  return (
    <BitmapMarker
      key={[label, color, textColor, isEmphasized].join()}
      position={pin}
      zIndex={isEmphasized ? EMPHASIZED_PIN_Z_INDEX : PIN_Z_INDEX}
      accessibilityRole="button"
      accessibilityLabel={accessibilityLabel}
      onPress={() => onPress(id)}
    >
      <View style={styles.outline}>
        <View
          style={[
            styles.disc,
            isEmphasized && styles.emphasizedDisc,
            { backgroundColor: color },
          ]}
        >
          <Text
            allowFontScaling={false}
            style={[styles.label, { color: textColor }]}
          >
            {label}
          </Text>
        </View>
      </View>
    </BitmapMarker>
  );
}

const styles = StyleSheet.create({
  // Replaces a shadow, which Android omits from a marker's bitmap.
  outline: {
    padding: 1,
    borderRadius: 21,
    backgroundColor: 'rgba(16, 24, 40, 0.18)',
  },
  disc: {
    width: 32,
    height: 32,
    borderRadius: 20,
    borderWidth: 2.5,
    borderColor: '#FFFFFF',
    alignItems: 'center',
    justifyContent: 'center',
  },
  emphasizedDisc: { width: 40, height: 40 },
  label: { fontFamily: fonts.bold, fontSize: 13, includeFontPadding: false },
});
