import {
  formatDaysLeft,
  getTankTone,
} from '../../../components/fuel/formatFigures';
import { Text } from '../../../components/ui';
import { useRecord } from '../../../hooks/useRecords';
import { hasTank } from '../../../rules/tank';
import { formatPercent } from '../../../utils/formatText';
import { useTankStatus } from '../useTankStatus';

/** "8% · 1 day", the value under a site card's "Fuel" label. */
export function SiteFuelSummary({ siteId }: { siteId: string }) {
  const site = useRecord('site', siteId);
  const tank = useTankStatus(site);
  if (tank === null) {
    return (
      <Text color="secondary">
        {site && hasTank(site) ? 'No level yet' : 'No tank'}
      </Text>
    );
  }
  const tone = getTankTone(tank);
  return (
    <Text color={tone === 'success' ? 'default' : tone}>
      {formatPercent(tank.levelPct)}
      {tank.daysLeft !== null && ` · ${formatDaysLeft(tank.daysLeft)}`}
    </Text>
  );
}
