import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import {
  FormChoice,
  FormSheetSelect,
  FormText,
} from '../../components/form/FormFields';
import { FormPage } from '../../components/form/FormPage';
import { FormSiteSelect } from '../../components/form/FormSiteSelect';
import { SEVERITY_OPTIONS } from '../../components/SeverityPill';
import { Card, useToast } from '../../components/ui';
import { useAssetOptions } from '../../hooks/useAssetOptions';
import { useDraftForm } from '../../hooks/useDraftForm';
import {
  choiceField,
  createNameField,
  createOptionalNameField,
} from '../../rules/formFields';
import type { AlarmKey } from '../../types/alarms';
import type { MutationInput } from '../../types/mutations';
import type { Severity } from '../../types/records';
import type { ScreenProps } from '../../types/routes';

const alarmSchema = z.object({
  siteId: choiceField('Choose a site'),
  severity: choiceField<Severity>('Choose a severity'),
  message: createNameField('Say what is wrong'),
  assetId: z.string().nullable(),
  code: createOptionalNameField(),
});

export function AlarmCreateScreen({
  route,
  navigation,
}: ScreenProps<'AlarmCreate'>) {
  const showToast = useToast();
  const form = useDraftForm({
    formKey: `alarm-create:${route.params.siteId ?? ''}`,
    title: 'New alarm',
    route,
    schema: alarmSchema,
    defaultValues: {
      siteId: route.params.siteId ?? null,
      severity: null,
      message: '',
      assetId: null,
      code: '',
    },
  });
  const { control } = form;
  const siteId = useWatch({ control, name: 'siteId' });
  const assetOptions = useAssetOptions(siteId);

  function raiseAlarm(): Promise<void> {
    const alarmId = form.recordId;
    let alarmKey: AlarmKey | undefined;

    function buildMutation(
      values: z.output<typeof alarmSchema>,
    ): MutationInput {
      alarmKey = {
        siteId: values.siteId,
        code: values.code || values.message,
        // The chosen asset may belong to a site that was chosen earlier.
        assetId:
          assetOptions.find(({ value }) => value === values.assetId)?.value ??
          null,
      };
      return {
        type: 'alarm.create',
        payload: { ...values, ...alarmKey, id: alarmId },
      };
    }

    return form.submit(buildMutation, () => {
      showToast('Alarm raised');
      navigation.replace('AlarmDetail', { alarmId, alarmKey });
    });
  }

  return (
    <FormPage
      form={form}
      title="New alarm"
      submitLabel="Raise alarm"
      onSubmit={raiseAlarm}
    >
      <Card>
        <FormSiteSelect control={control} name="siteId" />
        <FormText
          control={control}
          name="message"
          required
          label="What is wrong?"
        />
        <FormChoice
          control={control}
          name="severity"
          required
          label="Severity"
          options={SEVERITY_OPTIONS}
        />
      </Card>
      <Card>
        {assetOptions.length > 0 && (
          <FormSheetSelect
            control={control}
            name="assetId"
            label="Asset"
            options={assetOptions}
            placeholder="The whole site"
            clearLabel="The whole site"
          />
        )}
        <FormText
          control={control}
          name="code"
          label="Alarm code"
          hint="If the equipment shows one, such as DG_FAIL."
          autoCapitalize="characters"
          autoCorrect={false}
        />
      </Card>
    </FormPage>
  );
}
