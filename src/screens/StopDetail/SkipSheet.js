import { useState } from 'react';
import { View } from 'react-native';
import * as v from 'valibot';
import {
  ButtonRow,
  FieldError,
  Radio,
  Sheet,
  TextField,
} from '../../components';
import {
  MAX_OTHER_TEXT_LENGTH,
  OTHER_CHOICE,
  SKIP_CHOICES,
  skipSchema,
} from './skipSchema';

/** Each opening starts with no choice. Text typed for Other is kept. */
export function SkipSheet({ isVisible, onClose, onSkip }) {
  const [choice, setChoice] = useState(null);
  const [otherText, setOtherText] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const result = v.safeParse(skipSchema, { choice, otherText });
  const errors =
    isSubmitted && !result.success ? v.flatten(result.issues).nested : {};

  function selectChoice(nextChoice) {
    setChoice(nextChoice);
    setIsSubmitted(false);
  }

  function closeSheet() {
    selectChoice(null);
    onClose();
  }

  async function submitReason() {
    setIsSubmitted(true);
    if (result.success) {
      await onSkip(result.output);
    }
  }

  return (
    <Sheet
      isVisible={isVisible}
      onClose={closeSheet}
      title="Why skip this stop?"
      subtitle="Only a supervisor can reopen it."
      footer={
        <>
          {/* The footer keeps the field in view above the keyboard. */}
          {choice === OTHER_CHOICE && (
            <TextField
              label="What happened?"
              value={otherText}
              onChangeText={setOtherText}
              error={errors.otherText?.[0]}
              maxLength={MAX_OTHER_TEXT_LENGTH}
              autoFocus
              enterKeyHint="done"
            />
          )}
          <FieldError message={errors.choice?.[0]} />
          <ButtonRow
            secondary={{ label: 'Cancel', onPress: closeSheet }}
            primary={{ label: 'Skip stop', onPress: submitReason }}
          />
        </>
      }
    >
      <View role="radiogroup" aria-label="Skip reason">
        {SKIP_CHOICES.map(label => (
          <Radio
            key={label}
            label={label}
            isSelected={label === choice}
            onPress={() => selectChoice(label)}
          />
        ))}
      </View>
    </Sheet>
  );
}
