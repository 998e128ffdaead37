import { CredentialsScreen } from '~/components/account/CredentialsScreen';

export default function CreateAccountScreen() {
  return <CredentialsScreen mode="create" />;
}
