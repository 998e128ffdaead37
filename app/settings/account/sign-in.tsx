import { CredentialsScreen } from '~/components/account/CredentialsScreen';

export default function SignInScreen() {
  return <CredentialsScreen mode="signIn" />;
}
