/** The sites of a fictional tower company, named after districts of Lagos. */
import { STEP_MS, type SiteModel } from '../simulator/model';
import {
  getRandomNumber,
  pickRandomItem,
  roundNumber,
} from '../simulator/random';
import type { TechnicianKey } from './team';

export interface FleetSite extends SiteModel {
  name: string;
  lat: number;
  lng: number;
  technicianKey: TechnicianKey;
}

type SiteRow = [code: string, name: string, lat: number, lng: number];

const SITE_ROWS: Record<TechnicianKey, SiteRow[]> = {
  musa: [
    ['TWR-0142', 'Ikeja North', 6.6018, 3.3515],
    ['TWR-0145', 'Allen Avenue', 6.6072, 3.3492],
    ['TWR-0148', 'Alausa', 6.6176, 3.3581],
    ['TWR-0151', 'Opebi', 6.5897, 3.3612],
    ['TWR-0156', 'Ikeja GRA', 6.5791, 3.3549],
    ['TWR-0160', 'Maryland Mall', 6.5712, 3.3673],
    ['TWR-0163', 'Oregun', 6.6043, 3.3689],
    ['TWR-0166', 'Ogba', 6.6281, 3.3402],
    ['TWR-0168', 'Ojodu Berger', 6.6412, 3.3705],
    ['TWR-0174', 'Agege Station', 6.6198, 3.3259],
    ['TWR-0177', 'Computer Village', 6.5941, 3.3408],
    ['TWR-0180', 'Omole Estate', 6.6354, 3.3597],
  ],
  tunde: [
    ['TWR-0087', 'Yaba Market', 6.5095, 3.3711],
    ['TWR-0091', 'Ebute Metta', 6.4862, 3.3803],
    ['TWR-0096', 'Akoka', 6.5236, 3.3894],
    ['TWR-0104', 'Mushin', 6.5318, 3.3491],
    ['TWR-0112', 'Ojuelegba', 6.5101, 3.3624],
    ['TWR-0119', 'Surulere', 6.4969, 3.3532],
    ['TWR-0125', 'Ilupeju', 6.5531, 3.3577],
    ['TWR-0131', 'Iganmu', 6.4781, 3.3646],
    ['TWR-0203', 'Oshodi', 6.5552, 3.3431],
    ['TWR-0208', 'Isolo', 6.5339, 3.3217],
  ],
  ngozi: [
    ['TWR-0171', 'Gbagada', 6.5561, 3.3889],
    ['TWR-0183', 'Ojota', 6.5869, 3.3801],
    ['TWR-0186', 'Ketu', 6.5972, 3.3911],
    ['TWR-0189', 'Magodo', 6.6203, 3.3826],
    ['TWR-0192', 'Ogudu', 6.5754, 3.3937],
    ['TWR-0195', 'Anthony Village', 6.5598, 3.3702],
    ['TWR-0198', 'Bariga', 6.5391, 3.3881],
    ['TWR-0212', 'Mile 12', 6.6089, 3.3992],
    ['TWR-0217', 'Ikorodu Garage', 6.6201, 3.5043],
    ['TWR-0221', 'Owode Onirin', 6.6093, 3.4151],
  ],
  emeka: [
    ['TWR-0301', 'Marina', 6.4512, 3.3901],
    ['TWR-0304', 'Idumota', 6.4611, 3.3866],
    ['TWR-0309', 'Obalende', 6.4489, 3.4091],
    ['TWR-0313', 'Dolphin Estate', 6.4571, 3.4162],
    ['TWR-0318', 'Ikoyi Falomo', 6.4446, 3.4277],
    ['TWR-0322', 'Parkview', 6.4558, 3.4451],
    ['TWR-0326', 'Adeola Odeku', 6.4306, 3.4171],
    ['TWR-0331', 'Victoria Island East', 6.4289, 3.4352],
    ['TWR-0335', 'Oniru', 6.4318, 3.4497],
  ],
  funke: [
    ['TWR-0342', 'Lekki Phase 1', 6.4474, 3.4723],
    ['TWR-0346', 'Ikate', 6.4389, 3.4901],
    ['TWR-0351', 'Jakande', 6.4361, 3.5082],
    ['TWR-0355', 'Agungi', 6.4402, 3.5174],
    ['TWR-0360', 'Ikota', 6.4513, 3.5498],
    ['TWR-0364', 'Ajah Roundabout', 6.4672, 3.5671],
    ['TWR-0369', 'Badore', 6.5032, 3.6011],
    ['TWR-0373', 'Sangotedo', 6.4719, 3.6302],
    ['TWR-0378', 'Awoyaya', 6.4711, 3.7093],
  ],
  ibrahim: [
    ['TWR-0402', 'Apapa Wharf', 6.4459, 3.3661],
    ['TWR-0406', 'Ajegunle', 6.4552, 3.3341],
    ['TWR-0411', 'Mile 2', 6.4612, 3.3151],
    ['TWR-0415', 'Festac Town', 6.4681, 3.2849],
    ['TWR-0420', 'Satellite Town', 6.4472, 3.2611],
    ['TWR-0424', 'Alaba International Market', 6.4619, 3.1912],
    ['TWR-0429', 'Igando', 6.5511, 3.2438],
    ['TWR-0433', 'Ikotun', 6.5479, 3.2681],
    ['TWR-0438', 'Egbeda', 6.5921, 3.2902],
    ['TWR-0442', 'Iyana Ipaja', 6.6139, 3.2953],
  ],
};

