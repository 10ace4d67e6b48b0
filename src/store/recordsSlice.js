import { createSlice } from '@reduxjs/toolkit';
import { createEmptyRecords } from './records';

export const recordsSlice = createSlice({
  name: 'records',
  initialState: {
    /** The records as the server last sent them. */
    snapshot: createEmptyRecords(),
    /** Queued and rejected writes, oldest first. */
    writes: [],
    /** The snapshot with the queued writes applied, which is what screens show. */
    view: createEmptyRecords(),
  },
  reducers: {
    recordsChanged(state, { payload }) {
      Object.assign(state, payload);
    },
  },
});

export const { recordsChanged } = recordsSlice.actions;
