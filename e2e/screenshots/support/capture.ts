import path from 'node:path';
import { test } from '@playwright/test';
import {
  ADMIN,
  PASSWORD,
  SUPERVISOR,
  TECHNICIANS,
} from '../../../dev/seed/team';
import type { Phone } from '../../support/phone';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../../screenshots');

export const SEED_LOGINS = {
  admin: { email: ADMIN.email, password: PASSWORD },
  supervisor: { email: SUPERVISOR.email, password: PASSWORD },
  technician: { email: TECHNICIANS.musa.email, password: PASSWORD },
};

/** Writes `screenshots/<viewport>/<name>.png` once running animations have ended. */
export async function captureScreen(
  { page }: Phone,
  name: string,
): Promise<void> {
  await page.mouse.move(0, 0);
  await page.evaluate(() => document.fonts.ready);
  let previous = await page.screenshot();
  // React Native animates from JavaScript, which Playwright's `animations` option does not cover.
  for (let attempt = 0; attempt < 10; attempt += 1) {
    const current = await page.screenshot({
      path: path.join(
        OUTPUT_DIRECTORY,
        test.info().project.name,
        `${name}.png`,
      ),
    });
    if (current.equals(previous)) {
      return;
    }
    previous = current;
  }
}
