import { BrandScreen, Text } from '../../components';
import { SignInButton } from './SignInButton';
import { SignInError } from './SignInError';

export function SignInScreen() {
  return (
    <BrandScreen>
      <SignInError />
      <SignInButton label="Sign in with your organization" />
      <Text variant="secondary" color="onHeaderSecondary" align="center">
        Authorized personnel only
      </Text>
    </BrandScreen>
  );
}
