import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { formatPickerValue, toPickerOptions } from './pickerValues';

/**
 * The Android picker: the system dialog is open while this is mounted. The
 * library's own component reopens the dialog whenever a callback changes.
 */
export function DialogPicker({
  mode,
  value,
  minimumDate,
  maximumDate,
  onChange,
  onDismiss,
}) {
  const handleValueChange = useEffectEvent((event, date) =>
    onChange(formatPickerValue(mode, date)),
  );
  const handleDismiss = useEffectEvent(() => onDismiss());
  const getOptions = useEffectEvent(() =>
    toPickerOptions({ mode, value, minimumDate, maximumDate }),
  );

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...getOptions(),
      is24Hour: true,
      onValueChange: handleValueChange,
      onDismiss: handleDismiss,
      onError: handleDismiss,
    });
    return () => {
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);

  return null;
}

DialogPicker.isInline = false;
