import { queryDatabase } from '../dev/server/database';
import {
  acceptInvitation,
  createEmail,
  expectSignedIn,
  NEW_PASSWORD,
  openMember,
  readIssuedCode,
  submitSignIn,
} from './support/account';
import { getField, getText, pressButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { openMenuEntry } from './support/home';
import type { Organisation } from './support/organisation';

const MAX_PASSWORD_ATTEMPTS = 10;

async function inviteTechnician({ admin, regionId }: Organisation) {
  const invitation = await admin.api.request('POST', '/invitations', {
    name: 'Chidi Obi',
    email: createEmail(),
    role: 'technician',
    regionIds: [regionId],
  });
  return invitation as { userId: string; code: string };
}

test.describe('sign-in', () => {
  test('needs a connection, and keeps the input until there is one', async ({
    organisation,
    openPhone,
  }) => {
    const phone = await openPhone();
    await expect(getField(phone, 'Email')).toBeVisible();
    await phone.setOffline(true);

    await submitSignIn(phone, organisation.admin);

    await expect(getText(phone, 'Connect once to sign in')).toBeVisible();
    await phone.setOffline(false);
    await pressButton(phone, 'Sign in');
    await expectSignedIn(phone);
  });

  test('is locked after repeated wrong passwords', async ({
    organisation,
    openPhone,
  }) => {
    const phone = await openPhone();
    const { email } = organisation.admin;
    for (let attempt = 0; attempt < MAX_PASSWORD_ATTEMPTS; attempt += 1) {
      const response = phone.page.waitForResponse('**/auth/login');
      await submitSignIn(phone, { email, password: `wrong ${attempt}` });
      await response;
      await expect(getText(phone, 'Wrong email or password')).toBeVisible();
    }

    await submitSignIn(phone, organisation.admin);

    await expect(
      getText(phone, /^Too many attempts\. Try again in/),
    ).toBeVisible();
  });

  test('is refused after deactivation, which also signs the member out', async ({
    organisation,
    openPhone,
  }) => {
    const technician = await organisation.addTechnician('Musa Bello');
    const phone = await openPhone(technician);
    const adminPhone = await openPhone(organisation.admin);
    await openMember(adminPhone, 'Musa Bello');

    await pressButton(adminPhone, 'Deactivate');
    await pressButton(adminPhone, 'Deactivate');

    await expect(getText(phone, 'Your account was deactivated')).toBeVisible();
    await submitSignIn(phone, technician);
    await expect(
      getText(phone, 'This account has been deactivated. Ask your supervisor.'),
    ).toBeVisible();
  });

  test('works again after reactivation', async ({
    organisation,
    openPhone,
  }) => {
    const technician = await organisation.addTechnician('Musa Bello');
    await organisation.admin.api.request(
      'POST',
      `/users/${technician.id}/deactivate`,
    );
    const adminPhone = await openPhone(organisation.admin);
    await openMember(adminPhone, 'Musa Bello');

    await pressButton(adminPhone, 'Reactivate');

    await expect(getText(adminPhone, 'Member reactivated')).toBeVisible();
    await expectSignedIn(await openPhone(technician));
  });
});

test.describe('an invitation code', () => {
  test('is refused if it is wrong', async ({ openPhone }) => {
    const phone = await openPhone();

    await acceptInvitation(phone, 'AAAA-BBBB-CCCC');

    await expect(getText(phone, 'This code is not right')).toBeVisible();
  });

  test('is refused if it was used', async ({ organisation, openPhone }) => {
    const { code } = await inviteTechnician(organisation);
    const firstPhone = await openPhone();
    await acceptInvitation(firstPhone, code);
    await expectSignedIn(firstPhone);
    const phone = await openPhone();

    await acceptInvitation(phone, code);

    await expect(
      getText(phone, 'This code has already been used'),
    ).toBeVisible();
  });

  test('is refused if it has expired', async ({
    organisation,
    openPhone,
    server,
  }) => {
    const { code, userId } = await inviteTechnician(organisation);
    await queryDatabase(
      server.settings.DATABASE_URL,
      "UPDATE account_code SET expires_at = now() - interval '1 minute' WHERE user_id = $1",
      [userId],
    );
    const phone = await openPhone();

    await acceptInvitation(phone, code);

    await expect(
      getText(
        phone,
        'This code has expired. Ask your supervisor for a new invitation.',
      ),
    ).toBeVisible();
  });

  test('can be re-issued by a supervisor', async ({
    organisation,
    openPhone,
  }) => {
    await inviteTechnician(organisation);
    const supervisorPhone = await openPhone(await organisation.addSupervisor());
    await openMember(supervisorPhone, 'Chidi Obi');

    await pressButton(supervisorPhone, 'New invitation');
    await pressButton(supervisorPhone, 'Create code');

    const phone = await openPhone();
    await acceptInvitation(phone, await readIssuedCode(supervisorPhone));
    await expectSignedIn(phone);
  });
});

test("a supervisor's code resets a password on a server without email", async ({
  organisation,
  openPhone,
}) => {
  const { email } = await organisation.addTechnician('Musa Bello');
  const phone = await openPhone();
  await pressButton(phone, 'Forgot password?');
  await getField(phone, 'Account email').fill(email);
  await pressButton(phone, 'Send code');
  await expect(
    getText(phone, 'Ask your supervisor for a reset code'),
  ).toBeVisible();
  const supervisorPhone = await openPhone(await organisation.addSupervisor());
  await openMember(supervisorPhone, 'Musa Bello');
  await pressButton(supervisorPhone, 'Reset password');
  await pressButton(supervisorPhone, 'Create code');

  await pressButton(phone, 'I have a reset code');
  await getField(phone, 'Reset code').fill(
    await readIssuedCode(supervisorPhone),
  );
  await getField(phone, 'New password').fill(NEW_PASSWORD);
  await pressButton(phone, 'Set password');

  await expectSignedIn(phone);
  await expectSignedIn(await openPhone({ email, password: NEW_PASSWORD }));
});

test('a password change keeps this phone signed in and expires the other', async ({
  organisation,
  openPhone,
}) => {
  const otherPhone = await openPhone(organisation.admin);
  const phone = await openPhone(organisation.admin);
  await openMenuEntry(phone.page, 'Settings');
  await pressButton(phone, 'Change password');

  await getField(phone, 'Current password').fill(organisation.admin.password);
  await getField(phone, 'New password').fill(NEW_PASSWORD);
  await pressButton(phone, 'Save password');

  await expect(getText(phone, 'Password changed')).toBeVisible();
  await expect(getText(otherPhone, 'Session expired')).toBeVisible();
  await pressButton(phone, 'Back');
  await expectSignedIn(phone);
});

test('an expired session keeps queued work and sends it after sign-in', async ({
  organisation,
  openPhone,
  server,
}) => {
  const technician = await organisation.addTechnician('Musa Bello');
  const phone = await openPhone(technician);
  await openMenuEntry(phone.page, 'Settings');
  await expect(getText(phone, 'last synced')).toBeVisible();
  await phone.setOffline(true);
  await pressButton(phone, 'Change name');
  await getField(phone, 'Full name').fill('Musa A. Bello');
  await pressButton(phone, 'Save name');
  await expect(getText(phone, '1 change waiting to sync')).toBeVisible();
  await queryDatabase(
    server.settings.DATABASE_URL,
    "UPDATE auth_session SET expires_at = now() - interval '1 minute' WHERE user_id = $1",
    [technician.id],
  );
  await phone.setOffline(false);
  await expect(getText(phone, 'Session expired')).toBeVisible();
  await phone.restart();
  await expect(
    getText(phone, '1 change will be sent once you sign in'),
  ).toBeVisible();

  await phone.signIn(technician);

  await expect
    .poll(() => organisation.admin.api.listRecords('user'))
    .toContainEqual(expect.objectContaining({ name: 'Musa A. Bello' }));
});
