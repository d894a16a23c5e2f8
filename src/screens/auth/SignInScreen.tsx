import RadioTower from 'lucide-react-native/icons/radio-tower';
import UserX from 'lucide-react-native/icons/user-x';
import { Button, Notice, Row, Text } from '../../components/ui';
import { useSignInDetails } from '../../hooks/useSession';
import type { AuthScreenProps } from '../../types/routes/auth';
import { formatServerUrl } from '../../utils/formatServerUrl';
import { AuthPage } from './components/AuthPage';
import { SignInForm } from './components/SignInForm';

export function SignInScreen({ navigation }: AuthScreenProps<'SignIn'>) {
  const { serverUrl, wasDeactivated } = useSignInDetails();
  return (
    <AuthPage
      icon={RadioTower}
      title="Mastline"
      message="Keep every site on air."
    >
      {wasDeactivated && (
        <Notice
          tone="critical"
          icon={UserX}
          title="Your account was deactivated"
          message="Ask your supervisor to reactivate it. Unsent work stays on this phone until you can sign in again."
        />
      )}
      <SignInForm
        onForgotPassword={email =>
          navigation.navigate('PasswordForgot', { email })
        }
      />
      <Button
        variant="link"
        label="I have an invitation code"
        onPress={() => navigation.navigate('InvitationAccept')}
      />
      <Row gap="xs" justify="center" wrap>
        <Text variant="label">{serverUrl && formatServerUrl(serverUrl)} ·</Text>
        <Button
          variant="link"
          label="Change server"
          onPress={() => navigation.navigate('ServerChange')}
        />
      </Row>
    </AuthPage>
  );
}
