import { randomUUID } from 'node:crypto';
import { pressButton } from './support/controls';
import { expect, test } from './support/fixtures';
import {
  arrangeTask,
  buildYesNoItems,
  getChoice,
  openTask,
  openTasksTab,
  VOLTAGE_ITEM,
} from './support/tasks';

test('acceptance check 7: a checklist cannot be started without location', async ({
  organisation,
  openPhone,
}) => {
  const { technician } = await arrangeTask(organisation, {
    items: [VOLTAGE_ITEM],
  });
  const phone = await openPhone(technician);
  const { page } = phone;
  await phone.setDevice({ locationStatus: 'denied' });
  await openTask(page, 'Generator service');

  await pressButton(phone, 'Start');

  await expect(
    page.getByText('Location is required to record site work'),
  ).toBeVisible();
  await expect(
    page.getByRole('button', { name: 'Open settings' }),
  ).toBeVisible();
  expect(await technician.api.listRecords('scheduledTask')).toMatchObject([
    { status: 'scheduled' },
  ]);
});

test('acceptance check 8: 75 in a range of 40–60 is refused until it has a comment', async ({
  organisation,
  openPhone,
}) => {
  const { technician } = await arrangeTask(organisation, {
    items: [VOLTAGE_ITEM],
  });
  const phone = await openPhone(technician);
  const { page } = phone;
  await openTask(page, 'Generator service');
  await pressButton(phone, 'Start');
  await page
    .getByRole('textbox', { name: '1. Battery bank voltage' })
    .fill('75');

  await pressButton(phone, 'Submit');

  await expect(
    page.getByText(
      '"Battery bank voltage" is out of range. Add a comment to continue.',
    ),
  ).toBeVisible();
  await page.getByLabel('Comment on item 1').fill('Charger stuck in boost');
  await pressButton(phone, 'Submit');
  await expect
    .poll(() => technician.api.listRecords('taskSubmission'))
    .toMatchObject([
      {
        answers: { voltage: { value: 75, comment: 'Charger stuck in boost' } },
      },
    ]);
});

test('acceptance check 9: submitting a task that repeats every 30 days schedules the next', async ({
  organisation,
  openPhone,
}) => {
  const { admin } = organisation;
  const technician = await organisation.addTechnician();
  await organisation.addSite({ technicianId: technician.id });
  await admin.api.sendMutation('checklistTemplate.create', {
    id: randomUUID(),
    name: 'Generator service',
    items: buildYesNoItems(1),
  });
  const supervisorPhone = await openPhone(admin);
  const supervisorPage = supervisorPhone.page;
  await openTasksTab(supervisorPage);
  await pressButton(supervisorPhone, 'Schedule');
  await pressButton(supervisorPhone, 'Checklist');
  await supervisorPage
    .getByRole('radio', { name: 'Generator service' })
    .click();
  await pressButton(supervisorPhone, 'Sites');
  await supervisorPage.getByRole('checkbox', { name: 'TWR-0142' }).click();
  await pressButton(supervisorPhone, 'Done');
  await pressButton(supervisorPhone, 'Due date');
  await supervisorPhone.chooseDate('2040-03-01');
  await supervisorPage.getByLabel('Repeat every').fill('30');
  await pressButton(supervisorPhone, 'Schedule task');
  const phone = await openPhone(technician);
  const { page } = phone;
  await openTask(page, 'Generator service');
  await pressButton(phone, 'Start');
  await getChoice(page, 'Check 1', 'Yes').click();

  await pressButton(phone, 'Submit');

  await expect(
    supervisorPage.getByRole('button', { name: 'Next task: 31 Mar 2040' }),
  ).toBeVisible();
  const tasks = await admin.api.listRecords('scheduledTask');
  expect(tasks.map(task => `${task.dueOn} ${task.status}`).sort()).toEqual([
    '2040-03-01 done',
    '2040-03-31 scheduled',
  ]);
});

test('a run that is ended after 12 of 20 answers reopens with all 12', async ({
  organisation,
  openPhone,
}) => {
  const { technician } = await arrangeTask(organisation, {
    items: buildYesNoItems(20),
  });
  const phone = await openPhone(technician);
  const { page } = phone;
  await openTask(page, 'Generator service');
  await pressButton(phone, 'Start');
  for (let index = 0; index < 12; index++) {
    await page.getByRole('radio', { name: 'Yes' }).nth(index).click();
  }
  await expect(page.getByText('12 of 20 answered')).toBeVisible();

  await phone.restart();
  await openTask(page, 'Generator service');
  await pressButton(phone, 'Continue');

  await expect(page.getByText('12 of 20 answered')).toBeVisible();
  await expect(
    page.getByRole('radio', { name: 'Yes', checked: true }),
  ).toHaveCount(12);
});

test('Submit scrolls to the first unmet item of 200', async ({
  organisation,
  openPhone,
}) => {
  const items = buildYesNoItems(200).map((item, index) => ({
    ...item,
    required: index >= 149,
  }));
  const { technician } = await arrangeTask(organisation, { items });
  const phone = await openPhone(technician);
  const { page } = phone;
  await openTask(page, 'Generator service');
  await pressButton(phone, 'Start');
  await expect(page.getByRole('radiogroup')).toHaveCount(200);

  await pressButton(phone, 'Submit');

  await expect(page.getByText('Answer "Check 150"')).toBeInViewport();
});

