// The fixture is what storage version 1 wrote, so it must never be edited. If these tests fail,
// add a migration to storage.ts, and a second fixture for the new version.
import fixture from '../../test/fixtures/storageVersion1.json';
import { startTestApp } from '../../test/startTestApp';
import { selectDrafts } from '../redux/drafts/selectors';
import { selectQueueItems } from '../redux/outbox/selectors';
import { selectRecords } from '../redux/replica/selectors';

const { user } = JSON.parse(fixture.values['persist:root'].session).current;

function listStoredRecords(entity) {
  return Object.entries(fixture.values)
    .filter(([key]) => key.includes(`/record/${entity}/`))
    .map(([, record]) => record);
}

async function openFixtureOffline() {
  const app = await startTestApp({
    user,
    records: {
      site: listStoredRecords('site'),
      ticket: listStoredRecords('ticket'),
    },
  });
  await app.setOnline(false);
  await app.runtime.stop();
  const { storage, fileStore } = app.services;
  storage.values.clear();
  Object.entries(fixture.values).forEach(([key, value]) =>
    storage.values.set(key, JSON.stringify(value)),
  );
  Object.entries(fixture.files).forEach(([path, content]) =>
    fileStore.files.set(path, content),
  );
  await app.restart();
  return app;
}

test('version 1 opens signed in, with its replica', async () => {
  const state = (await openFixtureOffline()).getState();

  expect(state.session.current.user.name).toBe('Bola Ade');
  expect(state.syncStatus.hasDownloaded).toBe(true);
  expect(selectRecords(state, 'site')).toMatchObject([{ code: 'TWR-0142' }]);
  expect(selectRecords(state, 'ticket')).toMatchObject([
    { title: 'Generator will not start' },
  ]);
});

test('version 1 opens with its failed and its waiting action', async () => {
  const state = (await openFixtureOffline()).getState();

  expect(selectQueueItems(state)).toMatchObject([
    { state: 'failed', reason: 'This site has been deleted' },
    { state: 'waiting', unsentPhotoCount: 1 },
  ]);
  expect(selectRecords(state, 'ticketUpdate')).toMatchObject([
    { text: 'On site' },
  ]);
});

test("version 1 opens with its draft and the draft's photo", async () => {
  const app = await openFixtureOffline();

  const [{ content }] = selectDrafts(app.getState());
  const [photoId] = content.values.photoIds;
  expect(content.values.text).toBe('Belt is torn');
  expect(app.getState().outbox.photos.get(photoId).status).toBe('pending');
  expect(await app.runtime.getWorkspace().files.getUri(photoId)).toContain(
    photoId,
  );
});

test("version 1's waiting action is sent with its photo", async () => {
  const app = await openFixtureOffline();

  await app.setOnline(true);

  expect(app.api.mutations).toMatchObject([{ payload: { text: 'On site' } }]);
  expect(app.api.listRecords('photo')).toMatchObject([
    { id: '797ac616-ce64-4d0c-b6d7-8046bd8850cb' },
  ]);
});
