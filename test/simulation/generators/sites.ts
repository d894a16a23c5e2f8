import { isAlarmOpen } from '../../../src/rules/alarms';
import { isTicketOpen } from '../../../src/rules/tickets';
import {
  POSITION,
  restrictToSupervisors,
  toTarget,
  type Generators,
} from './context';

/** Both users and the integration raise this code, so their raises merge. */
export const SHARED_ALARM_CODE = 'MAINS_FAIL';

export const siteGenerators: Generators<'site' | 'asset' | 'alarm'> = {
  'site.create': restrictToSupervisors(context => ({
    ...POSITION,
    id: context.random.createId(),
    code: context.createText(),
    name: context.createText(),
    regionId: context.user.regionIds[0] as string,
    technicianId: context.pickTechnicianId(),
    tankCapacityL: context.random.pickItem([0, 1000]),
  })),

  'site.update': restrictToSupervisors(context => {
    const site = context.pickRecord('site');
    const region = context.pickRecord(
      'region',
      ({ id }) => context.user.isAdmin || id === site?.regionId,
    );
    const technicianChange = { technicianId: context.pickTechnicianId() };
    const change = context.random.pickItem([
      technicianChange,
      technicianChange,
      { name: context.createText() },
      { tankCapacityL: context.random.pickItem([0, 1000]) },
      { regionId: region?.id },
    ]);
    return site && { id: site.id, ...change };
  }),

  'site.delete': restrictToSupervisors(context => {
    const busySiteIds = context
      .listRecords('ticket', isTicketOpen)
      .map(ticket => ticket.siteId);
    return toTarget(
      context.pickRecord('site', site => !busySiteIds.includes(site.id)),
    );
  }),

  'asset.create'(context) {
    const site = context.pickRecord('site');
    return (
      site && {
        id: context.random.createId(),
        siteId: site.id,
        category: 'active',
        type: 'Rectifier',
      }
    );
  },

  'asset.update'(context) {
    const asset = context.pickRecord('asset');
    const statusChange = {
      status: context.random.pickItem(['in_service', 'faulty'] as const),
    };
    const change = context.isSupervisor
      ? context.random.pickItem([
          statusChange,
          { make: context.createText() },
          { siteId: context.pickRecord('site')?.id },
        ])
      : statusChange;
    return asset && { id: asset.id, ...change };
  },

  'asset.delete': restrictToSupervisors(context =>
    toTarget(context.pickRecord('asset')),
  ),

  'alarm.create'(context) {
    const site = context.pickRecord('site');
    return (
      site && {
        id: context.random.createId(),
        siteId: site.id,
        assetId: context.pickOptionalAssetId(site.id),
        code: context.random.pickItem([
          SHARED_ALARM_CODE,
          context.createText(),
        ]),
        severity: 'major',
      }
    );
  },

  'alarm.acknowledge': context =>
    toTarget(
      context.pickRecord(
        'alarm',
        alarm => isAlarmOpen(alarm) && alarm.acknowledgedBy === null,
      ),
    ),

  'alarm.clear': restrictToSupervisors(context =>
    toTarget(context.pickRecord('alarm', isAlarmOpen)),
  ),
};
