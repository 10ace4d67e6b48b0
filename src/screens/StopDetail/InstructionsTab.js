import { isFinishedStatus } from '@dropline/domain';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { Card, ScreenScrollView } from '../../components';
import { selectLocation, selectMainContact } from '../../store/selectors';
import { spacing } from '../../theme';
import { ContactSummaryRow } from './ContactSummaryRow';
import { HistoryCard } from './HistoryCard';
import { StatusCard } from './StatusCard';
import { StopBanners } from './StopBanners';
import { TextCard } from './TextCard';
import { useAssignment } from './useAssignment';

export function InstructionsTab({ assignmentId, hasActionBar }) {
  return (
    <ScreenScrollView hasActionBar={hasActionBar}>
      <InstructionCards assignmentId={assignmentId} />
    </ScreenScrollView>
  );
}

function InstructionCards({ assignmentId }) {
  const assignment = useAssignment(assignmentId);
  const isFinished = isFinishedStatus(assignment.status);
  // The key moves the card when the stop is finished, and does not remount it.
  const history = <HistoryCard key="history" assignment={assignment} />;
  return (
    <>
      <StopBanners assignment={assignment} />
      <StatusCard assignment={assignment} />
      <TextCard
        title="Discrepancy note"
        icon="note-alert-outline"
        tone="danger"
        text={assignment.discrepancyNote}
      />
      {isFinished && history}
      <TextCard
        title="Collection instructions"
        text={assignment.instructions}
        emptyText="No instructions for this stop."
      />
      <TextCard
        title="Special notes"
        icon="alert-outline"
        tone="warning"
        text={assignment.specialNotes}
      />
      <AccessCards locationId={assignment.locationId} />
      {!isFinished && history}
    </>
  );
}

/** Repeats from the Location tab what the collector needs at the door. */
function AccessCards({ locationId }) {
  const location = useSelector(state => selectLocation(state, locationId));
  const contact = useSelector(state => selectMainContact(state, locationId));
  return (
    <>
      <TextCard title="Access notes" text={location.accessNotes} />
      {contact && (
        <Card isList style={styles.contactCard}>
          <ContactSummaryRow contact={contact} hasDivider={false} />
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  contactCard: { paddingVertical: spacing.xs },
});
