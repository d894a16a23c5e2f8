import type { Locator, Page } from '@playwright/test';

export async function openSiteList(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Sites' }).click();
}

export function getSiteCard(page: Page, code: string): Locator {
  return page.getByRole('button', { name: code });
}

/** Opens a site's detail from any of the five tab screens. */
export async function openSite(
  page: Page,
  code: string,
  tabName?: string,
): Promise<void> {
  await openSiteList(page);
  await page.getByRole('searchbox').fill(code);
  await getSiteCard(page, code).click();
  if (tabName !== undefined) {
    await page.getByRole('tab', { name: tabName }).click();
  }
}

/** Adds a site at the phone's position, starting from an empty site list. */
export async function addFirstSite(
  page: Page,
  code: string,
  name: string,
): Promise<void> {
  await openSiteList(page);
  await page.getByRole('button', { name: 'Add site' }).click();
  await page.getByLabel('Site code', { exact: true }).fill(code);
  await page.getByLabel('Name', { exact: true }).fill(name);
  await page.getByRole('button', { name: 'Save site' }).click();
  await getSiteCard(page, code).waitFor();
}
