import { isFinishedStatus } from '@dropline/domain';
import { useSelector } from 'react-redux';
import { Banner } from '../../components';
import {
  dismissChangeNotices,
  removeWrites,
} from '../../controllers/syncController';
import { useFormatTimestamp } from '../../hooks/useFormatTimestamp';
import { useRunController } from '../../hooks/useRunController';
import {
  selectAssignmentNotice,
  selectAssignmentRejections,
  selectAssignmentUnsavedWrites,
  selectIsAssignmentReadOnly,
  selectUserName,
} from '../../store/selectors';
import { describeWrite } from '../../utils/describeWrite';
import { getRejectionMessage } from '../../utils/errorMessages';

/** What the user must know before moving cash. Instructions and Cash Load both show it. */
export function StopBanners({ assignment }) {
  const rejections = useSelector(state =>
    selectAssignmentRejections(state, assignment.id),
  );
  const unsavedWrites = useSelector(state =>
    selectAssignmentUnsavedWrites(state, assignment.id),
  );
  const isReadOnly = useSelector(state =>
    selectIsAssignmentReadOnly(state, assignment),
  );
  return (
    <>
      {unsavedWrites.length > 0 && <ConflictBanner writes={unsavedWrites} />}
      {rejections
        .filter(rejection => !isListedSkip(rejection, unsavedWrites))
        .map(rejection => (
          <RejectionBanner
            key={rejection.id}
            rejection={rejection}
            isFinished={isFinishedStatus(assignment.status)}
          />
        ))}
      <CashLoadChangedBanner assignmentId={assignment.id} />
      {isReadOnly && (
        <Banner
          tone="neutral"
          icon="lock-outline"
          title="Read-only"
          message="This day has passed. Only a supervisor can change it."
        />
      )}
    </>
  );
}

/** Whether the conflict banner already reports this rejected skip. */
function isListedSkip({ status, skipReason }, unsavedWrites) {
  return (
    status === 'skipped' &&
    unsavedWrites.some(write => write.payload.update.skipReason === skipReason)
  );
}

function describeCashRisk(status, isFinished) {
  if (status === 'skipped') {
    return 'Some cash may have been loaded before the skip.';
  }
  return isFinished
    ? 'Cash may have moved on that visit too.'
    : 'The cash may already be in the machines. Check before you load them.';
}

function joinLines(...lines) {
  return [...new Set(lines.filter(Boolean))].join('\n');
}

/** This phone's changes to the stop that the server rejected. */
function ConflictBanner({ writes }) {
  const runController = useRunController();
  return (
    <Banner
      tone="danger"
      icon="alert-circle-outline"
      title={getRejectionMessage(writes[writes.length - 1].rejectionCode)}
      message={joinLines(
        ...writes.map(write => `Not saved: ${describeWrite(write).text}`),
        ...writes
          .map(write => write.payload.update.discrepancyNote?.trim())
          .map(note => note && `Your note: ${note}`),
      )}
      onDismiss={() => runController(removeWrites(writes))}
    />
  );
}

/** A completion or skip from any phone that the server rejected. It cannot be dismissed. */
function RejectionBanner({ rejection, isFinished }) {
  const { userId, status, updatedAt, skipReason, discrepancyNote } = rejection;
  const formatTimestamp = useFormatTimestamp();
  const userName = useSelector(state => selectUserName(state, userId));
  return (
    <Banner
      tone={status === 'completed' ? 'danger' : 'warning'}
      icon="alert-outline"
      title={`${userName} ${status} this stop at ${formatTimestamp(updatedAt)}, but it wasn’t saved.`}
      message={joinLines(
        describeCashRisk(status, isFinished),
        skipReason && `Reason: ${skipReason}`,
        discrepancyNote && `Note: ${discrepancyNote}`,
      )}
    />
  );
}

function CashLoadChangedBanner({ assignmentId }) {
  const runController = useRunController();
  const notice = useSelector(state =>
    selectAssignmentNotice(state, assignmentId, 'cash_load_changed'),
  );
  if (!notice) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon="cash-sync"
      title="The cash load changed"
      message="Check every line against the cash you brought."
      onDismiss={() => runController(dismissChangeNotices([notice.id]))}
    />
  );
}
