import { useDispatch, useSelector } from 'react-redux';
import { openDate } from '../controllers/syncController';
import { useManualSync } from '../hooks/useManualSync';
import {
  selectSelectedDate,
  selectSync,
  selectToday,
} from '../store/selectors';
import { getErrorMessage } from '../utils/errorMessages';
import { EmptyState } from './EmptyState';
import { ScreenScrollView } from './Screen';

const CONTENT_BY_LOAD_STATE = {
  ready: {
    icon: 'calendar-check-outline',
    title: 'No stops assigned for this date.',
    message: 'Pull down to check again.',
  },
  not_downloaded: {
    icon: 'cloud-off-outline',
    tone: 'warning',
    title: 'This date isn’t downloaded',
    message: 'Its stops will load when you have a connection.',
  },
  failed: {
    icon: 'cloud-alert-outline',
    tone: 'danger',
    title: 'Couldn’t load your stops',
  },
};

export function StopsEmptyState({ loadState }) {
  const dispatch = useDispatch();
  const { isSyncing, startSync, refreshControl } = useManualSync();
  const today = useSelector(selectToday);
  const isToday = useSelector(selectSelectedDate) === today;
  const errorCode = useSelector(state => selectSync(state).errorCode);
  const content = CONTENT_BY_LOAD_STATE[loadState];

  function getAction() {
    if (!isToday && loadState !== 'failed') {
      return {
        label: 'Back to today',
        onPress: () => dispatch(openDate(today)),
      };
    }
    return loadState === 'ready'
      ? undefined
      : { label: 'Retry', isLoading: isSyncing, onPress: startSync };
  }

  return (
    <ScreenScrollView testID="stop-list" refreshControl={refreshControl}>
      <EmptyState
        {...content}
        message={content.message ?? getErrorMessage(errorCode)}
        action={getAction()}
      />
    </ScreenScrollView>
  );
}
