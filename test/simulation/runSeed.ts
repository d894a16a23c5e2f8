import {
  buildMutation,
  type ApiClient,
  type IntegrationClient,
} from '../../dev/server/apiClient';
import { selectQueueItems } from '../../src/redux/outbox/selectors';
import { selectCurrentUser } from '../../src/redux/session/selectors';
import type { MutationType } from '../../src/types/mutations';
import { HOUR_MS, SECOND_MS } from '../../src/utils/durations';
import { flushEventLoop, ignoreUserFacingError, type Device } from './device';
import { GeneratorContext } from './generators/context';
import { generateAction, WEIGHTED_TYPES } from './generators/registry';
import { SHARED_ALARM_CODE } from './generators/sites';
import type { Ledger } from './ledger';
import { FAULT_WEIGHTS, type MutationResult } from './network';
import { populateOrganisation, type Backend } from './organisation';
import { Random } from './random';
import { World } from './world';

const STEP_COUNT = 150;
const MAX_CLOCK_SKEW_HOURS = 12;
const MAX_KILL_POINT_INDEX = 11;
const ADMIN_TYPES: MutationType[] = [
  'site.update',
  'site.update',
  'asset.update',
  'ticket.assign',
  'scheduledTask.update',
];

const STEP_WEIGHTS = {
  deliverMessage: 36,
  performAction: 30,
  reassignWork: 5,
  postAlarm: 2,
  toggleConnection: 7,
  advanceTimers: 4,
  scheduleKill: 5,
  restart: 1,
  changeClock: 2,
  expireToken: 1,
  signOut: 1,
  toggleFullStorage: 1,
  handleFailedItem: 3,
};

export function getOrganisationName(seed: number): string {
  return `seed${seed}`;
}

/** The random steps of one seed. */
class Steps implements Record<
  keyof typeof STEP_WEIGHTS,
  (device: Device) => unknown
> {
  private integration: IntegrationClient | null = null;

  constructor(
    private readonly world: World,
    private readonly admin: ApiClient,
    private readonly random: Random,
  ) {}

  deliverMessage() {
    return this.world.network.deliverMessage(
      this.random.pickKey(FAULT_WEIGHTS),
    );
  }

  async performAction(device: Device) {
    const { replica, syncStatus } = device.state;
    const user = selectCurrentUser(device.state);
    if (user === null || !syncStatus.hasDownloaded || device.process.isKilled) {
      return;
    }
    const context = new GeneratorContext(
      this.random,
      user,
      replica.local,
      device.runVersionIds,
    );
    const action = generateAction(context, WEIGHTED_TYPES);
    if (action) {
      await this.world.performAction(device, action);
    }
  }

  /** The administrator, who is always online, changes something that `device` has downloaded. */
  async reassignWork(device: Device) {
    const { admin, random, world } = this;
    const action = generateAction(
      new GeneratorContext(random, admin.user, device.state.replica.server),
      ADMIN_TYPES,
    );
    if (action) {
      const { id, input } = action;
      world.ledger.recordAction({
        ...action,
        device: null,
        createdIds: [id],
        isDraftSaved: false,
        isSaved: true,
      });
      const body = {
        deviceId: 'admin',
        appVersion: 'simulation',
        mutations: [buildMutation(input.type, input.payload, { id })],
      };
      const { results } = await admin.request<{ results: MutationResult[] }>(
        'POST',
        '/sync',
        body,
      );
      world.ledger.recordResults(results);
    }
  }

  /** Site TWR-1 may have been deleted, so the item's own status is not checked. */
  async postAlarm() {
    this.integration ??= await this.admin.createIntegrationClient();
    const clearedAt = this.random.getBoolean(0.3)
      ? new Date().toISOString()
      : undefined;
    const alarm = {
      siteCode: 'TWR-1',
      code: SHARED_ALARM_CODE,
      severity: 'major',
      message: 'Mains failed',
      clearedAt,
    };
    const response = await fetch(
      `${this.world.backend.url}/integration/alarms`,
      {
        method: 'POST',
        headers: {
          Authorization: `Bearer ${this.integration.apiKey}`,
          'Content-Type': 'application/json',
        },
        body: JSON.stringify({ alarms: [alarm] }),
      },
    );
    const text = await response.text();
    if (!response.ok) {
      this.world.ledger.recordViolation(
        `POST /integration/alarms returned status=${response.status} ${text}`,
      );
    }
  }

  toggleConnection(device: Device) {
    device.setOnline(!device.isOnline);
  }

  advanceTimers(device: Device) {
    return device.timers.advance(this.random.getInteger(1, 70) * SECOND_MS);
  }

  scheduleKill(device: Device) {
    device.process.remainingKillPointCount = this.random.getInteger(
      0,
      MAX_KILL_POINT_INDEX,
    );
  }

  restart(device: Device) {
    return device.restart(this.random.getInteger(0, MAX_KILL_POINT_INDEX));
  }

  changeClock(device: Device) {
    device.clockSkewMs =
      this.random.getInteger(-MAX_CLOCK_SKEW_HOURS, MAX_CLOCK_SKEW_HOURS) *
      HOUR_MS;
  }

  expireToken(device: Device) {
    return this.world.backend.database.query(
      'UPDATE auth_session SET expires_at = now() WHERE user_id = (SELECT id FROM user_account WHERE email = $1)',
      [device.email],
    );
  }

  signOut(device: Device) {
    device.runtime.signOut();
  }

  toggleFullStorage(device: Device) {
    device.storage.isFull = !device.storage.isFull;
  }

  handleFailedItem(device: Device) {
    const item = this.random.pickItem(
      selectQueueItems(device.state).filter(({ state }) => state === 'failed'),
    );
    const action = item && this.world.ledger.actions.get(item.id);
    if (action) {
      const { outbox } = device.runtime.getWorkspace();
      const isDiscard = this.random.getBoolean();
      action.isDiscarded ||= isDiscard;
      (isDiscard ? outbox.discard(action.id) : outbox.retry(action.id)).catch(
        ignoreUserFacingError,
      );
    }
  }
}

export async function runSeed(backend: Backend, seed: number): Promise<Ledger> {
  const random = new Random(String(seed));
  const name = getOrganisationName(seed);
  const world = new World(
    backend,
    name,
    [
      'supervisor1',
      'technician1',
      random.pickItem(['technician2', 'supervisor2']),
    ],
    random,
  );
  try {
    const { admin } = await populateOrganisation(backend, name, random);
    const steps = new Steps(world, admin, random);
    await world.startDevices();
    for (const device of world.devices) {
      steps.changeClock(device);
      device.setOnline(random.getBoolean());
    }
    for (let index = 0; index < STEP_COUNT; index++) {
      const device = random.pickItem(world.devices) as Device;
      const step = random.pickKey(STEP_WEIGHTS);
      await device.recover();
      if (step !== 'deliverMessage' && step !== 'performAction') {
        world.ledger.recordEvent(`${device.email} ${step}`);
      }
      await steps[step](device);
      await flushEventLoop();
    }
    await world.settle();
    await world.checkOutcome();
  } catch (error) {
    world.ledger.recordViolation(`Seed threw ${(error as Error).stack}`);
  }
  return world.ledger;
}
