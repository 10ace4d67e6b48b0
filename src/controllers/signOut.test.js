import { buildContact, buildRecords } from '../../test/factories';
import { getServerStatuses, skipOffline } from '../../test/sessionHelpers';
import {
  createTestServer,
  flushPromises,
  signInDevice,
} from '../../test/testDevice';
import { selectSession } from '../store/selectors';
import { logAlarmCodeReveal } from './alarmCodeController';
import { startLunch } from './breakController';
import { prepareSignOut, signIn, signOut } from './sessionController';
import { changeSettings } from './settingsController';
import { syncNow } from './syncController';

let server;
let device;
let services;

beforeEach(async () => {
  server = createTestServer(buildRecords({ contacts: [buildContact()] }));
  device = await signInDevice(server);
  ({ services } = device);
});

const getSession = () => device.select(selectSession);

function getStoredEntryCount() {
  const { secureStore, encryptedCache, keyValueStorage } = services;
  return (
    secureStore.entries.size +
    encryptedCache.entries.size +
    keyValueStorage.entries.size
  );
}

test('uploads the queue first', async () => {
  await skipOffline(device, 'stop-1');
  services.connection.isOffline = false;

  expect(await device.run(prepareSignOut())).toMatchObject({
    queuedWriteCount: 0,
  });
  expect(getServerStatuses(server)[0]).toBe('skipped');
});

test('counts the writes and reveals that remain', async () => {
  await skipOffline(device, 'stop-1');
  await device.run(logAlarmCodeReveal('location-1'));

  expect(await device.run(prepareSignOut())).toMatchObject({
    queuedWriteCount: 2,
    queuedRevealCount: 1,
  });
});

test('leaves no stored entry', async () => {
  await skipOffline(device, 'stop-1');
  await device.run(changeSettings({ appearance: 'dark' }));

  await device.run(signOut());

  expect(getStoredEntryCount()).toBe(0);
});

test('cancels the reminders', async () => {
  await device.run(startLunch());

  await device.run(signOut());

  expect(services.notifications.scheduled.size).toBe(0);
});

test("leaves none of the user's data in the store", async () => {
  await device.run(signOut());

  expect(device.select(JSON.stringify)).not.toMatch(
    /dana|Location 1|4827|Okafor/,
  );
});

test('replaces the cache key', async () => {
  const previousKey = services.encryptedCache.getEncryptionKey();
  await device.run(signOut());

  expect(services.encryptedCache.getEncryptionKey()).not.toBe(previousKey);
});

test('discards a response that arrives afterwards', async () => {
  const deliverDownload = services.connection.delayNextResponse(/^GET \/sync/);
  const sync = device.run(syncNow());
  await flushPromises();
  await device.run(signOut());
  deliverDownload();
  await sync;

  expect(getStoredEntryCount()).toBe(0);
});

test('stays signed out after a restart when the disk was full', async () => {
  const diskError = new Error('The disk is full');
  jest
    .spyOn(services.keyValueStorage, 'removeItem')
    .mockRejectedValueOnce(diskError);
  jest
    .spyOn(services.keyValueStorage, 'removeMany')
    .mockRejectedValueOnce(diskError);
  await device.run(signOut());
  await device.restart();

  expect(getSession().status).toBe('signed_out');
});

test('finishes an interrupted sign-out at the next launch', async () => {
  jest
    .spyOn(services.secureStore, 'remove')
    .mockReturnValueOnce(new Promise(() => {}));
  device.run(signOut());
  await flushPromises();
  await device.restart();

  expect(getStoredEntryCount()).toBe(0);
});

test("uploads nothing of the previous user's as the next user", async () => {
  await skipOffline(device, 'stop-1');
  await device.run(signOut());
  await device.goOnline();
  services.signInBrowser.userId = 'sam';
  await device.run(signIn());

  expect(getServerStatuses(server)[0]).toBe('pending');
});
