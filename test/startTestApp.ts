import { MemoryApi } from '../dev/memoryApi/memoryApi';
import type { RootState } from '../src/redux/rootReducer';
import type { PushGateway } from '../src/services/pushGateway';
import { createAppRuntime, type AppRuntime } from '../src/sync/runtime';
import type { EntityName, EntityRecord, User } from '../src/types/records';
import {
  NOW_ISO,
  ORGANISATION,
  REGION,
  SUPERVISOR,
  TECHNICIAN,
  TEST_PASSWORD,
} from './factories';
import { FakeClock } from './fakes/fakeClock';
import { createFakeServices, type FakeServices } from './fakes/fakeServices';

export type SeedRecords = { [E in EntityName]?: readonly EntityRecord<E>[] };

export interface TestAppOptions {
  /** Null starts signed out. */
  user?: User | null;
  records?: SeedRecords;
  pushGateway?: PushGateway;
}

export interface TestApp {
  /** Replaced by `restart`. */
  runtime: AppRuntime<FakeServices>;
  services: FakeServices;
  api: MemoryApi;
  clock: FakeClock;
  getState(): RootState;
  /** Sends, uploads and pulls now, and waits for the result. */
  sync(): Promise<void>;
  /** Waits for the sync work that is under way, without starting any. */
  waitUntilIdle(): Promise<void>;
  setOnline(isOnline: boolean): Promise<void>;
  /** Starts a new runtime on the same storage and files. */
  restart(): Promise<void>;
}

const runningApps: TestApp[] = [];

afterEach(async () => {
  await Promise.all(runningApps.splice(0).map(app => app.runtime.stop()));
});

function seedRecords(api: MemoryApi, records: SeedRecords): void {
  for (const entity of Object.keys(records) as EntityName[]) {
    records[entity]?.forEach(record => api.put(entity, record));
  }
}

/** Starts the real runtime on the in-memory API, signed in and fully downloaded. */
export async function startTestApp({
  user = SUPERVISOR,
  records = {},
  pushGateway,
}: TestAppOptions = {}): Promise<TestApp> {
  const clock = new FakeClock(Date.parse(NOW_ISO));
  const api = new MemoryApi(TEST_PASSWORD, clock.getTrueTime);
  const services = createFakeServices(api);
  const createRuntime = () =>
    createAppRuntime(services, { environment: clock, pushGateway });

  const app: TestApp = {
    runtime: createRuntime(),
    services,
    api,
    clock,
    getState: () => app.runtime.store.getState(),
    sync: () => app.runtime.syncNow(),
    waitUntilIdle: () => app.runtime.waitUntilIdle(),
    setOnline(isOnline) {
      api.setOnline(isOnline);
      services.fileStore.isOnline = isOnline;
      services.connectivity.setConnected(isOnline);
      return app.waitUntilIdle();
    },
    async restart() {
      await app.runtime.stop();
      services.storage.remainingWriteCount = Infinity;
      app.runtime = createRuntime();
      await app.runtime.start();
      await app.waitUntilIdle();
    },
  };
  runningApps.push(app);

  seedRecords(api, {
    organisation: [ORGANISATION],
    region: [REGION],
    user: [SUPERVISOR, TECHNICIAN, ...(user ? [user] : [])],
  });
  seedRecords(api, records);
  await app.runtime.start();
  if (user !== null) {
    await app.runtime.signIn(user.email, TEST_PASSWORD);
    await app.sync();
  }
  return app;
}
