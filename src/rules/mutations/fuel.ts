import type { ReadingFlag } from '../../types/fuel';
import type { MutationDescription } from '../../types/outbox';
import type { RecordChange, Site } from '../../types/records';
import { formatSiteLabel } from '../../utils/formatSite';
import { formatLitres } from '../../utils/formatText';
import { getDistanceM, MAX_SITE_DISTANCE_M } from '../distance';
import { checkFill, findPreviousHourMeter } from '../fillChecks';
import {
  describeSite,
  patchRecord,
  putRecord,
  type EntityMutationDefinitions,
  type RecordReader,
  type ReducerContext,
} from './definition';

type ValidatedEntity = 'fuelFill' | 'powerReading';

function buildUndecidedFields(site: Site, { userId, at }: ReducerContext) {
  return {
    userId,
    at,
    siteCode: site.code,
    siteName: site.name,
    rejectReason: null,
    decidedBy: null,
    decidedAt: null,
  };
}

function createDecisionDefinition(
  entity: ValidatedEntity,
  validation: 'approved' | 'rejected',
  title: string,
) {
  return {
    reduce: (
      { id, reason }: { id: string; reason?: string },
      { records, userId, at }: ReducerContext,
    ): RecordChange[] =>
      patchRecord(records, entity, id, {
        validation,
        rejectReason: reason ?? null,
        decidedBy: userId,
        decidedAt: at,
      }),
    describe(
      { id }: { id: string },
      records: RecordReader,
    ): MutationDescription {
      const record = records.get(entity, id);
      return {
        title,
        subtitle:
          record &&
          formatSiteLabel({ code: record.siteCode, name: record.siteName }),
      };
    },
  };
}

export const fuelMutations: EntityMutationDefinitions<ValidatedEntity> = {
  'fuelFill.create': {
    reduce(payload, context) {
      const { records, mutation, at } = context;
      const site = records.get('site', payload.siteId);
      if (!site || !mutation.location || records.get('fuelFill', payload.id)) {
        return [];
      }
      const { lat, lng } = mutation.location;
      const siteFills = records
        .list('fuelFill')
        .filter(fill => fill.siteId === site.id);
      const figures = {
        ...payload,
        tankCapacityL: site.tankCapacityL,
        distanceM: getDistanceM({ lat, lng }, site),
      };
      const flags = checkFill({
        ...figures,
        previousHourMeter: findPreviousHourMeter(siteFills, Date.parse(at)),
      });
      return putRecord('fuelFill', {
        ...figures,
        ...buildUndecidedFields(site, context),
        lat,
        lng,
        validation: flags.length > 0 ? 'flagged' : 'pending',
        measuredLitres: null,
        flags,
        checks: [],
      });
    },
    describe: ({ litres, siteId }, records) => ({
      title: `Fuel fill: ${formatLitres(litres, 1)}`,
      subtitle: describeSite(records, siteId),
    }),
    getDependencyIds: ({ siteId }) => [siteId],
    getPhotoIds: ({ receiptPhotoId }) => [receiptPhotoId],
  },

  'powerReading.create': {
    reduce(payload, context) {
      const { records, mutation } = context;
      const site = records.get('site', payload.siteId);
      if (
        !site ||
        !mutation.location ||
        records.get('powerReading', payload.id)
      ) {
        return [];
      }
      const { lat, lng } = mutation.location;
      const distanceM = getDistanceM({ lat, lng }, site);
      const distanceFlag: ReadingFlag = {
        code: 'distance_exceeded',
        observed: distanceM,
        expected: MAX_SITE_DISTANCE_M,
      };
      const isFar = distanceM > MAX_SITE_DISTANCE_M;
      return putRecord('powerReading', {
        ...payload,
        ...buildUndecidedFields(site, context),
        assetId: payload.assetId ?? null,
        gridKwh: payload.gridKwh ?? null,
        dgRunHours: payload.dgRunHours ?? null,
        batteryV: payload.batteryV ?? null,
        fuelLevelPct: payload.fuelLevelPct ?? null,
        source: 'manual',
        lat,
        lng,
        distanceM,
        validation: isFar ? 'flagged' : 'pending',
        flags: isFar ? [distanceFlag] : [],
        repeatCount: 0,
        lastRepeatedAt: null,
      });
    },
    describe: ({ siteId }, records) => ({
      title: 'Meter reading',
      subtitle: describeSite(records, siteId),
    }),
    getDependencyIds: ({ siteId, assetId }) => [siteId, assetId],
  },

  'fuelFill.approve': createDecisionDefinition(
    'fuelFill',
    'approved',
    'Approve fuel fill',
  ),
  'fuelFill.reject': createDecisionDefinition(
    'fuelFill',
    'rejected',
    'Reject fuel fill',
  ),
  'powerReading.approve': createDecisionDefinition(
    'powerReading',
    'approved',
    'Approve reading',
  ),
  'powerReading.reject': createDecisionDefinition(
    'powerReading',
    'rejected',
    'Reject reading',
  ),
};
