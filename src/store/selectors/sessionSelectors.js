import { isSupervisor } from '@dropline/domain';

export const selectSession = state => state.session;
export const selectUser = state => state.session.user;
export const selectOrganization = state => state.session.organization;
export const selectSettings = state => state.settings;
export const selectIsAppActive = state => state.device.appState === 'active';
export const selectNotificationPermission = state =>
  state.device.notificationPermission;

export function selectIsSignedIn(state) {
  return state.session.status === 'signed_in';
}

export function selectIsSupervisor(state) {
  const user = selectUser(state);
  return user !== null && isSupervisor(user);
}
