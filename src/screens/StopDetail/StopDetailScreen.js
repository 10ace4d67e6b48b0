import { useDeferredValue, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { TabView } from 'react-native-tab-view';
import { useSelector, useStore } from 'react-redux';
import { Screen } from '../../components';
import {
  selectAccessibleAssignment,
  selectAssignment,
} from '../../store/selectors';
import { CashLoadTab } from './CashLoadTab';
import { InstructionsTab } from './InstructionsTab';
import { LocationTab } from './LocationTab';
import { RemovedStop } from './RemovedStop';
import { selectHasActions, StopActionBar } from './StopActionBar';
import { StopHeader } from './StopHeader';
import { TAB_ROUTES } from './tabRoutes';
import { useDiscrepancyNote } from './useDiscrepancyNote';

export function StopDetailScreen({ route }) {
  const { assignmentId } = route.params;
  const selectStop = state => selectAccessibleAssignment(state, assignmentId);
  const isAccessible = useSelector(state => selectStop(state) !== undefined);
  const storedNote = useSelector(state => selectStop(state)?.discrepancyNote);
  // The note lives here so that typed text outlasts the removal of the stop.
  const note = useDiscrepancyNote(assignmentId, storedNote);
  return isAccessible ? (
    <StopDetail assignmentId={assignmentId} note={note} />
  ) : (
    <RemovedStop assignmentId={assignmentId} />
  );
}

/** Its parts select the stop themselves, so that a write renders no pager or scroll view. */
function StopDetail({ assignmentId, note }) {
  const store = useStore();
  const { width } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const hasActionBar = useSelector(state =>
    selectHasActions(state, assignmentId),
  );
  // The tabs only need it for their bottom padding, which can follow later.
  const hasActionBarBelowTabs = useDeferredValue(hasActionBar);
  const [tabKey, setTabKey] = useState(() =>
    selectAssignment(store.getState(), assignmentId).status === 'in_progress'
      ? 'cashLoad'
      : 'instructions',
  );
  const [blockedAttemptCount, setBlockedAttemptCount] = useState(0);

  function showStartedStop() {
    setBlockedAttemptCount(0);
    setTabKey('cashLoad');
  }

  function showBlockedCompletion() {
    setBlockedAttemptCount(count => count + 1);
    setTabKey('cashLoad');
  }

  function renderScene({ route }) {
    switch (route.key) {
      case 'instructions':
        return (
          <InstructionsTab
            hasActionBar={hasActionBarBelowTabs}
            assignmentId={assignmentId}
          />
        );
      case 'cashLoad':
        return (
          <CashLoadTab
            hasActionBar={hasActionBarBelowTabs}
            assignmentId={assignmentId}
            note={note}
            blockedAttemptCount={blockedAttemptCount}
          />
        );
      default:
        return (
          <LocationTab
            hasActionBar={hasActionBarBelowTabs}
            assignmentId={assignmentId}
            isSelected={tabKey === 'location'}
          />
        );
    }
  }

  return (
    <Screen>
      <StopHeader
        assignmentId={assignmentId}
        tabKey={tabKey}
        onTabChange={setTabKey}
      />
      <TabView
        navigationState={{
          routes: TAB_ROUTES,
          index: TAB_ROUTES.findIndex(({ key }) => key === tabKey),
        }}
        onIndexChange={index => setTabKey(TAB_ROUTES[index].key)}
        renderScene={renderScene}
        renderTabBar={() => null}
        initialLayout={{ width }}
        animationEnabled={!isMotionReduced}
      />
      {hasActionBar && (
        <StopActionBar
          assignmentId={assignmentId}
          note={note}
          onStarted={showStartedStop}
          onCompletionBlocked={showBlockedCompletion}
        />
      )}
    </Screen>
  );
}
