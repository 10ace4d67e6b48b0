import { useSelector } from 'react-redux';
import { Banner, Button, useConfirm } from '../../components';
import { removeWrites } from '../../controllers/syncController';
import { useRunController } from '../../hooks/useRunController';
import {
  canDiscardWrite,
  selectQueuedWrites,
  selectSync,
} from '../../store/selectors';
import { describeWrite } from '../../utils/describeWrite';
import { getErrorMessage } from '../../utils/errorMessages';

/** Says why the last sync failed, and offers to discard a write that blocks the queue. */
export function SyncFailureBanner() {
  const errorCode = useSelector(state => selectSync(state).errorCode);
  const blockingWrite = useSelector(state =>
    selectQueuedWrites(state).find(canDiscardWrite),
  );
  if (blockingWrite) {
    return <BlockingWriteBanner write={blockingWrite} />;
  }
  if (!errorCode) {
    return null;
  }
  const isOffline = errorCode === 'offline';
  return (
    <Banner
      tone={isOffline ? 'warning' : 'danger'}
      icon={isOffline ? 'cloud-off-outline' : 'sync-alert'}
      title="Couldn’t sync"
      message={
        isOffline
          ? 'No connection. Your work is saved here and syncs when you have a signal.'
          : getErrorMessage(errorCode)
      }
    />
  );
}

function BlockingWriteBanner({ write }) {
  const confirm = useConfirm();
  const runController = useRunController();
  const { text } = describeWrite(write);

  async function discardWrite() {
    const isConfirmed = await confirm({
      title: 'Discard this change?',
      message: `“${text}” will never reach the office. Tell your supervisor about any cash that moved.`,
      confirmLabel: 'Discard',
      cancelLabel: 'Keep trying',
      isDestructive: true,
    });
    if (isConfirmed) {
      await runController(removeWrites([write]));
    }
  }

  return (
    <>
      <Banner
        tone="danger"
        icon="sync-alert"
        title="One change keeps failing"
        message={`The server can’t save “${text}”. Later changes wait until it goes through or you discard it.`}
      />
      <Button
        label="Discard this change"
        variant="dangerTonal"
        icon="trash-can-outline"
        isCompact
        onPress={discardWrite}
      />
    </>
  );
}
