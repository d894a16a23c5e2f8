import { selectQueueItems } from '../src/redux/outbox/selectors';
import { selectRecord } from '../src/redux/replica/selectors';
import { selectSyncStatus } from '../src/redux/syncStatus/selectors';
import type { MutationInput } from '../src/types/mutations';
import type { EntityName } from '../src/types/records';
import { createId } from '../src/utils/ids';
import { buildSite, buildTicket, TECHNICIAN } from './factories';
import { CAPTURED_PHOTO } from './fakes/fakeCamera';
import { DEVICE_POSITION } from './fakes/fakeLocation';
import { startTestApp, type TestAppOptions } from './startTestApp';

/** An app with one site and one assigned ticket, and shorthands for the tests of src/sync. */
export async function startSyncScenario(options: TestAppOptions = {}) {
  const site = buildSite({ code: 'TWR-0142' });
  const ticket = buildTicket({ siteId: site.id, assigneeId: TECHNICIAN.id });
  const app = await startTestApp({
    ...options,
    records: { site: [site], ticket: [ticket], ...options.records },
  });

  async function submit(inputs: MutationInput | MutationInput[]) {
    const [id = ''] = await app.runtime.getWorkspace().outbox.submit(inputs);
    await app.waitUntilIdle();
    return id;
  }

  return Object.assign(app, {
    site,
    ticket,
    submit,
    getWorkspace: () => app.runtime.getWorkspace(),
    getStatus: () => selectSyncStatus(app.getState()),
    getQueueItems: () => selectQueueItems(app.getState()),
    getRecord: <E extends EntityName>(entity: E, id: string) =>
      selectRecord(app.getState(), entity, id),
    listAppliedTypes: () => app.api.mutations.map(mutation => mutation.type),
    listStoredKeys: (collection: string) =>
      [...app.services.storage.values.keys()].filter(key =>
        key.includes(`/${collection}/`),
      ),

    comment: (photoIds: string[] = [], ticketId = ticket.id) =>
      submit({
        type: 'ticket.comment',
        payload: { id: ticketId, text: 'On site', photoIds },
        location: DEVICE_POSITION,
      }),

    async createTicket(siteId = site.id) {
      const id = createId();
      await submit({
        type: 'ticket.create',
        payload: { id, siteId, title: 'Gate broken', severity: 'minor' },
      });
      return id;
    },

    addPhoto: (ownerId = ticket.id, uploadsImmediately = false) =>
      app.runtime.getWorkspace().photos.add({
        source: CAPTURED_PHOTO,
        position: DEVICE_POSITION,
        ownerType: 'ticket',
        ownerId,
        uploadsImmediately,
      }),
  });
}
