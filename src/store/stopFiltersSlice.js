import { createSlice, original } from '@reduxjs/toolkit';

/** The selected values of each filter group. An empty group matches every stop. */
const EMPTY_GROUPS = {
  accountType: [],
  status: [],
  frequency: [],
  routeId: [],
};

const initialState = {
  /** What the filter sheet and its badge show. */
  selectedGroups: EMPTY_GROUPS,
  /** What the list shows. It takes `selectedGroups` when the sheet closes. */
  applied: { query: '', groups: EMPTY_GROUPS },
};

export const stopFiltersSlice = createSlice({
  name: 'stopFilters',
  initialState,
  reducers: {
    searchQueryChanged(state, { payload: query }) {
      state.applied.query = query;
    },
    filterToggled({ selectedGroups: groups }, { payload: { group, value } }) {
      groups[group] = groups[group].includes(value)
        ? groups[group].filter(other => other !== value)
        : [...groups[group], value];
    },
    filtersCleared(state) {
      state.selectedGroups = EMPTY_GROUPS;
    },
    filtersApplied(state) {
      state.applied.groups = original(state).selectedGroups;
    },
    searchAndFiltersCleared: () => initialState,
  },
});

export const {
  searchQueryChanged,
  filterToggled,
  filtersCleared,
  filtersApplied,
  searchAndFiltersCleared,
} = stopFiltersSlice.actions;
