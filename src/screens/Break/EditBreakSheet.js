import { MAX_NOTE_LENGTH } from '@dropline/domain';
import { useEffect, useRef, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import {
  ButtonRow,
  FieldError,
  Sheet,
  TextField,
  useConfirm,
} from '../../components';
import { useServices } from '../../hooks/useServices';
import { spacing, useColors, useIsDark } from '../../theme';
import { TimeField } from './TimeField';
import { useBreakForm } from './useBreakForm';

const TIME_FIELD_LABELS = { startAt: 'Start', endAt: 'End' };

/** The sheet is visible while `breakRecord` is not `null`. */
export function EditBreakSheet({ breakRecord, onClose }) {
  const confirm = useConfirm();
  const form = useBreakForm(breakRecord);
  const [pickedField, setPickedField] = useState(null);
  const noteInputRef = useRef(null);

  // With large text the note can be out of view; focus scrolls to it.
  useEffect(() => {
    if (form.errors.note) {
      noteInputRef.current?.focus();
    }
  }, [form.errors.note]);

  function closeSheet() {
    onClose();
    form.reset();
    setPickedField(null);
  }

  function confirmDiscard() {
    return confirm({
      title: 'Discard your changes?',
      message: 'The break stays as it was.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
  }

  async function requestClose() {
    if (!form.isDirty || (await confirmDiscard())) {
      closeSheet();
    }
  }

  async function saveBreak() {
    // An inline picker could push the error out of view.
    setPickedField(null);
    if (await form.submit()) {
      closeSheet();
    }
  }

  function togglePicker(field) {
    Keyboard.dismiss();
    setPickedField(field === pickedField ? null : field);
  }

  return (
    <Sheet
      isVisible={breakRecord !== null}
      onClose={requestClose}
      title="Edit break"
      subtitle="Your supervisor sees your note."
      footer={
        <>
          <FieldError message={form.errors.form} />
          <ButtonRow
            secondary={{ label: 'Cancel', onPress: requestClose }}
            primary={{ label: 'Save', onPress: saveBreak }}
          />
        </>
      }
    >
      <View style={styles.times}>
        <View style={styles.timeFields}>
          {Object.entries(TIME_FIELD_LABELS).map(([field, label]) => (
            <TimeField
              key={field}
              label={label}
              value={form.values[field]}
              isExpanded={field === pickedField}
              hasError={
                Boolean(form.errors.times) &&
                form.changedTimeFields.includes(field)
              }
              onPress={() => togglePicker(field)}
            />
          ))}
        </View>
        <FieldError message={form.errors.times} />
        {pickedField && (
          <TimePicker
            key={pickedField}
            value={form.values[pickedField]}
            onChange={time => form.setValue(pickedField, time)}
            onClose={() => setPickedField(null)}
          />
        )}
      </View>
      <TextField
        ref={noteInputRef}
        label="Note (required)"
        placeholder="Why are you changing it?"
        value={form.values.note}
        error={form.errors.note}
        maxLength={MAX_NOTE_LENGTH}
        multiline
        onFocus={() => setPickedField(null)}
        onChangeText={note => form.setValue('note', note)}
        style={styles.note}
      />
    </Sheet>
  );
}

/** Inline wheels report each turn and stay open; a system dialog reports once. */
function TimePicker({ value, onChange, onClose }) {
  const { DateTimePicker } = useServices();
  const colors = useColors();
  const isDark = useIsDark();

  function handleChange(time) {
    onChange(time);
    if (!DateTimePicker.isInline) {
      onClose();
    }
  }

  return (
    <DateTimePicker
      mode="time"
      value={value}
      isDark={isDark}
      accentColor={colors.primary}
      onChange={handleChange}
      onDismiss={onClose}
    />
  );
}

const styles = StyleSheet.create({
  times: { gap: spacing.sm },
  timeFields: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  note: { marginTop: spacing.lg, marginBottom: spacing.xs },
});
