import type { Locator, Page } from '@playwright/test';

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
