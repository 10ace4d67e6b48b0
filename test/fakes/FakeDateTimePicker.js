import { TextInput } from 'react-native';

/**
 * A text field labelled "Date picker" or "Time picker". A test picks a value with
 * `fireEvent.changeText`, and reads the bounds from the field's props.
 */
export function FakeDateTimePicker({ mode, onChange, ...props }) {
  return (
    <TextInput
      aria-label={mode === 'date' ? 'Date picker' : 'Time picker'}
      onChangeText={onChange}
      {...props}
    />
  );
}

FakeDateTimePicker.isInline = true;
