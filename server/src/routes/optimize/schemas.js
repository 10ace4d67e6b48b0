import * as v from 'valibot';
import {
  defineArray,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  timestampSchema,
} from '../../schemas/fields.js';
import { defineRecord } from '../../schemas/records.js';

const MAX_ID_COUNT = 1000;

const integer = v.pipe(v.number(), v.integer());
const timestamp = v.pipe(v.string(), v.isoTimestamp());

export const optimizeRequestSchema = v.object({
  assignmentIds: v.pipe(
    defineArray(idSchema, MAX_ID_COUNT),
    v.check(ids => new Set(ids).size === ids.length, 'must not repeat an id'),
    v.description(
      "Stops of one collector's day in their current order, of which 2 to 25 are pending. The others are ignored.",
    ),
  ),
  startPosition: v.nullish(
    v.pipe(
      v.object({ lat: latitudeSchema, lng: longitudeSchema }),
      v.description('Without it, the first pending stop stays first.'),
    ),
  ),
  departureTime: v.nullish(
    v.pipe(
      timestampSchema,
      v.description(
        "Defaults to now for today's stops, and otherwise to 08:00 on their date in the collector's time zone.",
      ),
    ),
  ),
  shouldUseTimeWindows: v.nullish(
    v.pipe(v.boolean(), v.description('Whether to follow opening hours.')),
    true,
  ),
});

const totalsSchema = defineRecord('RouteTotals', {
  distanceMeters: integer,
  drivingDurationSeconds: integer,
  finishTime: timestamp,
});

export const routePlanSchema = defineRecord('RoutePlan', {
  stops: v.array(
    v.strictObject({
      assignmentId: v.string(),
      arrivalTime: v.pipe(
        timestamp,
        v.description(
          'When service starts, after any wait for the location to open.',
        ),
      ),
      isClosedOnArrival: v.boolean(),
    }),
  ),
  totals: totalsSchema,
  currentOrderTotals: totalsSchema,
  isEstimate: v.pipe(
    v.boolean(),
    v.description('Whether any leg is a great-circle estimate.'),
  ),
});
