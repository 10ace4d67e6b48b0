import { notificationPermissionRead } from '../store/deviceSlice';

const DENIED_PERMISSION = { isGranted: false, isExact: false };

function storePermission(permissionPromise) {
  return async dispatch => {
    const permission = await permissionPromise.catch(() => DENIED_PERMISSION);
    dispatch(notificationPermissionRead(permission));
  };
}

export function refreshNotificationPermission() {
  return (dispatch, getState, { services }) =>
    dispatch(storePermission(services.notifications.getPermission()));
}

/** The operating system asks the user only while the permission is undecided. */
export function requestNotificationPermission() {
  return (dispatch, getState, { services }) =>
    dispatch(storePermission(services.notifications.requestPermission()));
}
