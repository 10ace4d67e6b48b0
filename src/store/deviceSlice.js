import { createSlice } from '@reduxjs/toolkit';
import { syncStateRestored } from './syncSlice';

const DATE_HEADER_PRECISION_MS = 1000;

export const deviceSlice = createSlice({
  name: 'device',
  initialState: {
    /** @type {'active' | 'inactive' | 'background'} */
    appState: 'active',
    /** The device clock, read once a minute and after each response. */
    deviceTimeMs: 0,
    /** The server's time minus the device's. */
    clockOffsetMs: 0,
    /** @type {{ isGranted: boolean, isExact: boolean } | null} `null` until read. */
    notificationPermission: null,
    hasLunchReminderFailed: false,
  },
  reducers: {
    appStateChanged(state, { payload: appState }) {
      state.appState = appState;
    },
    deviceTimeRead(state, { payload: deviceTimeMs }) {
      state.deviceTimeMs = deviceTimeMs;
    },
    /**
     * The server set its `Date` header between `sentAtMs` and `receivedAtMs`,
     * which bounds the offset. Moving only as far as the nearer bound leaves a
     * correct clock alone, however slow the response was.
     */
    serverDateReceived(
      state,
      { payload: { serverDateMs, sentAtMs, receivedAtMs } },
    ) {
      const minOffsetMs = serverDateMs - receivedAtMs;
      const maxOffsetMs = serverDateMs + DATE_HEADER_PRECISION_MS - sentAtMs;
      state.clockOffsetMs = Math.min(
        Math.max(state.clockOffsetMs, minOffsetMs),
        maxOffsetMs,
      );
      state.deviceTimeMs = receivedAtMs;
    },
    notificationPermissionRead(state, { payload: { isGranted, isExact } }) {
      state.notificationPermission = { isGranted, isExact };
    },
    lunchReminderUpdated(state, { payload }) {
      state.hasLunchReminderFailed = payload.hasFailed;
    },
  },
  extraReducers: builder => {
    builder.addCase(syncStateRestored, (state, { payload }) => {
      state.clockOffsetMs = payload.clockOffsetMs;
    });
  },
});

export const {
  appStateChanged,
  deviceTimeRead,
  serverDateReceived,
  notificationPermissionRead,
  lunchReminderUpdated,
} = deviceSlice.actions;
