import { CASH_LOAD_LINE_KINDS } from '@dropline/domain';
import { useEffect, useRef } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { EmptyState, ScreenScrollView } from '../../components';
import { CashLoadSection } from './CashLoadSection';
import { CashLoadTotalCard } from './CashLoadTotalCard';
import { DiscrepancyNoteCard } from './DiscrepancyNoteCard';
import { StopBanners } from './StopBanners';
import { TextCard } from './TextCard';

export function CashLoadTab({
  assignment,
  note,
  blockedAttemptCount,
  hasActionBar,
}) {
  const { id, status, cashLoadLines, cashLoadVersion } = assignment;
  const scrollViewRef = useRef(null);
  const shouldAnimate = !useReducedMotion();
  const isInProgress = status === 'in_progress';
  const isBlocked = isInProgress && blockedAttemptCount > 0;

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
          assignmentId={id}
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
    </ScreenScrollView>
  );
}
