import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { FormPassword } from '../../../components/form/FormFields';
import { moveErrorToField } from '../../../components/form/moveErrorToField';
import { RequestFormSheet } from '../../../components/form/RequestFormSheet';
import { useToast } from '../../../components/ui';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useRuntime } from '../../../hooks/useRuntime';
import {
  createNewPasswordField,
  createPasswordField,
  NEW_PASSWORD_HINT,
} from '../../../rules/credentials';

const schema = z.object({
  currentPassword: createPasswordField('Enter your current password'),
  newPassword: createNewPasswordField(),
});

export function PasswordChangeSheet({ onClose }: { onClose(): void }) {
  const changePassword = useAsyncAction(useRuntime().changePassword);
  const showToast = useToast();
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { currentPassword: '', newPassword: '' },
  });

  async function savePassword({
    currentPassword,
    newPassword,
  }: z.output<typeof schema>): Promise<void> {
    const result = await changePassword.run(currentPassword, newPassword);
    if (result.isSuccess) {
      showToast('Password changed');
      onClose();
    } else {
      moveErrorToField(result, changePassword, form, {
        wrong_password: 'currentPassword',
      });
    }
  }

  return (
    <RequestFormSheet
      form={form}
      request={changePassword}
      title="Change password"
      submitLabel="Save password"
      onSubmit={savePassword}
      onClose={onClose}
    >
      <FormPassword
        control={form.control}
        name="currentPassword"
        label="Current password"
      />
      <FormPassword
        control={form.control}
        name="newPassword"
        label="New password"
        hint={`${NEW_PASSWORD_HINT}. Your other devices will be signed out.`}
        autoComplete="new-password"
      />
    </RequestFormSheet>
  );
}
