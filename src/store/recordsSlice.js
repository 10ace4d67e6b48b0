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
      // Immer would visit every record to freeze it, but skips a frozen object.
      for (const [name, value] of Object.entries(payload)) {
        state[name] = Object.freeze(value);
      }
    },
  },
});

export const { recordsChanged } = recordsSlice.actions;