test('a template edited during an offline run does not fail the submission', async ({
  organisation,
  openPhone,
}) => {
  const { api } = organisation.admin;
  const { technician, templateId } = await arrangeTask(organisation, {
    items: [
      VOLTAGE_ITEM,
      { id: 'panel', label: 'Control panel', kind: 'photo', required: true },
    ],
  });
  const phone = await openPhone(technician);
  const { page } = phone;
  await openTask(page, 'Generator service');
  await phone.setOffline(true);
  await pressButton(phone, 'Start');
  await page
    .getByRole('textbox', { name: '1. Battery bank voltage' })
    .fill('53,4');
  await pressButton(phone, 'Take photo');
  await expect(page.getByText('2 of 2 answered')).toBeVisible();
  await api.sendMutation('checklistTemplate.update', {
    id: templateId,
    items: buildYesNoItems(3),
  });
  await pressButton(phone, 'Submit');
  await expect(page.getByText('53.4 V')).toBeVisible();

  await phone.setOffline(false);

  await expect
    .poll(() => api.listRecords('scheduledTask'))
    .toMatchObject([
      {
        status: 'done',
        templateVersionId: templateId,
        answers: { voltage: 53.4 },
      },
    ]);
  await expect.poll(() => api.listRecords('photo')).toHaveLength(1);
});

test('an unregistered asset that was half entered survives a restart', async ({
  organisation,
  openPhone,
}) => {
  const { technician } = await arrangeTask(organisation, {
    name: 'Site audit',
    type: 'audit',
    items: buildYesNoItems(1),
  });
  const phone = await openPhone(technician);
  const { page } = phone;
  await openTask(page, 'Site audit');
  await pressButton(phone, 'Start');
  await pressButton(phone, 'Add an unregistered asset');
  await page.getByRole('textbox', { name: 'Serial' }).fill('AN-4');
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
  await expect(page.getByText('Saved on this phone')).toBeVisible();

  await phone.restart();

  await openTask(page, 'Site audit');
  await pressButton(phone, 'Continue');
  await pressButton(phone, 'Finish adding the asset');
  await expect(page.getByRole('textbox', { name: 'Serial' })).toHaveValue(
    'AN-4',
  );
});

test('an audit stamps its assets and shows its result to the supervisor', async ({
  organisation,
  openPhone,
}) => {
  const { api } = organisation.admin;
  const { technician, site } = await arrangeTask(organisation, {
    name: 'Site audit',
    type: 'audit',
    items: buildYesNoItems(1),
  });
  const otherSite = await organisation.addSite({ code: 'TWR-0900' });
  for (const [siteId, type, serial] of [
    [site.id, 'Rectifier', 'RX-1'],
    [site.id, 'Generator', 'DG-2'],
    [site.id, 'Battery bank', 'BB-3'],
    [otherSite.id, 'Antenna', 'AN-4'],
  ] as const) {
    await api.sendMutation('asset.create', {
      id: randomUUID(),
      siteId,
      category: 'active',
      type,
      serial,
    });
  }
  const phone = await openPhone(technician);
  const { page } = phone;
  await openTask(page, 'Site audit');
  await pressButton(phone, 'Start');
  await page.getByRole('textbox', { name: 'Tank level' }).fill('60');
  await page
    .getByRole('textbox', { name: 'Generator hour meter' })
    .fill('5112');
  await getChoice(page, 'Rectifier', 'Verified').click();
  await getChoice(page, 'Generator', 'Faulty').click();
  await getChoice(page, 'Battery bank', 'Missing').click();
  await pressButton(phone, 'Add an unregistered asset');
  await page.getByRole('textbox', { name: 'Type' }).fill('Antenna');
  await page.getByRole('textbox', { name: 'Serial' }).fill('AN-4');
  await expect(
    page.getByText('This serial is also registered at TWR-0900'),
  ).toBeVisible();
  await pressButton(phone, 'Add asset');
  await getChoice(page, 'Check 1', 'Yes').click();

  await pressButton(phone, 'Submit');

  const { page: supervisorPage } = await openPhone(organisation.admin);
  await openTask(supervisorPage, 'Site audit', 'Done');
  await expect(supervisorPage.getByText('2 of 4 verified')).toBeVisible();
  await expect(supervisorPage.getByText('5,112 h')).toBeVisible();
  await expect(
    supervisorPage.getByText('This serial is also registered at TWR-0900'),
  ).toBeVisible();
  await expect(
    supervisorPage.getByText('Ticket #1 was raised for what is missing'),
  ).toBeVisible();
  const assets = await api.listRecords('asset');
  const stampedAssets = assets.filter(asset => asset.lastAuditedAt !== null);
  expect(
    stampedAssets.map(asset => `${asset.type} ${asset.status}`).sort(),
  ).toEqual(['Antenna in_service', 'Generator faulty', 'Rectifier in_service']);
});
