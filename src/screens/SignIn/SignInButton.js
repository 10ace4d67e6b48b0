import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../components';
import { signIn } from '../../controllers/sessionController';
import { selectSession } from '../../store/selectors';
import { spacing } from '../../theme';

export function SignInButton({ label }) {
  const dispatch = useDispatch();
  const { isSigningIn } = useSelector(selectSession);
  return (
    <Button
      label={isSigningIn ? 'Signing in…' : label}
      icon="domain"
      variant="inverse"
      isLoading={isSigningIn}
      onPress={() => dispatch(signIn())}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { minHeight: 56, paddingHorizontal: spacing.md },
});
