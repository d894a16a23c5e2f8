import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { FormText } from '../../../components/form/FormFields';
import { FormSwitch } from '../../../components/form/FormSwitch';
import { moveErrorToField } from '../../../components/form/moveErrorToField';
import { RequestFormSheet } from '../../../components/form/RequestFormSheet';
import { useToast } from '../../../components/ui';
import { useApiAction } from '../../../hooks/useApi';
import type { ErpSettings } from '../../../types/organisation';

const MAX_URL_LENGTH = 2000;

// The server validates the address itself, and its refusal names the cause.
const schema = z
  .object({
    erpExportEnabled: z.boolean(),
    url: z.string().trim().max(MAX_URL_LENGTH, 'This address is too long'),
  })
  .refine(values => !values.erpExportEnabled || values.url !== '', {
    path: ['url'],
    message: 'Enter the address that receives the export',
  });

type ErpValues = z.output<typeof schema>;

interface ErpSettingsSheetProps {
  settings: ErpSettings;
  onSaved(): Promise<void>;
  onClose(): void;
}

export function ErpSettingsSheet({
  settings,
  onSaved,
  onClose,
}: ErpSettingsSheetProps) {
  const showToast = useToast();
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      erpExportEnabled: settings.erpExportEnabled || settings.url === null,
      url: settings.url ?? '',
    },
  });
  const saveRequest = useApiAction((http, values: ErpValues) =>
    http.PUT('/erp/settings', { body: { ...values, url: values.url || null } }),
  );

  async function saveSettings(values: ErpValues): Promise<void> {
    const result = await saveRequest.run(values);
    if (result.isSuccess) {
      await onSaved();
      showToast('ERP settings saved');
      onClose();
    } else {
      moveErrorToField(result, saveRequest, form, { erp_url_invalid: 'url' });
    }
  }

  return (
    <RequestFormSheet
      form={form}
      request={saveRequest}
      title="ERP settings"
      submitLabel="Save settings"
      onSubmit={saveSettings}
      onClose={onClose}
    >
      <FormSwitch
        control={form.control}
        name="erpExportEnabled"
        label="Nightly export"
        subtitle="At 02:00 in your organisation's time zone"
      />
      <FormText
        control={form.control}
        name="url"
        label="ERP address"
        placeholder="https://erp.example.com/mastline"
        autoCapitalize="none"
        autoCorrect={false}
        keyboardType="url"
      />
    </RequestFormSheet>
  );
}
