import { act, screen } from '@testing-library/react-native';
import { NOW_ISO } from '../../../test/factories';
import { renderApp } from '../../../test/renderApp';

const SETTINGS = {
  erpExportEnabled: true,
  url: 'https://erp.example.com/',
  signingSecret: 'first-secret',
  nextRunAt: NOW_ISO,
};

const findButton = (name: string | RegExp) =>
  screen.findByRole('button', { name });

beforeEach(() => jest.useFakeTimers());

function buildExport(overrides = {}) {
  return {
    id: 'export-1',
    trigger: 'manual',
    status: 'sent',
    at: NOW_ISO,
    recordCount: 12,
    partCount: 1,
    ...overrides,
  };
}

async function openErpExport(
  getHistoryPage = () => ({ exports: [], nextBefore: null }),
) {
  const rendered = await renderApp({
    route: { name: 'Tabs', params: { screen: 'More' } },
  });
  const { api } = rendered.app;
  api.addRoute('GET /erp/settings', () => ({ body: SETTINGS }));
  api.addRoute('GET /erp/exports', request => ({
    body: getHistoryPage(request),
  }));
  await rendered.user.press(await findButton('ERP export'));
  return rendered;
}

test('a running export is polled until it ends', async () => {
  const erpExport = buildExport({ status: 'pending', partCount: 0 });
  const { app } = await openErpExport(() => ({
    exports: [erpExport],
    nextBefore: null,
  }));
  await screen.findByText('Running');

  erpExport.status = 'sent';
  await act(() => app.clock.advance(3000));

  expect(await screen.findByText('Run by hand · 12 records')).toBeOnTheScreen();
});

test('"Show older exports" loads the next page', async () => {
  const { user } = await openErpExport(({ query }) =>
    query.get('before') === '21'
      ? { exports: [buildExport({ recordCount: 7 })], nextBefore: null }
      : { exports: [buildExport()], nextBefore: 21 },
  );

  await user.press(await findButton('Show older exports'));

  expect(await screen.findByText('Run by hand · 7 records')).toBeOnTheScreen();
});

test('"Replace secret" shows the new secret after a confirmation', async () => {
  const { app, user } = await openErpExport();
  app.api.addRoute('POST /erp/settings/signing-secret', () => ({
    body: { ...SETTINGS, signingSecret: 'second-secret' },
  }));
  await user.press(await findButton(/^Signing secret/));

  await user.press(await findButton('Replace secret'));
  await user.press(await findButton('Replace'));

  expect(await screen.findByText('second-secret')).toBeOnTheScreen();
});

test("a refused address is its field's error, which an edit clears", async () => {
  const message = 'The address must start with https://';
  const { app, user } = await openErpExport();
  app.api.addRoute('PUT /erp/settings', () => ({
    status: 422,
    body: { code: 'erp_url_invalid', message },
  }));
  await user.press(await findButton(/^Address/));
  await user.press(await findButton('Save settings'));
  await screen.findByText(message);

  await user.paste(screen.getByLabelText('ERP address'), 'https://erp.test/');

  expect(screen.queryByText(message)).toBeNull();
});
