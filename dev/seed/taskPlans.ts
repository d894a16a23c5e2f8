import type { Scene } from './photos';
import type { AssetType } from './seedAssets';
import { FLEET } from './fleet';

/** How the company uses each of `STARTER_TEMPLATES`. */
export const TEMPLATE_USES = {
  'Generator service': { repeatDays: 30, scene: 'generator' },
  'Battery bank and rectifier': { repeatDays: 90, scene: 'battery' },
  'Tower and earthing inspection': { repeatDays: 180, scene: 'tower' },
  'Site audit': { repeatDays: 90, scene: 'fence' },
} satisfies Record<string, { repeatDays: number; scene: Scene }>;

export interface TaskPlan {
  siteCode: string;
  templateName: keyof typeof TEMPLATE_USES;
  /** The due date, in days from the day of seeding. Three days overdue is missed. */
  dayOffset: number;
  progress?: 'started' | 'done' | 'cancelled';
  repeatDays?: number;
  isUnassigned?: boolean;
  /** Answers that report a fault, by item id. */
  findings?: Record<string, { value: boolean | number; comment: string }>;
  assetResults?: Partial<Record<AssetType, 'faulty' | 'missing'>>;
}

const SCRIPTED_PLANS: TaskPlan[] = [
  // Musa's month. The first repeats today.
  {
    siteCode: 'TWR-0142',
    templateName: 'Generator service',
    dayOffset: -30,
    progress: 'done',
    findings: {
      'starter-voltage': {
        value: 12.1,
        comment: 'The battery is three years old. Order a new one.',
      },
    },
  },
  {
    siteCode: 'TWR-0142',
    templateName: 'Tower and earthing inspection',
    dayOffset: 12,
  },
  { siteCode: 'TWR-0156', templateName: 'Site audit', dayOffset: -1 },
  {
    siteCode: 'TWR-0145',
    templateName: 'Battery bank and rectifier',
    dayOffset: 0,
  },
  {
    siteCode: 'TWR-0163',
    templateName: 'Battery bank and rectifier',
    dayOffset: 1,
  },
  {
    siteCode: 'TWR-0148',
    templateName: 'Tower and earthing inspection',
    dayOffset: 2,
  },
  { siteCode: 'TWR-0166', templateName: 'Site audit', dayOffset: 3 },
  { siteCode: 'TWR-0180', templateName: 'Generator service', dayOffset: -8 },
  {
    siteCode: 'TWR-0168',
    templateName: 'Battery bank and rectifier',
    dayOffset: -4,
    progress: 'done',
    findings: {
      cases: {
        value: false,
        comment: 'One block in string B is starting to swell.',
      },
      'discharge-voltage': {
        value: 46.2,
        comment: 'Fell quickly after ten minutes.',
      },
    },
  },

  { siteCode: 'TWR-0119', templateName: 'Generator service', dayOffset: -2 },
  {
    siteCode: 'TWR-0125',
    templateName: 'Battery bank and rectifier',
    dayOffset: 0,
  },
  {
    siteCode: 'TWR-0198',
    templateName: 'Generator service',
    dayOffset: 0,
    progress: 'started',
  },
  {
    siteCode: 'TWR-0301',
    templateName: 'Battery bank and rectifier',
    dayOffset: 0,
  },
  { siteCode: 'TWR-0346', templateName: 'Generator service', dayOffset: 0 },
  { siteCode: 'TWR-0420', templateName: 'Generator service', dayOffset: -6 },
  {
    siteCode: 'TWR-0402',
    templateName: 'Tower and earthing inspection',
    dayOffset: 0,
  },
  {
    siteCode: 'TWR-0378',
    templateName: 'Tower and earthing inspection',
    dayOffset: 4,
    isUnassigned: true,
  },
  {
    siteCode: 'TWR-0335',
    templateName: 'Site audit',
    dayOffset: 5,
    progress: 'cancelled',
  },
  {
    siteCode: 'TWR-0331',
    templateName: 'Tower and earthing inspection',
    dayOffset: -9,
    progress: 'done',
  },

  // Pairs of audits: the first is the baseline of the second.
  ...['TWR-0151', 'TWR-0186', 'TWR-0342'].map((siteCode): TaskPlan => ({
    siteCode,
    templateName: 'Site audit',
    dayOffset: -28,
    progress: 'done',
    repeatDays: 0,
  })),
  {
    siteCode: 'TWR-0151',
    templateName: 'Site audit',
    dayOffset: -3,
    progress: 'done',
  },
  {
    siteCode: 'TWR-0342',
    templateName: 'Site audit',
    dayOffset: -2,
    progress: 'done',
    assetResults: { 'Air conditioner': 'faulty' },
  },
  {
    siteCode: 'TWR-0186',
    templateName: 'Site audit',
    dayOffset: -3,
    progress: 'done',
    assetResults: { 'Air conditioner': 'missing' },
    findings: {
      'tank-seal': {
        value: false,
        comment: 'The seal is cut and the padlock is not ours.',
      },
    },
  },
];

function hasScriptedService(siteCode: string): boolean {
  return SCRIPTED_PLANS.some(
    plan =>
      plan.siteCode === siteCode && plan.templateName === 'Generator service',
  );
}

/** Every other generator was serviced in the last month, so its next service is upcoming. */
const ROUTINE_PLANS = FLEET.filter(
  site => site.tankCapacityL > 0 && !hasScriptedService(site.code),
).map((site, index): TaskPlan => ({
  siteCode: site.code,
  templateName: 'Generator service',
  dayOffset: -29 + ((index * 3) % 28),
  progress: 'done',
}));

export const TASK_PLANS = [...SCRIPTED_PLANS, ...ROUTINE_PLANS];
