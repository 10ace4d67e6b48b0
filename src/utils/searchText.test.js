import { createSearchMatcher, toSearchKey } from './searchText';

function isMatch(query, name) {
  return createSearchMatcher(query)(toSearchKey(name));
}

test.each([
  ['case', 'COPPER', 'The Copper Kettle'],
  ['accents in the name', 'cafe', 'Sunrise Café'],
  ['accents in the query', 'café', 'Sunrise Cafe'],
  ['a missing apostrophe', 'omalleys', 'O’Malley’s'],
  ['the kind of apostrophe', "o'malley", 'O’Malley’s'],
  ['extra spaces', '  copper   kettle ', 'The Copper Kettle'],
  ['word order', 'kettle copper', 'The Copper Kettle'],
])('ignores %s', (_, query, name) => {
  expect(isMatch(query, name)).toBe(true);
});

test('requires every word', () => {
  expect(isMatch('copper tap', 'The Copper Kettle')).toBe(false);
});

test('treats regular expression characters as text', () => {
  expect(isMatch('.*', 'The Copper Kettle')).toBe(false);
});
