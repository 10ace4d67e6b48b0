import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import {
  BackHeader,
  Card,
  EmptyState,
  Screen,
  ScreenScrollView,
  Skeleton,
} from '../../components';
import { useManualSync } from '../../hooks/useManualSync';
import {
  selectDateLoadState,
  selectIsSupervisor,
  selectScopeName,
  selectSelectedDate,
  selectSync,
  selectVisibleAssignments,
} from '../../store/selectors';
import { spacing } from '../../theme';
import { getErrorMessage } from '../../utils/errorMessages';
import { formatDate } from '../../utils/formatDate';
import { formatCount } from '../../utils/formatNumber';
import { joinParts } from '../../utils/formatText';
import { CashLoadTotals } from './CashLoadTotals';

const UNAVAILABLE_CONTENT = {
  not_downloaded: {
    icon: 'cloud-off-outline',
    tone: 'warning',
    title: 'This date isn’t downloaded',
    message: 'Its cash load will show when you have a connection.',
  },
  failed: {
    icon: 'cloud-alert-outline',
    tone: 'danger',
    title: 'Couldn’t get the cash load',
  },
};

export function DailyCashLoadScreen() {
  const date = useSelector(selectSelectedDate);
  const loadState = useSelector(selectDateLoadState);
  const assignments = useSelector(selectVisibleAssignments);
  const scopeName = useSelector(
    state => selectIsSupervisor(state) && selectScopeName(state),
  );
  return (
    <Screen>
      <BackHeader
        title="Day’s cash load"
        subtitle={joinParts(
          scopeName,
          formatDate(date),
          loadState === 'ready' && formatCount(assignments.length, 'stop'),
        )}
      />
      <ScreenScrollView>
        <Content loadState={loadState} assignments={assignments} />
      </ScreenScrollView>
    </Screen>
  );
}

function Content({ loadState, assignments }) {
  const { isSyncing, startSync } = useManualSync();
  const errorCode = useSelector(state => selectSync(state).errorCode);
  if (loadState === 'ready') {
    return <CashLoadTotals assignments={assignments} />;
  }
  if (loadState === 'loading') {
    return (
      <Card>
        <View
          accessible
          role="progressbar"
          aria-label="Loading the cash load"
          style={styles.skeleton}
        >
          <Skeleton width="30%" />
          <Skeleton width="65%" height={32} />
          <Skeleton height={40} />
        </View>
      </Card>
    );
  }
  const content = UNAVAILABLE_CONTENT[loadState];
  return (
    <EmptyState
      {...content}
      message={content.message ?? getErrorMessage(errorCode)}
      action={{ label: 'Retry', isLoading: isSyncing, onPress: startSync }}
    />
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.md },
});
