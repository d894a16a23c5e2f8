import { z } from 'zod';
import { createEmailField } from '../../rules/credentials';
import { createNameField } from '../../rules/formFields';
import { ROLE_LABELS } from '../../rules/team';

export const ROLE_OPTIONS = Object.entries(ROLE_LABELS).map(
  ([value, label]) => ({
    value,
    label,
  }),
);

const memberFields = z.object({
  name: createNameField('Enter their name'),
  role: z.enum(['technician', 'supervisor']),
  isAdmin: z.boolean(),
  regionIds: z.array(z.string()),
});

export type MemberValues = z.infer<typeof memberFields>;

const REGION_REQUIRED = {
  path: ['regionIds'],
  message: 'Choose at least one region',
};

/** The switch keeps its value while the technician role hides it. */
export function isAdminSelected({ role, isAdmin }: MemberValues): boolean {
  return role === 'supervisor' && isAdmin;
}

function hasRegionAccess(values: MemberValues): boolean {
  return isAdminSelected(values) || values.regionIds.length > 0;
}

export const invitationSchema = memberFields
  .extend({ email: createEmailField('Enter their email address') })
  .refine(hasRegionAccess, REGION_REQUIRED);

/** `hasUnmanagedRegions`: the member has regions that the editing supervisor cannot change. */
export function createMemberSchema(hasUnmanagedRegions: boolean) {
  return memberFields.refine(
    values => hasUnmanagedRegions || hasRegionAccess(values),
    REGION_REQUIRED,
  );
}
