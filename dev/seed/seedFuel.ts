import type { PayloadOf } from '../../src/types/mutations';
import type { Delivery } from '../simulator/model';
import { roundNumber } from '../simulator/random';
import {
  buildReadings,
  getLevelPct,
  postReadings,
} from '../simulator/readings';
import { HOUR_MS, MINUTE_MS, formatTimestamp } from '../simulator/time';
import {
  buildId,
  buildVisit,
  getSite,
  uploadSitePhoto,
  type SeedContext,
  type SeedSite,
} from './context';
import { drawReceipt } from './photos';

/** About 2.3 km. */
const REMOTE_OFFSET_DEGREES = 0.021;
const ENTRY_DELAY_MS = 12 * MINUTE_MS;
const REVIEW_DELAY_MS = 5 * HOUR_MS;

interface FillFault {
  /** Litres on the receipt that never reached the tank. */
  undeliveredL?: number;
  levelAfterErrorPoints?: number;
  isRecordedRemotely?: boolean;
  decision?: { type: 'approve' } | { type: 'reject'; reason: string };
}

/** What is wrong with the latest fill of a site. Every other fill is accurate. */
const FILL_FAULTS: Record<string, FillFault> = {
  'TWR-0203': { undeliveredL: 100 },
  'TWR-0351': { isRecordedRemotely: true },
  'TWR-0415': { levelAfterErrorPoints: -20 },
  'TWR-0160': { isRecordedRemotely: true, decision: { type: 'approve' } },
  'TWR-0148': {
    levelAfterErrorPoints: -30,
    decision: {
      type: 'reject',
      reason:
        'The level after does not match the litres. Please log this fill again.',
    },
  },
};

function buildFill(
  site: SeedSite,
  { litres, state }: Delivery,
  fault: FillFault,
): PayloadOf<'fuelFill.create'> {
  const id = buildId('fill', site.code, state.runHours);
  const recordedL = litres + (fault.undeliveredL ?? 0);
  return {
    id,
    siteId: site.id,
    litres: recordedL,
    levelBeforePct: roundNumber(getLevelPct(site, state.volumeL)),
    levelAfterPct:
      roundNumber(getLevelPct(site, state.volumeL + recordedL)) +
      (fault.levelAfterErrorPoints ?? 0),
    hourMeter: roundNumber(state.runHours),
    receiptPhotoId: buildId('receipt', id),
  };
}

async function recordFill(
  site: SeedSite,
  delivery: Delivery,
  fault: FillFault,
): Promise<void> {
  const time = delivery.state.time + ENTRY_DELAY_MS;
  const fill = buildFill(site, delivery, fault);
  const visit = buildVisit(site, time);
  if (fault.isRecordedRemotely) {
    visit.location.lat += REMOTE_OFFSET_DEGREES;
  }
  await site.technician.sendMutation('fuelFill.create', fill, visit);
  await uploadSitePhoto(site, time, {
    id: fill.receiptPhotoId,
    ownerType: 'fuel',
    ownerId: fill.id,
    file: await drawReceipt({
      site,
      time,
      litres: fill.litres,
      receivedBy: site.technician.user.name,
    }),
  });

  const review = { occurredAt: formatTimestamp(time + REVIEW_DELAY_MS) };
  if (fault.decision?.type === 'approve') {
    await site.supervisor.sendMutation(
      'fuelFill.approve',
      { id: fill.id },
      review,
    );
  } else if (fault.decision?.type === 'reject') {
    await site.supervisor.sendMutation(
      'fuelFill.reject',
      { id: fill.id, reason: fault.decision.reason },
      review,
    );
  }
}

export async function seedFills({ sites }: SeedContext): Promise<void> {
  for (const site of sites) {
    const { deliveries } = site.history;
    for (const delivery of deliveries) {
      const fault =
        delivery === deliveries.at(-1) ? FILL_FAULTS[site.code] : undefined;
      await recordFill(site, delivery, fault ?? {});
    }
  }
}

/** Returns the site's true tank level and hour meter at `time`, as a person would read them. */
export function readGauges(
  site: SeedSite,
  time: number,
): { fuelLevelPct: number; hourMeter: number } {
  const state = site.history.states.findLast(
    candidate => candidate.time <= time,
  );
  if (!state) {
    throw new Error(
      `time=${formatTimestamp(time)} is before the history of site=${site.code}`,
    );
  }
  return {
    fuelLevelPct: roundNumber(getLevelPct(site, state.volumeL)),
    hourMeter: roundNumber(state.runHours),
  };
}

async function recordManualReadings(context: SeedContext): Promise<void> {
  const sensorlessSite = getSite(context, 'TWR-0186');
  const dipTime = context.seededAt - 14 * HOUR_MS;
  await sensorlessSite.technician.sendMutation(
    'powerReading.create',
    {
      id: buildId('reading', sensorlessSite.code),
      siteId: sensorlessSite.id,
      fuelLevelPct: readGauges(sensorlessSite, dipTime).fuelLevelPct,
    },
    buildVisit(sensorlessSite, dipTime),
  );

  // A dropped digit, which the server flags as a decreasing counter.
  const mistypedSite = getSite(context, 'TWR-0195');
  const visitTime = context.seededAt - 11 * HOUR_MS;
  await mistypedSite.technician.sendMutation(
    'powerReading.create',
    {
      id: buildId('reading', mistypedSite.code),
      siteId: mistypedSite.id,
      dgRunHours: Math.floor(
        readGauges(mistypedSite, visitTime).hourMeter / 10,
      ),
      batteryV: 53.6,
    },
    buildVisit(mistypedSite, visitTime),
  );
}

export async function seedTelemetry(context: SeedContext): Promise<void> {
  const readings = context.sites.flatMap(site =>
    buildReadings(site, context.seededAt, site.history.states),
  );
  // A loose voltage probe: three bad readings, which make one entry in the validation queue.
  for (const reading of readings
    .filter(({ siteCode }) => siteCode === 'TWR-0322')
    .slice(-12, -9)) {
    reading.batteryV = 99.9;
  }
  await postReadings(context.integration, readings);
  await recordManualReadings(context);
}
