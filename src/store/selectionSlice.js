import { createSlice } from '@reduxjs/toolkit';

export const selectionSlice = createSlice({
  name: 'selection',
  initialState: {
    /** `null` follows today into the next day. */
    date: null,
    /**
     * Whose stops a supervisor sees on Stops and Map.
     *
     * @type {{ type: 'everyone' } | { type: 'collector' | 'route', id: string }}
     */
    scope: { type: 'everyone' },
  },
  reducers: {
    dateSelected(state, { payload: date }) {
      state.date = date;
    },
    scopeSelected(state, { payload: scope }) {
      state.scope = scope;
    },
  },
});

export const { dateSelected, scopeSelected } = selectionSlice.actions;
