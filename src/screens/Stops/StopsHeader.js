import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import {
  IconButton,
  RootHeader,
  ScopeSwitcher,
  SearchField,
} from '../../components';
import {
  selectActiveFilterCount,
  selectDateLoadState,
  selectDayProgress,
  selectIsSupervisor,
  selectSearchQuery,
  selectSelectedDate,
  selectToday,
} from '../../store/selectors';
import { searchQueryChanged } from '../../store/stopFiltersSlice';
import { spacing } from '../../theme';
import { formatDate, formatRelativeDay } from '../../utils/formatDate';
import { formatProgress } from '../../utils/formatNumber';
import { joinParts } from '../../utils/formatText';
import { DatePicker } from './DatePicker';
import { DayProgressBar } from './DayProgressBar';
import { FilterSheet } from './FilterSheet';

export function StopsHeader() {
  const navigation = useNavigation();
  const date = useSelector(selectSelectedDate);
  const today = useSelector(selectToday);
  const isReady = useSelector(state => selectDateLoadState(state) === 'ready');
  const doneCount = useSelector(state => selectDayProgress(state).doneCount);
  const stopCount = useSelector(state => selectDayProgress(state).stopCount);
  const isSupervisor = useSelector(selectIsSupervisor);
  const [isPickingDate, setIsPickingDate] = useState(false);

  const hasProgress = isReady && stopCount > 0;
  const title = formatRelativeDay(date, today);
  const subtitle = joinParts(
    formatDate(date),
    hasProgress && `${formatProgress(doneCount, stopCount)} done`,
  );

  return (
    <>
      <RootHeader
        title={title}
        subtitle={subtitle}
        titleLabel={`Change date: ${title}, ${subtitle}`}
        onTitlePress={() => setIsPickingDate(true)}
        actions={
          <IconButton
            label="Day’s cash load"
            icon="safe-square-outline"
            variant="header"
            onPress={() => navigation.navigate('DailyCashLoad')}
          />
        }
      >
        {isSupervisor && <ScopeSwitcher />}
        <DayProgressBar />
        <View style={styles.searchRow}>
          <StopSearchField />
          <FilterControl />
        </View>
      </RootHeader>
      <DatePicker
        isVisible={isPickingDate}
        onClose={() => setIsPickingDate(false)}
      />
    </>
  );
}

function StopSearchField() {
  const dispatch = useDispatch();
  const query = useSelector(selectSearchQuery);
  return (
    <SearchField
      label="Search stops"
      variant="header"
      value={query}
      onChangeText={text => dispatch(searchQueryChanged(text))}
      style={styles.searchField}
    />
  );
}

function FilterControl() {
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function openSheet() {
    Keyboard.dismiss();
    setIsSheetVisible(true);
  }

  return (
    <View>
      <FilterButton onPress={openSheet} />
      <FilterSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </View>
  );
}

function FilterButton({ onPress }) {
  const filterCount = useSelector(selectActiveFilterCount);
  return (
    <IconButton
      label={
        filterCount > 0
          ? `Filter stops, ${filterCount} selected`
          : 'Filter stops'
      }
      icon="tune-variant"
      variant="header"
      badgeCount={filterCount}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  searchRow: { flexDirection: 'row', gap: spacing.sm },
  searchField: { flex: 1 },
});
