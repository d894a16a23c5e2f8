import { useMemo } from 'react';
import { useRelatedRecords } from '../../hooks/useRecords';
import { compareAssets } from '../../rules/assets';
import type { Site } from '../../types/records';
import type { ScheduledTask } from '../../types/tasks';
import type { AuditScope } from './runForm';

/** Null unless `task` is an audit. */
export function useAuditScope(
  task: ScheduledTask,
  site: Site,
): AuditScope | null {
  const assets = useRelatedRecords('asset', 'siteId', site.id);
  const isAudit = task.type === 'audit';
  const hasTank = site.tankCapacityL > 0;
  return useMemo(() => {
    const assetIds = assets
      .filter(asset => asset.status !== 'removed')
      .sort(compareAssets)
      .map(asset => asset.id);
    return isAudit ? { assetIds, hasTank } : null;
  }, [assets, isAudit, hasTank]);
}
