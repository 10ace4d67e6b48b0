import { expect, it } from 'vitest';
import { estimateLeg } from './estimateLeg.js';

const ORIGIN = { lat: 0, lng: 0 };

function getSpeed({ distanceMeters, durationSeconds }) {
  return distanceMeters / durationSeconds;
}

it('is zero between identical coordinates', () => {
  expect(estimateLeg(ORIGIN, ORIGIN)).toMatchObject({
    distanceMeters: 0,
    durationSeconds: 0,
  });
});

it('adds a detour of 40% to the great circle', () => {
  const { distanceMeters } = estimateLeg(ORIGIN, { lat: 1, lng: 0 });

  expect(distanceMeters).toBeCloseTo(1.4 * 111_195, -1);
});

it('takes the short way across the antimeridian', () => {
  expect(estimateLeg({ lat: 0, lng: 179.5 }, { lat: 0, lng: -179.5 })).toEqual(
    estimateLeg(ORIGIN, { lat: 0, lng: 1 }),
  );
});

it('drives a long leg faster than a short one', () => {
  expect(getSpeed(estimateLeg(ORIGIN, { lat: 1, lng: 0 }))).toBeGreaterThan(
    getSpeed(estimateLeg(ORIGIN, { lat: 0.01, lng: 0 })),
  );
});
