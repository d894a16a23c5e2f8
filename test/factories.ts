import { getDueAt } from '../src/rules/tickets';
import type {
  Alarm,
  Asset,
  Notification,
  Organisation,
  Photo,
  Region,
  Site,
  Ticket,
  TicketUpdate,
  User,
} from '../src/types/records';
import { createId } from '../src/utils/ids';
import { DEVICE_POSITION } from './fakes/fakeLocation';

type Overrides<T, Required extends keyof T> = Partial<T> & Pick<T, Required>;

export const NOW_ISO = '2026-03-02T10:00:00.000Z';
export const TEST_PASSWORD = 'correct horse battery';

let lastSerialNumber = 0;

function getSerialNumber(): number {
  return ++lastSerialNumber;
}

export const ORGANISATION: Organisation = {
  id: createId(),
  name: 'Harmattan Towers',
  timeZone: 'Africa/Lagos',
  erpExportEnabled: false,
  hasApiKey: false,
};

export function buildRegion(overrides: Partial<Region> = {}): Region {
  return {
    id: createId(),
    name: `Region ${getSerialNumber()}`,
    timeZone: 'Africa/Lagos',
    ...overrides,
  };
}

export const REGION = buildRegion({ name: 'Lagos' });

export function buildUser(overrides: Partial<User> = {}): User {
  const serialNumber = getSerialNumber();
  return {
    id: createId(),
    orgId: ORGANISATION.id,
    name: `User ${serialNumber}`,
    email: `user${serialNumber}@example.com`,
    role: 'technician',
    isAdmin: false,
    regionIds: [REGION.id],
    active: true,
    isInvitationPending: false,
    mutedNotificationKinds: [],
    ...overrides,
  };
}

export const SUPERVISOR = buildUser({
  name: 'Amina Okafor',
  email: 'amina@example.com',
  role: 'supervisor',
  isAdmin: true,
});

export const TECHNICIAN = buildUser({
  name: 'Musa Bello',
  email: 'musa@example.com',
});

export function buildSite(overrides: Partial<Site> = {}): Site {
  return {
    id: createId(),
    orgId: ORGANISATION.id,
    code: `TWR-${9000 + getSerialNumber()}`,
    name: 'Ikeja North',
    regionId: REGION.id,
    technicianId: null,
    lat: DEVICE_POSITION.lat,
    lng: DEVICE_POSITION.lng,
    tankCapacityL: 1000,
    burnRateLph: null,
    healthScore: 100,
    lastDataAt: NOW_ISO,
    createdAt: NOW_ISO,
    ...overrides,
  };
}

export function buildAsset(overrides: Overrides<Asset, 'siteId'>): Asset {
  return {
    id: createId(),
    category: 'active',
    type: 'Rectifier',
    serial: `SN-${getSerialNumber()}`,
    make: 'Eltek',
    installedOn: '2024-05-01',
    status: 'in_service',
    lastAuditedAt: null,
    ...overrides,
  };
}

export function buildAlarm(overrides: Overrides<Alarm, 'siteId'>): Alarm {
  return {
    id: createId(),
    assetId: null,
    severity: 'major',
    code: 'MAINS_FAIL',
    message: 'Mains power failed',
    source: 'integration',
    occurrenceCount: 1,
    raisedAt: NOW_ISO,
    lastRaisedAt: overrides.raisedAt ?? NOW_ISO,
    clearedAt: null,
    acknowledgedBy: null,
    acknowledgedAt: null,
    ...overrides,
  };
}

export function buildTicket(overrides: Overrides<Ticket, 'siteId'>): Ticket {
  const {
    id = createId(),
    severity = 'major',
    createdAt = NOW_ISO,
  } = overrides;
  return {
    id,
    orgId: ORGANISATION.id,
    number: getSerialNumber(),
    assetId: null,
    alarmId: null,
    alarmCode: null,
    alarmClearedAt: null,
    title: 'Generator will not start',
    description: '',
    severity,
    status: overrides.assigneeId ? 'assigned' : 'open',
    statusUpdateId: id,
    assigneeId: null,
    createdBy: SUPERVISOR.id,
    source: 'mobile',
    createdAt,
    dueAt: getDueAt(severity, createdAt),
    resolvedAt: null,
    closedAt: null,
    ...overrides,
  };
}

export function buildTicketUpdate(
  overrides: Overrides<TicketUpdate, 'ticketId' | 'siteId'>,
): TicketUpdate {
  return {
    id: createId(),
    authorId: TECHNICIAN.id,
    kind: 'commented',
    text: 'On site',
    photoIds: [],
    statusTo: null,
    assigneeId: null,
    lat: null,
    lng: null,
    at: NOW_ISO,
    isSuperseded: false,
    ...overrides,
  };
}

export function buildPhoto(
  overrides: Overrides<Photo, 'ownerId' | 'siteId'>,
): Photo {
  const { id = createId() } = overrides;
  return {
    id,
    ownerType: 'ticket',
    uploadedBy: TECHNICIAN.id,
    url: `/photos/${id}`,
    lat: DEVICE_POSITION.lat,
    lng: DEVICE_POSITION.lng,
    takenAt: NOW_ISO,
    ...overrides,
  };
}

export function buildNotification(
  overrides: Overrides<Notification, 'userId'>,
): Notification {
  return {
    id: createId(),
    kind: 'ticket_assigned',
    title: 'Ticket assigned to you',
    body: 'Generator will not start',
    siteId: null,
    targetEntity: 'ticket',
    targetId: createId(),
    createdAt: NOW_ISO,
    readAt: null,
    ...overrides,
  };
}
