import {
  ASSIGNMENT_STATUSES,
  createOtherSkipReason,
  MAX_NOTE_LENGTH,
} from '@dropline/domain';
import * as v from 'valibot';
import {
  clientTimestampSchema,
  dateSchema,
  defineArray,
  defineInteger,
  defineText,
  idSchema,
  noteSchema,
  timestampSchema,
} from '../../schemas/fields.js';

export const MAX_LINES_PER_ASSIGNMENT = 200;
const MAX_REORDER_ID_COUNT = 1000;
const MAX_CASH_LOAD_VERSION = 1_000_000_000;
const MAX_SKIP_REASON_LENGTH =
  createOtherSkipReason('').length + MAX_NOTE_LENGTH;
const CHANGE_FIELDS = [
  'status',
  'doneLineIds',
  'discrepancyNote',
  'collectorId',
];

export const assignmentUpdateSchema = v.pipe(
  v.object({
    status: v.optional(v.picklist(ASSIGNMENT_STATUSES)),
    skipReason: v.nullish(
      v.pipe(
        defineText(MAX_SKIP_REASON_LENGTH),
        v.description(
          '`Closed`, `No access`, `Rescheduled` or `Other: <text>`.',
        ),
      ),
    ),
    discrepancyNote: v.nullish(noteSchema),
    doneLineIds: v.optional(
      v.pipe(
        defineArray(idSchema, MAX_LINES_PER_ASSIGNMENT),
        v.description('The complete set of done lines.'),
      ),
    ),
    cashLoadVersion: v.optional(defineInteger(0, MAX_CASH_LOAD_VERSION)),
    startedAt: v.nullish(timestampSchema),
    collectorId: v.optional(
      v.pipe(idSchema, v.description('Reassigns the stop.')),
    ),
    updatedAt: clientTimestampSchema,
  }),
  // An empty write would advance `updatedAt` and defeat an offline completion.
  v.check(
    update => CHANGE_FIELDS.some(field => update[field] !== undefined),
    `must contain one of ${CHANGE_FIELDS.join(', ')}`,
  ),
  v.metadata({ ref: 'AssignmentUpdate' }),
);

export const reorderSchema = v.object({
  date: dateSchema,
  collectorId: idSchema,
  assignmentIds: defineArray(idSchema, MAX_REORDER_ID_COUNT),
  updatedAt: clientTimestampSchema,
});
