import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import type { Credentials } from '../../dev/server/apiClient';
import { getField, getText, pressButton } from './controls';
import { openMenuEntry } from './home';
import type { Phone } from './phone';

export const NEW_PASSWORD = 'a new tower password';

const CODE_PATTERN = /^\w{4}-\w{4}-\w{4}$/;

export function createEmail(): string {
  return `member-${randomUUID().slice(0, 8)}@example.com`;
}

export async function openMember(phone: Phone, name: string) {
  await openMenuEntry(phone.page, 'Team');
  await pressButton(phone, new RegExp(name));
}

export function expectSignedIn({ page }: Phone): Promise<void> {
  return expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
}

/** Unlike `Phone.signIn`, this does not expect success. */
export async function submitSignIn(phone: Phone, credentials: Credentials) {
  await getField(phone, 'Email').fill(credentials.email);
  await getField(phone, 'Password').fill(credentials.password);
  await pressButton(phone, 'Sign in');
}

export function readIssuedCode(phone: Phone): Promise<string> {
  return getText(phone, CODE_PATTERN).innerText();
}

export async function submitInvitation(
  phone: Phone,
  name: string,
  email = createEmail(),
) {
  await getField(phone, 'Full name').fill(name);
  await getField(phone, 'Email').fill(email);
  await pressButton(phone, 'Create invitation');
}

export async function acceptInvitation(phone: Phone, code: string) {
  await pressButton(phone, 'I have an invitation code');
  await getField(phone, 'Invitation code').fill(code);
  await getField(phone, 'New password').fill(NEW_PASSWORD);
  await pressButton(phone, 'Accept invitation');
}

/** Starts on the list of API keys, and returns the key. */
export async function createApiKey(phone: Phone, name: string) {
  await pressButton(phone, 'New key');
  await getField(phone, 'Key name').fill(name);
  await pressButton(phone, 'Create key');
  await pressButton(phone, 'Share key');
  return readSharedText(phone);
}

export async function readSharedText(phone: Phone): Promise<string> {
  const { lastSystemAction } = await phone.getDevice();
  expect(lastSystemAction?.type).toBe('shareText');
  return lastSystemAction!.text;
}

export async function setUpErpExport(phone: Phone, url: string) {
  await pressButton(phone, 'Set up export');
  await getField(phone, 'ERP address').fill(url);
  await pressButton(phone, 'Save settings');
}
