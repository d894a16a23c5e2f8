import Navigation from 'lucide-react-native/icons/navigation';
import { StyleSheet, View } from 'react-native';
import {
  formatDeductions,
  formatLastData,
  HEALTH_TITLES,
  HEALTH_TONES,
} from '../../../components/sites/healthDisplay';
import {
  Card,
  Column,
  HealthRing,
  IconButton,
  Row,
  Text,
} from '../../../components/ui';
import { useDirections } from '../../../components/useDirections';
import { useNow } from '../../../hooks/useNow';
import { useRecord } from '../../../hooks/useRecords';
import { useCurrentUser } from '../../../hooks/useSession';
import type { SiteSummary } from '../../../redux/sites/selectors';
import { spacing } from '../../../theme';
import { formatCoordinates } from '../../../utils/formatText';

export function SiteHealthCard({ summary }: { summary: SiteSummary }) {
  const { site, health, hasNoData } = summary;
  const nowMs = useNow();
  const user = useCurrentUser();
  const technician = useRecord('user', site.technicianId);
  const openDirections = useDirections(site);

  return (
    <Card>
      <Row gap="md">
        <HealthRing
          size="large"
          score={health.score}
          tone={HEALTH_TONES[health.band]}
        />
        <Column gap="xxs" fill>
          <Row gap="none">
            <Column fill>
              <Text variant="cardTitle">{HEALTH_TITLES[health.band]}</Text>
            </Column>
            <Column style={styles.directions}>
              <IconButton
                variant="plain"
                color="primary"
                icon={Navigation}
                accessibilityLabel="Directions"
                onPress={openDirections}
              />
            </Column>
          </Row>
          <Text variant="label">{formatDeductions(health)}</Text>
          <View style={styles.facts}>
            <Text variant="label" color={hasNoData ? 'critical' : 'secondary'}>
              {site.lastDataAt === null
                ? 'No data yet'
                : `Last data ${formatLastData(site, nowMs)}`}
            </Text>
            <Text variant="label" selectable>
              {formatCoordinates(site)}
            </Text>
          </View>
          {site.technicianId !== user.id && (
            <Text variant="label" numberOfLines={1}>
              {technician ? `Technician: ${technician.name}` : 'No technician'}
            </Text>
          )}
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  // The touch target extends into the card's padding and over the next line.
  directions: {
    marginVertical: -spacing.md,
    marginRight: -spacing.md,
    zIndex: 1,
  },
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.xxs,
    columnGap: spacing.sm,
  },
});
