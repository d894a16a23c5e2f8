import { zodResolver } from '@hookform/resolvers/zod';
import { FormProvider, useForm } from 'react-hook-form';
import { FormText } from '../../../components/form/FormFields';
import { RequestFormSheet } from '../../../components/form/RequestFormSheet';
import { useConfirm, useToast } from '../../../components/ui';
import { useApiAction } from '../../../hooks/useApi';
import { useCurrentUser } from '../../../hooks/useSession';
import { canManageRegion } from '../../../rules/team';
import type { MemberUpdateRequest } from '../../../types/organisation';
import type { User } from '../../../types/records';
import {
  createMemberSchema,
  isAdminSelected,
  type MemberValues,
} from '../memberForm';
import { MemberAccessFields } from './MemberAccessFields';

interface MemberEditSheetProps {
  member: User;
  onClose(): void;
}

export function MemberEditSheet({ member, onClose }: MemberEditSheetProps) {
  const manager = useCurrentUser();
  const confirm = useConfirm();
  const showToast = useToast();
  const isManaged = (regionId: string) => canManageRegion(manager, regionId);
  const unmanagedRegionIds = member.regionIds.filter(id => !isManaged(id));
  const form = useForm({
    resolver: zodResolver(createMemberSchema(unmanagedRegionIds.length > 0)),
    defaultValues: {
      name: member.name,
      role: member.role,
      isAdmin: member.isAdmin,
      regionIds: member.regionIds.filter(isManaged),
    },
  });
  const updateMember = useApiAction((http, body: MemberUpdateRequest) =>
    http.PATCH('/users/{user_id}', {
      params: { path: { user_id: member.id } },
      body,
    }),
  );

  const confirmPromotion = () =>
    confirm({
      title: `Make ${member.name} a supervisor?`,
      message: 'Their sites, open tickets and tasks become unassigned.',
      confirmLabel: 'Make supervisor',
    });

  async function saveMember(values: MemberValues): Promise<void> {
    const isPromotion =
      member.role === 'technician' && values.role === 'supervisor';
    if (isPromotion && !(await confirmPromotion())) {
      return;
    }
    const result = await updateMember.run({
      name: values.name,
      regionIds: [...unmanagedRegionIds, ...values.regionIds],
      ...(manager.isAdmin && {
        role: values.role,
        isAdmin: isAdminSelected(values),
      }),
    });
    if (result.isSuccess) {
      showToast('Member saved');
      onClose();
    }
  }

  return (
    <FormProvider {...form}>
      <RequestFormSheet
        form={form}
        request={updateMember}
        title="Edit member"
        submitLabel="Save member"
        onSubmit={saveMember}
        onClose={onClose}
      >
        <FormText
          control={form.control}
          name="name"
          label="Full name"
          autoCapitalize="words"
          autoComplete="off"
        />
        <MemberAccessFields />
      </RequestFormSheet>
    </FormProvider>
  );
}
