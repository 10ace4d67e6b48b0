import { createSlice, isAnyOf } from '@reduxjs/toolkit';
import { dateSelected, scopeSelected } from './selectionSlice';

function clearOptimization(state) {
  state.request = null;
  state.preview = null;
  state.isApplying = false;
}

export const optimizationSlice = createSlice({
  name: 'optimization',
  initialState: {
    /** @type {{ id: string, shouldUseTimeWindows: boolean } | null} In flight. */
    request: null,
    /**
     * The response of `POST /optimize`, with its `startType` and the
     * `pendingKey` of the assignments that it was computed for.
     */
    preview: null,
    isApplying: false,
    /** The setting of the last request that succeeded. */
    shouldUseTimeWindows: true,
  },
  reducers: {
    optimizationStarted(state, { payload: request }) {
      state.request = request;
    },
    optimizationSucceeded(state, { payload: preview }) {
      state.shouldUseTimeWindows = state.request.shouldUseTimeWindows;
      state.request = null;
      state.preview = preview;
    },
    optimizationFailed(state) {
      state.request = null;
    },
    previewApplyStarted(state) {
      state.isApplying = true;
    },
    previewApplyFailed(state) {
      state.isApplying = false;
    },
    previewClosed: clearOptimization,
  },
  extraReducers: builder => {
    builder.addMatcher(isAnyOf(dateSelected, scopeSelected), clearOptimization);
  },
});

export const {
  optimizationStarted,
  optimizationSucceeded,
  optimizationFailed,
  previewApplyStarted,
  previewApplyFailed,
  previewClosed,
} = optimizationSlice.actions;
