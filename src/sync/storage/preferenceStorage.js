// Values that are not secret: `settings`, and `syncState` with the last sync
// time and the clock offset.

export async function readPreferences({ keyValueStorage }) {
  const { settings, syncState } = await keyValueStorage.getMany([
    'settings',
    'syncState',
  ]);
  return { settings: JSON.parse(settings), syncState: JSON.parse(syncState) };
}

export function writeSettings({ keyValueStorage }, settings) {
  return keyValueStorage.setItem('settings', JSON.stringify(settings));
}

export function writeSyncState({ keyValueStorage }, syncState) {
  return keyValueStorage.setItem('syncState', JSON.stringify(syncState));
}
