import { queryDatabase } from '../../dev/server/database';
import { createErpReceiver } from '../../dev/erpReceiver';
import { findFreePort } from '../../dev/server/server';
import {
  acceptInvitation,
  createApiKey,
  createEmail,
  openMember,
  setUpErpExport,
  submitInvitation,
  submitSignIn,
} from '../support/account';
import { getField, getText, pressButton } from '../support/controls';
import { test } from '../support/fixtures';
import { openMenuEntry } from '../support/home';
import type { Phone } from '../support/phone';
import { captureScreen, SEED_LOGINS } from './support/capture';

async function captureOnText(phone: Phone, text: string, name: string) {
  await getText(phone, text).first().waitFor();
  await captureScreen(phone, `account-${name}`);
}

test('screens before sign-in', async ({ openPhone }) => {
  const phone = await openPhone();
  await captureOnText(phone, 'Mastline', 'sign-in');
  await pressButton(phone, 'Change server');
  await captureOnText(phone, 'Server address', 'server');
  await pressButton(phone, 'Back');
  await acceptInvitation(phone, 'AAAA-BBBB-CCCC');
  await captureOnText(phone, 'is not right', 'invitation-refused');
  await pressButton(phone, 'Back');
  await pressButton(phone, 'Forgot password?');
  await getField(phone, 'Account email').fill('nobody@example.com');
  await pressButton(phone, 'Send code');
  await captureOnText(phone, 'does not send email', 'forgot-password');
  await pressButton(phone, 'I have a reset code');
  await captureOnText(phone, 'Set password', 'reset-password');
  await phone.restart();
  await submitSignIn(phone, { email: createEmail(), password: 'not right' });
  await captureOnText(phone, 'Wrong email or password', 'sign-in-refused');
  await phone.setOffline(true);
  await submitSignIn(phone, SEED_LOGINS.admin);
  await captureOnText(phone, 'Connect once', 'sign-in-offline');
});

test('settings and an expired session', async ({
  organisation,
  openPhone,
  server,
}) => {
  const technician = await organisation.addTechnician();
  const phone = await openPhone(technician);
  await openMenuEntry(phone.page, 'Settings');
  await captureOnText(phone, 'last synced', 'settings');
  await phone.setOffline(true);
  await pressButton(phone, 'Change password');
  await captureOnText(phone, 'You are offline', 'change-password-offline');
  await pressButton(phone, 'Close');
  await phone.page.getByRole('switch', { name: 'Critical alarms' }).click();
  await pressButton(phone, 'Sign out');
  await captureOnText(phone, 'Sign out anyway', 'sign-out-pending');
  await pressButton(phone, 'Cancel');
  await queryDatabase(
    server.settings.DATABASE_URL,
    'DELETE FROM auth_session WHERE user_id = $1',
    [technician.id],
  );
  await phone.setOffline(false);
  await captureOnText(phone, 'Session expired', 'session-expired');
});

test('team and regions', async ({ openPhone }) => {
  const phone = await openPhone(SEED_LOGINS.admin);
  await openMember(phone, 'Emeka');
  await captureOnText(phone, 'Assign sites', 'member');
  await pressButton(phone, 'Edit member');
  await captureOnText(phone, 'Save member', 'member-edit');
  await pressButton(phone, 'Close');
  await pressButton(phone, /^Assign sites/);
  await captureOnText(phone, 'Now with', 'member-sites');
  await pressButton(phone, 'Done');
  await pressButton(phone, 'Deactivate');
  await captureOnText(phone, 'signed out at once', 'member-deactivate');
  await pressButton(phone, 'Cancel');
  await pressButton(phone, 'Back');
  await captureOnText(phone, 'Invited', 'team');
  await pressButton(phone, 'Back');
  await pressButton(phone, 'Regions');
  await captureOnText(phone, 'Add region', 'regions');
  await pressButton(phone, /^Lagos Island/);
  await captureOnText(phone, 'Edit region', 'region-edit');
  await pressButton(phone, 'Time zone');
  await captureOnText(phone, 'Abidjan', 'time-zones');
});

test('invitation and API keys', async ({ organisation, openPhone }) => {
  await organisation.addSite();
  const phone = await openPhone(organisation.admin);
  await openMenuEntry(phone.page, 'Team');
  await pressButton(phone, 'Invite someone');
  await phone.page.getByRole('radio', { name: 'Supervisor' }).click();
  await captureOnText(phone, 'Sees every region', 'invite');
  await submitInvitation(phone, 'Chidi Obi', organisation.admin.email);
  await captureOnText(phone, 'already has an account', 'invite-refused');
  await submitInvitation(phone, 'Chidi Obi');
  await captureOnText(phone, 'Share code', 'invitation-code');
  await phone.restart();
  await openMenuEntry(phone.page, 'API keys');
  await captureOnText(phone, 'No API keys yet', 'api-keys-empty');
  await createApiKey(phone, 'Network monitoring');
  await captureOnText(phone, 'Key created', 'api-key-created');
  await pressButton(phone, 'I have saved the key');
  await captureOnText(phone, 'Revoke', 'api-keys');
  await pressButton(phone, 'Back');
  await phone.setOffline(true);
  await pressButton(phone, 'API keys');
  await captureOnText(phone, 'needs a connection', 'api-keys-offline');
});

test('ERP export', async ({ organisation, openPhone }) => {
  const port = await findFreePort();
  const { server } = createErpReceiver('another secret');
  server.listen(port, '127.0.0.1').unref();
  const phone = await openPhone(organisation.admin);
  await openMenuEntry(phone.page, 'ERP export');
  await captureOnText(phone, 'Connect your ERP', 'erp-empty');
  await setUpErpExport(phone, 'our erp');
  await captureOnText(phone, 'Enter a full address', 'erp-address-refused');
  await getField(phone, 'ERP address').fill(`http://127.0.0.1:${port}/`);
  await pressButton(phone, 'Save settings');
  await pressButton(phone, 'Run now');
  await getText(phone, 'The export failed').waitFor();
  await getText(phone, 'The export failed').waitFor({ state: 'hidden' });
  await captureOnText(phone, 'Run by hand', 'erp-failed');
  await pressButton(phone, /^Signing secret/);
  await captureOnText(phone, 'Share secret', 'erp-secret');
  server.close();
});
