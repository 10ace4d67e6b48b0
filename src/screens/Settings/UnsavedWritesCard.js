import { useSelector } from 'react-redux';
import {
  Button,
  Card,
  IconButton,
  ListRow,
  useConfirm,
} from '../../components';
import { removeWrites } from '../../controllers/syncController';
import { useFormatTimestamp } from '../../hooks/useFormatTimestamp';
import { useRunController } from '../../hooks/useRunController';
import { selectUnsavedWrites } from '../../store/selectors';
import { describeWrite } from '../../utils/describeWrite';
import { getRejectionMessage } from '../../utils/errorMessages';
import { formatCount } from '../../utils/formatNumber';
import { WriteList } from './WriteList';

const TITLE = 'Not saved';

/** Lists the writes that the server rejected, until the user dismisses them. */
export function UnsavedWritesCard() {
  const confirm = useConfirm();
  const runController = useRunController();
  const writes = useSelector(selectUnsavedWrites);

  async function dismissAll() {
    const isConfirmed = await confirm({
      title: `Dismiss ${formatCount(writes.length, 'change')}?`,
      message:
        'They weren’t saved and will leave this list. Tell your supervisor about any cash that moved.',
      confirmLabel: 'Dismiss',
    });
    if (isConfirmed) {
      await runController(removeWrites(writes));
    }
  }

  if (writes.length === 0) {
    return null;
  }
  return (
    <Card
      isList
      title={TITLE}
      accessory={
        writes.length > 1 && (
          <Button label="Dismiss all" variant="text" onPress={dismissAll} />
        )
      }
    >
      <WriteList title={TITLE} writes={writes} RowComponent={UnsavedWriteRow} />
    </Card>
  );
}

function UnsavedWriteRow({ writes }) {
  const runController = useRunController();
  const formatTimestamp = useFormatTimestamp();
  const lastWrite = writes[writes.length - 1];
  const { icon, text } = describeWrite(lastWrite);
  return (
    <ListRow
      icon={icon}
      // An unreadable queue entry has no timestamp.
      overline={lastWrite.updatedAt && formatTimestamp(lastWrite.updatedAt)}
      title={text}
      subtitle={getRejectionMessage(lastWrite.rejectionCode)}
      subtitleColor="danger"
      trailing={
        <IconButton
          label={`Dismiss: ${text}`}
          icon="close"
          color="textSecondary"
          onPress={() => runController(removeWrites(writes))}
        />
      }
    />
  );
}
