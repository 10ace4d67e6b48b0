import { buildContext, buildTimestamp } from '../test/factories.js';
import {
  applyContactCreate,
  applyContactDelete,
  applyContactUpdate,
  getDialString,
  isValidEmail,
} from './contacts.js';

const CONTEXT = buildContext({ hasAssignmentAtLocation: true });
const CONTACT = {
  id: 'contact-1',
  locationId: 'location-1',
  name: 'Marta Okafor',
  role: 'gm',
  phone: '217-555-0142',
  updatedAt: buildTimestamp('09:00'),
};

test.each([
  ['(217) 555-0142', '2175550142'],
  ['217.555.0142 x12', '2175550142,12'],
  ['217-555-0142, Ext. 12', '2175550142,12'],
  ['2175550142;12', '2175550142,12'],
  ['+1 217 555 0142', '+12175550142'],
  ['+44 (0)20 7946 0958', '+442079460958'],
  ['\u202a217\u2011555\u20110142\u202c', '2175550142'],
  [' 555-0142 ', '5550142'],
])('dials %j as %s', (phone, expectedDialString) => {
  expect(getDialString(phone)).toBe(expectedDialString);
});

test.each([
  '',
  '555',
  'call the bar',
  `217${' '.repeat(50)}5550142`,
  '*21*2175550142#',
  '217-555-0142 / 217-555-0143',
])('has no dial string for %j', phone => {
  expect(getDialString(phone)).toBeNull();
});

test.each([
  ["O'Brien+bar@Example.com ", true],
  ['marta@example', false],
  ['marta @example.com', false],
  ['marta@example.com,len@example.com', false],
])('isValidEmail(%j) is %s', (email, expected) => {
  expect(isValidEmail(email)).toBe(expected);
});

test('trims the fields and lowercases the email', () => {
  const fields = {
    ...CONTACT,
    name: ' Zoë O’Neil 🎰 ',
    phone: '  ',
    email: 'Zoe@Example.COM ',
  };

  expect(applyContactCreate(fields, CONTEXT).record).toMatchObject({
    name: 'Zoë O’Neil 🎰',
    phone: null,
    email: 'zoe@example.com',
  });
});

test('rejects an update that leaves neither phone nor email', () => {
  expect(applyContactUpdate(CONTACT, { phone: ' ' }, CONTEXT)).toEqual({
    errorCode: 'contact_method_required',
  });
});

test('rejects a collector with no assignment at the location', () => {
  expect(
    applyContactCreate(CONTACT, { ...CONTEXT, hasAssignmentAtLocation: false }),
  ).toEqual({ errorCode: 'not_assigned' });
});

test('rejects a delete older than the contact', () => {
  expect(
    applyContactDelete(
      { ...CONTACT, updatedAt: buildTimestamp('13:00') },
      CONTEXT,
    ),
  ).toEqual({ errorCode: 'stale_write' });
});
