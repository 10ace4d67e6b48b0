import { CASH_LOAD_LINE_KINDS } from '@dropline/domain';
import { useEffect, useRef } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useSelector } from 'react-redux';
import { EmptyState, ScreenScrollView } from '../../components';
import { selectAssignment } from '../../store/selectors';
import { CashLoadSection } from './CashLoadSection';
import { CashLoadTotalCard } from './CashLoadTotalCard';
import { DiscrepancyNoteCard } from './DiscrepancyNoteCard';
import { StopBanners } from './StopBanners';
import { TextCard } from './TextCard';
import { useAssignment } from './useAssignment';

export function CashLoadTab({
  assignmentId,
  note,
  blockedAttemptCount,
  hasActionBar,
}) {
  const cashLoadVersion = useSelector(
    state => selectAssignment(state, assignmentId)?.cashLoadVersion,
  );
  const scrollViewRef = useRef(null);
  const shouldAnimate = !useReducedMotion();

  // The banner about a changed load is at the top, and the note field at the end.
  useEffect(() => {
    scrollViewRef.current.scrollTo({ y: 0, animated: shouldAnimate });
  }, [cashLoadVersion, shouldAnimate]);

  useEffect(() => {
    if (blockedAttemptCount === 0) {
      return undefined;
    }
    const frame = requestAnimationFrame(() =>
      scrollViewRef.current.scrollToEnd({ animated: shouldAnimate }),
    );
    return () => cancelAnimationFrame(frame);
  }, [blockedAttemptCount, shouldAnimate]);

  return (
    <ScreenScrollView ref={scrollViewRef} hasActionBar={hasActionBar}>
      <CashLoadCards
        assignmentId={assignmentId}
        note={note}
        hasBlockedAttempt={blockedAttemptCount > 0}
      />
    </ScreenScrollView>
  );
}

function CashLoadCards({ assignmentId, note, hasBlockedAttempt }) {
  const assignment = useAssignment(assignmentId);
  const { status, cashLoadLines } = assignment;
  const isInProgress = status === 'in_progress';
  const isBlocked = isInProgress && hasBlockedAttempt;
  return (
    <>
      <StopBanners assignment={assignment} />
      {cashLoadLines.length > 0 ? (
        <CashLoadTotalCard assignment={assignment} />
      ) : (
        <EmptyState
          icon="cash-remove"
          title="No cash load"
          message="There is nothing to load or swap at this stop."
        />
      )}
      {CASH_LOAD_LINE_KINDS.map(kind => (
        <CashLoadSection
          key={kind}
          assignmentId={assignmentId}
          kind={kind}
          lines={cashLoadLines.filter(line => line.kind === kind)}
          isEditable={isInProgress}
          isBlocked={isBlocked}
        />
      ))}
      {isInProgress ? (
        <DiscrepancyNoteCard
          lines={cashLoadLines}
          note={note}
          isBlocked={isBlocked}
        />
      ) : (
        <TextCard title="Discrepancy note" text={assignment.discrepancyNote} />
      )}
    </>
  );
}
