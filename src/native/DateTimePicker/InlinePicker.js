import SystemPicker from '@react-native-community/datetimepicker';
import { StyleSheet } from 'react-native';
import { formatPickerValue, toPickerOptions } from './pickerValues';

const MODE_PROPS = {
  date: { display: 'inline' },
  // iOS has no 24-hour option; the locale decides.
  time: { display: 'spinner', locale: 'en_GB' },
};

/** The iOS picker: a calendar or time wheels, drawn in the layout. */
export function InlinePicker({
  isDark,
  accentColor,
  onChange,
  onDismiss,
  ...selection
}) {
  return (
    <SystemPicker
      {...toPickerOptions(selection)}
      {...MODE_PROPS[selection.mode]}
      accentColor={accentColor}
      themeVariant={isDark ? 'dark' : 'light'}
      style={styles.picker}
      onValueChange={(event, date) =>
        onChange(formatPickerValue(selection.mode, date))
      }
      onDismiss={onDismiss}
    />
  );
}

InlinePicker.isInline = true;

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
