import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import {
  formatLastData,
  HEALTH_TONES,
} from '../../../components/sites/healthDisplay';
import { RecordSyncStatus } from '../../../components/sync/RecordSyncStatus';
import {
  Card,
  Divider,
  Grid,
  HealthRing,
  LabeledValue,
  ListRow,
  Pill,
} from '../../../components/ui';
import { useNow } from '../../../hooks/useNow';
import type { SiteSummary } from '../../../redux/sites/selectors';
import { SEVERITIES } from '../../../rules/severity';
import { SiteFuelSummary } from '../../fuel/components/SiteFuelSummary';

export const SiteCard = memo(function SiteCardContent({
  summary,
}: {
  summary: SiteSummary;
}) {
  const navigation = useNavigation();
  const nowMs = useNow();
  const { site, health, alarmCounts } = summary;
  const highestSeverity = SEVERITIES.find(
    severity => alarmCounts[severity] > 0,
  );

  return (
    <Card
      gap="sm"
      onPress={() => navigation.navigate('SiteDetail', { siteId: site.id })}
    >
      <ListRow
        compact
        title={site.code}
        subtitle={site.name === site.code ? undefined : site.name}
        leading={
          <HealthRing score={health.score} tone={HEALTH_TONES[health.band]} />
        }
        trailing={
          highestSeverity && (
            <Pill
              tone={highestSeverity}
              label={`${alarmCounts[highestSeverity]} ${highestSeverity}`}
            />
          )
        }
      />
      <RecordSyncStatus recordId={site.id} />
      <Divider />
      <Grid columns={3}>
        <LabeledValue label="Fuel">
          <SiteFuelSummary siteId={site.id} />
        </LabeledValue>
        <LabeledValue
          label="Last data"
          value={formatLastData(site, nowMs)}
          color={summary.hasNoData ? 'critical' : 'default'}
        />
        <LabeledValue label="Open tickets" value={summary.openTicketCount} />
      </Grid>
    </Card>
  );
});
