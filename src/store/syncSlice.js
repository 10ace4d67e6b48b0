import { createSlice } from '@reduxjs/toolkit';
import { dateSelected } from './selectionSlice';

export const syncSlice = createSlice({
  name: 'sync',
  initialState: {
    isOffline: false,
    isSyncing: false,
    lastSyncAt: null,
    /** @type {'offline' | 'server_error' | 'storage_failed' | null} Why the last sync failed. */
    errorCode: null,
    hasDownloadFailed: false,
    lastRejectedWrite: null,
  },
  reducers: {
    connectionChanged(state, { payload }) {
      state.isOffline = payload.isOffline;
    },
    syncStarted(state) {
      state.isSyncing = true;
    },
    dateDownloaded(state, { payload: syncedAt }) {
      state.lastSyncAt = syncedAt;
    },
    syncFinished(state, { payload }) {
      state.isSyncing = false;
      state.errorCode = payload.errorCode ?? null;
      state.hasDownloadFailed = payload.hasDownloadFailed;
    },
    syncStateRestored(state, { payload }) {
      state.lastSyncAt = payload.lastSyncAt;
    },
    writeRejected(state, { payload: write }) {
      state.lastRejectedWrite = write;
    },
  },
  extraReducers: builder => {
    builder.addCase(dateSelected, state => {
      state.hasDownloadFailed = false;
    });
  },
});

export const {
  connectionChanged,
  syncStarted,
  dateDownloaded,
  syncFinished,
  syncStateRestored,
  writeRejected,
} = syncSlice.actions;
