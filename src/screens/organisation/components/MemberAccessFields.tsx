import { useFormContext, useWatch } from 'react-hook-form';
import {
  FormChoice,
  FormMultiSelect,
} from '../../../components/form/FormFields';
import { FormSwitch } from '../../../components/form/FormSwitch';
import { useManagedRegionOptions } from '../../../hooks/useManagedRegionOptions';
import { useCurrentUser } from '../../../hooks/useSession';
import { ROLE_OPTIONS, type MemberValues } from '../memberForm';

/** The role and region fields of the enclosing `FormProvider`. */
export function MemberAccessFields() {
  const canSetRole = useCurrentUser().isAdmin;
  const regionOptions = useManagedRegionOptions();
  const { control } = useFormContext<MemberValues>();
  const [role, isAdmin] = useWatch({ control, name: ['role', 'isAdmin'] });
  const isSupervisor = role === 'supervisor';
  return (
    <>
      {canSetRole && (
        <FormChoice
          control={control}
          name="role"
          label="Role"
          options={ROLE_OPTIONS}
        />
      )}
      {canSetRole && isSupervisor && (
        <FormSwitch
          control={control}
          name="isAdmin"
          label="Administrator"
          subtitle="Sees every region, and manages supervisors, regions, API keys and the ERP export"
        />
      )}
      {!(isSupervisor && isAdmin) && (
        <FormMultiSelect
          control={control}
          name="regionIds"
          label="Regions"
          options={regionOptions}
        />
      )}
    </>
  );
}
