import { findContactErrors } from './contactSchema';

function buildFields(overrides) {
  return {
    name: 'Marta Okafor',
    role: 'gm',
    phone: '(217) 555-0142',
    email: '',
    notes: '',
    ...overrides,
  };
}

test.each([
  { phone: '217.555.0142 x12' },
  { phone: '+1 217 555 0142' },
  { phone: '', email: 'Marta@Example.COM ' },
  { name: 'Zoë O’Brien 🔑' },
])('accepts %j', overrides => {
  expect(findContactErrors(buildFields(overrides))).toBeNull();
});

test.each([
  ['name', '   ', 'Enter a name.'],
  ['phone', '555', 'Enter a number like (217) 555-0142.'],
  ['email', 'marta@example', 'Enter an email like name@example.com.'],
])('rejects the %s %j', (fieldName, value, expectedMessage) => {
  expect(findContactErrors(buildFields({ [fieldName]: value }))).toEqual({
    [fieldName]: expectedMessage,
  });
});

test.each([
  ['name', 200],
  ['phone', 50],
  ['email', 254],
  ['notes', 2000],
])('limits %s to %i characters', (fieldName, maxLength) => {
  const fields = buildFields({ [fieldName]: '1'.repeat(maxLength + 1) });

  expect(findContactErrors(fields)[fieldName]).toMatch(/^Use at most/);
});

test('treats a phone and an email of only spaces as missing', () => {
  expect(findContactErrors(buildFields({ phone: ' ', email: ' ' }))).toEqual({
    contactMethod: 'Enter a phone number or an email.',
  });
});

test('reports a missing name and a missing contact method together', () => {
  const errors = findContactErrors(buildFields({ name: '', phone: '' }));

  expect(Object.keys(errors)).toEqual(['name', 'contactMethod']);
});
