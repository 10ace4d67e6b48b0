import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { deviceSlice } from './deviceSlice';
import { optimizationSlice } from './optimizationSlice';
import { positionSlice } from './positionSlice';
import { recordsSlice } from './recordsSlice';
import { selectionSlice } from './selectionSlice';
import { sessionSlice, signedOut } from './sessionSlice';
import { settingsSlice } from './settingsSlice';
import { stopFiltersSlice } from './stopFiltersSlice';
import { syncSlice } from './syncSlice';

const combinedReducer = combineSlices(
  deviceSlice,
  optimizationSlice,
  positionSlice,
  recordsSlice,
  selectionSlice,
  sessionSlice,
  settingsSlice,
  stopFiltersSlice,
  syncSlice,
);

/** Sign-out resets every slice but `device`, which holds nothing of the user's. */
function reduceState(state, action) {
  return combinedReducer(
    signedOut.match(action) ? { device: state.device } : state,
    action,
  );
}

/** Thunks receive `dependencies` as their third argument. */
export function createStore(dependencies) {
  return configureStore({
    reducer: reduceState,
    // The store holds alarm codes.
    devTools: false,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: dependencies },
        // These development checks walk every record after every action.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
}
