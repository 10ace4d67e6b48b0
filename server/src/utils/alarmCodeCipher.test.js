import { expect, it } from 'vitest';
import { createAlarmCodeCipher } from './alarmCodeCipher.js';

const LOCATION = { orgId: 'organization', locationId: 'location' };

const cipher = createAlarmCodeCipher(Buffer.alloc(32, 1));

it('decrypts what it encrypted', () => {
  expect(cipher.decrypt(cipher.encrypt('0042 é#', LOCATION), LOCATION)).toBe(
    '0042 é#',
  );
});

it('encrypts the same code differently each time', () => {
  expect(cipher.encrypt('0042', LOCATION)).not.toBe(
    cipher.encrypt('0042', LOCATION),
  );
});

it("does not decrypt another location's code", () => {
  expect(
    cipher.decrypt(cipher.encrypt('0042', LOCATION), {
      ...LOCATION,
      locationId: 'other',
    }),
  ).toBeUndefined();
});

it('does not return a cached code for another location', () => {
  const encryptedAlarmCode = cipher.encrypt('0042', LOCATION);
  cipher.decrypt(encryptedAlarmCode, LOCATION);

  expect(
    cipher.decrypt(encryptedAlarmCode, { ...LOCATION, locationId: 'other' }),
  ).toBeUndefined();
});
