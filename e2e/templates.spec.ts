import { getExactText, pressButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { openMenuEntry } from './support/home';

const COOLANT_LABEL = 'Is the coolant at the full mark?';

test('a starter is reordered, saved and scheduled offline', async ({
  organisation,
  openPhone,
}) => {
  const { api } = organisation.admin;
  const technician = await organisation.addTechnician();
  await organisation.addSite({ technicianId: technician.id });
  const phone = await openPhone(organisation.admin);
  const { page } = phone;
  await openMenuEntry(page, 'Checklists');
  await page.getByRole('button', { name: 'Generator service' }).click();
  await phone.setOffline(true);

  await pressButton(phone, `Move up: ${COOLANT_LABEL}`);
  await pressButton(phone, 'Save checklist');
  await pressButton(phone, 'Schedule Generator service');
  await pressButton(phone, 'Sites');
  await page.getByRole('checkbox', { name: 'TWR-0142' }).click();
  await pressButton(phone, 'Done');
  await pressButton(phone, 'Schedule task');
  await expect(
    page.getByRole('heading', { name: 'Checklist', exact: true }),
  ).toBeVisible();
  await expect(getExactText(phone, `1. ${COOLANT_LABEL}`)).toBeVisible();
  await phone.setOffline(false);

  await expect
    .poll(() => api.listRecords('scheduledTask'))
    .toMatchObject([{ assigneeId: technician.id }]);
  const [template] = await api.listRecords('checklistTemplate');
  expect(template?.items.slice(0, 3).map(({ id }) => id)).toEqual([
    'coolant',
    'leaks',
    'oil-level',
  ]);
});
