import type { Locator } from '@playwright/test';
import type { Phone } from './phone';

// Covered screens stay in the page, so text and label queries keep only visible matches.

/** Matches part of an element's text. */
export function getText({ page }: Phone, text: string | RegExp): Locator {
  return page.getByText(text).filter({ visible: true });
}

export function getExactText({ page }: Phone, text: string | RegExp): Locator {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export function getField({ page }: Phone, label: string): Locator {
  return page.getByLabel(label, { exact: true }).filter({ visible: true });
}

export function getButton({ page }: Phone, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

/** Presses the topmost button named `name`: that of an open dialog, if there is one. */
export function pressButton(
  phone: Phone,
  name: string | RegExp,
): Promise<void> {
  return getButton(phone, name).last().click();
}
