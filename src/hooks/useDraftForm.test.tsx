import { act } from '@testing-library/react-native';
import { z } from 'zod';
import { DEVICE_POSITION } from '../../test/fakes/fakeLocation';
import { renderHookInApp } from '../../test/renderHookInApp';
import { startSyncScenario } from '../../test/syncScenario';
import { selectDrafts } from '../redux/drafts/selectors';
import {
  createPhotoIdsField,
  createRequiredTextField,
} from '../rules/formFields';
import { useDraftForm } from './useDraftForm';
import { useFieldLocation } from './useFieldLocation';
import { usePhotoCapture } from './usePhotoCapture';

const schema = z.object({
  text: createRequiredTextField('Describe the work'),
  photoIds: createPhotoIdsField(),
});

async function openForm(app) {
  const onSaved = jest.fn();
  const { result, unmount } = renderHookInApp(app, () => {
    const form = useDraftForm({
      formKey: 'ticket-comment',
      title: 'Update',
      route: { name: 'TicketComment', params: { ticketId: app.ticket.id } },
      schema,
      defaultValues: { text: '', photoIds: [] },
    });
    const location = useFieldLocation();
    const capture = usePhotoCapture({
      form,
      location,
      ownerType: 'ticket',
      ownerId: app.ticket.id,
    });
    const save = () =>
      form.submit(
        async values => ({
          type: 'ticket.comment',
          payload: { id: app.ticket.id, ...values },
          location: await form.requirePosition(location),
        }),
        onSaved,
      );
    return { form, capture, save };
  });
  const run = action =>
    act(async () => {
      await action(result.current);
      await app.clock.advance(0);
    });
  await run(() => {});
  return {
    result,
    onSaved,
    unmount,
    run,
    type: text => run(({ form }) => form.setValue('text', text)),
    save: () => run(({ save }) => save()),
    takePhoto: () =>
      run(async ({ form, capture }) => {
        const photoId = await capture.takePhoto();
        if (photoId !== null) {
          form.setValue('photoIds', [photoId]);
        }
      }),
  };
}

test('typed input and photos are restored after a restart', async () => {
  const app = await startSyncScenario();
  const first = await openForm(app);
  await first.type('Replaced the belt');
  await first.takePhoto();
  first.unmount();
  await app.restart();

  const second = await openForm(app);
  expect(second.result.current.form.isRestored).toBe(true);
  await second.save();

  expect(app.api.mutations[0].payload.text).toBe('Replaced the belt');
  expect(app.api.listRecords('photo')).toHaveLength(1);
});

test('a form submits once and leaves no draft', async () => {
  const app = await startSyncScenario();
  const view = await openForm(app);
  await view.type('Done');

  await view.run(({ save }) => Promise.all([save(), save()]));
  await view.save();

  expect(app.api.mutations).toHaveLength(1);
  expect(view.onSaved).toHaveBeenCalledTimes(1);
  expect(app.listStoredKeys('drafts')).toEqual([]);
});

test('invalid input is not submitted', async () => {
  const app = await startSyncScenario();
  const view = await openForm(app);

  await view.save();

  expect(view.result.current.form.getFieldState('text').error.message).toBe(
    'Describe the work',
  );
  expect(app.api.mutations).toEqual([]);
});

test('a failing store shows an error, keeps the input and never reports saved', async () => {
  const app = await startSyncScenario();
  const view = await openForm(app);
  await view.type('Done');
  app.services.storage.isFull = true;

  await view.save();

  expect(view.result.current.form.error).toContain("Couldn't save");
  expect(view.result.current.form.getValues('text')).toBe('Done');
  expect(view.onSaved).not.toHaveBeenCalled();
});

test('clearing the input removes the draft', async () => {
  const app = await startSyncScenario();
  const view = await openForm(app);
  await view.type('Done');

  await view.type('');

  expect(selectDrafts(app.getState())).toEqual([]);
});

test('discarding deletes the draft and its photos', async () => {
  const app = await startSyncScenario();
  const view = await openForm(app);
  await view.takePhoto();

  await view.run(({ form }) => form.discard());

  expect(app.listStoredKeys('drafts')).toEqual([]);
  expect(app.services.fileStore.files.size).toBe(0);
});

test('a form that is left while it waits for a fix keeps its draft', async () => {
  const app = await startSyncScenario();
  let resolveFix;
  app.services.location.result = new Promise(resolve => (resolveFix = resolve));
  const view = await openForm(app);
  await view.type('Done');
  await view.run(({ save }) => {
    save();
  });

  view.unmount();
  resolveFix({ status: 'located', position: DEVICE_POSITION });
  await app.clock.advance(0);

  expect(app.api.mutations).toEqual([]);
  expect(selectDrafts(app.getState())).toHaveLength(1);
});

test('editing a failed item reopens its content and keeps its position', async () => {
  const app = await startSyncScenario();
  app.api.refuseMutations('ticket.comment', { statusCode: 422, message: 'No' });
  const first = await openForm(app);
  await first.type('Typo');
  await first.save();
  first.unmount();
  app.api.refuseMutations('ticket.comment', null);
  app.services.location.result = { status: 'timeout' };

  await app.getWorkspace().drafts.editFailedEntry(app.getQueueItems()[0].id);
  const second = await openForm(app);
  expect(second.result.current.form.getValues('text')).toBe('Typo');
  await second.type('Corrected');
  await second.save();

  expect(app.api.mutations).toMatchObject([
    { payload: { text: 'Corrected' }, location: DEVICE_POSITION },
  ]);
  expect(app.getQueueItems()).toEqual([]);
});

test('denied location permission blocks the submit', async () => {
  const app = await startSyncScenario();
  app.services.location.result = { status: 'denied' };
  const view = await openForm(app);
  await view.type('Done');

  await view.save();

  expect(view.result.current.form.error).toBe(
    'Location is required to record site work',
  );
  expect(app.api.mutations).toEqual([]);
});

test('a fix older than 2 minutes is renewed for the submit', async () => {
  const app = await startSyncScenario();
  const view = await openForm(app);
  await view.type('Done');
  const position = { lat: 7, lng: 4 };
  app.services.location.result = { status: 'located', position };
  await view.run(() => app.clock.advance(121_000));

  await view.save();

  expect(app.api.mutations[0].location).toEqual({ lat: 7, lng: 4 });
});

test('the draft is stored before the camera opens', async () => {
  const app = await startSyncScenario();
  const view = await openForm(app);
  app.services.camera.takePhoto = () => new Promise(() => {});

  await view.run(({ capture }) => {
    capture.takePhoto();
  });

  expect(app.listStoredKeys('drafts')).toHaveLength(1);
});

test('a denied camera falls back to the gallery', async () => {
  const app = await startSyncScenario();
  app.services.camera.cameraStatus = 'denied';
  const view = await openForm(app);

  await view.takePhoto();

  expect(view.result.current.form.getValues('photoIds')).toHaveLength(1);
});

test('no photo can be added with camera and gallery denied', async () => {
  const app = await startSyncScenario();
  app.services.camera.cameraStatus = 'denied';
  app.services.camera.galleryStatus = 'denied';
  const view = await openForm(app);

  await view.takePhoto();

  expect(view.result.current.capture.problem).toBe('permissionDenied');
});
