import { beforeEach, expect, it } from 'vitest';
import {
  buildAssignment,
  buildCassetteLine,
  buildContact,
  buildEquipment,
} from '../../../test/factories.js';
import { useTestServer } from '../../../test/testServer.js';

const server = useTestServer();

beforeEach(() =>
  server.backOffice.putRecords({
    assignments: [buildAssignment({ cashLoadLines: [buildCassetteLine()] })],
    equipment: [buildEquipment()],
    contacts: [buildContact()],
  }),
);

it.each([
  ['assignments', 'stop'],
  ['equipment', 'equipment'],
  ['contacts', 'contact'],
])(
  "removes one of the %s from the collector's snapshot",
  async (collection, id) => {
    const { status } = await server.backOffice.delete(
      `/backoffice/${collection}/${id}`,
    );

    expect(status).toBe(204);
    expect((await server.collector.sync())[collection]).toEqual([]);
  },
);

it.each([
  { status: 'in_progress' },
  { status: 'skipped', skipReason: 'Closed' },
])('keeps a stop that is $status', async update => {
  const { body: record } = await server.collector.patch(
    '/assignments/stop',
    update,
  );

  expect(
    await server.backOffice.delete('/backoffice/assignments/stop'),
  ).toMatchObject({ status: 409, body: { record } });
});

it.each(['assignments/stop', 'equipment/equipment', 'contacts/contact'])(
  "answers another organization's key with 404 for %s",
  async path => {
    const other = await server.addOrganization();

    expect((await other.backOffice.delete(`/backoffice/${path}`)).status).toBe(
      404,
    );
  },
);
