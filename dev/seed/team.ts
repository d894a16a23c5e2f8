export const ORGANISATION_NAME = 'Lagoon Towers';
export const PASSWORD = 'mastline-dev';

export const REGION_NAMES = [
  'Lagos Mainland',
  'Lagos Island',
  'Lagos West',
] as const;
export type RegionName = (typeof REGION_NAMES)[number];

export const ADMIN = { name: 'Ada Okoye', email: 'ada@example.com' };

export const SUPERVISOR = {
  name: 'Bola Ajayi',
  email: 'bola@example.com',
  regionNames: ['Lagos Island', 'Lagos West'] satisfies RegionName[],
};

export const TECHNICIANS = {
  musa: {
    name: 'Musa Bello',
    email: 'musa@example.com',
    regionName: 'Lagos Mainland',
  },
  tunde: {
    name: 'Tunde Okafor',
    email: 'tunde@example.com',
    regionName: 'Lagos Mainland',
  },
  ngozi: {
    name: 'Ngozi Eze',
    email: 'ngozi@example.com',
    regionName: 'Lagos Mainland',
  },
  emeka: {
    name: 'Emeka Nwosu',
    email: 'emeka@example.com',
    regionName: 'Lagos Island',
  },
  funke: {
    name: 'Funke Adeyemi',
    email: 'funke@example.com',
    regionName: 'Lagos Island',
  },
  ibrahim: {
    name: 'Ibrahim Sani',
    email: 'ibrahim@example.com',
    regionName: 'Lagos West',
  },
} as const;
export type TechnicianKey = keyof typeof TECHNICIANS;

export const INVITEE = {
  name: 'Chidi Obi',
  email: 'chidi@example.com',
  regionName: 'Lagos West',
} as const;

export const TEST_LOGINS = [
  { role: 'Administrator', email: ADMIN.email, password: PASSWORD },
  { role: 'Supervisor', email: SUPERVISOR.email, password: PASSWORD },
  { role: 'Technician', email: TECHNICIANS.musa.email, password: PASSWORD },
  { role: 'Technician', email: TECHNICIANS.tunde.email, password: PASSWORD },
];
