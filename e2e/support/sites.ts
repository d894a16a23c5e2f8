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
