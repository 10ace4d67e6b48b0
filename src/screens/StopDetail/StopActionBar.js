import { isFinishedStatus } from '@dropline/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useDispatch } from 'react-redux';
import {
  BottomActionBar,
  Button,
  ButtonRow,
  useConfirm,
  useToast,
} from '../../components';
import {
  completeAssignment,
  reopenAssignment,
  skipAssignment,
} from '../../controllers/assignmentController';
import { useRunController } from '../../hooks/useRunController';
import {
  selectAssignment,
  selectIsAssignmentReadOnly,
  selectIsSupervisor,
} from '../../store/selectors';
import { getErrorMessage } from '../../utils/errorMessages';
import { SkipSheet } from './SkipSheet';
import { useAssignment } from './useAssignment';
import { useStartStop } from './useStartStop';

/** Whether the stop's status, its date and the user's role allow any action. */
export function selectHasActions(state, assignmentId) {
  const assignment = selectAssignment(state, assignmentId);
  return (
    assignment !== undefined &&
    !selectIsAssignmentReadOnly(state, assignment) &&
    (!isFinishedStatus(assignment.status) || selectIsSupervisor(state))
  );
}

export function StopActionBar(props) {
  return (
    <BottomActionBar>
      <StopButtons {...props} />
    </BottomActionBar>
  );
}

function StopButtons({ assignmentId, ...props }) {
  const assignment = useAssignment(assignmentId);
  return isFinishedStatus(assignment.status) ? (
    <ReopenButton assignmentId={assignmentId} />
  ) : (
    <WorkButtons assignment={assignment} {...props} />
  );
}

function WorkButtons({ assignment, note, onStarted, onCompletionBlocked }) {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const runController = useRunController();
  const showToast = useToast();
  const startStop = useStartStop(assignment, onStarted);
  const [isSkipSheetVisible, setIsSkipSheetVisible] = useState(false);

  function returnToStops(title) {
    navigation.popTo('Tabs', { screen: 'Stops' });
    showToast({ tone: 'success', title });
  }

  async function completeStop() {
    const { errorCode } = await dispatch(
      completeAssignment(assignment.id, note.text),
    );
    if (!errorCode) {
      returnToStops(`Stop ${assignment.sequence} completed`);
    } else if (errorCode === 'completion_blocked') {
      onCompletionBlocked();
    } else {
      showToast({ tone: 'danger', title: getErrorMessage(errorCode) });
    }
  }

  /** The note is saved first, because a skipped stop accepts none. */
  async function openSkipSheet() {
    Keyboard.dismiss();
    const { errorCode } = await note.save();
    setIsSkipSheetVisible(!errorCode);
  }

  async function skipStop(skipReason) {
    const { errorCode } = await runController(
      skipAssignment(assignment.id, skipReason),
    );
    if (!errorCode) {
      returnToStops(`Stop ${assignment.sequence} skipped`);
    }
  }

  return (
    <>
      <ButtonRow
        secondary={{ label: 'Skip', onPress: openSkipSheet }}
        primary={
          assignment.status === 'pending'
            ? { label: 'Start Stop', icon: 'play', onPress: startStop }
            : { label: 'Complete', icon: 'check', onPress: completeStop }
        }
      />
      <SkipSheet
        isVisible={isSkipSheetVisible}
        onClose={() => setIsSkipSheetVisible(false)}
        onSkip={skipStop}
      />
    </>
  );
}

function ReopenButton({ assignmentId }) {
  const confirm = useConfirm();
  const runController = useRunController();

  async function reopenStop() {
    const isConfirmed = await confirm({
      title: 'Reopen this stop?',
      message:
        'It goes back to Pending, and its ticks, times, reason and note are cleared. The back office keeps the earlier attempt.',
      confirmLabel: 'Reopen',
    });
    if (isConfirmed) {
      await runController(reopenAssignment(assignmentId));
    }
  }

  return (
    <Button
      label="Reopen stop"
      variant="tonal"
      icon="restore"
      onPress={reopenStop}
    />
  );
}
