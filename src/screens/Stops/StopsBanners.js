import { isDateReadOnly, summarizeDailyCashLoad } from '@dropline/domain';
import { useNavigation } from '@react-navigation/native';
import { createSelector } from '@reduxjs/toolkit';
import { ScrollView, StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import {
  Banner,
  CompactTextScope,
  useAmountVisibility,
} from '../../components';
import { openDate } from '../../controllers/syncController';
import { useFormatTimestamp } from '../../hooks/useFormatTimestamp';
import {
  selectDateSyncedAt,
  selectDayProgress,
  selectInProgressAssignment,
  selectLocation,
  selectQueuedWrites,
  selectSelectedDate,
  selectSync,
  selectToday,
  selectUnsavedWrites,
  selectUser,
  selectVisibleAssignments,
} from '../../store/selectors';
import { spacing } from '../../theme';
import { formatDate } from '../../utils/formatDate';
import { formatCount } from '../../utils/formatNumber';
import { ChangeNotices } from './ChangeNotices';

/** Stays above the list, which opens scrolled and would hide a banner at its top. */
export function StopsBanners() {
  return (
    <ScrollView
      bounces={false}
      keyboardShouldPersistTaps="handled"
      style={styles.banners}
    >
      <CompactTextScope>
        <ConnectionBanner style={styles.banner} />
        <UnsavedWritesBanner style={styles.banner} />
        <OtherDateStopBanner style={styles.banner} />
        <ChangeNotices style={styles.banner} />
        <PastDateBanner style={styles.banner} />
        <AllDoneBanner style={styles.banner} />
      </CompactTextScope>
    </ScrollView>
  );
}

function ConnectionBanner({ style }) {
  const isOffline = useSelector(state => selectSync(state).isOffline);
  const hasFailed = useSelector(state =>
    ['server_error', 'storage_failed'].includes(selectSync(state).errorCode),
  );
  const syncedAt = useSelector(selectDateSyncedAt);
  const queuedCount = useSelector(state => selectQueuedWrites(state).length);
  const formatTimestamp = useFormatTimestamp();
  if (!syncedAt || !(isOffline || hasFailed)) {
    return null;
  }
  const cause = isOffline ? 'Offline' : 'Sync failed';
  const time = formatTimestamp(syncedAt);
  return (
    <Banner
      tone="warning"
      icon={isOffline ? 'cloud-off-outline' : 'cloud-alert-outline'}
      title={`${cause} – showing data synced at ${time}`}
      detail={queuedCount > 0 && `${queuedCount} waiting`}
      style={style}
    />
  );
}

function UnsavedWritesBanner({ style }) {
  const navigation = useNavigation();
  const writeCount = useSelector(state => selectUnsavedWrites(state).length);
  if (writeCount === 0) {
    return null;
  }
  return (
    <Banner
      tone="danger"
      icon="alert-circle-outline"
      title={`${formatCount(writeCount, 'change')} not saved`}
      action={{
        label: 'Review',
        accessibilityLabel: 'Review changes not saved',
        onPress: () => navigation.navigate('Settings'),
      }}
      style={style}
    />
  );
}

/** A stop in progress on another date blocks starting one today. */
function OtherDateStopBanner({ style }) {
  const navigation = useNavigation();
  const date = useSelector(selectSelectedDate);
  const today = useSelector(selectToday);
  const assignment = useSelector(state =>
    selectInProgressAssignment(state, selectUser(state).id),
  );
  const location = useSelector(state =>
    selectLocation(state, assignment?.locationId),
  );
  if (!assignment || assignment.date === date || assignment.date === today) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon="progress-clock"
      title={`${location.name} is still in progress`}
      message={`Finish this stop from ${formatDate(assignment.date)} first.`}
      action={{
        label: 'Open',
        accessibilityLabel: `Open ${location.name}`,
        onPress: () =>
          navigation.navigate('StopDetail', { assignmentId: assignment.id }),
      }}
      style={style}
    />
  );
}

function PastDateBanner({ style }) {
  const dispatch = useDispatch();
  const user = useSelector(selectUser);
  const date = useSelector(selectSelectedDate);
  const today = useSelector(selectToday);
  const stopCount = useSelector(state => selectDayProgress(state).stopCount);
  if (date >= today || stopCount === 0) {
    return null;
  }
  return (
    <Banner
      tone="neutral"
      icon="history"
      title={
        isDateReadOnly(user, date, today)
          ? 'Past date – view only'
          : 'Past date'
      }
      action={{
        label: 'Back to today',
        onPress: () => dispatch(openDate(today)),
      }}
      style={style}
    />
  );
}

const selectCentsToBringBack = createSelector(
  [selectVisibleAssignments],
  assignments => summarizeDailyCashLoad(assignments).toBringBack.valueCents,
);

/** The cash left over once all of today's stops are done, or else `null`. */
function selectDayEndReturnCents(state) {
  const { doneCount, stopCount } = selectDayProgress(state);
  const isToday = selectSelectedDate(state) === selectToday(state);
  return isToday && stopCount > 0 && doneCount === stopCount
    ? selectCentsToBringBack(state)
    : null;
}

function AllDoneBanner({ style }) {
  const { formatAmount } = useAmountVisibility();
  const valueCents = useSelector(selectDayEndReturnCents);
  if (valueCents === null) {
    return null;
  }
  return (
    <Banner
      tone="success"
      icon="flag-checkered"
      title="All done for today"
      message={
        valueCents > 0
          ? `Bring back ${formatAmount(valueCents)} that wasn’t loaded.`
          : 'The whole cash load was delivered.'
      }
      style={style}
    />
  );
}

const styles = StyleSheet.create({
  banners: { flexGrow: 0, flexShrink: 0, maxHeight: '26%' },
  banner: {
    marginTop: spacing.sm,
    marginBottom: spacing.xs,
    marginHorizontal: spacing.lg,
  },
});
