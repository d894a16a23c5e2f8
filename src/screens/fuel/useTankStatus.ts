import { useNow } from '../../hooks/useNow';
import { useRecord, useRelatedRecords } from '../../hooks/useRecords';
import { getTankStatus, type TankStatus } from '../../rules/tank';
import type { Site } from '../../types/records';

export function useTankStatus(site: Site | undefined): TankStatus | null {
  const consumption = useRecord('siteConsumption', site?.id);
  const fills = useRelatedRecords('fuelFill', 'siteId', site?.id);
  const readings = useRelatedRecords('powerReading', 'siteId', site?.id);
  const nowMs = useNow();
  return site
    ? getTankStatus(site, { consumption, fills, readings }, nowMs)
    : null;
}
