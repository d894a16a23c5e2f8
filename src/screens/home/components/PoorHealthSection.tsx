import { useNavigation } from '@react-navigation/native';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useMemo } from 'react';
import { HEALTH_TONES } from '../../../components/sites/healthDisplay';
import {
  HealthRing,
  IconTile,
  ListRow,
  RowGroup,
  SectionHeader,
} from '../../../components/ui';
import { useNow } from '../../../hooks/useNow';
import { useSiteSummaries } from '../../../hooks/useSites';
import { sortSites } from '../../../redux/sites/order';
import { formatSiteLabel } from '../../../utils/formatSite';
import { formatHealthCauses } from '../homeText';

const MAX_ROW_COUNT = 3;

export function PoorHealthSection() {
  const navigation = useNavigation();
  const nowMs = useNow();
  const summaries = useSiteSummaries();
  const poorSites = useMemo(
    () =>
      sortSites(
        summaries.filter(({ health }) => health.band === 'poor'),
        'health',
      ),
    [summaries],
  );
  const link = {
    label: `View all ${poorSites.length}`,
    onPress: () =>
      navigation.navigate('Tabs', {
        screen: 'Sites',
        params: { healthBand: 'poor' },
      }),
  };

  return (
    <>
      <SectionHeader
        title="Health below 60"
        link={poorSites.length > 0 ? link : undefined}
      />
      <RowGroup>
        {poorSites.slice(0, MAX_ROW_COUNT).map(summary => (
          <ListRow
            key={summary.id}
            title={formatSiteLabel(summary.site)}
            subtitle={formatHealthCauses(summary, nowMs)}
            leading={
              <HealthRing
                size="small"
                score={summary.health.score}
                tone={HEALTH_TONES.poor}
              />
            }
            onPress={() =>
              navigation.navigate('SiteDetail', { siteId: summary.id })
            }
          />
        ))}
        {poorSites.length === 0 && (
          <ListRow
            title="No site is at risk"
            subtitle="Every site scores 60 or more"
            leading={<IconTile icon={ShieldCheck} tone="success" />}
          />
        )}
      </RowGroup>
    </>
  );
}
