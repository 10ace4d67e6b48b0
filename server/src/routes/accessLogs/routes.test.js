import { expect, it } from 'vitest';
import { getTimestamp } from '../../../test/factories.js';
import { useTestServer } from '../../../test/testServer.js';

const REVEAL = {
  id: 'reveal',
  locationId: 'location',
  at: getTimestamp('09:00'),
};

const server = useTestServer();

it('reports a reveal in the event feed at its own time', async () => {
  await server.collector.post('/access-logs', REVEAL);

  expect(await server.backOffice.getEvents()).toMatchObject([
    {
      type: 'alarm_code.revealed',
      occurredAt: REVEAL.at,
      record: { ...REVEAL, userId: 'collector' },
    },
  ]);
});

it("caps the time of a reveal at the server's time", async () => {
  const { body } = await server.collector.post('/access-logs', {
    ...REVEAL,
    at: getTimestamp('12:00'),
  });

  expect(body.at).toBe(getTimestamp('10:00'));
});

it('never overwrites an entry', async () => {
  await server.collector.post('/access-logs', REVEAL);

  expect(
    (await server.otherCollector.post('/access-logs', REVEAL)).body.code,
  ).toBe('already_exists');
});
