/** Who may manage whom. The server decides; these rules only choose what the screens offer. */
import type { Role, User } from '../types/records';

export type MemberStatus = 'active' | 'invited' | 'deactivated';

export const ROLE_LABELS: Record<Role, string> = {
  technician: 'Technician',
  supervisor: 'Supervisor',
};

export function getRoleLabel(user: User): string {
  return user.isAdmin ? 'Administrator' : ROLE_LABELS[user.role];
}

export function getMemberStatus(member: User): MemberStatus {
  if (!member.active) {
    return 'deactivated';
  }
  return member.isInvitationPending ? 'invited' : 'active';
}

export function canManageRegion(manager: User, regionId: string): boolean {
  return (
    manager.isAdmin ||
    (manager.role === 'supervisor' && manager.regionIds.includes(regionId))
  );
}

export function canEditMember(manager: User, member: User): boolean {
  return (
    manager.isAdmin ||
    (member.role === 'technician' &&
      member.regionIds.some(regionId => canManageRegion(manager, regionId)))
  );
}

/** Codes and deactivation affect all of the member's regions, so the manager needs all of them. */
export function canManageAccess(manager: User, member: User): boolean {
  return (
    member.id !== manager.id &&
    canEditMember(manager, member) &&
    member.regionIds.every(regionId => canManageRegion(manager, regionId))
  );
}
