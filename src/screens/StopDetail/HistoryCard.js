import { useSelector } from 'react-redux';
import { Card, ListRow } from '../../components';
import { useFormatTimestamp } from '../../hooks/useFormatTimestamp';
import { selectHasQueuedWrite, selectUserName } from '../../store/selectors';
import { joinParts } from '../../utils/formatText';

/** Shows nothing for a stop that no user has changed. */
export function HistoryCard({ assignment }) {
  const { id, startedAt, completedAt, updatedAt, updatedBy } = assignment;
  const formatTimestamp = useFormatTimestamp();
  const authorName = useSelector(state => selectUserName(state, updatedBy));
  const hasQueuedWrite = useSelector(state => selectHasQueuedWrite(state, id));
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
