import { locationPermissionRead, positionRead } from '../store/positionSlice';

async function readPermission(geolocation, shouldPrompt) {
  const permission = await geolocation.getPermission();
  return permission === 'undetermined' && shouldPrompt
    ? geolocation.requestPermission()
    : permission;
}

/**
 * Reads the location permission and then the position. With `shouldPrompt`, the
 * operating system asks the user if the permission is undecided.
 *
 * @returns {Promise<{ lat: number, lng: number } | null>} once dispatched.
 */
export function refreshPosition({ shouldPrompt = false } = {}) {
  return async (dispatch, getState, { services: { geolocation } }) => {
    const permission = await readPermission(geolocation, shouldPrompt).catch(
      () => 'denied',
    );
    dispatch(locationPermissionRead(permission));
    if (permission !== 'granted') {
      return null;
    }
    const coordinate = await geolocation.getCurrentPosition().catch(() => null);
    dispatch(positionRead(coordinate));
    return coordinate;
  };
}
