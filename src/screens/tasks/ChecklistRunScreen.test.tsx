import { act, screen } from '@testing-library/react-native';
import { buildTicket, NOW_ISO, TECHNICIAN } from '../../../test/factories';
import { renderApp } from '../../../test/renderApp';
import {
  buildChecklistItem,
  buildTaskScenario,
} from '../../../test/taskFactories';
import type { ChecklistItem } from '../../types/tasks';

const PHOTO_ITEM = buildChecklistItem({
  label: 'Control panel',
  kind: 'photo',
});

beforeEach(() => {
  jest.useFakeTimers();
});

async function startRun(items: ChecklistItem[]) {
  const { task, records } = buildTaskScenario(items);
  const { app, user } = await renderApp({
    user: TECHNICIAN,
    records,
    route: { name: 'TaskDetail', params: { taskId: task.id } },
  });
  await user.press(await screen.findByRole('button', { name: 'Start' }));
  await screen.findByRole('button', { name: 'Submit' });
  return { app, user, task };
}

test('Submit names an unanswered required item', async () => {
  const { user } = await startRun([
    buildChecklistItem({ label: 'Belts are tight' }),
  ]);

  await user.press(screen.getByRole('button', { name: 'Submit' }));

  expect(await screen.findByText('Answer "Belts are tight"')).toBeOnTheScreen();
});

test('a "No" offers a prefilled ticket', async () => {
  const { user } = await startRun([
    buildChecklistItem({ label: 'Belts are tight' }),
  ]);
  await user.press(screen.getByRole('radio', { name: 'No' }));

  await user.press(screen.getByRole('button', { name: /Raise ticket/ }));

  expect(
    await screen.findByDisplayValue('Failed check: Belts are tight'),
  ).toBeOnTheScreen();
});

test('a "No" that already has an open ticket links to it', async () => {
  const { app, user, task } = await startRun([
    buildChecklistItem({ label: 'Belts are tight' }),
  ]);
  const title = 'Failed check: Belts are tight';
  app.api.put('ticket', buildTicket({ siteId: task.siteId, title }));
  await act(() => app.sync());
  await user.press(screen.getByRole('radio', { name: 'No' }));

  await user.press(screen.getByRole('button', { name: /View open ticket/ }));

  expect(await screen.findByText(title)).toBeOnTheScreen();
});

test('a gallery photo uploads during the run when the camera is denied', async () => {
  const { app, user, task } = await startRun([PHOTO_ITEM]);
  app.services.camera.cameraStatus = 'denied';

  await user.press(screen.getByRole('button', { name: 'Take photo' }));
  await screen.findByText('1 of 1 answered');
  await act(() => app.sync());

  expect(app.api.listRecords('photo')).toMatchObject([{ ownerId: task.id }]);
});

test('a photo item offers the settings when camera and gallery are denied', async () => {
  const { app, user } = await startRun([PHOTO_ITEM]);
  app.services.camera.cameraStatus = 'denied';
  app.services.camera.galleryStatus = 'denied';

  await user.press(screen.getByRole('button', { name: 'Take photo' }));

  expect(
    await screen.findByRole('button', { name: 'Open settings' }),
  ).toBeOnTheScreen();
  expect(screen.getByText('0 of 1 answered')).toBeOnTheScreen();
});

test('a task cancelled during the run says that it can still be submitted', async () => {
  const { app, user, task } = await startRun([buildChecklistItem()]);
  await user.press(screen.getByRole('radio', { name: 'Yes' }));
  await act(() => app.sync());

  app.api.put('scheduledTask', {
    ...task,
    status: 'cancelled',
    endedAt: NOW_ISO,
  });
  await act(() => app.sync());

  expect(
    screen.getByText(
      'This task was cancelled. You can still submit your work.',
    ),
  ).toBeOnTheScreen();
});
