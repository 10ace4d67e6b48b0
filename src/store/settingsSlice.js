import { createSlice } from '@reduxjs/toolkit';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: {
    /** @type {'system' | 'light' | 'dark'} */
    appearance: 'system',
    shouldHideAmounts: false,
  },
  reducers: {
    settingsChanged: (state, { payload }) => ({ ...state, ...payload }),
  },
});

export const { settingsChanged } = settingsSlice.actions;
