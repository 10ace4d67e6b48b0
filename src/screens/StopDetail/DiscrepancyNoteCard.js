import { MAX_NOTE_LENGTH, isCompletionRuleMet } from '@dropline/domain';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Card, Text, TextField } from '../../components';
import { spacing } from '../../theme';
import { getErrorMessage } from '../../utils/errorMessages';
import { formatLineName } from './cashLoadText';

/** A button until the user asks for the field, has a note, or is blocked from completing. */
export function DiscrepancyNoteCard({ lines, note, isBlocked }) {
  const [isOpened, setIsOpened] = useState(false);
  const openField = () => setIsOpened(true);

  if (!isOpened && !isBlocked && note.text === '') {
    return (
      <Button
        label="Add a discrepancy note"
        variant="text"
        icon="note-edit-outline"
        onPress={openField}
      />
    );
  }

  const remainingNames = lines.filter(line => !line.done).map(formatLineName);
  const hasError = isBlocked && !isCompletionRuleMet(lines, note.text);
  return (
    <Card style={styles.card}>
      {isBlocked && remainingNames.length > 0 && (
        <Text variant="bodyStrong">
          Not ticked: {remainingNames.join(', ')}
        </Text>
      )}
      <TextField
        label="Discrepancy note"
        placeholder="What was different, and why?"
        value={note.text}
        error={hasError ? getErrorMessage('completion_blocked') : undefined}
        onChangeText={note.setText}
        onFocus={openField}
        onBlur={note.save}
        autoFocus={isOpened}
        multiline
        maxLength={MAX_NOTE_LENGTH}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});
