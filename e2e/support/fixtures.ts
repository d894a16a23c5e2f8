import {
  test as base,
  expect,
  type BrowserContext,
  type ViewportSize,
} from '@playwright/test';
import type { Credentials } from '../../dev/server/apiClient';
import { Organisation } from './organisation';
import { Phone } from './phone';
import { readRunEnvironment, type TestServer } from './runEnvironment';

interface Fixtures {
  server: TestServer;
  /** A new organisation with one region and one administrator. */
  organisation: Organisation;
  /** Starts the app on a new phone, and signs in if `credentials` are given. */
  openPhone(
    credentials?: Credentials,
    options?: { viewport?: ViewportSize },
  ): Promise<Phone>;
}

export const test = base.extend<Fixtures>({
  server: async ({}, use) => use(readRunEnvironment().server),

  organisation: async ({ server }, use) =>
    use(await Organisation.create(server)),

  openPhone: async ({ browser }, use) => {
    const contexts: BrowserContext[] = [];
    const pageErrors: string[] = [];

    await use(async (credentials, options) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', error =>
        pageErrors.push(error.stack ?? error.message),
      );
      await page.goto(readRunEnvironment().previewUrl);
      const phone = new Phone(page);
      if (credentials) {
        await phone.signIn(credentials);
      }
      return phone;
    });

    await Promise.all(contexts.map(context => context.close()));
    expect(pageErrors, 'Uncaught errors in the app').toEqual([]);
  },
});

export { expect };
