import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { generateDay } from '../../benchmarks/optimizerDays.js';
import { evaluateOrder } from '../../benchmarks/optimizerEvaluation.js';
import { solveRoute } from './solveRoute.js';

const MAX_STOP_COUNT = 8;
const PROPERTY_OPTIONS = { seed: 20270112, numRuns: 150 };

function* generatePermutations(items) {
  if (items.length <= 1) {
    yield items;
    return;
  }
  for (const item of items) {
    for (const rest of generatePermutations(
      items.filter(other => other !== item),
    )) {
      yield [item, ...rest];
    }
  }
}

function listStopNodes({ durationMatrix }) {
  return [...durationMatrix.keys()].slice(1);
}

function solveByBruteForce(input) {
  let best = { lateCount: Infinity };
  for (const order of generatePermutations(listStopNodes(input))) {
    const result = evaluateOrder(input, order);
    if ((result.lateCount - best.lateCount || result.cost - best.cost) < 0) {
      best = result;
    }
  }
  return best;
}

function expectOptimalOrder(input) {
  const expected = solveByBruteForce(input);

  const { order } = solveRoute(input);

  expect(order.toSorted()).toEqual(listStopNodes(input));
  expect(evaluateOrder(input, order)).toEqual({
    lateCount: expected.lateCount,
    cost: expect.closeTo(expected.cost, 5),
  });
}

function defineInteger(max) {
  return fc.noBias(fc.nat(max));
}

function defineWindow({ maxOpening, maxLength }) {
  return fc
    .tuple(defineInteger(maxOpening), defineInteger(maxLength))
    .map(([opening, length]) => [opening, opening + length]);
}

/** Generates open paths whose points lie on a square grid, a minute apart. */
function defineDay({
  gridSize = 60,
  window = fc.constant(null),
  waitWeight = 0.8,
}) {
  const node = fc.record({
    x: defineInteger(gridSize - 1),
    y: defineInteger(gridSize - 1),
    serviceDuration: defineInteger(20),
    window,
  });
  return fc
    .noBias(fc.array(node, { minLength: 3, maxLength: MAX_STOP_COUNT + 1 }))
    .map(nodes => ({
      durationMatrix: nodes.map(from =>
        nodes.map((to, column) =>
          column === 0 ? 0 : Math.hypot(from.x - to.x, from.y - to.y),
        ),
      ),
      serviceDurations: nodes.map(({ serviceDuration }) => serviceDuration),
      timeWindows: [null, ...nodes.slice(1).map(stop => stop.window)],
      waitWeight,
    }));
}

function defineAsymmetricTour() {
  return fc.integer({ min: 3, max: MAX_STOP_COUNT + 1 }).chain(size => {
    const length = { minLength: size, maxLength: size };
    return fc.record({
      durationMatrix: fc.array(fc.array(defineInteger(100), length), length),
    });
  });
}

describe('matches brute force', () => {
  const wideWindow = defineWindow({ maxOpening: 400, maxLength: 600 });
  const earlyWindow = defineWindow({ maxOpening: 60, maxLength: 120 });

  it.each([
    ['without hours', defineDay({})],
    ['on asymmetric closed tours', defineAsymmetricTour()],
    ['when waiting counts', defineDay({ window: wideWindow })],
    ['when waiting is free', defineDay({ window: wideWindow, waitWeight: 0 })],
    [
      'when only some stops have hours',
      defineDay({ window: fc.option(earlyWindow, { freq: 2 }) }),
    ],
    [
      'when the hours cannot all be met',
      defineDay({ window: earlyWindow }).filter(
        day => solveByBruteForce(day).lateCount > 0,
      ),
    ],
    [
      'when stops have identical coordinates',
      defineDay({ gridSize: 2, window: earlyWindow }),
    ],
  ])('%s', (_, input) => {
    fc.assert(fc.property(input, expectOptimalOrder), PROPERTY_OPTIONS);
  });
});

it('returns the only order of one stop', () => {
  expect(
    solveRoute({
      durationMatrix: [
        [0, 5],
        [0, 0],
      ],
    }),
  ).toEqual({ order: [1] });
});

it('keeps the current order when no other is better', () => {
  const durationMatrix = Array(6).fill(Array(6).fill(7));

  expect(solveRoute({ durationMatrix }).order).toEqual([1, 2, 3, 4, 5]);
});

it("meets node 0's deadline for the return", () => {
  const durationMatrix = [
    [0, 10, 12],
    [10, 0, 10],
    [10, 10, 0],
  ];
  // Node 1 first is shorter, but waiting for it delays the return to 70.
  const timeWindows = [
    [0, 60],
    [50, 100],
    [0, 100],
  ];

  expect(solveRoute({ durationMatrix, timeWindows }).order).toEqual([2, 1]);
});

it('returns the same order for the same 25 stops', () => {
  const day = generateDay({ seed: 1, hasHours: true });

  expect(solveRoute(day)).toEqual(solveRoute(day));
});

it('leaves its input unchanged', () => {
  const day = generateDay({ seed: 1, hasHours: true });
  const original = structuredClone(day);

  solveRoute(day);

  expect(day).toEqual(original);
});
