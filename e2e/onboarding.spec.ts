import { IntegrationClient } from '../dev/server/apiClient';
import {
  acceptInvitation,
  createApiKey,
  readIssuedCode,
  submitInvitation,
} from './support/account';
import { getField, getText, pressButton } from './support/controls';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/phone';

function expectCriticalAlarmCount({ page }: Phone, count: number) {
  const name = `Critical alarms: ${count}`;
  return expect(page.getByRole('button', { name })).toBeVisible();
}

async function addSite(phone: Phone, code: string) {
  await pressButton(phone, /^Add a site/);
  await getField(phone, 'Site code').fill(code);
  await getField(phone, 'Name').fill('Ikeja North');
  await getField(phone, 'Tank capacity').fill('1000');
  await expect(getField(phone, 'Latitude')).not.toHaveValue('');
  await pressButton(phone, 'Save site');
}

// The `organisation` fixture only runs `create-organisation`.
test('an empty organisation is set up from the phone, and an alarm reaches both phones', async ({
  organisation,
  openPhone,
  server,
}) => {
  const adminPhone = await openPhone(organisation.admin);
  await addSite(adminPhone, 'TWR-0142');

  await pressButton(adminPhone, /^Invite a technician/);
  await submitInvitation(adminPhone, 'Musa Bello');
  const technicianPhone = await openPhone();
  await acceptInvitation(technicianPhone, await readIssuedCode(adminPhone));
  await expect(getText(technicianPhone, 'No sites assigned')).toBeVisible();

  await pressButton(adminPhone, 'View member');
  await pressButton(adminPhone, /^Assign sites/);
  await adminPhone.page.getByRole('checkbox', { name: 'TWR-0142' }).click();
  await pressButton(adminPhone, 'Done');
  await pressButton(adminPhone, 'Back');

  await pressButton(adminPhone, /^Connect monitoring/);
  const apiKey = await createApiKey(adminPhone, 'Monitoring');
  await pressButton(adminPhone, 'I have saved the key');
  await pressButton(adminPhone, 'Back');
  await expectCriticalAlarmCount(adminPhone, 0);
  await expectCriticalAlarmCount(technicianPhone, 0);

  await new IntegrationClient(server.url, apiKey).postAlarms([
    {
      siteCode: 'TWR-0142',
      code: 'DG_FAIL',
      severity: 'critical',
      message: 'Generator failed to start',
    },
  ]);

  await Promise.all(
    [adminPhone, technicianPhone].map(async phone => {
      await expect(phone.page.getByRole('alert')).toContainText(
        'Generator failed to start',
      );
      await expectCriticalAlarmCount(phone, 1);
    }),
  );
});
