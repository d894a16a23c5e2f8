import { useState } from 'react';
import { ConnectionNotice } from '../../components/ConnectionNotice';
import { FormEmail } from '../../components/form/FormEmail';
import { FormText } from '../../components/form/FormFields';
import { FormPage } from '../../components/form/FormPage';
import { moveErrorToField } from '../../components/form/moveErrorToField';
import { Button, Card, StackPage } from '../../components/ui';
import { useApiAction } from '../../hooks/useApi';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useManagedRegionOptions } from '../../hooks/useManagedRegionOptions';
import { useCurrentUser } from '../../hooks/useSession';
import type { InvitationRequest, IssuedCode } from '../../types/organisation';
import type { ScreenProps } from '../../types/routes';
import { IssuedCodeCard } from './components/IssuedCodeCard';
import { MemberAccessFields } from './components/MemberAccessFields';
import { invitationSchema, isAdminSelected } from './memberForm';

interface Invitation {
  name: string;
  email: string;
  issuedCode: IssuedCode;
}

interface InvitationFormProps {
  route: ScreenProps<'MemberInvite'>['route'];
  onInvited(invitation: Invitation): void;
}

function InvitationForm({ route, onInvited }: InvitationFormProps) {
  const { isAdmin } = useCurrentUser();
  const regionIds = useManagedRegionOptions().map(option => option.value);
  const invite = useApiAction((http, body: InvitationRequest) =>
    http.POST('/invitations', { body }),
  );
  const form = useDraftForm({
    formKey: 'member-invite',
    title: 'Invitation',
    route,
    schema: invitationSchema,
    defaultValues: {
      name: '',
      email: '',
      role: 'technician',
      isAdmin: false,
      regionIds: regionIds.length === 1 ? regionIds : [],
    },
  });

  const sendInvitation = () =>
    form.submit(async values => {
      const result = await invite.run({
        ...values,
        isAdmin: isAdminSelected(values),
      });
      if (result.isSuccess) {
        await form.discard();
        onInvited({ ...values, issuedCode: result.data });
      } else {
        moveErrorToField(result, invite, form, { email_in_use: 'email' });
      }
      // The request went directly to the server, so there is no mutation to queue.
      return null;
    });

  return (
    <FormPage
      form={form}
      title={isAdmin ? 'Invite someone' : 'Invite a technician'}
      subtitle="They join with a single-use code"
      toolbar={<ConnectionNotice request={invite} />}
      submitLabel="Create invitation"
      onSubmit={sendInvitation}
    >
      <Card>
        <FormText
          control={form.control}
          name="name"
          label="Full name"
          autoCapitalize="words"
          autoComplete="off"
        />
        <FormEmail
          control={form.control}
          name="email"
          label="Email"
          autoComplete="off"
        />
      </Card>
      <Card>
        <MemberAccessFields />
      </Card>
    </FormPage>
  );
}

export function MemberInviteScreen({
  navigation,
  route,
}: ScreenProps<'MemberInvite'>) {
  const [invitation, setInvitation] = useState<Invitation | null>(null);
  if (invitation === null) {
    return <InvitationForm route={route} onInvited={setInvitation} />;
  }
  const { name, email, issuedCode } = invitation;
  return (
    <StackPage
      title="Invitation ready"
      subtitle={name}
      backVariant="close"
      onBack={navigation.goBack}
      actions={
        <>
          <Button
            variant="secondary"
            label="Invite another"
            onPress={() => setInvitation(null)}
          />
          <Button
            label="View member"
            onPress={() =>
              navigation.replace('MemberDetail', { userId: issuedCode.userId })
            }
          />
        </>
      }
    >
      <IssuedCodeCard
        purpose="invitation"
        issuedCode={issuedCode}
        email={email}
      />
    </StackPage>
  );
}
