import { useIsFocused } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSelector } from 'react-redux';
import { Screen, StopsEmptyState } from '../../components';
import {
  selectDateLoadState,
  selectDayProgress,
  selectSelectedDate,
} from '../../store/selectors';
import { DeferWhileUnfocused } from './DeferWhileUnfocused';
import { StopList } from './StopList';
import { StopListSkeleton } from './StopListSkeleton';
import { StopsBanners } from './StopsBanners';
import { StopsHeader } from './StopsHeader';

export function StopsScreen() {
  return (
    <DeferWhileUnfocused>
      <Screen>
        <AboveKeyboard>
          <StopsHeader />
          <StopsBanners />
          <StopsBody />
        </AboveKeyboard>
      </Screen>
    </DeferWhileUnfocused>
  );
}

/** Ends the list at the keyboard, which would cover the no-match state of a search. */
function AboveKeyboard({ children }) {
  const isFocused = useIsFocused();
  const { height } = useWindowDimensions();
  // The offset ignores another screen's keyboard. `enabled={false}` would keep the last padding.
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={isFocused ? 0 : -height}
      style={styles.content}
    >
      {children}
    </KeyboardAvoidingView>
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
