/** Minor alarms, which raise no ticket. */
import { getRandomNumber, pickRandomItem } from '../simulator/random';
import { DAY_MS, HOUR_MS, formatTimestamp } from '../simulator/time';
import type { SeedContext } from './context';

const LOW_FUEL_PCT = 15;

const TRANSIENT_ALARMS = [
  { code: 'MAINS_VOLTAGE_LOW', message: 'Mains voltage below 190 V' },
  { code: 'DOOR_OPEN', message: 'Shelter door open' },
  { code: 'HIGH_HUMIDITY', message: 'Shelter humidity above 85%' },
  { code: 'SURGE_PROTECTOR', message: 'Surge protector tripped' },
];

const SERVICE_DUE_SITE_CODES = [
  'TWR-0142',
  'TWR-0119',
  'TWR-0180',
  'TWR-0198',
  'TWR-0346',
  'TWR-0420',
];

export async function seedMinorAlarms({
  integration,
  sites,
  seededAt,
}: SeedContext): Promise<void> {
  const transientEvents = sites.flatMap(({ code: siteCode }) => {
    const raisedAt =
      seededAt - getRandomNumber(`${siteCode} raise`, 1, 25) * DAY_MS;
    const clearedAt =
      raisedAt + getRandomNumber(`${siteCode} clear`, 0.2, 5) * HOUR_MS;
    const raise = {
      ...pickRandomItem(`${siteCode} alarm`, TRANSIENT_ALARMS),
      siteCode,
      raisedAt: formatTimestamp(raisedAt),
    };
    return [raise, { ...raise, clearedAt: formatTimestamp(clearedAt) }];
  });
  const lowFuelAlarms = sites
    .filter(({ levelPct }) => levelPct < LOW_FUEL_PCT)
    .map(site => ({
      siteCode: site.code,
      code: 'FUEL_LOW',
      message: `Fuel below ${LOW_FUEL_PCT}%`,
    }));
  const serviceAlarms = SERVICE_DUE_SITE_CODES.map(siteCode => ({
    siteCode,
    code: 'DG_SERVICE_DUE',
    message: 'Generator service due',
  }));
  const openEvents = [...lowFuelAlarms, ...serviceAlarms].map(alarm => ({
    ...alarm,
    raisedAt: formatTimestamp(
      seededAt -
        getRandomNumber(`${alarm.siteCode} ${alarm.code}`, 9, 40) * HOUR_MS,
    ),
  }));
  await integration.postAlarms(
    [...transientEvents, ...openEvents].map(event => ({
      ...event,
      severity: 'minor',
    })),
  );
}
