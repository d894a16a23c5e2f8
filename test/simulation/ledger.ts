import type { MutationType } from '../../src/types/mutations';
import type { Device, SaveReport } from './device';
import { FIELD_TYPES, type PlannedAction } from './generators/registry';
import type { MutationResult, NetworkObserver } from './network';

export interface Action extends PlannedAction, SaveReport {
  /** Null for the administrator, who calls the API directly. */
  device: Device | null;
  /** The ids that exist on the server only once this action is applied. */
  createdIds: string[];
  isApplied: boolean;
  isDiscarded: boolean;
}

/** What a technician reports from a site, besides the types that need a location. */
const REPORT_TYPES: readonly MutationType[] = [
  'ticket.create',
  'alarm.create',
  'asset.create',
  'asset.update',
];

/** The refusals of field work that docs/sync.md lists as limits, as `<type> <error code>`. */
const DOCUMENTED_REFUSALS: readonly string[] = [
  'ticket.create site_archived',
  'alarm.create site_archived',
  'asset.update asset_not_found',
];

function isFieldWork({ device, input }: Action): boolean {
  return (
    FIELD_TYPES.includes(input.type) ||
    (REPORT_TYPES.includes(input.type) &&
      device?.email.startsWith('technician') === true)
  );
}

/** The independent record of one seed: what users did, and what the server answered. */
export class Ledger implements NetworkObserver {
  readonly actions = new Map<string, Action>();
  /** In the order in which the server first applied them. */
  readonly appliedActions: Action[] = [];
  /** `<type> <error code>` of each refusal that did not follow from another refusal. */
  readonly refusals: string[] = [];
  readonly violations: string[] = [];
  readonly trace: string[] = [];
  private readonly refusedRecordIds = new Set<string>();
  private readonly refusedRunKeys = new Set<string>();

  recordAction(action: Omit<Action, 'isApplied' | 'isDiscarded'>): void {
    this.actions.set(action.id, {
      ...action,
      isApplied: false,
      isDiscarded: false,
    });
    const { type, payload } = action.input;
    this.recordEvent(
      `${action.device?.email ?? 'admin'} ${type} id=${action.id} isSaved=${action.isSaved} ${JSON.stringify(payload)}`,
    );
  }

  /** Expects an applied action to be gone, as after a restore from an older backup. */
  forgetAction(id: string): void {
    const action = this.actions.get(id) as Action;
    this.appliedActions.splice(this.appliedActions.indexOf(action), 1);
    Object.assign(action, { isApplied: false, isDiscarded: true });
  }

  recordEvent(description: string): void {
    this.trace.push(description);
  }

  recordViolation(description: string): void {
    this.violations.push(description);
  }

  recordResults(results: MutationResult[]): void {
    // Of two concurrent copies, one may be refused before the other is applied.
    const previouslyAppliedIds = new Set(
      this.appliedActions.map(action => action.id),
    );
    for (const { id, statusCode, error } of results) {
      const action = this.actions.get(id);
      if (action === undefined) {
        this.recordViolation(
          `A device sent mutation id=${id}, which no user made`,
        );
        continue;
      }
      const description = `${action.input.type} id=${id} statusCode=${statusCode} ${error?.code ?? ''}`;
      this.recordEvent(`  ${description}`);
      if (statusCode < 300) {
        this.recordApplication(action);
      } else if (statusCode >= 500) {
        this.recordViolation(`Server error: ${description}`);
      } else if (previouslyAppliedIds.has(id)) {
        this.recordViolation(`Replay was refused: ${description}`);
      } else {
        this.recordRefusal(
          action,
          error?.code,
          `${description} (${error?.detail})`,
        );
      }
    }
  }

  recordPhotoRefusal(errorJson: string): void {
    if (!this.namesRefusedRecord(errorJson)) {
      this.recordViolation(`Photo was refused: ${errorJson}`);
    }
  }

  private namesRefusedRecord(json: string): boolean {
    return [...this.refusedRecordIds].some(id => json.includes(id));
  }

  private recordApplication(action: Action): void {
    if (!action.isApplied) {
      action.isApplied = true;
      this.appliedActions.push(action);
    }
  }

  private recordRefusal(
    action: Action,
    code: string | undefined,
    description: string,
  ): void {
    const needsRefusedRecord = this.namesRefusedRecord(
      JSON.stringify(action.input.payload),
    );
    action.createdIds.forEach(id => this.refusedRecordIds.add(id));
    // A submit is checked against the checklist version of its start, so it depends on that too.
    const { type, payload } = action.input;
    const runKey = `${action.device?.email}/${payload.id}`;
    if (type === 'scheduledTask.start') {
      this.refusedRunKeys.add(runKey);
    }
    if (
      needsRefusedRecord ||
      (type === 'scheduledTask.submit' && this.refusedRunKeys.has(runKey))
    ) {
      return;
    }
    const refusal = `${action.input.type} ${code}`;
    this.refusals.push(refusal);
    if (isFieldWork(action) && !DOCUMENTED_REFUSALS.includes(refusal)) {
      this.recordViolation(`Field work was refused: ${description}`);
    }
  }
}
