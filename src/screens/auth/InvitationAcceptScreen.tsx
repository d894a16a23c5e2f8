import UserPlus from 'lucide-react-native/icons/user-plus';
import type { AuthScreenProps } from '../../types/routes/auth';
import { AuthPage } from './components/AuthPage';
import { CodeForm } from './components/CodeForm';

export function InvitationAcceptScreen({
  navigation,
}: AuthScreenProps<'InvitationAccept'>) {
  return (
    <AuthPage
      icon={UserPlus}
      title="Join your team"
      message="Enter the code from your invitation and choose a password."
      onBack={navigation.goBack}
    >
      <CodeForm
        endpoint="/auth/invitations/accept"
        codeLabel="Invitation code"
        submitLabel="Accept invitation"
      />
    </AuthPage>
  );
}
