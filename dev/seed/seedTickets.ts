import type { components } from '../../src/api/schema';
import { HOUR_MS, formatTimestamp } from '../simulator/time';
import { backdateAlarmTickets } from './backdating';
import {
  buildId,
  buildVisit,
  getSite,
  uploadSitePhoto,
  type SeedContext,
} from './context';
import { INCIDENTS, type Incident } from './incidents';
import { drawScene } from './photos';
import { getAssetSerial } from './seedAssets';

type Ticket = components['schemas']['TicketRecord'];

const MAX_WORK_HOURS = { critical: 3.5, major: 9, minor: 30 };

/** When each step happens, as a fraction of the incident's duration. */
const STEP_FRACTIONS = {
  raise: 0,
  assign: 0.06,
  start: 0.4,
  diagnose: 0.55,
  clear: 0.75,
  resolve: 0.8,
  close: 0.95,
};

function getStepTime(
  { seededAt }: SeedContext,
  incident: Incident,
  step: keyof typeof STEP_FRACTIONS,
): number {
  const durationHours = Math.min(
    incident.hoursAgo,
    MAX_WORK_HOURS[incident.severity],
  );
  return (
    seededAt +
    (durationHours * STEP_FRACTIONS[step] - incident.hoursAgo) * HOUR_MS
  );
}

async function reportIncident(
  context: SeedContext,
  incident: Incident,
): Promise<void> {
  const {
    siteCode,
    title,
    description,
    severity,
    alarmCode,
    assetType,
    status,
  } = incident;
  const site = getSite(context, siteCode);
  const raisedAt = getStepTime(context, incident, 'raise');
  if (!alarmCode) {
    const id = buildId('ticket', siteCode, title);
    await site.technician.sendMutation(
      'ticket.create',
      { id, siteId: site.id, title, description, severity },
      buildVisit(site, raisedAt),
    );
    return;
  }
  const raise = {
    siteCode,
    severity,
    code: alarmCode,
    message: title,
    assetSerial: assetType && getAssetSerial(siteCode, assetType),
    raisedAt: formatTimestamp(raisedAt),
  };
  const clear = {
    ...raise,
    clearedAt: formatTimestamp(getStepTime(context, incident, 'clear')),
  };
  const isCleared = ['resolved', 'closed', 'cancelled'].includes(status);
  await context.integration.postAlarms(isCleared ? [raise, clear] : [raise]);
}

/** Takes an open ticket through the state machine, as far as `incident.status`. */
async function advanceTicket(
  context: SeedContext,
  incident: Incident,
  ticket: Ticket,
): Promise<void> {
  const site = getSite(context, incident.siteCode);
  const { supervisor, technician } = site;
  const { id } = ticket;
  const getTime = (step: keyof typeof STEP_FRACTIONS) =>
    getStepTime(context, incident, step);
  const assignment = { occurredAt: formatTimestamp(getTime('assign')) };
  const closure = { occurredAt: formatTimestamp(getTime('close')) };
  let baseUpdateId = ticket.statusUpdateId;

  if (incident.status === 'open') {
    return;
  }
  if (incident.status === 'cancelled') {
    const text =
      'Planned work by the landlord. The alarm cleared when power came back.';
    await supervisor.sendMutation(
      'ticket.cancel',
      { id, baseUpdateId, text },
      closure,
    );
    return;
  }

  if (ticket.alarmId) {
    await supervisor.sendMutation(
      'alarm.acknowledge',
      { id: ticket.alarmId },
      assignment,
    );
  }
  baseUpdateId = await supervisor.sendMutation(
    'ticket.assign',
    { id, baseUpdateId, assigneeId: technician.user.id },
    assignment,
  );
  if (incident.status === 'assigned') {
    return;
  }

  baseUpdateId = await technician.sendMutation(
    'ticket.start',
    { id, baseUpdateId },
    buildVisit(site, getTime('start')),
  );
  const photoId = await uploadSitePhoto(site, getTime('diagnose'), {
    ownerType: 'ticket',
    ownerId: id,
    file: await drawScene(incident.scene),
  });
  await technician.sendMutation(
    'ticket.comment',
    { id, text: incident.diagnosis, photoIds: [photoId] },
    buildVisit(site, getTime('diagnose')),
  );
  if (incident.status === 'in_progress') {
    return;
  }

  baseUpdateId = await technician.sendMutation(
    'ticket.resolve',
    { id, baseUpdateId, text: incident.resolution },
    buildVisit(site, getTime('resolve')),
  );
  if (incident.status === 'closed') {
    await supervisor.sendMutation(
      'ticket.close',
      { id, baseUpdateId },
      closure,
    );
  }
}

export async function seedTickets(context: SeedContext): Promise<void> {
  for (const incident of INCIDENTS) {
    await reportIncident(context, incident);
  }
  // A status change cannot precede its ticket's creation, so this comes before the transitions.
  await backdateAlarmTickets(context);

  const tickets = await context.admin.listRecords('ticket');
  for (const incident of INCIDENTS) {
    const siteId = getSite(context, incident.siteCode).id;
    const ticket = tickets.find(
      candidate =>
        candidate.siteId === siteId && candidate.title === incident.title,
    );
    if (!ticket) {
      throw new Error(
        `No ticket has siteCode=${incident.siteCode} and title="${incident.title}"`,
      );
    }
    await advanceTicket(context, incident, ticket);
  }
}
