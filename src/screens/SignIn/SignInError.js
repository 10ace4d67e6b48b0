import { useSelector } from 'react-redux';
import { MessageCard } from '../../components';
import { selectSession } from '../../store/selectors';

const SIGN_IN_ERRORS = {
  cancelled: {
    tone: 'neutral',
    title: 'Sign-in cancelled',
    message: 'Sign in again when you’re ready.',
  },
  account_not_authorized: {
    tone: 'danger',
    icon: 'account-lock-outline',
    title: 'Account not authorized',
    message: 'Ask your supervisor to activate your account.',
  },
  offline: {
    tone: 'warning',
    icon: 'cloud-off-outline',
    title: 'No connection',
    message: 'You need a signal or Wi-Fi to sign in.',
  },
  server_error: {
    tone: 'danger',
    title: 'Couldn’t sign you in',
    message: 'The server had a problem. Try again in a moment.',
  },
  storage_failed: {
    tone: 'danger',
    title: 'Couldn’t save on this phone',
    message: 'Free up some storage and sign in again.',
  },
  session_ended: {
    tone: 'primary',
    icon: 'logout',
    title: 'You were signed out',
    message: 'Sign in again to see your stops.',
  },
};

export function SignInError() {
  const { signInErrorCode } = useSelector(selectSession);
  return signInErrorCode ? (
    <MessageCard {...SIGN_IN_ERRORS[signInErrorCode]} />
  ) : null;
}
