import { useSelector } from 'react-redux';
import { BrandScreen, Button, MessageCard } from '../../components';
import { signOut } from '../../controllers/sessionController';
import { useRunController } from '../../hooks/useRunController';
import { selectQueuedWrites, selectSession } from '../../store/selectors';
import { formatCount } from '../../utils/formatNumber';
import { SignInButton } from './SignInButton';
import { SignInError } from './SignInError';

function describeQueue(writeCount, canSignInAgain) {
  if (writeCount === 0) {
    return 'All your work has been uploaded.';
  }
  const changes = formatCount(writeCount, 'unsent change');
  return canSignInAgain
    ? `Sign in again with the same account to keep ${changes}. Signing out discards unsent work.`
    : `${changes} will be discarded. Tell your supervisor what you did.`;
}

/** The warning between a rejected token refresh and the sign-out that follows it. */
export function SessionEndedScreen() {
  const runController = useRunController();
  const { endReason, isSigningIn } = useSelector(selectSession);
  const writeCount = useSelector(state => selectQueuedWrites(state).length);
  const canSignInAgain = endReason === 'expired';
  return (
    <BrandScreen>
      <MessageCard
        tone={canSignInAgain ? 'warning' : 'danger'}
        icon={canSignInAgain ? 'clock-alert-outline' : 'account-lock-outline'}
        title={
          canSignInAgain
            ? 'Your session has ended'
            : 'Your account was deactivated'
        }
        message={describeQueue(writeCount, canSignInAgain)}
      />
      <SignInError />
      {canSignInAgain && <SignInButton label="Sign in again" />}
      <Button
        label={writeCount > 0 ? 'Discard and sign out' : 'Sign out'}
        variant={canSignInAgain ? 'onBrand' : 'inverse'}
        isDisabled={isSigningIn}
        onPress={() => runController(signOut())}
      />
    </BrandScreen>
  );
}
