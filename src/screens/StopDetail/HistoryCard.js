import { useDeferredValue } from 'react';
import { useSelector } from 'react-redux';
import { Card, ListRow } from '../../components';
import { useFormatTimestamp } from '../../hooks/useFormatTimestamp';
import { selectHasQueuedWrite, selectUserName } from '../../store/selectors';
import { joinParts } from '../../utils/formatText';

/**
 * Shows nothing for a stop that no user has changed. It follows a change in a later
 * render, so that the buttons and the cash load change first.
 */
export function HistoryCard({ assignment }) {
  const hasQueuedWrite = useSelector(state =>
    selectHasQueuedWrite(state, assignment.id),
  );
  const deferredAssignment = useDeferredValue(assignment);
  const deferredHasQueuedWrite = useDeferredValue(hasQueuedWrite);
  return (
    <HistoryEntries
      assignment={deferredAssignment}
      hasQueuedWrite={deferredHasQueuedWrite}
    />
  );
}

function HistoryEntries({ assignment, hasQueuedWrite }) {
  const { startedAt, completedAt, updatedAt, updatedBy } = assignment;
  const formatTimestamp = useFormatTimestamp();
  const authorName = useSelector(state => selectUserName(state, updatedBy));
  if (!updatedBy) {
    return null;
  }

  const entries = [
    {
      icon: 'play-outline',
      label: 'Started',
      text: startedAt && formatTimestamp(startedAt),
    },
    {
      icon: 'check',
      label: 'Finished',
      text: completedAt && formatTimestamp(completedAt),
    },
    {
      icon: 'debug-step-over',
      label: 'Skip reason',
      text: assignment.skipReason,
    },
    {
      icon: 'account-edit-outline',
      label: 'Last changed by',
      text: joinParts(authorName, formatTimestamp(updatedAt)),
    },
  ].filter(entry => entry.text);

  return (
    <Card isList title="History">
      {entries.map(({ icon, label, text }) => (
        <ListRow
          key={label}
          accessible
          aria-label={`${label}: ${text}`}
          role="group"
          icon={icon}
          overline={label}
          title={text}
        />
      ))}
      {hasQueuedWrite && (
        <ListRow
          icon="cloud-upload-outline"
          overline="Saved on this phone"
          title="Waiting to sync"
        />
      )}
    </Card>
  );
}
