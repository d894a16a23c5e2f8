import UserCheck from 'lucide-react-native/icons/user-check';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { ConnectionNotice } from '../../../components/ConnectionNotice';
import {
  Button,
  ButtonRow,
  Sheet,
  useConfirm,
  useToast,
} from '../../../components/ui';
import { useApiAction } from '../../../hooks/useApi';
import { spacing } from '../../../theme';
import type { User } from '../../../types/records';
import { IssuedCodeCard, type IssuedCodeCardProps } from './IssuedCodeCard';

const CODE_ACTIONS = {
  invitation: {
    endpoint: '/users/{user_id}/invitation',
    label: 'New invitation',
  },
  passwordReset: {
    endpoint: '/users/{user_id}/password-reset',
    label: 'Reset password',
  },
} as const;

export function MemberAccessActions({ member }: { member: User }) {
  const confirm = useConfirm();
  const showToast = useToast();
  const [codeCard, setCodeCard] = useState<IssuedCodeCardProps | null>(null);
  const params = { path: { user_id: member.id } };
  const purpose = member.isInvitationPending ? 'invitation' : 'passwordReset';
  const { endpoint, label } = CODE_ACTIONS[purpose];
  const codeRequest = useApiAction(http => http.POST(endpoint, { params }));
  const statusRequest = useApiAction((http, isActive: boolean) =>
    http.POST(
      isActive ? '/users/{user_id}/reactivate' : '/users/{user_id}/deactivate',
      { params },
    ),
  );

  async function issueCode(): Promise<void> {
    const isConfirmed = await confirm({
      title: `Create a code for ${member.name}?`,
      message:
        'Whoever holds it can set their password. Earlier codes stop working.',
      confirmLabel: 'Create code',
    });
    if (!isConfirmed) {
      return;
    }
    statusRequest.clearError();
    const result = await codeRequest.run();
    if (result.isSuccess) {
      setCodeCard({ purpose, issuedCode: result.data, email: member.email });
    }
  }

  async function setActive(isActive: boolean): Promise<void> {
    codeRequest.clearError();
    if ((await statusRequest.run(isActive)).isSuccess) {
      showToast(isActive ? 'Member reactivated' : 'Member deactivated');
    }
  }

  async function deactivateMember(): Promise<void> {
    const isConfirmed = await confirm({
      title: `Deactivate ${member.name}?`,
      message:
        'They are signed out at once. Their sites, open tickets and tasks become unassigned.',
      confirmLabel: 'Deactivate',
      destructive: true,
    });
    if (isConfirmed) {
      await setActive(false);
    }
  }

  return (
    <>
      <ConnectionNotice
        request={codeRequest.error ? codeRequest : statusRequest}
      />
      {member.active ? (
        <ButtonRow>
          <Button
            variant="secondary"
            label={label}
            style={styles.codeButton}
            loading={codeRequest.isRunning}
            onPress={issueCode}
          />
          <Button
            variant="destructive"
            label="Deactivate"
            loading={statusRequest.isRunning}
            onPress={deactivateMember}
          />
        </ButtonRow>
      ) : (
        <Button
          icon={UserCheck}
          label="Reactivate"
          loading={statusRequest.isRunning}
          onPress={() => setActive(true)}
        />
      )}
      <Sheet
        visible={codeCard !== null}
        title={label}
        subtitle={member.name}
        onClose={() => setCodeCard(null)}
      >
        {codeCard && <IssuedCodeCard {...codeCard} />}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  // Keeps the label on one line at 320 dp.
  codeButton: { paddingHorizontal: spacing.xs },
});
