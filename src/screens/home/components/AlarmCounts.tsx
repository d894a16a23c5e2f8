import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { SEVERITY_ICONS } from '../../../components/SeverityPill';
import { Card, CountTile, Grid, Row, Text } from '../../../components/ui';
import { useAppSelector } from '../../../hooks/useAppSelector';
import { useNow } from '../../../hooks/useNow';
import { useSyncStatus } from '../../../hooks/useSyncStatus';
import { selectOpenAlarmCounts } from '../../../redux/alarms/selectors';
import { SEVERITIES, SEVERITY_LABELS } from '../../../rules/severity';
import { colors, radii, tones } from '../../../theme';
import { formatRelativeTime } from '../../../utils/formatTime';

export function AlarmTiles({
  variant = 'plain',
}: {
  variant?: 'plain' | 'hero';
}) {
  const navigation = useNavigation();
  const counts = useAppSelector(selectOpenAlarmCounts);
  return (
    <Grid columns={3} gap={variant === 'hero' ? 'sm' : 'md'}>
      {SEVERITIES.map(severity => (
        <CountTile
          key={severity}
          variant={variant}
          label={SEVERITY_LABELS[severity]}
          accessibilityLabel={`${SEVERITY_LABELS[severity]} alarms: ${counts[severity]}`}
          count={counts[severity]}
          icon={SEVERITY_ICONS[severity]}
          tone={severity}
          onPress={() => navigation.navigate('AlarmList', { severity })}
        />
      ))}
    </Grid>
  );
}

/** Says "Live" only while the counts are known to be current; otherwise, their age. */
function LiveIndicator() {
  const { isOnline, isLive, pullError, lastSyncedAt } = useSyncStatus();
  const nowMs = useNow();
  const isCurrent = isOnline && isLive && pullError === null;
  const ageText =
    lastSyncedAt === null
      ? 'Not updated yet'
      : `Updated ${formatRelativeTime(lastSyncedAt, nowMs)}`;
  return (
    <Row>
      <View style={[styles.dot, isCurrent && styles.liveDot]} />
      <Text variant="label" color="inverse">
        {isCurrent ? 'Live' : ageText}
      </Text>
    </Row>
  );
}

export function AlarmCountsCard() {
  return (
    <Card variant="hero">
      <Row justify="space-between" wrap>
        <Text role="heading" variant="cardTitle" color="inverse">
          Open alarms
        </Text>
        <LiveIndicator />
      </Row>
      <AlarmTiles variant="hero" />
    </Card>
  );
}

const styles = StyleSheet.create({
  dot: {
    width: 8,
    height: 8,
    borderRadius: radii.pill,
    backgroundColor: tones.minor.accent,
  },
  liveDot: { backgroundColor: colors.live },
});
