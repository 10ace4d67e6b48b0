import { expect, it } from 'vitest';
import { getTimestamp } from '../../test/factories.js';
import {
  openTransaction,
  waitUntilBlocked,
} from '../../test/openTransaction.js';
import { useTestServer } from '../../test/testServer.js';
import { appendEvents } from './events.js';

const NOW = getTimestamp('10:00');

const server = useTestServer();

function createReveal(id) {
  return { id, locationId: 'location', at: NOW };
}

function postReveal(id, client = server.collector) {
  return client.post('/access-logs', createReveal(id));
}

async function readPage(cursor, limit) {
  const { body } = await server.backOffice.get(
    `/backoffice/events?cursor=${cursor}&limit=${limit}`,
  );
  return {
    recordIds: body.events.map(event => event.record.id),
    nextCursor: body.nextCursor,
  };
}

it('continues after the cursor', async () => {
  for (const id of ['a', 'b', 'c']) {
    await postReveal(id);
  }

  const firstPage = await readPage('', 2);
  const secondPage = await readPage(firstPage.nextCursor, 2);

  expect([firstPage.recordIds, secondPage.recordIds]).toEqual([
    ['a', 'b'],
    ['c'],
  ]);
});

it('returns the same cursor when there is no new event', async () => {
  await postReveal('a');
  const { nextCursor } = await readPage('', '');

  expect(await readPage(nextCursor, '')).toEqual({ recordIds: [], nextCursor });
});

it.each([
  ['cursor', 'abc'],
  ['cursor', '9'.repeat(19)],
  ['limit', '0'],
  ['limit', '1001'],
  ['limit', 'many'],
])('rejects the %s "%s"', async (path, value) => {
  expect(
    (await server.backOffice.get(`/backoffice/events?${path}=${value}`)).body
      .issues,
  ).toMatchObject([{ path }]);
});

it('does not pass over an event that commits after a later one', async () => {
  const record = { ...createReveal('slow'), userId: 'collector' };
  const slowWrite = await openTransaction(server.db, tx =>
    appendEvents(tx, { orgId: server.orgId, now: NOW }, [
      { type: 'alarm_code.revealed', occurredAt: NOW, record },
    ]),
  );
  await postReveal('fast');

  const page = readPage('', 10);
  await waitUntilBlocked(server.db);
  await slowWrite.commit();

  expect((await page).recordIds).toEqual(['slow', 'fast']);
});

it('gives a reader every event once under concurrent writes', async () => {
  const clients = [server.collector, server.otherCollector, server.supervisor];
  const ids = Array.from({ length: 150 }, (_, index) => `reveal-${index}`);
  const writes = Promise.all(
    clients.map(async (client, clientIndex) => {
      for (const id of ids.filter(
        (_, index) => index % clients.length === clientIndex,
      )) {
        await postReveal(id, client);
      }
    }),
  );

  const receivedIds = [];
  let page = { nextCursor: '' };
  while (receivedIds.length < ids.length) {
    page = await readPage(page.nextCursor, 1000);
    receivedIds.push(...page.recordIds);
  }
  await writes;

  expect(receivedIds.sort()).toEqual(ids.sort());
});
