import { useDispatch, useSelector } from 'react-redux';
import { RecoveryScreen } from '../components/RecoveryScreen';
import { launchApp } from '../controllers/sessionController';
import { useRejectedWriteToast } from '../hooks/useRejectedWriteToast';
import { LaunchScreen } from '../screens/SignIn/LaunchScreen';
import { SessionEndedScreen } from '../screens/SignIn/SessionEndedScreen';
import { SignInScreen } from '../screens/SignIn/SignInScreen';
import { selectSession } from '../store/selectors';
import { RootNavigator } from './RootNavigator';

/** Shows the part of the app that the session's state allows. */
export function SessionSwitch() {
  const dispatch = useDispatch();
  const status = useSelector(state => selectSession(state).status);
  const endReason = useSelector(state => selectSession(state).endReason);
  useRejectedWriteToast();

  switch (status) {
    case 'launching':
      return <LaunchScreen />;
    case 'launch_failed':
      return (
        <RecoveryScreen
          title="Couldn’t open your saved data"
          message="Nothing was deleted. Unlock the phone and try again."
          onRetry={() => dispatch(launchApp())}
        />
      );
    case 'signed_out':
      return <SignInScreen />;
    default:
      return endReason ? <SessionEndedScreen /> : <RootNavigator />;
  }
}
