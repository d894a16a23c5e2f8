import { act, screen } from '@testing-library/react-native';
import { buildSite, buildTicket } from '../../../test/factories';
import { renderApp } from '../../../test/renderApp';
import type { MutationInput } from '../../types/mutations';
import { splitIntoChunks } from '../../utils/arrays';

const site = buildSite();
const ticket = buildTicket({ siteId: site.id });
const records = { site: [site], ticket: [ticket] };
const COMMENT: MutationInput = {
  type: 'ticket.comment',
  payload: { id: ticket.id, text: 'Starter battery at 9.8 V' },
  location: { lat: site.lat, lng: site.lng },
};

beforeEach(() => jest.useFakeTimers());

function findButton(name: string | RegExp) {
  return screen.findByRole('button', { name });
}

async function renderRefusedComment() {
  const { app, user } = await renderApp({
    records,
    route: { name: 'SyncQueue' },
  });
  app.api.refuseMutations('ticket.comment', {
    statusCode: 422,
    message: 'This ticket is closed',
  });
  await act(async () => {
    await app.runtime.getWorkspace().outbox.submit(COMMENT);
    await app.sync();
  });
  return { app, user };
}

test('shows the reason and the text of a refused change', async () => {
  const { user } = await renderRefusedComment();

  await user.press(await findButton(/Update ticket/));

  expect(await screen.findByText('Starter battery at 9.8 V')).toBeOnTheScreen();
  expect(screen.getByText('This ticket is closed')).toBeOnTheScreen();
});

test('queues a refused change again on Retry', async () => {
  const { app, user } = await renderRefusedComment();
  await act(() => app.setOnline(false));

  await user.press(await findButton('Retry'));

  expect(
    await screen.findByRole('heading', { name: 'Waiting to sync' }),
  ).toBeOnTheScreen();
});

test('keeps a refused change if Discard is not confirmed', async () => {
  const { user } = await renderRefusedComment();
  await user.press(await findButton('Discard'));

  await user.press(await findButton('Keep'));

  expect(await screen.findByText('This ticket is closed')).toBeOnTheScreen();
});

test('mounts only a window of 2,000 waiting changes', async () => {
  const { app } = await renderApp({ records, route: { name: 'SyncQueue' } });
  await act(() => app.setOnline(false));

  await act(async () => {
    for (const chunk of splitIntoChunks(Array(2000).fill(COMMENT), 500)) {
      await app.runtime.getWorkspace().outbox.submit(chunk);
    }
  });

  expect(await screen.findByText('2,000 changes')).toBeOnTheScreen();
  expect(screen.getAllByText(/^Update ticket/).length).toBeLessThan(50);
});

test('discards a draft after confirmation', async () => {
  const { app, user } = await renderApp({ route: { name: 'Drafts' } });
  const content = {
    formKey: 'site-create',
    title: 'New site',
    route: { name: 'SiteEditor', params: {} },
    recordId: 'site',
    values: { code: 'TWR-0150' },
  };
  await act(() =>
    app.runtime
      .getWorkspace()
      .drafts.save({ id: 'draft', content, replacesMutationId: null }),
  );
  await user.press(await findButton('Discard New site'));

  await user.press(await findButton('Discard'));

  expect(await screen.findByText('No drafts')).toBeOnTheScreen();
});
