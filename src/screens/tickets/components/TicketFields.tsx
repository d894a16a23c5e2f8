import { useFormContext, useWatch } from 'react-hook-form';
import {
  FormChoice,
  FormSheetSelect,
  FormText,
} from '../../../components/form/FormFields';
import { SEVERITY_OPTIONS } from '../../../components/SeverityPill';
import { useAssetOptions } from '../../../hooks/useAssetOptions';
import { DUE_HOURS } from '../../../rules/tickets';
import type { TicketEditInput } from '../ticketForms';

/** The fields that the create and edit forms share. */
export function TicketFields({ siteId }: { siteId: string | null }) {
  const { control } = useFormContext<TicketEditInput>();
  const [severity, assetId] = useWatch({
    control,
    name: ['severity', 'assetId'],
  });
  const assetOptions = useAssetOptions(siteId, assetId);

  return (
    <>
      <FormText
        control={control}
        name="title"
        required
        label="Title"
        placeholder="What is wrong?"
      />
      <FormChoice
        control={control}
        name="severity"
        required
        label="Severity"
        options={SEVERITY_OPTIONS}
        hint={
          severity === null
            ? undefined
            : `Due ${DUE_HOURS[severity]} hours after it is raised`
        }
      />
      <FormText
        control={control}
        name="description"
        multiline
        label="Description"
        placeholder="What should the technician know?"
      />
      <FormSheetSelect
        control={control}
        name="assetId"
        label="Asset"
        options={assetOptions}
        placeholder="No asset"
        clearLabel="No asset"
        searchPlaceholder="Search by type or serial"
        emptyMessage={
          siteId === null
            ? 'Choose a site first'
            : 'This site has no assets yet'
        }
      />
    </>
  );
}
