import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { Button, useConfirm } from '../../components';
import { prepareSignOut, signOut } from '../../controllers/sessionController';
import { useRunController } from '../../hooks/useRunController';
import { formatCount } from '../../utils/formatNumber';

/** Returns the options of `confirm` for the result of `prepareSignOut`. */
function createConfirmation({
  queuedWriteCount,
  queuedRevealCount,
  unsavedWriteCount,
}) {
  const unsavedWarning =
    unsavedWriteCount > 0
      ? ` The list of ${formatCount(unsavedWriteCount, 'change')} not saved is cleared too.`
      : '';
  if (queuedWriteCount === 0) {
    return {
      title: 'Sign out?',
      message: `Nothing is waiting to sync. Your stops and alarm codes are removed from this phone.${unsavedWarning}`,
      confirmLabel: 'Sign out',
    };
  }
  const reveals =
    queuedRevealCount > 0
      ? `, including ${formatCount(queuedRevealCount, 'alarm code reveal')}`
      : '';
  return {
    title: 'Your work hasn’t synced',
    message: `Signing out discards ${formatCount(queuedWriteCount, 'unsent change')}${reveals}.${unsavedWarning}`,
    confirmLabel: 'Discard and sign out',
    cancelLabel: 'Stay signed in',
  };
}

export function SignOutButton() {
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const runController = useRunController();
  const [isUploading, setIsUploading] = useState(false);

  async function requestSignOut() {
    setIsUploading(true);
    const counts = await dispatch(prepareSignOut());
    setIsUploading(false);
    if (await confirm({ ...createConfirmation(counts), isDestructive: true })) {
      await runController(signOut());
    }
  }

  return (
    <Button
      label={isUploading ? 'Sending your work…' : 'Sign out'}
      variant="dangerTonal"
      icon="logout"
      isLoading={isUploading}
      onPress={requestSignOut}
    />
  );
}
