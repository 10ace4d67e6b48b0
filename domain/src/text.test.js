import { toStorableText } from './text.js';

test.each([
  ['Jam\0med', 'Jammed'],
  ['Jammed \ud83d', 'Jammed '],
  ['A\ude00B', 'AB'],
  ['Zoë 😀\n', 'Zoë 😀\n'],
])('converts %j to %j', (text, expectedText) => {
  expect(toStorableText(text)).toBe(expectedText);
});
