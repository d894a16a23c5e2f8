import type { Locator } from '@playwright/test';
import { getButton, getText, pressButton } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { enterFill, openFillForm } from '../support/fuel';
import { openMenuEntry } from '../support/home';
import type { Phone } from '../support/phone';
import { openSite } from '../support/sites';
import { captureScreen, SEED_LOGINS } from './support/capture';

function scrollToTop(locator: Locator): Promise<void> {
  return locator.evaluate(element => element.scrollIntoView());
}

async function captureReview(phone: Phone, name: string): Promise<void> {
  await expect(getButton(phone, 'Approve')).toBeEnabled();
  await captureScreen(phone, name);
}

test('fuel tab', async ({ openPhone }) => {
  const phone = await openPhone(SEED_LOGINS.admin);
  const { page } = phone;
  await openSite(page, 'TWR-0142', 'Fuel & Power');
  await captureScreen(phone, 'fuel-tab');
  await page.getByRole('button', { name: /used.* unexplained/ }).click();
  await scrollToTop(page.getByText('Consumption, 30 days'));
  await captureScreen(phone, 'fuel-tab-loss');
  await page.getByRole('button', { name: 'All fills' }).click();
  await getButton(phone, 'Show older fills').waitFor({ state: 'hidden' });
  await captureScreen(phone, 'fuel-history');
  await pressButton(phone, 'Back');
  await pressButton(phone, 'Back');

  await openSite(page, 'TWR-0186', 'Fuel & Power');
  await scrollToTop(page.getByText('Consumption, 30 days'));
  await captureScreen(phone, 'fuel-tab-no-sensor');
  await page.getByRole('button', { name: /^[\d,.]+\sL unexplained/ }).click();
  await captureScreen(phone, 'fuel-audit-ledger');
  await pressButton(phone, 'Back');
  await pressButton(phone, 'Back');

  await openSite(page, 'TWR-0301', 'Fuel & Power');
  await captureScreen(phone, 'fuel-tab-no-tank');
});

test('fuel validation', async ({ openPhone }) => {
  const phone = await openPhone(SEED_LOGINS.admin);
  const { page } = phone;
  const shortFill = page.getByRole('button', { name: /Fuel fill, .*TWR-0203/ });
  await openMenuEntry(page, 'To validate');
  await shortFill.waitFor();
  await captureScreen(phone, 'fuel-queue');
  await shortFill.click();
  await page.getByRole('img', { name: 'The sensor went' }).waitFor();
  await captureReview(phone, 'fuel-review');
  await scrollToTop(page.getByRole('heading', { name: 'Checks' }));
  await captureScreen(phone, 'fuel-review-checks');
  await pressButton(phone, 'Reject');
  await pressButton(phone, 'Reject fuel fill');
  await captureScreen(phone, 'fuel-review-reject');
  await pressButton(phone, 'Close');
  await pressButton(phone, 'Back');

  await phone.setOffline(true);
  await shortFill.click();
  await page.getByText('Connect to see the sensor').waitFor();
  await captureReview(phone, 'fuel-review-offline');
  await pressButton(phone, 'Back');
  await page
    .getByRole('button', { name: /^Reading/ })
    .first()
    .click();
  await captureReview(phone, 'fuel-review-reading');
});

test('fuel planning and losses', async ({ openPhone }) => {
  const phone = await openPhone(SEED_LOGINS.admin);
  const { page } = phone;
  await openMenuEntry(page, 'Refuel soon');
  await page.getByText(/L to bring/).waitFor();
  await captureScreen(phone, 'fuel-refuel-soon');
  await pressButton(phone, 'Back');
  await openMenuEntry(page, 'Fuel losses');
  await captureScreen(phone, 'fuel-losses-sites');
  await page.getByRole('tab', { name: 'By technician' }).click();
  await captureScreen(phone, 'fuel-losses-technicians');
  await page.getByRole('button', { name: '1 short' }).first().click();
  await captureScreen(phone, 'fuel-losses-technician');
});

test('fuel forms, technician offline', async ({ openPhone }) => {
  const phone = await openPhone(SEED_LOGINS.technician);
  const { page } = phone;
  await openFillForm(page, 'TWR-0142');
  await phone.setOffline(true);
  await pressButton(phone, 'Save fuel fill');
  await captureScreen(phone, 'fuel-fill-errors');
  await enterFill(phone, {
    litres: 300,
    levelBeforePct: 20,
    levelAfterPct: 30,
  });
  await captureScreen(phone, 'fuel-fill-warning');
  await pressButton(phone, 'Save fuel fill');
  await captureScreen(phone, 'fuel-fill-confirm');
  await pressButton(phone, 'Save for review');
  await getText(phone, 'A supervisor will review it.').waitFor();
  await captureScreen(phone, 'fuel-fill-detail-offline');
  await pressButton(phone, 'Back');

  await pressButton(phone, 'Add reading');
  await page.getByLabel('Grid meter').fill('12');
  await page.getByLabel('Battery voltage').fill('53,4');
  await captureScreen(phone, 'fuel-reading-form');
});

test('fuel screens, new site', async ({ organisation, openPhone }) => {
  const site = await organisation.addSite();
  const phone = await openPhone(organisation.admin);
  const { page } = phone;
  for (const [label, name] of [
    ['To validate', 'fuel-queue-empty'],
    ['Refuel soon', 'fuel-refuel-soon-empty'],
    ['Fuel losses', 'fuel-losses-empty'],
  ] as const) {
    await openMenuEntry(page, label);
    await captureScreen(phone, name);
    await pressButton(phone, 'Back');
  }
  await openSite(page, site.code, 'Fuel & Power');
  await captureScreen(phone, 'fuel-tab-empty');
  await phone.setDevice({ locationStatus: 'denied' });
  await page.getByRole('button', { name: 'Log fuel fill' }).click();
  await captureScreen(phone, 'fuel-fill-location-denied');
});
