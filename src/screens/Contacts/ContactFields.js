import { CONTACT_ROLES } from '@dropline/domain';
import { useImperativeHandle, useRef } from 'react';
import { ChipGroup, ChoiceChip, TextField } from '../../components';
import { CONTACT_ROLE_LABELS } from '../../utils/labels';

/** `ref` gets `focusFirstError(errors)`, which also scrolls that field into view. */
export function ContactFields({ ref, fields, errors, onChange }) {
  const nameRef = useRef(null);
  const phoneRef = useRef(null);
  const emailRef = useRef(null);
  const notesRef = useRef(null);
  const inputRefs = {
    name: nameRef,
    phone: phoneRef,
    email: emailRef,
    notes: notesRef,
  };

  useImperativeHandle(ref, () => ({
    focusFirstError(fieldErrors) {
      const fieldName = Object.keys(inputRefs).find(name => fieldErrors[name]);
      inputRefs[fieldName ?? 'phone'].current.focus();
    },
  }));

  // Autofill is off because it would offer the user's own details.
  function getInputProps(name) {
    return {
      ref: inputRefs[name],
      value: fields[name],
      error: errors[name],
      onChangeText: text => onChange({ [name]: text }),
      autoComplete: 'off',
    };
  }

  function getNextKeyProps(nextName) {
    return {
      enterKeyHint: 'next',
      submitBehavior: 'submit',
      onSubmitEditing: () => inputRefs[nextName].current.focus(),
    };
  }

  return (
    <>
      <TextField
        label="Name"
        {...getInputProps('name')}
        {...getNextKeyProps('phone')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <ChipGroup label="Role" role="radiogroup">
        {CONTACT_ROLES.map(role => (
          <ChoiceChip
            key={role}
            role="radio"
            label={CONTACT_ROLE_LABELS[role]}
            isSelected={role === fields.role}
            isOnBackground
            onPress={() => onChange({ role })}
          />
        ))}
      </ChipGroup>
      <TextField
        label="Phone"
        {...getInputProps('phone')}
        {...getNextKeyProps('email')}
        hasError={Boolean(errors.phone ?? errors.contactMethod)}
        inputMode="tel"
      />
      <TextField
        label="Email"
        {...getInputProps('email')}
        {...getNextKeyProps('notes')}
        error={errors.email ?? errors.contactMethod}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <TextField
        label="Notes"
        {...getInputProps('notes')}
        placeholder="Best time to call, keys they hold…"
        multiline
      />
    </>
  );
}
