import { exec } from 'node:child_process';
import { once } from 'node:events';
import type { Server } from 'node:http';
import { randomUUID } from 'node:crypto';
import { promisify } from 'node:util';
import { createErpReceiver } from '../dev/erpReceiver';
import { IntegrationClient } from '../dev/server/apiClient';
import { findFreePort } from '../dev/server/server';
import {
  createApiKey,
  createEmail,
  openMember,
  readSharedText,
  setUpErpExport,
  submitInvitation,
} from './support/account';
import { getField, getText, pressButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { openMenuEntry } from './support/home';

test.describe('team', () => {
  test('an invitation typed offline is kept until it can be sent', async ({
    organisation,
    openPhone,
  }) => {
    const phone = await openPhone(organisation.admin);
    await openMenuEntry(phone.page, 'Team');
    await expect(getText(phone, 'Administrator · All regions')).toBeVisible();
    await phone.setOffline(true);
    await pressButton(phone, 'Invite someone');
    await expect(
      getText(phone, 'Changes here need a connection'),
    ).toBeVisible();
    await submitInvitation(phone, 'Chidi Obi', createEmail());
    await expect(getText(phone, "Can't reach the server")).toBeVisible();

    await phone.setOffline(false);
    await pressButton(phone, 'Create invitation');

    await pressButton(phone, 'Share code');
    expect(await readSharedText(phone)).toMatch(
      /Invitation code: \w{4}-\w{4}-\w{4}\nServer address: http/,
    );
  });

  test("a supervisor's edit keeps a technician's other regions", async ({
    organisation,
    openPhone,
  }) => {
    const { admin, regionId } = organisation;
    const otherRegion = (await admin.api.request('POST', '/regions', {
      name: 'Abuja',
      timeZone: 'Africa/Lagos',
    })) as { id: string };
    await organisation.addTechnician('Musa Bello', [regionId, otherRegion.id]);
    const phone = await openPhone(await organisation.addSupervisor());
    await openMember(phone, 'Musa Bello');

    await pressButton(phone, 'Edit member');
    await getField(phone, 'Full name').fill('Musa A. Bello');
    await pressButton(phone, 'Save member');

    await expect(getText(phone, 'Member saved')).toBeVisible();
    expect(await admin.api.listRecords('user')).toContainEqual(
      expect.objectContaining({
        name: 'Musa A. Bello',
        regionIds: [otherRegion.id, regionId],
      }),
    );
  });

  test('an administrator promotes a technician', async ({
    organisation,
    openPhone,
  }) => {
    const technician = await organisation.addTechnician('Musa Bello');
    const phone = await openPhone(organisation.admin);
    await openMember(phone, 'Musa Bello');

    await pressButton(phone, 'Edit member');
    await phone.page.getByRole('radio', { name: 'Supervisor' }).click();
    await phone.page.getByRole('switch', { name: 'Administrator' }).click();
    await pressButton(phone, 'Save member');
    await pressButton(phone, 'Make supervisor');

    await expect(getText(phone, 'Member saved')).toBeVisible();
    expect(await organisation.admin.api.listRecords('user')).toContainEqual(
      expect.objectContaining({
        id: technician.id,
        role: 'supervisor',
        isAdmin: true,
      }),
    );
  });
});

test.describe('regions', () => {
  test('a region is added with a time zone found by city', async ({
    organisation,
    openPhone,
  }) => {
    const phone = await openPhone(organisation.admin);
    await openMenuEntry(phone.page, 'Regions');

    await pressButton(phone, 'Add region');
    await getField(phone, 'Region name').fill('Coast');
    await pressButton(phone, 'Time zone');
    await phone.page.getByRole('searchbox').fill('mombasa');
    await phone.page.getByRole('radio', { name: /Africa\/Nairobi/ }).click();
    await pressButton(phone, 'Save region');

    await expect(
      phone.page.getByRole('button', { name: /Coast.*Africa\/Nairobi/ }),
    ).toBeVisible();
  });

  test('a region is renamed', async ({ organisation, openPhone }) => {
    const phone = await openPhone(organisation.admin);
    await openMenuEntry(phone.page, 'Regions');

    await pressButton(phone, /^Main region/);
    await getField(phone, 'Region name').fill('Lagos Mainland');
    await pressButton(phone, 'Save region');

    await expect(getText(phone, 'Region saved')).toBeVisible();
    expect(await organisation.admin.api.listRecords('region')).toMatchObject([
      { name: 'Lagos Mainland', timeZone: 'Africa/Lagos' },
    ]);
  });

  test('an empty region is deleted', async ({ organisation, openPhone }) => {
    await organisation.admin.api.request('POST', '/regions', {
      name: 'Abuja',
      timeZone: 'Africa/Lagos',
    });
    const phone = await openPhone(organisation.admin);
    await openMenuEntry(phone.page, 'Regions');

    await pressButton(phone, /Abuja/);
    await pressButton(phone, 'Delete region');
    await pressButton(phone, 'Delete');

    await expect(getText(phone, 'Region deleted')).toBeVisible();
    await expect(getText(phone, 'Abuja')).toBeHidden();
  });

  test('a region with sites is not deleted', async ({
    organisation,
    openPhone,
  }) => {
    await organisation.addSite();
    const phone = await openPhone(organisation.admin);
    await openMenuEntry(phone.page, 'Regions');

    await pressButton(phone, /1 site/);
    await pressButton(phone, 'Delete region');
    await pressButton(phone, 'Delete');

    await expect(getText(phone, /^Move the sites of/)).toBeVisible();
  });
});

test("a new API key's example request raises an alarm as it is", async ({
  organisation,
  openPhone,
}) => {
  await organisation.addSite();
  const phone = await openPhone(organisation.admin);
  await openMenuEntry(phone.page, 'API keys');
  await createApiKey(phone, 'Monitoring');
  await pressButton(phone, 'Share example');

  await promisify(exec)(await readSharedText(phone));

  expect(await organisation.admin.api.listRecords('alarm')).toMatchObject([
    { code: 'TEST', severity: 'minor' },
  ]);
});

test('a revoked API key is refused', async ({
  organisation,
  openPhone,
  server,
}) => {
  const { code } = await organisation.addSite();
  const phone = await openPhone(organisation.admin);
  await openMenuEntry(phone.page, 'API keys');
  const integration = new IntegrationClient(
    server.url,
    await createApiKey(phone, 'Monitoring'),
  );
  await pressButton(phone, 'I have saved the key');

  await pressButton(phone, 'Revoke Monitoring');
  await pressButton(phone, 'Revoke key');

  await expect(getText(phone, /^Revoked$/)).toBeVisible();
  await expect(
    integration.postAlarms([
      { siteCode: code, code: 'TEST', severity: 'minor' },
    ]),
  ).rejects.toThrow('401');
});

test.describe('ERP export', () => {
  const receiverServers: Server[] = [];

  async function startReceiver(signingSecret: string, port: number) {
    const receiver = createErpReceiver(signingSecret);
    receiverServers.push(receiver.server);
    await once(receiver.server.listen(port, '127.0.0.1'), 'listening');
    return receiver;
  }

  test.afterEach(() => {
    receiverServers.splice(0).forEach(server => server.close());
  });

  test('"Run now" delivers records signed with the shown secret', async ({
    organisation,
    openPhone,
  }) => {
    const site = await organisation.addSite();
    const assetId = randomUUID();
    await organisation.admin.api.sendMutation('asset.create', {
      id: assetId,
      siteId: site.id,
      category: 'active',
      type: 'Rectifier',
      serial: 'SN-1',
      make: 'Eltek',
    });
    const port = await findFreePort();
    const phone = await openPhone(organisation.admin);
    await openMenuEntry(phone.page, 'ERP export');
    await setUpErpExport(phone, `http://127.0.0.1:${port}/`);
    await pressButton(phone, /^Signing secret/);
    await pressButton(phone, 'Share secret');
    const receiver = await startReceiver(await readSharedText(phone), port);
    await pressButton(phone, 'Close');

    await pressButton(phone, 'Run now');

    await expect(getText(phone, /^Sent$/)).toBeVisible();
    expect([...receiver.records.keys()]).toContain(`asset:${assetId}`);
  });

  test('the history gives the reason of a failure', async ({
    organisation,
    openPhone,
  }) => {
    const port = await findFreePort();
    await startReceiver('another secret', port);
    const phone = await openPhone(organisation.admin);
    await openMenuEntry(phone.page, 'ERP export');
    await setUpErpExport(phone, `http://127.0.0.1:${port}/`);

    await pressButton(phone, 'Run now');

    await expect(getText(phone, /^Failed$/)).toBeVisible();
    await expect(getText(phone, /\b401\b/)).toBeVisible();
  });

  test('an address that is not a URL is refused, and stays in the form', async ({
    organisation,
    openPhone,
  }) => {
    const phone = await openPhone(organisation.admin);
    await openMenuEntry(phone.page, 'ERP export');

    await setUpErpExport(phone, 'our erp');

    await expect(getText(phone, /^Enter a full address/)).toBeVisible();
    await expect(getField(phone, 'ERP address')).toHaveValue('our erp');
  });
});
