import type { Locator, Page } from '@playwright/test';
import type { Organisation } from './organisation';
import type { Phone } from './phone';
import { addFirstSite } from './sites';

/** Opens an entry of the More tab from any tab screen. */
export async function openMenuEntry(page: Page, label: string): Promise<void> {
  await page.getByRole('tab', { name: 'More' }).click();
  await page
    .getByRole('button', { name: new RegExp(`^${label}(,|$)`) })
    .click();
}

export function getTile(page: Page, label: string, count: number): Locator {
  return page.getByRole('button', { name: `${label}: ${count}`, exact: true });
}

/** Leaves a site in the sync queue that the server refused, because its code was taken meanwhile. */
export async function queueRefusedSite(
  phone: Phone,
  organisation: Organisation,
): Promise<void> {
  const { page } = phone;
  await page.getByRole('button', { name: /^Add a site/ }).waitFor();
  await phone.setOffline(true);
  await addFirstSite(page, 'TWR-0142', 'Mill Road');
  await organisation.addSite({ code: 'TWR-0142', name: 'Ikeja North' });
  await phone.setOffline(false);
  await page
    .getByRole('button', { name: '1 change could not be sent' })
    .click();
}
