import { beforeEach, describe, expect, it } from 'vitest';
import {
  buildAssignment,
  buildContact,
  buildLocation,
  getTimestamp,
} from '../../../test/factories.js';
import { useTestServer } from '../../../test/testServer.js';

const server = useTestServer();

async function getContacts() {
  return (await server.collector.sync()).contacts;
}

beforeEach(() =>
  server.backOffice.putRecords({ assignments: [buildAssignment()] }),
);

describe('POST /contacts', () => {
  it('stores the contact that it returns', async () => {
    const { status, body } = await server.collector.post(
      '/contacts',
      buildContact(),
    );

    expect(status).toBe(201);
    expect(await getContacts()).toEqual([body]);
  });

  it('normalizes what people type', async () => {
    const fields = {
      name: " Zoë O'Brien 🎰 ",
      phone: '  ',
      email: 'Zoe@Example.com ',
    };

    const { body } = await server.collector.post(
      '/contacts',
      buildContact(fields),
    );

    expect(body).toMatchObject({
      name: "Zoë O'Brien 🎰",
      phone: null,
      email: 'zoe@example.com',
    });
  });

  it.each([
    ['name', { name: '   ' }],
    ['phone', { phone: null }],
    ['phone', { phone: 'call me' }],
    ['email', { email: 'marta@' }],
    ['role', { role: 'boss' }],
    ['id', { id: '..' }],
  ])('names %s for %o', async (path, fields) => {
    const response = await server.collector.post(
      '/contacts',
      buildContact(fields),
    );

    expect(response).toMatchObject({
      status: 400,
      body: { issues: [{ path }] },
    });
  });

  it("accepts a location of the collector's stop on any date", async () => {
    await server.backOffice.putRecords({
      assignments: [buildAssignment({ date: '2026-06-01' })],
    });

    expect(
      (await server.collector.post('/contacts', buildContact())).status,
    ).toBe(201);
  });

  it('rejects a taken id with the stored contact', async () => {
    const { body: record } = await server.collector.post(
      '/contacts',
      buildContact(),
    );

    const response = await server.collector.post(
      '/contacts',
      buildContact({ name: 'Other' }),
    );

    expect(response).toMatchObject({
      status: 409,
      body: { code: 'already_exists', record },
    });
  });

  it('does not reveal a contact of another location through its id', async () => {
    await server.backOffice.putRecords({
      locations: [buildLocation({ id: 'other' })],
      contacts: [buildContact({ locationId: 'other' })],
    });

    expect(
      (await server.collector.post('/contacts', buildContact())).body.record,
    ).toBeNull();
  });
});

describe('an existing contact', () => {
  beforeEach(() =>
    server.collector.post(
      '/contacts',
      buildContact({ updatedAt: getTimestamp('09:00') }),
    ),
  );

  it('keeps the fields that a PATCH omits', async () => {
    await server.supervisor.patch('/contacts/contact', { role: 'owner' });

    expect(await getContacts()).toMatchObject([
      { role: 'owner', phone: '(217) 555-0142', updatedBy: 'supervisor' },
    ]);
  });

  it('rejects a PATCH that removes the last contact method', async () => {
    expect(
      (await server.collector.patch('/contacts/contact', { phone: null })).body
        .code,
    ).toBe('contact_method_required');
  });

  it('rejects an older PATCH with the stored contact', async () => {
    const { body } = await server.collector.patch('/contacts/contact', {
      name: 'Old',
      updatedAt: getTimestamp('08:00'),
    });

    expect(body).toMatchObject({
      code: 'stale_write',
      record: { name: 'Marta Ruiz' },
    });
  });

  it('rejects an older DELETE', async () => {
    expect(
      (
        await server.collector.delete(
          `/contacts/contact?updatedAt=${getTimestamp('08:00')}`,
        )
      ).status,
    ).toBe(409);
  });

  it('leaves the snapshot after a DELETE', async () => {
    await server.collector.delete('/contacts/contact');

    expect(await getContacts()).toEqual([]);
  });

  it('answers a second DELETE with 204', async () => {
    await server.collector.delete('/contacts/contact');

    expect((await server.collector.delete('/contacts/contact')).status).toBe(
      204,
    );
  });

  it('answers a PATCH after a DELETE with 404', async () => {
    await server.collector.delete('/contacts/contact');

    expect(
      (await server.collector.patch('/contacts/contact', { role: 'owner' }))
        .status,
    ).toBe(404);
  });

  it('has one event for each change', async () => {
    await server.collector.patch('/contacts/contact', { role: 'owner' });
    await server.collector.delete('/contacts/contact');
    await server.collector.delete('/contacts/contact');

    const events = await server.backOffice.getEvents();

    expect(events.map(event => event.type)).toEqual([
      'contact.created',
      'contact.updated',
      'contact.deleted',
    ]);
  });
});
