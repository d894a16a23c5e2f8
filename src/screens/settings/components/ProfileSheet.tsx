import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { FormText } from '../../../components/form/FormFields';
import { RequestFormSheet } from '../../../components/form/RequestFormSheet';
import { useToast } from '../../../components/ui';
import { useCurrentUser } from '../../../hooks/useSession';
import { useSubmitMutation } from '../../../hooks/useSubmitMutation';
import { createNameField } from '../../../rules/formFields';

const schema = z.object({ name: createNameField('Enter your name') });

export function ProfileSheet({ onClose }: { onClose(): void }) {
  const user = useCurrentUser();
  const { submit } = useSubmitMutation();
  const showToast = useToast();
  const [error, setError] = useState<string | null>(null);
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { name: user.name },
  });

  async function saveName({ name }: z.output<typeof schema>): Promise<void> {
    const result = await submit({
      type: 'user.update',
      payload: { id: user.id, name },
    });
    if (result.isSuccess) {
      showToast('Name saved');
      onClose();
    } else {
      setError(result.message);
    }
  }

  return (
    <RequestFormSheet
      form={form}
      request={{ error, isOffline: false }}
      requiresConnection={false}
      title="Change name"
      submitLabel="Save name"
      onSubmit={saveName}
      onClose={onClose}
    >
      <FormText
        control={form.control}
        name="name"
        label="Full name"
        autoCapitalize="words"
        autoComplete="name"
      />
    </RequestFormSheet>
  );
}
