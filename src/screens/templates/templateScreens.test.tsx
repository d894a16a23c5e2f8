import { act, fireEvent, screen } from '@testing-library/react-native';
import { TECHNICIAN } from '../../../test/factories';
import { selectPickerOption } from '../../../test/kit';
import { renderApp } from '../../../test/renderApp';
import { buildChecklistItem, buildTemplate } from '../../../test/taskFactories';

const oilItem = buildChecklistItem({ label: 'Oil level' });
const voltageItem = buildChecklistItem({
  label: 'Voltage',
  kind: 'number',
  min: 40,
  max: 60,
  unit: 'V',
});
const template = buildTemplate({ items: [oilItem, voltageItem] });
const records = { checklistTemplate: [template] };

async function openEditor() {
  const { app, user } = await renderApp({
    records,
    route: { name: 'TemplateEditor', params: { templateId: template.id } },
  });
  const press = async (name: string | RegExp) =>
    user.press(await screen.findByRole('button', { name }));
  async function saveTemplate() {
    await press('Save checklist');
    await act(() => app.sync());
    return app.api.getRecord('checklistTemplate', template.id);
  }
  return { press, saveTemplate };
}

beforeEach(() => {
  jest.useFakeTimers();
});

test('an added number item keeps its range and unit', async () => {
  const { press, saveTemplate } = await openEditor();

  await press('Number');
  fireEvent.changeText(
    screen.getByLabelText('What to check'),
    'Starter battery',
  );
  fireEvent.changeText(screen.getByLabelText('Minimum'), '12,4');
  fireEvent.changeText(screen.getByLabelText('Unit'), 'V');

  expect((await saveTemplate())?.items[2]).toMatchObject({
    label: 'Starter battery',
    kind: 'number',
    min: 12.4,
    max: null,
    unit: 'V',
  });
});

test('a maximum below the minimum is refused beside its field, also in a collapsed item', async () => {
  const { press, saveTemplate } = await openEditor();
  await press(/^2\. Voltage/);
  fireEvent.changeText(screen.getByLabelText('Maximum'), '30');
  await press('Done');

  const savedTemplate = await saveTemplate();

  expect(screen.getByText('Must not be below the minimum')).toBeOnTheScreen();
  expect(savedTemplate?.version).toBe(1);
});

test('a number that becomes text loses its range', async () => {
  const { press, saveTemplate } = await openEditor();
  await press(/^2\. Voltage/);

  await selectPickerOption('Answer', 'Text');

  expect((await saveTemplate())?.items[1]).toMatchObject({
    kind: 'text',
    min: null,
    max: null,
    unit: '',
  });
});

test('a removed item is not saved', async () => {
  const { press, saveTemplate } = await openEditor();
  await press(/^1\. Oil level/);

  await press('Remove item');
  await press('Remove');

  expect((await saveTemplate())?.items).toEqual([voltageItem]);
});

test('leaving after a reorder asks what to do with the change', async () => {
  const { press } = await openEditor();
  await press('Move up: Voltage');

  await press('Close');

  expect(await screen.findByText('Keep as draft')).toBeOnTheScreen();
});

test('a rename makes no new version', async () => {
  const { saveTemplate } = await openEditor();

  fireEvent.changeText(await screen.findByLabelText('Name'), 'Monthly service');

  expect(await saveTemplate()).toMatchObject({
    name: 'Monthly service',
    version: 1,
  });
});

test('an archived checklist can no longer be scheduled', async () => {
  const { user } = await renderApp({
    records,
    route: { name: 'TemplateList' },
  });
  await user.press(
    await screen.findByRole('button', { name: 'Archive Generator service' }),
  );

  await user.press(await screen.findByRole('button', { name: 'Archive' }));
  await user.press(await screen.findByRole('tab', { name: 'Archived 1' }));

  expect(
    await screen.findByRole('button', { name: 'Copy Generator service' }),
  ).toBeOnTheScreen();
  expect(
    screen.queryByRole('button', { name: 'Schedule Generator service' }),
  ).toBeNull();
});

test('a technician has no access to checklists', async () => {
  await renderApp({
    user: TECHNICIAN,
    records,
    route: { name: 'TemplateList' },
  });

  expect(await screen.findByText('Only for supervisors')).toBeOnTheScreen();
});
