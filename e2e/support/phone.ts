import { expect, type Page } from '@playwright/test';
import type { DeviceState } from '../../dev/preview/device/deviceState';
import type { Credentials } from '../../dev/server/apiClient';

/** One simulated phone: a browser context with its own storage, files and device state. */
export class Phone {
  constructor(readonly page: Page) {}

  async signIn({ email, password }: Credentials): Promise<void> {
    await this.page.getByLabel('Email', { exact: true }).fill(email);
    await this.page.getByLabel('Password', { exact: true }).fill(password);
    await this.page
      .getByRole('button', { name: 'Sign in', exact: true })
      .click();
    await expect(
      this.page.getByLabel('Password', { exact: true }),
    ).toBeHidden();
  }

  getDevice(): Promise<DeviceState> {
    return this.page.evaluate(() => window.mastlineDevice.getState());
  }

  setDevice(changes: Partial<DeviceState>): Promise<void> {
    return this.page.evaluate(
      state => window.mastlineDevice.updateState(state),
      changes,
    );
  }

  setOffline(isOffline: boolean): Promise<void> {
    return this.setDevice({ isOffline });
  }

  moveTo({ lat, lng }: { lat: number; lng: number }): Promise<void> {
    return this.setDevice({
      locationStatus: 'located',
      position: { lat, lng },
    });
  }

  /** Ends the app and starts it again. Only its storage and files survive. */
  async restart(): Promise<void> {
    await this.page.reload();
  }

  /** Confirms `date` (`YYYY-MM-DD`) in the open date picker. */
  async chooseDate(date: string): Promise<void> {
    const picker = this.page.getByRole('dialog', { name: 'Date picker' });
    await picker.locator('input').fill(date);
    await picker.getByRole('button', { name: 'OK' }).click();
  }
}
