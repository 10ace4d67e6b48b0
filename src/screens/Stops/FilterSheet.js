import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Button, ChipGroup, ChoiceChip, Sheet } from '../../components';
import {
  selectActiveFilterCount,
  selectSelectedFilterGroups,
  selectFilterRoutes,
  selectMatchCount,
} from '../../store/selectors';
import {
  filtersApplied,
  filtersCleared,
  filterToggled,
} from '../../store/stopFiltersSlice';
import { spacing } from '../../theme';
import { formatCount } from '../../utils/formatNumber';
import {
  ACCOUNT_TYPE_LABELS,
  FREQUENCY_LABELS,
  STATUS_LABELS,
} from '../../utils/labels';

/** The sheet covers the list, so the selection applies only when it closes. */
export function FilterSheet({ isVisible, onClose }) {
  const dispatch = useDispatch();
  // The cleanup runs on closing, and also if the sheet unmounts while open.
  useEffect(() => {
    return isVisible ? () => dispatch(filtersApplied()) : undefined;
  }, [dispatch, isVisible]);

  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      title="Filter stops"
      accessory={<ClearButton />}
      footer={<ShowStopsButton onPress={onClose} />}
    >
      <View style={styles.groups}>
        <FilterGroup
          title="Account type"
          group="accountType"
          options={Object.entries(ACCOUNT_TYPE_LABELS)}
        />
        <FilterGroup
          title="Status"
          group="status"
          options={Object.entries(STATUS_LABELS)}
        />
        <FilterGroup
          title="Frequency"
          group="frequency"
          options={Object.entries(FREQUENCY_LABELS)}
        />
        <RouteFilterGroup />
      </View>
    </Sheet>
  );
}

/** `options` holds `[value, label]` pairs. */
function FilterGroup({ title, group, options }) {
  return (
    <ChipGroup label={title}>
      {options.map(([value, label]) => (
        <FilterChip key={value} group={group} value={value} label={label} />
      ))}
    </ChipGroup>
  );
}

function FilterChip({ group, value, label }) {
  const dispatch = useDispatch();
  const isSelected = useSelector(state =>
    selectSelectedFilterGroups(state)[group].includes(value),
  );
  return (
    <ChoiceChip
      label={label}
      isSelected={isSelected}
      onPress={() => dispatch(filterToggled({ group, value }))}
    />
  );
}

function RouteFilterGroup() {
  const routes = useSelector(selectFilterRoutes);
  if (routes.length === 0) {
    return null;
  }
  const options = routes.map(({ id, name }) => [id, name]);
  return <FilterGroup title="Route" group="routeId" options={options} />;
}

function ClearButton() {
  const dispatch = useDispatch();
  const hasFilters = useSelector(state => selectActiveFilterCount(state) > 0);
  return (
    <Button
      label="Clear"
      variant="text"
      isDisabled={!hasFilters}
      onPress={() => dispatch(filtersCleared())}
    />
  );
}

function ShowStopsButton({ onPress }) {
  const stopCount = useSelector(selectMatchCount);
  return (
    <Button
      label={`Show ${formatCount(stopCount, 'stop')}`}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  groups: { gap: spacing.sm },
});
