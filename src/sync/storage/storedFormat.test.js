import { MS_PER_HOUR } from '@dropline/domain';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import storedVersion1 from '../../../test/storedData/version1.json';
import {
  advanceTime,
  createTestServer,
  launchDevice,
} from '../../../test/testDevice';
import {
  selectBreaks,
  selectLocationContacts,
  selectQueuedWrites,
  selectSettings,
  selectUnsavedWrites,
  selectVisibleAssignments,
} from '../../store/selectors';

// The sample is a phone's storage after an offline morning with every type of
// write. It represents installed phones, so it is never edited.
async function launchOfflineWith(storedData) {
  const services = createFakeServices(createTestServer());
  services.connection.isOffline = true;
  services.encryptedCache.reset(
    JSON.parse(storedData.secureStore.encryptionKeys).cacheKey,
  );
  for (const [storageName, entries] of Object.entries(storedData)) {
    Object.entries(entries).forEach(([key, value]) =>
      services[storageName].entries.set(key, value),
    );
  }
  await advanceTime(MS_PER_HOUR);
  return launchDevice(services);
}

describe('format version 1', () => {
  let device;

  beforeEach(async () => {
    device = await launchOfflineWith(storedVersion1);
  });

  test('opens every queued write', () => {
    expect(device.select(selectQueuedWrites)).toHaveLength(10);
  });

  test('shows the stops with their queued changes', () => {
    expect(device.select(selectVisibleAssignments)).toMatchObject([
      {
        id: 'stop-1',
        status: 'completed',
        discrepancyNote: 'Coin hopper jammed – café closed',
      },
      { id: 'stop-3', status: 'pending' },
      { id: 'stop-2', status: 'pending' },
    ]);
  });

  test('shows the contacts with their queued changes', () => {
    expect(device.select(selectLocationContacts, 'location-1')).toMatchObject([
      { name: 'Marta Ruiz' },
      { name: 'Zoë O’Neil' },
    ]);
  });

  test('shows the queued break', () => {
    expect(device.select(selectBreaks)).toMatchObject([
      { endAt: '2027-01-12T16:02:00.000Z' },
    ]);
  });

  test('restores the settings', () => {
    expect(device.select(selectSettings).appearance).toBe('dark');
  });
});

test('reports a damaged queue entry as not saved and keeps the others', async () => {
  const keyValueStorage = {
    ...storedVersion1.keyValueStorage,
    'write/2': 'damaged',
  };
  const device = await launchOfflineWith({
    ...storedVersion1,
    keyValueStorage,
  });

  expect(device.select(selectUnsavedWrites)).toMatchObject([
    { rejectionCode: 'unreadable_write' },
  ]);
  expect(device.select(selectQueuedWrites)).toHaveLength(9);
});
