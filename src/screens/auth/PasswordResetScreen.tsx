import KeyRound from 'lucide-react-native/icons/key-round';
import MailCheck from 'lucide-react-native/icons/mail-check';
import { Notice } from '../../components/ui';
import type { AuthScreenProps } from '../../types/routes/auth';
import { AuthPage } from './components/AuthPage';
import { CodeForm } from './components/CodeForm';

export function PasswordResetScreen({
  navigation,
  route,
}: AuthScreenProps<'PasswordReset'>) {
  return (
    <AuthPage
      icon={KeyRound}
      title="Reset password"
      message="Enter your reset code and choose a new password."
      onBack={navigation.goBack}
    >
      {route.params && (
        <Notice
          icon={MailCheck}
          message={`If ${route.params.requestedFor} has an account, a code is on its way. It works for one hour.`}
        />
      )}
      <CodeForm
        endpoint="/auth/password/reset"
        codeLabel="Reset code"
        submitLabel="Set password"
      />
    </AuthPage>
  );
}
