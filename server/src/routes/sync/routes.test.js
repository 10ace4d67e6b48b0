import { gunzipSync } from 'node:zlib';
import { MS_PER_MINUTE } from '@dropline/domain';
import { describe, expect, it } from 'vitest';
import { createApiClient } from '../../../test/apiClient.js';
import {
  buildAssignment,
  buildCanLine,
  buildCassetteLine,
  buildCoinLine,
  buildLocation,
  getTimestamp,
  TODAY,
  YESTERDAY,
} from '../../../test/factories.js';
import { useTestServer } from '../../../test/testServer.js';

const server = useTestServer();

function getIds(records) {
  return records.map(record => record.id);
}

describe('records', () => {
  it("keeps the back office's order of the lines", async () => {
    const cashLoadLines = [
      buildCoinLine(),
      buildCanLine(),
      buildCassetteLine(),
    ];
    await server.backOffice.putRecords({
      assignments: [buildAssignment({ cashLoadLines })],
    });

    expect(getIds((await server.collector.sync()).cashLoadLines)).toEqual(
      getIds(cashLoadLines),
    );
  });

  it('returns an assignment as a write returns it', async () => {
    await server.backOffice.putRecords({
      assignments: [buildAssignment({ cashLoadLines: [buildCassetteLine()] })],
    });
    const { body } = await server.collector.patch('/assignments/stop', {
      status: 'in_progress',
    });

    const { assignments, cashLoadLines } = await server.collector.sync();

    expect({ ...assignments[0], cashLoadLines }).toEqual(body);
  });

  it("defaults the time zones to the organization's", async () => {
    await server.backOffice.putRecords({ assignments: [buildAssignment()] });

    expect(await server.collector.sync()).toMatchObject({
      locations: [{ timeZone: 'America/Chicago' }],
      users: [{ timeZone: 'America/Chicago' }],
    });
  });

  it('decrypts the alarm code', async () => {
    await server.backOffice.putRecords({
      locations: [buildLocation({ alarmCode: '0042#' })],
      assignments: [buildAssignment()],
    });

    expect((await server.collector.sync()).locations[0].alarmCode).toBe(
      '0042#',
    );
  });

  it('keeps JSON syntax in the fields around an alarm code as text', async () => {
    const text = '{"id":"a","alarmCode":"b" $& \\';
    const fields = { id: text, alarmCode: text, accessNotes: text };
    await server.backOffice.putRecords({
      locations: [buildLocation(fields)],
      assignments: [buildAssignment({ locationId: text })],
    });

    expect((await server.collector.sync()).locations).toMatchObject([fields]);
  });

  it('returns the new alarm code after a change', async () => {
    await server.backOffice.putRecords({
      locations: [buildLocation({ alarmCode: '0042' })],
      assignments: [buildAssignment()],
    });
    await server.collector.sync();

    await server.backOffice.putRecords({
      locations: [buildLocation({ alarmCode: '0043' })],
    });

    expect((await server.collector.sync()).locations[0].alarmCode).toBe('0043');
  });

  it('omits only the alarm code when the key has changed', async () => {
    await server.backOffice.putRecords({
      locations: [buildLocation({ alarmCode: '0042#' })],
      assignments: [buildAssignment()],
    });
    const app = server.createApp({
      ALARM_CODE_KEY: Buffer.alloc(32, 2).toString('base64'),
    });

    const { body } = await createApiClient(
      app,
      server.collector.accessToken,
    ).get(`/sync?date=${TODAY}`);

    expect(body.locations).toMatchObject([{ id: 'location', alarmCode: null }]);
  });

  it('shows a break that is open after 12 hours as auto-closed', async () => {
    const startAt = getTimestamp('21:00', YESTERDAY);
    await server.collector.post('/breaks', {
      id: 'break',
      startAt,
      updatedAt: startAt,
    });

    expect((await server.collector.sync(YESTERDAY)).breaks).toMatchObject([
      { endAt: getTimestamp('09:00'), isAutoClosed: true },
    ]);
  });

  it('shows when a user last made a request', async () => {
    await server.collector.sync();
    server.clock.advance(5 * MS_PER_MINUTE);
    await server.collector.sync();

    const { users } = await server.supervisor.sync();

    expect(users[0]).toMatchObject({
      id: 'collector',
      lastSeenAt: getTimestamp('10:05'),
    });
  });
});

describe('request', () => {
  it.each(['2027-01-05', '2027-01-19'])(
    'accepts %s, 7 days from today',
    async date => {
      expect((await server.collector.get(`/sync?date=${date}`)).status).toBe(
        200,
      );
    },
  );

  it.each(['2027-01-04', '2027-01-20', '2027-02-31', 'today', ''])(
    'rejects the date "%s"',
    async date => {
      expect(await server.collector.get(`/sync?date=${date}`)).toMatchObject({
        status: 400,
        body: { issues: [{ path: 'date' }] },
      });
    },
  );

  it("counts the range from today in the user's time zone", async () => {
    await server.updateUser('collector', { timeZone: 'Pacific/Auckland' });

    expect((await server.collector.get('/sync?date=2027-01-20')).status).toBe(
      200,
    );
  });

  it('compresses the response for a client that accepts gzip', async () => {
    const response = await server.app.request(`/sync?date=${TODAY}`, {
      headers: {
        Authorization: `Bearer ${server.collector.accessToken}`,
        'Accept-Encoding': 'br, gzip',
      },
    });

    expect(response.headers.get('Content-Encoding')).toBe('gzip');
    expect(JSON.parse(gunzipSync(await response.arrayBuffer()))).toEqual(
      await server.collector.sync(),
    );
  });
});
