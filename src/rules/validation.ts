import type { FuelFill, ValidatedRecord } from '../types/fuel';
import type { MutationInput } from '../types/mutations';
import type { Site, User } from '../types/records';

export function isFuelFill(record: ValidatedRecord): record is FuelFill {
  return 'litres' in record;
}

export function isFlagged(record: ValidatedRecord): boolean {
  return record.validation === 'flagged';
}

/** Nobody reviews their own entry, unless they are the site's only supervisor. */
export function needsOtherReviewer(
  record: ValidatedRecord,
  reviewer: User,
  site: Site | undefined,
  users: readonly User[],
): boolean {
  const supervisesSite = (user: User) =>
    user.role === 'supervisor' &&
    user.active &&
    !user.isInvitationPending &&
    (user.isAdmin ||
      (site !== undefined && user.regionIds.includes(site.regionId)));
  return (
    record.userId === reviewer.id &&
    users.some(user => user.id !== reviewer.id && supervisesSite(user))
  );
}

export function buildApproval(record: ValidatedRecord): MutationInput {
  return {
    type: isFuelFill(record) ? 'fuelFill.approve' : 'powerReading.approve',
    payload: { id: record.id },
  };
}

export function buildRejection(
  record: ValidatedRecord,
  reason: string,
): MutationInput {
  return {
    type: isFuelFill(record) ? 'fuelFill.reject' : 'powerReading.reject',
    payload: { id: record.id, reason },
  };
}

/** The entry that follows `currentId` in `queue`, wrapping around; undefined if there is no other. */
export function findNextInQueue(
  queue: readonly ValidatedRecord[],
  currentId: string,
): ValidatedRecord | undefined {
  const currentIndex = queue.findIndex(record => record.id === currentId);
  const next = queue[(currentIndex + 1) % queue.length];
  return next?.id === currentId ? undefined : next;
}
