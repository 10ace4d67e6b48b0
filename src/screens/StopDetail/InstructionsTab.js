import { isFinishedStatus } from '@dropline/domain';
import { memo } from 'react';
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

export const InstructionsTab = memo(function InstructionsTabContent({
  assignment,
  hasActionBar,
}) {
  const isFinished = isFinishedStatus(assignment.status);
  return (
    <ScreenScrollView hasActionBar={hasActionBar}>
      <StopBanners assignment={assignment} />
      <StatusCard assignment={assignment} />
      <TextCard
        title="Discrepancy note"
        icon="note-alert-outline"
        tone="danger"
        text={assignment.discrepancyNote}
      />
      {isFinished && <HistoryCard assignment={assignment} />}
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
      {!isFinished && <HistoryCard assignment={assignment} />}
    </ScreenScrollView>
  );
});

/** Repeats from the Location tab what the collector needs at the door. */
const AccessCards = memo(function AccessCardsContent({ locationId }) {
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
});

const styles = StyleSheet.create({
  contactCard: { paddingVertical: spacing.xs },
});
