import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { DEFAULT_POSITION } from '../../dev/preview/config';
import { drawScene } from '../../dev/seed/photos';
import { MINUTE_MS } from '../../src/utils/durations';
import { getButton, pressButton } from './controls';
import type { Account } from './organisation';
import type { Phone } from './phone';
import { openSite } from './sites';

export interface FillFigures {
  litres: number;
  levelBeforePct: number;
  levelAfterPct: number;
}

const HOUR_METER = 5112;
const SAMPLE_INTERVAL_MS = 15 * MINUTE_MS;

export async function openFillForm(
  page: Page,
  siteCode: string,
): Promise<void> {
  await openSite(page, siteCode, 'Fuel & Power');
  await page.getByRole('button', { name: 'Log fuel fill' }).click();
}

/** Completes the open fill form, with a receipt, and leaves it unsaved. */
export async function enterFill(
  phone: Phone,
  fill: FillFigures,
): Promise<void> {
  const { page } = phone;
  await page.getByLabel('Litres delivered').fill(String(fill.litres));
  await page.getByLabel('Level before').fill(String(fill.levelBeforePct));
  await page.getByLabel('Level after').fill(String(fill.levelAfterPct));
  await page.getByLabel('Generator hour meter').fill(String(HOUR_METER));
  await pressButton(phone, 'Take photo');
  await getButton(phone, 'Retake').waitFor();
}

/** Records a fill with its receipt through the API. */
export async function postFill(
  author: Account,
  siteId: string,
  figures: FillFigures,
  timeMs = Date.now(),
): Promise<void> {
  const id = randomUUID();
  const receiptPhotoId = randomUUID();
  await author.api.sendMutation(
    'fuelFill.create',
    { id, siteId, receiptPhotoId, hourMeter: HOUR_METER, ...figures },
    { location: DEFAULT_POSITION, occurredAt: new Date(timeMs).toISOString() },
  );
  await author.api.uploadPhoto({
    id: receiptPhotoId,
    ownerType: 'fuel',
    ownerId: id,
    ...DEFAULT_POSITION,
    file: await drawScene('rectifier'),
  });
}

/** Sensor readings from 8 hours before a step in the level to 4 hours after it. */
export function buildLevelStep(step: {
  siteCode: string;
  timeMs: number;
  levelBeforePct: number;
  levelAfterPct: number;
}): object[] {
  const sampleCountBefore = 32;
  const sampleCountAfter = 16;
  return Array.from(
    { length: sampleCountBefore + sampleCountAfter },
    (_, index) => {
      const offsetMs = (index - sampleCountBefore) * SAMPLE_INTERVAL_MS;
      return {
        siteCode: step.siteCode,
        at: new Date(step.timeMs + offsetMs).toISOString(),
        dgRunHours: HOUR_METER,
        fuelLevelPct: offsetMs < 0 ? step.levelBeforePct : step.levelAfterPct,
      };
    },
  );
}
