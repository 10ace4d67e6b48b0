import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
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

/** The list ends at the keyboard, which would cover the no-match state of a search. */
export function StopsScreen() {
  return (
    <Screen>
      <KeyboardAvoidingView behavior="padding" style={styles.content}>
        <StopsHeader />
        <StopsBanners />
        <StopsBody />
      </KeyboardAvoidingView>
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

const styles = StyleSheet.create({
  content: { flex: 1 },
});
