import { useSelector } from 'react-redux';
import { Screen, StopsEmptyState } from '../../components';
import {
  selectDateLoadState,
  selectDayProgress,
  selectSelectedDate,
} from '../../store/selectors';
import { StopList } from './StopList';
import { StopListSkeleton } from './StopListSkeleton';
import { StopsBanners } from './StopsBanners';
import { StopsHeader } from './StopsHeader';

export function StopsScreen() {
  return (
    <Screen>
      <StopsHeader />
      <StopsBanners />
      <StopsBody />
    </Screen>
  );
}

function StopsBody() {
  const date = useSelector(selectSelectedDate);
  const loadState = useSelector(selectDateLoadState);
  const hasStops = useSelector(state => selectDayProgress(state).stopCount > 0);

  if (loadState === 'loading') {
    return <StopListSkeleton />;
  }
  if (loadState !== 'ready' || !hasStops) {
    return <StopsEmptyState loadState={loadState} />;
  }
  return <StopList key={date} />;
}
