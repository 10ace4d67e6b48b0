import { useNavigation } from '@react-navigation/native';
import { useStore } from 'react-redux';
import { useConfirm } from '../../components';
import { startAssignment } from '../../controllers/assignmentController';
import { endLunch } from '../../controllers/breakController';
import { useRunController } from '../../hooks/useRunController';
import {
  selectAssignmentRejections,
  selectInProgressAssignment,
  selectLocation,
  selectOpenBreak,
  selectToday,
  selectUser,
  selectUserName,
} from '../../store/selectors';
import { formatDate } from '../../utils/formatDate';

/** The `confirm` options to go through before `assignment` starts. Usually none. */
function selectStartConfirmations(state, { id, date }) {
  const rejectedCompletion = selectAssignmentRejections(state, id).find(
    ({ status }) => status === 'completed',
  );
  return [
    date > selectToday(state) && {
      title: 'Start this stop early?',
      message: `It is planned for ${formatDate(date)}.`,
      confirmLabel: 'Start now',
    },
    rejectedCompletion && {
      title: 'This stop may already be loaded',
      message: `${selectUserName(state, rejectedCompletion.userId)} completed it, but that wasn’t saved. Check the machines before you load any cash.`,
      confirmLabel: 'Start anyway',
    },
  ].filter(Boolean);
}

function selectOpenStopConfirmation(state, { locationId, collectorId }) {
  const { name } = selectLocation(state, locationId);
  return {
    title:
      collectorId === selectUser(state).id
        ? 'Finish your current stop first.'
        : `${selectUserName(state, collectorId)} is at another stop.`,
    message: `${name} is still in progress.`,
    confirmLabel: 'Open that stop',
  };
}

function selectIsOwnStopDuringLunch(state, { collectorId }) {
  return (
    collectorId === selectUser(state)?.id &&
    selectOpenBreak(state, collectorId) !== undefined
  );
}

/** Returns the handler of Start Stop. It calls `onStarted` once the start is stored. */
export function useStartStop(assignment, onStarted) {
  const navigation = useNavigation();
  const { getState } = useStore();
  const confirm = useConfirm();
  const runController = useRunController();

  async function offerToOpen(otherAssignment) {
    if (
      await confirm(selectOpenStopConfirmation(getState(), otherAssignment))
    ) {
      navigation.replace('StopDetail', { assignmentId: otherAssignment.id });
    }
  }

  async function confirmStart() {
    for (const options of selectStartConfirmations(getState(), assignment)) {
      if (!(await confirm(options))) {
        return false;
      }
    }
    return true;
  }

  async function offerToEndLunch() {
    const shouldEndLunch = await confirm({
      title: 'End your lunch?',
      message: 'You started this stop, and your lunch timer is still running.',
      confirmLabel: 'End lunch',
      cancelLabel: 'Stay on lunch',
    });
    if (shouldEndLunch) {
      await runController(endLunch());
    }
  }

  return async function startStop() {
    const { id, collectorId } = assignment;
    const inProgress = selectInProgressAssignment(getState(), collectorId);
    if (inProgress && inProgress.id !== id) {
      await offerToOpen(inProgress);
      return;
    }
    if (!(await confirmStart())) {
      return;
    }
    const { errorCode } = await runController(startAssignment(id));
    if (errorCode) {
      return;
    }
    onStarted();
    if (selectIsOwnStopDuringLunch(getState(), assignment)) {
      await offerToEndLunch();
    }
  };
}
