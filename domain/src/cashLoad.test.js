import { buildAssignment, buildLine } from '../test/factories.js';
import {
  getReplenishmentTotalCents,
  summarizeDailyCashLoad,
} from './cashLoad.js';

const COIN_LINE = buildLine({
  kind: 'coin',
  denomination: 25,
  quantity: 5,
  unit: 'roll',
  valueCents: 5000,
});
const CAN_LINE = buildLine({
  kind: 'validator_can',
  denomination: 0,
  quantity: 0,
  swap: true,
});

function summarizeLines(...cashLoadLines) {
  return summarizeDailyCashLoad([buildAssignment({ cashLoadLines })]);
}

test('totals the cassette and coin lines', () => {
  expect(getReplenishmentTotalCents([buildLine(), COIN_LINE, CAN_LINE])).toBe(
    205000,
  );
});

test('groups bills by denomination in ascending order', () => {
  const { bills } = summarizeLines(
    buildLine(),
    buildLine({ denomination: 100 }),
    buildLine(),
  );

  expect(bills).toMatchObject([
    { denomination: 100, quantity: 100, valueCents: 10000 },
    { denomination: 2000, quantity: 200, valueCents: 400000 },
  ]);
});

test('keeps rolls and bags of one coin apart', () => {
  const { coins } = summarizeLines(COIN_LINE, { ...COIN_LINE, unit: 'bag' });

  expect(coins.map(({ unit }) => unit)).toEqual(['roll', 'bag']);
});

test('counts an empty can only for a can to swap', () => {
  expect(
    summarizeLines(CAN_LINE, { ...CAN_LINE, swap: false }).emptyCanCount,
  ).toBe(1);
});

test.each([
  ['pending', 'toDeliver'],
  ['in_progress', 'toDeliver'],
  ['completed', 'toBringBack'],
  ['skipped', 'toBringBack'],
])('splits a %s assignment into delivered and %s', (status, remainderName) => {
  const cashLoadLines = [buildLine({ done: true }), COIN_LINE];

  expect(
    summarizeDailyCashLoad([buildAssignment({ status, cashLoadLines })]),
  ).toMatchObject({
    totalCents: 205000,
    delivered: { valueCents: 200000 },
    toBringBack: { valueCents: 0 },
    toDeliver: { valueCents: 0 },
    [remainderName]: { valueCents: 5000 },
  });
});
