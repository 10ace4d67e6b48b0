import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { useDispatch } from 'react-redux';
import { syncNow } from '../controllers/syncController';
import { useRunController } from './useRunController';
import { useColors } from '../theme';

/**
 * A sync that the user asks for, by a button or by pulling a scroll view's
 * `refreshControl`. `isSyncing` ignores the automatic syncs. A failure shows a
 * toast, unless the screen shows it and passes `shouldToastError: false`.
 */
export function useManualSync({ shouldToastError = true } = {}) {
  const dispatch = useDispatch();
  const colors = useColors();
  const runController = useRunController();
  const [isSyncing, setIsSyncing] = useState(false);

  async function startSync() {
    setIsSyncing(true);
    const run = shouldToastError ? runController : dispatch;
    await run(syncNow());
    setIsSyncing(false);
  }

  const refreshControl = (
    <RefreshControl
      refreshing={isSyncing}
      onRefresh={startSync}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.card}
    />
  );
  return { isSyncing, startSync, refreshControl };
}
