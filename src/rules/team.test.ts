import { buildUser, SUPERVISOR as ADMIN } from '../../test/factories';
import { canEditMember, canManageAccess, getMemberStatus } from './team';

const supervisor = buildUser({ role: 'supervisor', regionIds: ['north'] });

describe.each([
  {
    member: 'a technician of their region',
    overrides: { regionIds: ['north'] },
    canEdit: true,
    canManage: true,
  },
  {
    member: 'a technician who also works elsewhere',
    overrides: { regionIds: ['north', 'south'] },
    canEdit: true,
    canManage: false,
  },
  {
    member: 'a technician of another region',
    overrides: { regionIds: ['south'] },
    canEdit: false,
    canManage: false,
  },
  {
    member: 'a technician without a region',
    overrides: { regionIds: [] },
    canEdit: false,
    canManage: false,
  },
  {
    member: 'another supervisor',
    overrides: { regionIds: ['north'], role: 'supervisor' as const },
    canEdit: false,
    canManage: false,
  },
])('$member', ({ overrides, canEdit, canManage }) => {
  const member = buildUser(overrides);

  test(`canEditMember is ${canEdit} for a supervisor`, () => {
    expect(canEditMember(supervisor, member)).toBe(canEdit);
  });

  test(`canManageAccess is ${canManage} for a supervisor`, () => {
    expect(canManageAccess(supervisor, member)).toBe(canManage);
  });

  test('canManageAccess is true for an administrator', () => {
    expect(canManageAccess(ADMIN, member)).toBe(true);
  });
});

test('an administrator does not manage their own access', () => {
  expect(canManageAccess(ADMIN, ADMIN)).toBe(false);
});

test('deactivation outranks a pending invitation', () => {
  const member = buildUser({ active: false, isInvitationPending: true });

  expect(getMemberStatus(member)).toBe('deactivated');
});
