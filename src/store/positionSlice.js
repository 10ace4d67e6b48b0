import { createSlice } from '@reduxjs/toolkit';

export const positionSlice = createSlice({
  name: 'position',
  initialState: {
    /** @type {'granted' | 'denied' | 'undetermined' | null} `null` until read. */
    permission: null,
    /** @type {{ lat: number, lng: number } | null} */
    coordinate: null,
    /** The permission is granted, but the last attempt gave no position. */
    isUnavailable: false,
  },
  reducers: {
    locationPermissionRead(state, { payload: permission }) {
      state.permission = permission;
      if (permission !== 'granted') {
        state.coordinate = null;
        state.isUnavailable = false;
      }
    },
    positionRead(state, { payload: coordinate }) {
      state.coordinate = coordinate;
      state.isUnavailable = coordinate === null;
    },
  },
});

export const { locationPermissionRead, positionRead } = positionSlice.actions;
