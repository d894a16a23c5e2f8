import Navigation from 'lucide-react-native/icons/navigation';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { LocationNotice } from '../../../components/LocationNotice';
import {
  Button,
  ButtonRow,
  Card,
  Column,
  Row,
  Text,
} from '../../../components/ui';
import { useDirections } from '../../../components/useDirections';
import type { FieldLocation } from '../../../hooks/useFieldLocation';
import { useRecord } from '../../../hooks/useRecords';
import { spacing } from '../../../theme';
import { formatSiteLabel } from '../../../utils/formatSite';
import { formatDistance } from '../../../utils/formatText';
import { useDistanceToSite } from '../useDistanceToSite';

interface UpNextCardProps {
  title: string;
  siteId: string;
  /** Follows "UP NEXT", as in "due in 4 h". */
  timing: string;
  badge: ReactNode;
  location: FieldLocation;
  isStarted: boolean;
  isStarting: boolean;
  onStart(): void;
  onOpen(): void;
}

export function UpNextCard({
  title,
  siteId,
  timing,
  badge,
  location,
  isStarted,
  isStarting,
  onStart,
  onOpen,
}: UpNextCardProps) {
  const site = useRecord('site', siteId);
  const distanceM = useDistanceToSite(site);
  const openDirections = useDirections(site);
  const distanceText =
    distanceM === null ? '' : ` · ${formatDistance(distanceM)} away`;

  return (
    <>
      <Card
        variant="hero"
        gap="sm"
        onPress={onOpen}
        footer={
          <ButtonRow>
            <Button
              variant="heroPrimary"
              style={styles.button}
              icon={Play}
              label={isStarted ? 'Continue' : 'Start work'}
              loading={isStarting}
              onPress={onStart}
            />
            {site && (
              <Button
                variant="heroSecondary"
                style={styles.button}
                icon={Navigation}
                label="Directions"
                onPress={openDirections}
              />
            )}
          </ButtonRow>
        }
      >
        <Row justify="space-between" wrap>
          <Text variant="label" color="inverse">{`UP NEXT · ${timing}`}</Text>
          {badge}
        </Row>
        <Column gap="xxs">
          <Text variant="heading" color="inverse" numberOfLines={3}>
            {title}
          </Text>
          <Text color="inverse" numberOfLines={3}>
            {formatSiteLabel(site) + distanceText}
          </Text>
        </Column>
      </Card>
      {location.message !== null && (
        <LocationNotice location={location} site={site} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // Keeps each label on one line at 320 dp.
  button: { paddingHorizontal: spacing.xs },
});
