import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { Card, Column, IconButton, Row, Text } from '../../../components/ui';
import { useSiteToday } from '../../../hooks/useNow';
import {
  CHART_DAY_COUNT,
  listConsumptionDays,
  type ConsumptionDay,
} from '../../../rules/consumption';
import type { SiteConsumption } from '../../../types/fuel';
import { formatLitres } from '../../../utils/formatText';
import { formatDay } from '../../../utils/formatTime';
import {
  ConsumptionChart,
  ConsumptionLegend,
} from '../charts/ConsumptionChart';

const TODAY_INDEX = CHART_DAY_COUNT - 1;

function describeUse(day: ConsumptionDay, today: string): string {
  if (day.usedLitres === null) {
    return 'No data';
  }
  const use = `${formatLitres(day.usedLitres)} used${day.date === today ? ' so far' : ''}`;
  return day.isEstimated ? `${use} (estimated)` : use;
}

function describeDay(day: ConsumptionDay, today: string): string {
  return [
    describeUse(day, today),
    day.lostLitres > 0 && `${formatLitres(day.lostLitres)} unexplained`,
    day.filledLitres > 0 && `${formatLitres(day.filledLitres)} filled`,
  ]
    .filter(Boolean)
    .join(' · ');
}

interface ConsumptionCardProps {
  siteId: string;
  consumption: SiteConsumption | undefined;
}

export function ConsumptionCard({ siteId, consumption }: ConsumptionCardProps) {
  const today = useSiteToday(siteId);
  const [selectedIndex, setSelectedIndex] = useState(TODAY_INDEX);
  const days = consumption ? listConsumptionDays(consumption, today) : [];
  const selectedDay = days[selectedIndex];
  const dailyMeanLitres = consumption?.dailyMeanLitres ?? null;

  return (
    <Card gap="sm">
      <Row justify="space-between" wrap>
        <Text variant="cardTitle" role="heading">
          Consumption, {CHART_DAY_COUNT} days
        </Text>
        {dailyMeanLitres !== null && (
          <Text variant="label">{formatLitres(dailyMeanLitres)} a day</Text>
        )}
      </Row>
      {selectedDay && days.some(day => day.usedLitres !== null) ? (
        <>
          <ConsumptionChart
            days={days}
            selectedIndex={selectedIndex}
            onSelect={setSelectedIndex}
            getDayLabel={day =>
              `${formatDay(day.date, today)}: ${describeDay(day, today)}`
            }
          />
          <ConsumptionLegend days={days} />
          {/* A bar is narrower than a finger; these buttons correct a near miss. */}
          <Row gap="none">
            <IconButton
              variant="plain"
              icon={ChevronLeft}
              accessibilityLabel="Previous day"
              disabled={selectedIndex === 0}
              onPress={() => setSelectedIndex(selectedIndex - 1)}
            />
            <Column gap="none" fill accessible aria-live="polite">
              <Text variant="caption" align="center">
                {formatDay(selectedDay.date, today)}
              </Text>
              <Text
                align="center"
                color={selectedDay.lostLitres > 0 ? 'critical' : 'default'}
              >
                {describeDay(selectedDay, today)}
              </Text>
            </Column>
            <IconButton
              variant="plain"
              icon={ChevronRight}
              accessibilityLabel="Next day"
              disabled={selectedIndex === TODAY_INDEX}
              onPress={() => setSelectedIndex(selectedIndex + 1)}
            />
          </Row>
        </>
      ) : (
        <Text variant="label">
          Daily use appears once two tank levels are known, from a sensor,
          fills, readings or audits.
        </Text>
      )}
    </Card>
  );
}
