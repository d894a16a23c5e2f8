import { setImmediate } from 'node:timers/promises';
import type { RootState } from '../../src/redux/rootReducer';
import { selectValidToken } from '../../src/redux/session/selectors';
import { createAppRuntime, type AppRuntime } from '../../src/sync/runtime';
import { UserFacingError } from '../../src/utils/errors';
import { FakeClock } from '../fakes/fakeClock';
import { FakeConnectivity } from '../fakes/fakeConnectivity';
import { FakeStorage } from '../fakes/fakeStorage';
import { AppProcess, PngFileStore } from './deviceStorage';
import { POSITION } from './generators/context';
import type { PlannedAction } from './generators/registry';
import { SERVER_URL, type SimulatedNetwork } from './network';
import { PASSWORD } from './organisation';
import type { Random } from './random';

/** Storage is in memory, so the app needs only a few turns to reach its next request. */
const FLUSH_TURN_COUNT = 4;

export async function flushEventLoop(): Promise<void> {
  for (let turn = 0; turn < FLUSH_TURN_COUNT; turn++) {
    await setImmediate();
  }
}

/** The app reports a failed write or request to the user. Any other error is a defect. */
export function ignoreUserFacingError(error: unknown): void {
  if (!(error instanceof UserFacingError)) {
    throw error;
  }
}

/** How much of an action the app reported as saved. */
export interface SaveReport {
  isDraftSaved: boolean;
  isSaved: boolean;
}

/** A phone: the app's real runtime, on storage that outlives it. */
export class Device {
  readonly storage = new FakeStorage();
  readonly fileStore = new PngFileStore();
  readonly runVersionIds = new Map<string, string>();
  clockSkewMs = 0;
  isOnline = true;
  process = new AppProcess();
  /** Drives the app's timers. Its time of day is the real one, because the server's is. */
  timers = new FakeClock(0);
  runtime!: AppRuntime;
  private connectivity = new FakeConnectivity();
  private reservedIds: string[] = [];
  private isSigningIn = false;

  constructor(
    readonly email: string,
    private readonly network: SimulatedNetwork,
    private readonly random: Random,
  ) {}

  get state(): RootState {
    return this.runtime.store.getState();
  }

  get userId(): string {
    return this.state.session.current?.user.id ?? '';
  }

  /** Kills the running app without warning, and starts it again. */
  async restart(remainingKillPointCount = Infinity): Promise<void> {
    this.process.isKilled = true;
    const process = Object.assign(new AppProcess(), {
      remainingKillPointCount,
    });
    this.process = process;
    this.timers = new FakeClock(0);
    this.connectivity = new FakeConnectivity();
    this.connectivity.setConnected(this.isOnline);
    this.reservedIds = [];
    this.isSigningIn = false;
    this.runtime = createAppRuntime(
      {
        allowsCleartextServer: false,
        defaultServerUrl: SERVER_URL,
        connectivity: this.connectivity,
        deviceInfo: {
          appVersion: 'simulation',
          getDeviceId: async () => this.email,
        },
        fileStore: process.guardStore(this.fileStore),
        storage: process.guardStore(this.storage),
        network: {
          fetch: request =>
            this.isOnline && !process.isKilled
              ? this.network.enqueueRequest(this.email, request as Request)
              : Promise.reject(new TypeError('Network request failed')),
          // The live socket never opens, so the app has to rely on its own polling.
          createWebSocket: () => ({ close() {} }) as WebSocket,
        },
      },
      {
        environment: {
          getTime: () => Date.now() + this.clockSkewMs,
          setTimer: this.timers.setTimer,
          getRandom: this.random.getFraction,
          createId: () => this.reservedIds.shift() ?? this.random.createId(),
        },
      },
    );
    this.runtime.start();
    await flushEventLoop();
  }

  setOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
    this.connectivity.setConnected(isOnline);
  }

  /** Does what a user would: reopens a dead app, retries a failed start, and signs in. */
  async recover(): Promise<void> {
    if (this.process.isKilled) {
      await this.restart();
    }
    if (this.state.syncStatus.startup === 'storageFailed') {
      this.runtime.start();
    } else if (selectValidToken(this.state) === null && !this.isSigningIn) {
      const { runtime } = this;
      this.isSigningIn = true;
      runtime
        .signIn(this.email, PASSWORD)
        .catch(ignoreUserFacingError)
        .then(() => {
          this.isSigningIn &&= runtime !== this.runtime;
        });
    }
    await flushEventLoop();
  }

  /** Saves the action as a form does: its draft, then its photos, then its mutation. */
  async perform(action: PlannedAction): Promise<SaveReport> {
    const report = { isDraftSaved: false, isSaved: false };
    // The promise never settles if the app is killed on the way.
    this.submitForm(action, report).catch(ignoreUserFacingError);
    await flushEventLoop();
    this.reservedIds = [];
    if (report.isSaved && action.input.type === 'scheduledTask.start') {
      this.runVersionIds.set(
        action.input.payload.id,
        action.input.payload.templateVersionId ?? '',
      );
    } else if (action.input.type === 'scheduledTask.submit') {
      this.runVersionIds.delete(action.input.payload.id);
    }
    return report;
  }

  private async submitForm(
    { id, input, photos }: PlannedAction,
    report: SaveReport,
  ): Promise<void> {
    const workspace = this.runtime.getWorkspace();
    const content = {
      formKey: id,
      title: input.type,
      route: { name: 'Form' },
      recordId: id,
      values: {},
    };
    const draft = { id, content, replacesMutationId: null };
    await workspace.drafts.save(draft);
    report.isDraftSaved = true;
    for (const { id: photoId, ownerType, ownerId } of photos) {
      this.reservedIds.push(photoId);
      await workspace.photos.add({
        source: { uri: photoId, mimeType: 'image/png', byteCount: 100 },
        position: POSITION,
        ownerType,
        ownerId,
        draftId: id,
        uploadsImmediately: ownerType === 'task',
      });
    }
    await workspace.outbox.submit(input, draft);
    report.isSaved = true;
  }
}
