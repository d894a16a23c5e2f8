import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';
import type { Pool } from 'pg';
import { ApiClient, buildMutation } from '../../dev/server/apiClient';
import {
  PYTHON_PATH,
  SERVER_DIRECTORY,
  type ServerSettings,
} from '../../dev/server/server';
import { buildItems, POSITION } from './generators/context';
import type { Random } from './random';

export const PASSWORD = 'simulation password';

/** The real server, and direct access to what it stores. */
export interface Backend {
  url: string;
  database: Pool;
  mediaDirectory: string;
}

export async function createOrganisations(
  settings: ServerSettings,
  names: string[],
): Promise<void> {
  const scriptPath = path.join(__dirname, 'create_organisations.py');
  await promisify(execFile)(PYTHON_PATH, [scriptPath, PASSWORD, ...names], {
    env: { ...process.env, ...settings, PYTHONPATH: SERVER_DIRECTORY },
  });
}

export function getEmail(organisationName: string, userName: string): string {
  return `${userName}@${organisationName}.example.com`;
}

/** Gives the organisation two sites, an asset, a checklist, and work for its first technician. */
export async function populateOrganisation(
  backend: Backend,
  name: string,
  random: Random,
) {
  const admin = await ApiClient.signIn(backend.url, {
    email: getEmail(name, 'admin'),
    password: PASSWORD,
  });
  const { rows } = await backend.database.query(
    'SELECT id FROM user_account WHERE email = $1',
    [getEmail(name, 'technician1')],
  );
  const technicianId: string = rows[0].id;
  const { createId } = random;
  const [siteId, emptySiteId, templateId, ticketId] = [
    createId(),
    createId(),
    createId(),
    createId(),
  ];
  const site = {
    ...POSITION,
    regionId: admin.regionIds[0] as string,
    technicianId,
  };
  const work = { siteId, assigneeId: technicianId };
  await admin.sendMutations([
    buildMutation('site.create', {
      ...site,
      id: siteId,
      code: 'TWR-1',
      name: 'Mill Road',
      tankCapacityL: 1000,
    }),
    buildMutation('site.create', {
      ...site,
      id: emptySiteId,
      code: 'TWR-2',
      name: 'Hill Road',
    }),
    buildMutation('asset.create', {
      id: createId(),
      siteId,
      category: 'active',
      type: 'Generator',
    }),
    buildMutation('checklistTemplate.create', {
      id: templateId,
      name: 'Inspection',
      items: buildItems('first'),
    }),
    buildMutation('scheduledTask.create', {
      ...work,
      id: createId(),
      type: random.pickItem(['pm', 'audit']),
      templateId,
      dueOn: new Date().toISOString().slice(0, 10),
      repeatDays: 1,
    }),
    buildMutation('ticket.create', {
      ...work,
      id: ticketId,
      title: 'No power',
      severity: 'critical',
    }),
  ]);
  return { admin, siteId, ticketId };
}
