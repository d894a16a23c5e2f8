import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { FormText } from '../../../components/form/FormFields';
import { RequestFormSheet } from '../../../components/form/RequestFormSheet';
import { useApiAction } from '../../../hooks/useApi';
import { createNameField } from '../../../rules/formFields';
import type { CreatedApiKey } from '../../../types/organisation';

const schema = z.object({ name: createNameField('Enter a name') });

interface ApiKeySheetProps {
  onCreated(apiKey: CreatedApiKey): void;
  onClose(): void;
}

export function ApiKeySheet({ onCreated, onClose }: ApiKeySheetProps) {
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { name: '' },
  });
  const createRequest = useApiAction((http, name: string) =>
    http.POST('/api-keys', { body: { name } }),
  );

  async function createKey({ name }: z.output<typeof schema>): Promise<void> {
    const result = await createRequest.run(name);
    if (result.isSuccess) {
      onClose();
      onCreated(result.data);
    }
  }

  return (
    <RequestFormSheet
      form={form}
      request={createRequest}
      title="New API key"
      submitLabel="Create key"
      onSubmit={createKey}
      onClose={onClose}
    >
      <FormText
        control={form.control}
        name="name"
        label="Key name"
        hint="The system that will use it, such as Network monitoring"
      />
    </RequestFormSheet>
  );
}
