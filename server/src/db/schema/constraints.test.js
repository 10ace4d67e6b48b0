import { beforeEach, expect, it } from 'vitest';
import { storeSampleRecords } from '../../../test/sampleRequests.js';
import { useTestServer } from '../../../test/testServer.js';

const server = useTestServer();

beforeEach(() => storeSampleRecords(server));

it.each([
  [
    'assignments_one_in_progress_per_collector',
    "update assignments set status = 'in_progress'",
  ],
  [
    'assignments_skipped_has_reason',
    "update assignments set status = 'skipped'",
  ],
  [
    'assignments_completed_has_time',
    "update assignments set status = 'completed'",
  ],
  ['assignments_collector', "update assignments set collector_id = 'unknown'"],
  [
    'cash_load_lines_cassette_value',
    'update cash_load_lines set value_cents = 1',
  ],
  ['contacts_phone_or_email', 'update contacts set phone = null, email = null'],
  [
    'breaks_end_after_start',
    "update breaks set end_at = start_at - interval '1 minute'",
  ],
  [
    'breaks_one_open_per_user',
    `insert into breaks (org_id, id, user_id, date, start_at, is_auto_closed, updated_at)
     select org_id, new_id, user_id, date, start_at, false, updated_at
     from breaks, unnest(array['first', 'second']) new_id`,
  ],
])('enforces %s', async (constraint, statement) => {
  const result = server.db.$client.query(`${statement} where org_id = $1`, [
    server.orgId,
  ]);

  await expect(result).rejects.toMatchObject({ constraint });
});
