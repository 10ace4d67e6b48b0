import { useState } from 'react';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';
import { scopeSelected } from '../../store/selectionSlice';
import {
  selectCollectorEntries,
  selectEveryoneEntry,
  selectRouteEntries,
  selectScope,
} from '../../store/selectors';
import { PickerSheet } from '../PickerSheet';
import { SegmentedControl } from '../SegmentedControl';
import { ScopeRow } from './ScopeRow';

/** A list of this length needs little scrolling, and has no search field. */
export const MAX_UNSEARCHED_ENTRY_COUNT = 6;

const TABS = {
  collector: {
    label: 'Collectors',
    searchLabel: 'Search collectors',
    noMatchText: 'No collector matches that name.',
    selectEntries: selectCollectorEntries,
  },
  route: {
    label: 'Routes',
    searchLabel: 'Search routes',
    noMatchText: 'No route matches that name.',
    selectEntries: selectRouteEntries,
  },
};
const TAB_OPTIONS = Object.entries(TABS).map(([value, { label }]) => ({
  value,
  label,
}));

function selectHasSearch(state) {
  return Object.values(TABS).some(
    tab => tab.selectEntries(state).length > MAX_UNSEARCHED_ENTRY_COUNT,
  );
}

export function ScopeSheet({ isVisible, onClose }) {
  const dispatch = useDispatch();
  const scope = useSelector(selectScope);
  const [pickedType, setPickedType] = useState(null);
  const type = pickedType ?? (scope.type === 'route' ? 'route' : 'collector');
  const { searchLabel, noMatchText, selectEntries } = TABS[type];
  // A closed sheet neither builds its entries nor renders when a stop changes.
  const entries = useSelector(
    state =>
      isVisible ? [selectEveryoneEntry(state), ...selectEntries(state)] : [],
    shallowEqual,
  );
  const hasSearch = useSelector(state => isVisible && selectHasSearch(state));

  function closeSheet() {
    setPickedType(null);
    onClose();
  }

  function renderEntry({ item: entry }) {
    return (
      <ScopeRow
        entry={entry}
        listType={type}
        isSelected={shallowEqual(entry.scope, scope)}
        onPress={() => {
          dispatch(scopeSelected(entry.scope));
          closeSheet();
        }}
      />
    );
  }

  return (
    <PickerSheet
      isVisible={isVisible}
      onClose={closeSheet}
      title="Show stops for"
      header={
        <SegmentedControl
          options={TAB_OPTIONS}
          value={type}
          onChange={setPickedType}
        />
      }
      searchLabel={hasSearch ? searchLabel : undefined}
      noMatchText={noMatchText}
      items={entries}
      keyExtractor={entry => `${entry.scope.type}/${entry.scope.id}`}
      renderItem={renderEntry}
    />
  );
}
