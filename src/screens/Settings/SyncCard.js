import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Button, Card, ListRow, Tag } from '../../components';
import { useFormatTimestamp } from '../../hooks/useFormatTimestamp';
import { useManualSync } from '../../hooks/useManualSync';
import {
  selectQueuedWrites,
  selectSync,
  selectUnsavedWrites,
} from '../../store/selectors';
import { spacing } from '../../theme';
import { describeWrite } from '../../utils/describeWrite';
import { formatInteger } from '../../utils/formatNumber';
import { SyncFailureBanner } from './SyncFailureBanner';
import { WriteList } from './WriteList';

function describeSyncStatus(sync, queuedCount, unsavedCount) {
  if (queuedCount > 0) {
    const label = `${formatInteger(queuedCount)} waiting`;
    return { label, tone: 'warning', icon: 'cloud-upload-outline' };
  }
  if (sync.isOffline) {
    return { label: 'Offline', tone: 'warning', icon: 'cloud-off-outline' };
  }
  if (sync.isSyncing) {
    return { label: 'Syncing', tone: 'primary', icon: 'sync' };
  }
  if (sync.errorCode) {
    return { label: 'Failed', tone: 'danger', icon: 'sync-alert' };
  }
  if (unsavedCount > 0) {
    const label = `${formatInteger(unsavedCount)} not saved`;
    return { label, tone: 'danger', icon: 'alert-circle-outline' };
  }
  return { label: 'Up to date', tone: 'success', icon: 'check-circle' };
}

export function SyncCard() {
  const formatTimestamp = useFormatTimestamp();
  const sync = useSelector(selectSync);
  const queuedWrites = useSelector(selectQueuedWrites);
  const unsavedCount = useSelector(state => selectUnsavedWrites(state).length);
  const status = describeSyncStatus(sync, queuedWrites.length, unsavedCount);
  return (
    <Card isList title="Sync" accessory={<Tag {...status} />}>
      <ListRow
        icon="cloud-check-outline"
        title="Last synced"
        value={sync.lastSyncAt ? formatTimestamp(sync.lastSyncAt) : 'Never'}
      />
      {queuedWrites.length > 0 && (
        <WriteList
          title="Waiting to sync"
          writes={queuedWrites}
          RowComponent={QueuedWriteRow}
        />
      )}
      <View style={styles.footer}>
        <SyncFailureBanner />
        <SyncNowButton />
      </View>
    </Card>
  );
}

function QueuedWriteRow({ writes }) {
  const formatTimestamp = useFormatTimestamp();
  const lastWrite = writes[writes.length - 1];
  const { icon, text } = describeWrite(lastWrite);
  return (
    <ListRow
      icon={icon}
      title={text}
      subtitle={writes.length > 1 ? `${writes.length} changes` : null}
      value={formatTimestamp(lastWrite.updatedAt)}
    />
  );
}

/** An automatic sync leaves the button enabled, so that it can always be pressed. */
function SyncNowButton() {
  const { isSyncing, startSync } = useManualSync({ shouldToastError: false });
  return (
    <Button
      label={isSyncing ? 'Syncing…' : 'Sync now'}
      variant="tonal"
      icon="sync"
      isCompact
      isLoading={isSyncing}
      onPress={startSync}
    />
  );
}

const styles = StyleSheet.create({
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
});
