import type {
  FuelAudit,
  FuelFill,
  FuelLoss,
  Ledger,
  PowerReading,
  SiteConsumption,
} from '../src/types/fuel';
import type { Site } from '../src/types/records';
import { createId } from '../src/utils/ids';
import { NOW_ISO, TECHNICIAN } from './factories';

function buildValidatedFields(site: Site) {
  return {
    id: createId(),
    siteId: site.id,
    siteCode: site.code,
    siteName: site.name,
    userId: TECHNICIAN.id,
    at: NOW_ISO,
    lat: site.lat,
    lng: site.lng,
    distanceM: 14,
    validation: 'approved' as const,
    rejectReason: null,
    decidedBy: null,
    decidedAt: null,
    flags: [],
  };
}

export function buildFill(
  site: Site,
  overrides: Partial<FuelFill> = {},
): FuelFill {
  return {
    ...buildValidatedFields(site),
    litres: 300,
    levelBeforePct: 20,
    levelAfterPct: 50,
    hourMeter: 1200,
    receiptPhotoId: createId(),
    tankCapacityL: site.tankCapacityL,
    measuredLitres: null,
    checks: [],
    ...overrides,
  };
}

/** 300 L recorded and 200 L measured. */
export function buildShortFill(
  site: Site,
  overrides: Partial<FuelFill> = {},
): FuelFill {
  const flag = {
    code: 'sensor_mismatch' as const,
    observed: 200,
    expected: 300,
  };
  return buildFill(site, {
    validation: 'flagged',
    measuredLitres: 200,
    flags: [flag],
    checks: [
      {
        ...flag,
        outcome: 'failed',
        tolerance: 40,
        skipReason: null,
        operands: {},
      },
    ],
    ...overrides,
  });
}

export function buildReading(
  site: Site,
  overrides: Partial<PowerReading> = {},
): PowerReading {
  return {
    ...buildValidatedFields(site),
    assetId: null,
    source: 'manual',
    gridKwh: 18420,
    dgRunHours: null,
    batteryV: null,
    fuelLevelPct: null,
    repeatCount: 0,
    lastRepeatedAt: null,
    ...overrides,
  };
}

/** 350 L in the tank, at 30 L a day for the 30 days that end at `NOW_ISO`. */
export function buildConsumption(
  site: Site,
  overrides: Partial<SiteConsumption> = {},
): SiteConsumption {
  return {
    id: site.id,
    siteId: site.id,
    firstDay: '2026-02-01',
    dailyLitres: Array(30).fill(30),
    estimatedDayIndices: [],
    fills: [],
    losses: [],
    tankLevel: { litres: 350, at: NOW_ISO, source: 'sensor' },
    dailyMeanLitres: 30,
    daysToEmpty: 10,
    litresToBring: 600,
    suggestedBurnRateLph: null,
    sensorFaultSince: null,
    gridKwh: null,
    dgRunHours: null,
    batteryV: null,
    ...overrides,
  };
}

export function buildLoss(
  site: Site,
  overrides: Partial<FuelLoss> = {},
): FuelLoss {
  return {
    id: createId(),
    siteId: site.id,
    litres: 52,
    startedAt: '2026-02-25T11:00:00.000Z',
    endedAt: '2026-02-25T11:30:00.000Z',
    ...overrides,
  };
}

/** 600 L + 1,500 L filled − 1,500 L burned, with 300 L found: 300 L unexplained. */
export function buildLedger(overrides: Partial<Ledger> = {}): Ledger {
  return {
    openingAt: '2026-01-02T10:00:00.000Z',
    openingLitres: 600,
    openingHourMeter: 1000,
    fills: [
      {
        id: createId(),
        userId: TECHNICIAN.id,
        at: '2026-02-01T10:00:00.000Z',
        litres: 1500,
        isApproved: true,
      },
    ],
    filledLitres: 1500,
    closingLitres: 300,
    consumedLitres: 1800,
    runHours: 600,
    result: {
      burnRateLph: 2.5,
      expectedBurnLitres: 1500,
      expectedClosingLitres: 600,
      unexplainedLitres: 300,
      toleranceLitres: 245,
      isFinding: true,
    },
    missingInput: null,
    isProvisional: false,
    ...overrides,
  };
}

export function buildAudit(
  site: Site,
  overrides: Partial<FuelAudit> = {},
): FuelAudit {
  return {
    id: createId(),
    siteId: site.id,
    taskId: createId(),
    userId: TECHNICIAN.id,
    at: NOW_ISO,
    fuelLevelPct: 30,
    hourMeter: 1600,
    tankCapacityL: site.tankCapacityL,
    ledger: buildLedger(),
    ...overrides,
  };
}