/** 30 L a day from a 1,000 L tank, with a reading every 15 minutes. */
const STANDARD_MODEL = {
  tankCapacityL: 1_000,
  burnRateLph: 2.5,
  dailyRunHours: 12,
  sampleIntervalMs: STEP_MS,
};

const MODEL_OVERRIDES: Record<string, Partial<SiteModel>> = {
  // A theft at night, and estimated days in the chart.
  'TWR-0142': {
    ...STANDARD_MODEL,
    levelPct: 35,
    tankEvents: [{ daysAgo: 5, hour: 2, litres: -80 }],
    outage: { startHoursAgo: 490, endHoursAgo: 435 },
  },
  // A short delivery: see FILL_FAULTS.
  'TWR-0203': {
    ...STANDARD_MODEL,
    levelPct: 38,
    tankEvents: [{ daysAgo: 1, hour: 15.7, litres: 200 }],
  },
  // A loss that only the audit can find.
  'TWR-0186': {
    ...STANDARD_MODEL,
    levelPct: 32,
    hasLevelSensor: false,
    tankEvents: [{ daysAgo: 6, hour: 1, litres: -260 }],
  },
  // A rooftop site on the building's supply.
  'TWR-0301': { tankCapacityL: 0, dailyRunHours: 0, hasLevelSensor: false },
  // Off the air.
  'TWR-0087': { ...STANDARD_MODEL, levelPct: 8, outage: { startHoursAgo: 7 } },
  // Low on fuel.
  'TWR-0166': { ...STANDARD_MODEL, levelPct: 11 },
  'TWR-0174': { ...STANDARD_MODEL, levelPct: 16 },
  'TWR-0217': { ...STANDARD_MODEL, levelPct: 13 },
  'TWR-0364': { ...STANDARD_MODEL, levelPct: 15 },
  'TWR-0429': { ...STANDARD_MODEL, levelPct: 12 },
  // Filled recently: see FILL_FAULTS.
  'TWR-0148': { ...STANDARD_MODEL, levelPct: 72 },
  'TWR-0160': { ...STANDARD_MODEL, levelPct: 71 },
  'TWR-0351': { ...STANDARD_MODEL, levelPct: 79 },
  'TWR-0415': { ...STANDARD_MODEL, levelPct: 76 },
};

function buildSite(
  technicianKey: TechnicianKey,
  [code, name, lat, lng]: SiteRow,
): FleetSite {
  return {
    code,
    name,
    lat,
    lng,
    technicianKey,
    tankCapacityL: pickRandomItem(`${code} tank`, [1_000, 1_000, 1_500, 2_000]),
    burnRateLph: pickRandomItem(`${code} burn rate`, [2, 2.5, 2.5, 3]),
    dailyRunHours: getRandomNumber(`${code} daily run hours`, 9, 15),
    levelPct: roundNumber(getRandomNumber(`${code} level`, 36, 80)),
    hasLevelSensor: true,
    tankEvents: [],
    // Most sites report at half the usual rate, which halves the time that seeding takes.
    sampleIntervalMs: 2 * STEP_MS,
    ...MODEL_OVERRIDES[code],
  };
}

export const FLEET: FleetSite[] = (
  Object.keys(SITE_ROWS) as TechnicianKey[]
).flatMap(technicianKey =>
  SITE_ROWS[technicianKey].map(row => buildSite(technicianKey, row)),
);
