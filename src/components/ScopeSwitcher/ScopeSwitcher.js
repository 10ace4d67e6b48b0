import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import {
  selectDayCollectorId,
  selectPendingAssignments,
} from '../../store/selectors';
import { spacing } from '../../theme';
import { HeaderSelect } from '../HeaderSelect';
import { IconButton } from '../IconButton';
import { ReassignSheet } from '../ReassignSheet';
import { selectScopeTitle } from './scopeDescriptions';
import { ScopeSheet } from './ScopeSheet';

/** A supervisor's header row on Stops and Map: whose stops both tabs show. */
export function ScopeSwitcher() {
  const title = useSelector(selectScopeTitle);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <View style={styles.row}>
      <View style={styles.select}>
        <HeaderSelect
          label="Show stops for"
          icon="account-switch-outline"
          value={title}
          onPress={() => setIsSheetVisible(true)}
        />
        <ScopeSheet
          isVisible={isSheetVisible}
          onClose={() => setIsSheetVisible(false)}
        />
      </View>
      <ReassignDayControl />
    </View>
  );
}

const NO_ASSIGNMENTS = [];

function selectReassignableAssignments(state) {
  return selectDayCollectorId(state) === null
    ? NO_ASSIGNMENTS
    : selectPendingAssignments(state);
}

/** Moves all pending stops of the collector whose day is shown. */
function ReassignDayControl() {
  const assignments = useSelector(selectReassignableAssignments);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const hasAssignments = assignments.length > 0;
  if (isSheetVisible && !hasAssignments) {
    setIsSheetVisible(false);
  }
  return (
    <View>
      {hasAssignments && (
        <IconButton
          label="Reassign pending stops"
          icon="account-arrow-right-outline"
          variant="header"
          onPress={() => setIsSheetVisible(true)}
          style={styles.reassignButton}
        />
      )}
      <ReassignSheet
        assignments={assignments}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  select: { flex: 1 },
  reassignButton: { marginLeft: spacing.sm },
});
