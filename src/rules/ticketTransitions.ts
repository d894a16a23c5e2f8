import type {
  Role,
  Severity,
  Ticket,
  TicketStatus,
  TicketUpdate,
  User,
} from '../types/records';
import { isTicketOpen } from './tickets';

export type TicketTransition =
  'assign' | 'start' | 'resolve' | 'close' | 'reopen' | 'cancel';

export type TicketAction = TicketTransition | 'comment' | 'edit' | 'delete';

export interface TransitionFacts {
  status: TicketStatus;
  severity: Severity;
  actorRole: Role;
  isAssignee: boolean;
  photoCount: number;
  wasStarted: boolean;
}

export interface TicketFacts extends TransitionFacts {
  isCreator: boolean;
  /** True if anything happened to the ticket after its creation. */
  hasUpdates: boolean;
}

export interface TransitionError {
  code:
    | 'supervisor_required'
    | 'not_assignee'
    | 'photo_required'
    | 'invalid_transition';
  message: string;
}

export const TRANSITION_STATUSES: Record<TicketTransition, TicketStatus> = {
  assign: 'assigned',
  start: 'in_progress',
  resolve: 'resolved',
  close: 'closed',
  reopen: 'in_progress',
  cancel: 'cancelled',
};

const SUPERVISOR_TRANSITIONS: TicketTransition[] = [
  'assign',
  'close',
  'cancel',
];

export function getTicketFacts(
  ticket: Ticket,
  updates: readonly TicketUpdate[],
  photoCount: number,
  user: User,
): TicketFacts {
  return {
    status: ticket.status,
    severity: ticket.severity,
    actorRole: user.role,
    isAssignee: ticket.assigneeId === user.id,
    photoCount,
    wasStarted: updates.some(update => update.statusTo === 'in_progress'),
    isCreator: ticket.createdBy === user.id,
    hasUpdates: updates.some(update => update.id !== ticket.id),
  };
}

function checkActor(
  transition: TicketTransition,
  { actorRole, isAssignee }: TransitionFacts,
): TransitionError | null {
  if (actorRole === 'supervisor') {
    return null;
  }
  if (SUPERVISOR_TRANSITIONS.includes(transition)) {
    return {
      code: 'supervisor_required',
      message: 'Only a supervisor can do this',
    };
  }
  return isAssignee
    ? null
    : {
        code: 'not_assignee',
        message: 'This ticket is assigned to someone else',
      };
}

/** Returns why `transition` does not apply to the ticket's status, or null. */
function getStatusMessage(
  transition: TicketTransition,
  { status, wasStarted }: TransitionFacts,
): string | null {
  if (status === 'closed') {
    return 'This ticket is already closed';
  }
  if (status === 'cancelled') {
    return 'This ticket was cancelled';
  }
  const isResolved = status === 'resolved';
  switch (transition) {
    case 'assign':
      return isResolved ? 'Reopen the ticket before reassigning it' : null;
    case 'start':
      if (status === 'open') {
        return 'Assign the ticket before starting it';
      }
      return status === 'assigned'
        ? null
        : 'This ticket has already been started';
    case 'resolve':
      if (isResolved) {
        return 'This ticket is already resolved';
      }
      return status === 'in_progress'
        ? null
        : 'Start the ticket before resolving it';
    case 'close':
      return isResolved ? null : 'Resolve the ticket before closing it';
    case 'reopen':
      return isResolved ? null : 'Only a resolved ticket can be reopened';
    case 'cancel':
      return wasStarted || isResolved || status === 'in_progress'
        ? 'Work has started on this ticket, so it cannot be cancelled'
        : null;
  }
}

export function isPhotoMissing(facts: TransitionFacts): boolean {
  return facts.severity === 'critical' && facts.photoCount === 0;
}

/** Returns why the actor cannot make `transition`, or null. */
export function checkTransition(
  transition: TicketTransition,
  facts: TransitionFacts,
): TransitionError | null {
  const actorError = checkActor(transition, facts);
  if (actorError !== null) {
    return actorError;
  }
  if (transition === 'close' && isTicketOpen(facts) && isPhotoMissing(facts)) {
    return {
      code: 'photo_required',
      message: 'Add at least one photo before closing a critical ticket',
    };
  }
  const message = getStatusMessage(transition, facts);
  return message === null ? null : { code: 'invalid_transition', message };
}

/** The actions to offer. Close is offered even if `checkTransition` refuses it, to explain why. */
export function listTicketActions(facts: TicketFacts): TicketAction[] {
  if (!isTicketOpen(facts)) {
    return [];
  }
  const { status } = facts;
  const isSupervisor = facts.actorRole === 'supervisor';
  const isAllowed = (transition: TicketTransition) =>
    checkTransition(transition, facts) === null;
  const offers: Record<TicketAction, boolean> = {
    assign: isAllowed('assign'),
    start: isAllowed('start'),
    comment: true,
    resolve: isAllowed('resolve'),
    close: isSupervisor && (status === 'in_progress' || status === 'resolved'),
    reopen: isAllowed('reopen'),
    cancel: isAllowed('cancel'),
    edit: isSupervisor || facts.isCreator,
    delete:
      isSupervisor && facts.isCreator && status === 'open' && !facts.hasUpdates,
  };
  return (Object.keys(offers) as TicketAction[]).filter(
    action => offers[action],
  );
}
