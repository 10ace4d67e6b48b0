import { MS_PER_MINUTE } from '@dropline/domain';
import { expect } from 'vitest';
import { buildContact } from '../support/factories.js';
import { describeContract } from './describeContract.js';

/** Adds a stop and signs its collector in. `contact` is not stored yet. */
async function setUpContact({ server, organization }) {
  const { locationId } = await organization.addAssignment();
  const api = await server.signIn(organization.collector);
  const contact = buildContact({ locationId });
  return { api, contact, path: `/contacts/${contact.id}` };
}

async function setUpStoredContact(fixtures) {
  const { api, contact, path } = await setUpContact(fixtures);
  const record = await api.post('/contacts', contact);
  return { api, contact, path, record };
}

describeContract('Contacts', test => {
  test('creates a contact with normalized fields', async ({
    server,
    organization,
  }) => {
    const { api, contact } = await setUpContact({ server, organization });
    const updatedAt = server.getTimestamp();

    const { status, body } = await api.send('POST', '/contacts', {
      body: { ...contact, email: 'Marta@Example.com ', notes: ' ', updatedAt },
    });

    expect(status).toBe(201);
    expect(body).toEqual({
      ...contact,
      email: 'marta@example.com',
      notes: null,
      updatedAt,
      updatedBy: organization.collector.id,
    });
  });

  test('rejects a contact with neither phone nor email', async ({
    server,
    organization,
  }) => {
    const { api, contact } = await setUpContact({ server, organization });

    const response = await api.send('POST', '/contacts', {
      body: { ...contact, phone: null },
    });

    expect(response).toMatchObject({
      status: 400,
      body: { code: 'contact_method_required' },
    });
  });

  test('rejects a collector with no stop at the location', async ({
    server,
    organization,
  }) => {
    const { contact } = await setUpContact({ server, organization });
    const otherApi = await server.signIn(await organization.addUser());

    expect(
      (await otherApi.send('POST', '/contacts', { body: contact })).status,
    ).toBe(403);
  });

  test('updates only the fields that are sent', async ({
    server,
    organization,
  }) => {
    const { api, contact, path } = await setUpStoredContact({
      server,
      organization,
    });

    expect(await api.patch(path, { role: 'owner' })).toMatchObject({
      ...contact,
      role: 'owner',
    });
  });

  test('answers an older edit with the stored record', async ({
    server,
    organization,
  }) => {
    const { api, path, record } = await setUpStoredContact({
      server,
      organization,
    });

    const response = await api.send('PATCH', path, {
      body: { role: 'owner', updatedAt: server.getTimestamp(-MS_PER_MINUTE) },
    });

    expect(response).toMatchObject({
      status: 409,
      body: { code: 'stale_write', record },
    });
  });

  test('accepts the deletion of a deleted contact', async ({
    server,
    organization,
  }) => {
    const { api, path } = await setUpStoredContact({ server, organization });
    await api.delete(path);

    expect((await api.send('DELETE', path)).status).toBe(204);
  });

  test('answers an edit of a deleted contact with 404', async ({
    server,
    organization,
  }) => {
    const { api, path } = await setUpStoredContact({ server, organization });
    await api.delete(path);

    expect(
      (await api.send('PATCH', path, { body: { role: 'owner' } })).status,
    ).toBe(404);
  });

  test('keeps a contact deleted when the back office sends it again', async ({
    server,
    organization,
  }) => {
    const { api, contact, path } = await setUpContact({ server, organization });
    await organization.putRecords({ contacts: [contact] });
    await api.delete(path);

    await organization.putRecords({ contacts: [contact] });

    const { contacts } = await api.get(`/sync?date=${organization.today}`);
    expect(contacts).toEqual([]);
  });
});

describeContract('POST /access-logs', test => {
  test('records a reveal at its client timestamp', async ({
    server,
    organization,
  }) => {
    const { locationId } = await organization.addAssignment();
    const api = await server.signIn(organization.collector);
    const body = {
      id: 'log-1',
      locationId,
      at: server.getTimestamp(-MS_PER_MINUTE),
    };

    expect(await api.send('POST', '/access-logs', { body })).toMatchObject({
      status: 201,
      body: { ...body, userId: organization.collector.id },
    });
  });
});
