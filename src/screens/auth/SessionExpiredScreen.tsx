import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { Button, Notice } from '../../components/ui';
import { useSignOut } from '../../components/useSignOut';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import type { AuthScreenProps } from '../../types/routes/auth';
import { formatCount } from '../../utils/formatText';
import { AuthPage } from './components/AuthPage';
import { SignInForm } from './components/SignInForm';

export function SessionExpiredScreen({
  navigation,
}: AuthScreenProps<'SessionExpired'>) {
  const { pendingCount } = useSyncStatus();
  const signOut = useSignOut();
  return (
    <AuthPage
      icon={LockKeyhole}
      title="Session expired"
      message="Sign in again to carry on. Unsent work is kept on this phone."
    >
      {pendingCount > 0 && (
        <Notice
          icon={CloudUpload}
          message={`${formatCount(pendingCount, 'change')} will be sent once you sign in`}
        />
      )}
      <SignInForm
        onForgotPassword={email =>
          navigation.navigate('PasswordForgot', { email })
        }
      />
      <Button variant="link" label="Sign out" onPress={signOut} />
    </AuthPage>
  );
}
