import { createSlice } from '@reduxjs/toolkit';

const initialState = {
  query: '',
  /** The selected values of each filter group. An empty group matches every stop. */
  groups: { accountType: [], status: [], frequency: [], routeId: [] },
};

export const stopFiltersSlice = createSlice({
  name: 'stopFilters',
  initialState,
  reducers: {
    searchQueryChanged(state, { payload: query }) {
      state.query = query;
    },
    filterToggled({ groups }, { payload: { group, value } }) {
      groups[group] = groups[group].includes(value)
        ? groups[group].filter(other => other !== value)
        : [...groups[group], value];
    },
    filtersCleared(state) {
      state.groups = initialState.groups;
    },
    searchAndFiltersCleared: () => initialState,
  },
});

export const {
  searchQueryChanged,
  filterToggled,
  filtersCleared,
  searchAndFiltersCleared,
} = stopFiltersSlice.actions;
