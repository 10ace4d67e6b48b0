import { expect, it } from 'vitest';
import { findRoadLegs } from './roadLegs.js';

const LEG = { distanceMeters: 1500, durationSeconds: 60, isEstimate: false };

/** Simulates a graph larger than the test extract, with roads everywhere. */
function createFakeActor(getDuration = () => 60) {
  return {
    locate: async ({ locations }) => locations.map(() => ({ edges: [{}] })),
    matrix: async ({ sources, targets }) => ({
      sources_to_targets: {
        durations: sources.map(from =>
          targets.map(to => getDuration(from, to)),
        ),
        distances: sources.map(() => targets.map(() => 1.5)),
      },
    }),
  };
}

it('has no leg to a point that is too far from the others for one matrix', async () => {
  const points = [45, 40, 40.1].map(lat => ({ lat, lng: -89 }));

  const legs = await findRoadLegs(createFakeActor(), points);

  expect(legs[1]).toEqual([null, LEG, LEG]);
});

it('has no leg for a pair that no road connects', async () => {
  const actor = createFakeActor((from, to) =>
    from.lat === to.lat ? 60 : null,
  );
  const points = [40, 40.1].map(lat => ({ lat, lng: -89 }));

  const legs = await findRoadLegs(actor, points);

  expect(legs[0]).toEqual([LEG, null]);
});
