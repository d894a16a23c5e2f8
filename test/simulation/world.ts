import { selectQueueItems } from '../../src/redux/outbox/selectors';
import { selectValidToken } from '../../src/redux/session/selectors';
import { createOutboxEntry } from '../../src/rules/outbox';
import { createRecordReader } from '../../src/rules/tables';
import type { Mutation } from '../../src/types/mutations';
import { MINUTE_MS } from '../../src/utils/durations';
import { checkActions, checkPhotos, checkReplica } from './checks';
import { Device, flushEventLoop } from './device';
import { checkEffects } from './effects';
import type { PlannedAction } from './generators/registry';
import { Ledger } from './ledger';
import { SimulatedNetwork } from './network';
import { getEmail, type Backend } from './organisation';
import type { Random } from './random';

/** Longer than the poll interval and the longest backoff. */
const ROUND_DURATION_MS = MINUTE_MS + 1;
const MAX_ROUND_COUNT = 10;
const MAX_MESSAGE_COUNT_PER_ROUND = 1000;

function isSettled(device: Device): boolean {
  const { state } = device;
  return (
    selectValidToken(state) !== null &&
    state.syncStatus.hasDownloaded &&
    state.syncStatus.pullError === null &&
    selectQueueItems(state).every(
      item => item.state === 'failed' || item.state === 'blocked',
    ) &&
    state.outbox.entries.every(entry => entry.status !== 'acknowledged')
  );
}

/** The devices of one organisation, their network, and the ledger of what they did. */
export class World {
  readonly ledger = new Ledger();
  readonly network: SimulatedNetwork;
  readonly devices: Device[];

  constructor(
    public backend: Backend,
    organisationName: string,
    userNames: string[],
    random: Random,
  ) {
    this.network = new SimulatedNetwork(backend.url, random, this.ledger);
    this.devices = userNames.map(
      name =>
        new Device(getEmail(organisationName, name), this.network, random),
    );
  }

  switchBackend(backend: Backend): void {
    this.backend = backend;
    this.network.targetUrl = backend.url;
  }

  async startDevices(): Promise<void> {
    for (const device of this.devices) {
      await device.restart();
      await device.recover();
    }
    await this.deliverAllMessages();
  }

  async performAction(device: Device, action: PlannedAction): Promise<void> {
    const records = createRecordReader(device.state.replica.local);
    const { createdIds } = createOutboxEntry(
      { ...action.input, id: action.id } as Mutation,
      0,
      records,
      null,
    );
    const report = await device.perform(action);
    this.ledger.recordAction({
      ...action,
      ...report,
      device,
      createdIds: [action.id, ...createdIds],
    });
  }

  async deliverAllMessages(): Promise<void> {
    for (let count = 0; count < MAX_MESSAGE_COUNT_PER_ROUND; count++) {
      await flushEventLoop();
      if (this.network.isIdle) {
        return;
      }
      await this.network.deliverMessage('none');
    }
    throw new Error(
      `Devices sent messageCount=${MAX_MESSAGE_COUNT_PER_ROUND} without pausing`,
    );
  }

  /** Ends all faults and lets time pass. Nobody taps Sync, so the app's own retries must suffice. */
  async settle(): Promise<void> {
    this.ledger.recordEvent('Faults end');
    for (const device of this.devices) {
      device.process.remainingKillPointCount = Infinity;
      device.storage.isFull = false;
      if (!device.isOnline) {
        device.setOnline(true);
      }
    }
    for (let round = 0; round < MAX_ROUND_COUNT; round++) {
      for (const device of this.devices) {
        await device.recover();
      }
      await this.deliverAllMessages();
      const wasSettled = this.devices.every(isSettled);
      const changeCount = this.ledger.appliedActions.length;
      for (const device of this.devices) {
        await device.timers.advance(ROUND_DURATION_MS);
      }
      await this.deliverAllMessages();
      if (
        wasSettled &&
        changeCount === this.ledger.appliedActions.length &&
        this.devices.every(isSettled)
      ) {
        return;
      }
    }
    this.ledger.recordViolation(
      `Sync is stuck on ${this.devices.filter(device => !isSettled(device)).map(device => device.email)}`,
    );
  }

  async checkOutcome(): Promise<void> {
    const { backend, ledger } = this;
    checkActions(ledger);
    await checkEffects(backend.database, ledger);
    await checkPhotos(backend, ledger);
    for (const device of this.devices) {
      await checkReplica(backend.url, device, ledger);
    }
  }
}
