import Navigation from 'lucide-react-native/icons/navigation';
import {
  Button,
  Card,
  Column,
  Divider,
  HealthRing,
  LabeledValue,
  Row,
  Text,
} from '../../../components/ui';
import { useDirections } from '../../../components/useDirections';
import { useNow } from '../../../hooks/useNow';
import { useRecord } from '../../../hooks/useRecords';
import type { SiteSummary } from '../../../redux/sites/selectors';
import { formatCoordinates } from '../../../utils/formatText';
import {
  formatDeductions,
  formatLastData,
  HEALTH_TITLES,
  HEALTH_TONES,
} from '../healthDisplay';

export function SiteHealthCard({ summary }: { summary: SiteSummary }) {
  const { site, health, hasNoData } = summary;
  const nowMs = useNow();
  const technician = useRecord('user', site.technicianId);
  const openDirections = useDirections(site);

  return (
    <Card gap="sm">
      <Row gap="lg">
        <HealthRing
          size="large"
          score={health.score}
          tone={HEALTH_TONES[health.band]}
        />
        <Column gap="xxs" fill>
          <Text variant="cardTitle">{HEALTH_TITLES[health.band]}</Text>
          <Text variant="label">{formatDeductions(health)}</Text>
          <Text variant="label" color={hasNoData ? 'critical' : 'secondary'}>
            {site.lastDataAt === null
              ? 'No data received yet'
              : `Last data ${formatLastData(site, nowMs)}`}
          </Text>
          <Text variant="label" selectable>
            {formatCoordinates(site)}
          </Text>
        </Column>
      </Row>
      <Divider />
      <Row>
        <Column fill>
          <LabeledValue
            label="Technician"
            value={technician?.name ?? 'Not assigned'}
          />
        </Column>
        <Button
          variant="link"
          icon={Navigation}
          label="Directions"
          onPress={openDirections}
        />
      </Row>
    </Card>
  );
}
