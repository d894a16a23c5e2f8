import {
  formatDaysLeft,
  formatHours,
  formatKwh,
  formatVolts,
  getTankTone,
} from '../../../components/fuel/formatFigures';
import {
  Card,
  Column,
  LabeledValue,
  Pill,
  ProgressBar,
  Row,
  Text,
} from '../../../components/ui';
import { useNow } from '../../../hooks/useNow';
import { useRelatedRecords } from '../../../hooks/useRecords';
import { getLatestValue } from '../../../rules/latestValues';
import { hasTank, needsRefuelSoon, type TankStatus } from '../../../rules/tank';
import type { SiteConsumption } from '../../../types/fuel';
import type { Site } from '../../../types/records';
import { formatLitres } from '../../../utils/formatText';
import { formatRelativeTime } from '../../../utils/formatTime';
import { useTankStatus } from '../useTankStatus';

const SOURCE_LABELS = { sensor: 'measured', recorded: 'recorded' };

const POWER_VALUES = [
  { field: 'gridKwh', label: 'Grid', formatValue: formatKwh },
  { field: 'dgRunHours', label: 'Generator', formatValue: formatHours },
  { field: 'batteryV', label: 'Battery', formatValue: formatVolts },
] as const;

export function DaysLeftPill({ tank }: { tank: TankStatus }) {
  return tank.daysLeft === null ? null : (
    <Pill
      tone={getTankTone(tank)}
      label={`${formatDaysLeft(tank.daysLeft)} left`}
    />
  );
}

export function TankBar({ tank }: { tank: TankStatus }) {
  return (
    <ProgressBar
      fraction={tank.levelPct / 100}
      tone={needsRefuelSoon(tank) ? getTankTone(tank) : 'info'}
      accessibilityLabel="Tank level"
    />
  );
}

function TankLevel({ site }: { site: Site }) {
  const tank = useTankStatus(site);
  const nowMs = useNow();
  if (tank === null) {
    return (
      <LabeledValue label="Tank level">
        <Text variant="section">
          {hasTank(site) ? 'No level yet' : 'No tank at this site'}
        </Text>
        {hasTank(site) && (
          <Text variant="label">
            It appears with the first fill, reading or sensor report for this{' '}
            {formatLitres(site.tankCapacityL)} tank.
          </Text>
        )}
      </LabeledValue>
    );
  }
  return (
    <Column gap="sm">
      <Column gap="xxs">
        <Text variant="caption">
          Tank level · {SOURCE_LABELS[tank.source]}{' '}
          {formatRelativeTime(tank.measuredAt, nowMs)}
        </Text>
        <Row justify="space-between" wrap>
          <Text variant="title">
            {formatLitres(tank.litres)}
            <Text variant="label"> of {formatLitres(site.tankCapacityL)}</Text>
          </Text>
          <DaysLeftPill tank={tank} />
        </Row>
      </Column>
      <TankBar tank={tank} />
      {needsRefuelSoon(tank) && tank.litresToBring !== null && (
        <Text variant="label" color={getTankTone(tank)}>
          Refuel soon: bring {formatLitres(tank.litresToBring)}
        </Text>
      )}
    </Column>
  );
}

interface TankCardProps {
  site: Site;
  consumption: SiteConsumption | undefined;
}

/** The tank level and the latest power values, each with its age. */
export function TankCard({ site, consumption }: TankCardProps) {
  const readings = useRelatedRecords('powerReading', 'siteId', site.id);
  const nowMs = useNow();
  return (
    <Card>
      <TankLevel site={site} />
      {/* Not equal columns: a six-digit meter is wider than a third of a small phone. */}
      <Row align="flex-start" justify="space-between" wrap>
        {POWER_VALUES.map(({ field, label, formatValue }) => {
          const latest = getLatestValue(field, consumption, readings);
          return latest ? (
            <LabeledValue
              key={field}
              label={label}
              value={formatValue(latest.value)}
            >
              <Text variant="caption">
                {formatRelativeTime(latest.at, nowMs)}
              </Text>
            </LabeledValue>
          ) : (
            <LabeledValue
              key={field}
              label={label}
              value="No reading"
              color="secondary"
            />
          );
        })}
      </Row>
    </Card>
  );
}
