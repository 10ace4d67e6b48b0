import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { TabView } from 'react-native-tab-view';
import { useSelector } from 'react-redux';
import { Screen } from '../../components';
import { selectAccessibleAssignment } from '../../store/selectors';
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
  const assignment = useSelector(state =>
    selectAccessibleAssignment(state, assignmentId),
  );
  // The note lives here so that typed text outlasts the removal of the stop.
  const note = useDiscrepancyNote(assignmentId, assignment?.discrepancyNote);
  return assignment ? (
    <StopDetail assignment={assignment} note={note} />
  ) : (
    <RemovedStop assignmentId={assignmentId} />
  );
}

function StopDetail({ assignment, note }) {
  const { width } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const hasActionBar = useSelector(state =>
    selectHasActions(state, assignment),
  );
  const [tabKey, setTabKey] = useState(
    assignment.status === 'in_progress' ? 'cashLoad' : 'instructions',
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
            hasActionBar={hasActionBar}
            assignment={assignment}
          />
        );
      case 'cashLoad':
        return (
          <CashLoadTab
            hasActionBar={hasActionBar}
            assignment={assignment}
            note={note}
            blockedAttemptCount={blockedAttemptCount}
          />
        );
      default:
        return (
          <LocationTab
            hasActionBar={hasActionBar}
            locationId={assignment.locationId}
            isSelected={tabKey === 'location'}
          />
        );
    }
  }

  return (
    <Screen>
      <StopHeader
        sequence={assignment.sequence}
        locationId={assignment.locationId}
        routeId={assignment.routeId}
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
          assignment={assignment}
          note={note}
          onStarted={showStartedStop}
          onCompletionBlocked={showBlockedCompletion}
        />
      )}
    </Screen>
  );
}
