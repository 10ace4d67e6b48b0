import { useSelector } from 'react-redux';
import { RootHeader, ScopeSwitcher } from '../../components';
import {
  selectIsSupervisor,
  selectPendingAssignments,
  selectSelectedDate,
  selectToday,
  selectVisibleAssignments,
} from '../../store/selectors';
import { formatDate } from '../../utils/formatDate';
import { formatCount } from '../../utils/formatNumber';
import { joinParts } from '../../utils/formatText';

function selectSubtitle(state) {
  const date = selectSelectedDate(state);
  const hasStops = selectVisibleAssignments(state).length > 0;
  const pendingCount = selectPendingAssignments(state).length;
  const pendingText =
    pendingCount > 0 ? formatCount(pendingCount, 'stop') : 'No stops';
  return joinParts(
    date === selectToday(state) ? 'Today' : formatDate(date),
    hasStops && `${pendingText} pending`,
  );
}

export function RouteMapHeader() {
  const isSupervisor = useSelector(selectIsSupervisor);
  return (
    <RootHeader title="Map" subtitle={useSelector(selectSubtitle)}>
      {isSupervisor && <ScopeSwitcher />}
    </RootHeader>
  );
}
