import CircleCheck from 'lucide-react-native/icons/circle-check';
import Gauge from 'lucide-react-native/icons/gauge';
import { useState } from 'react';
import {
  Card,
  EmptyState,
  SegmentedChips,
  StackPage,
  Text,
  VirtualList,
} from '../../components/ui';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useIsLoading } from '../../hooks/useRecords';
import { useRefresh } from '../../hooks/useRefresh';
import { useIsSupervisor } from '../../hooks/useSession';
import {
  selectDeliveriesByTechnician,
  selectLossesBySite,
} from '../../redux/fuel/selectors';
import {
  LOSS_PERIOD_DAYS,
  type SiteLosses,
  type TechnicianDeliveries,
} from '../../rules/fuelLosses';
import type { ScreenProps } from '../../types/routes';
import { sumBy } from '../../utils/arrays';
import { formatCount, formatLitres } from '../../utils/formatText';
import { SiteLossCard, TechnicianDeliveriesCard } from './components/LossCards';
import { SupervisorOnlyPage } from './components/SupervisorOnlyPage';

const TITLE = 'Fuel losses';
type LossView = 'sites' | 'technicians';

const VIEW_OPTIONS = [
  { value: 'sites', label: 'By site' },
  { value: 'technicians', label: 'By technician' },
] as const;

const getSiteKey = (losses: SiteLosses) => losses.siteId;
const renderSite = (losses: SiteLosses) => <SiteLossCard losses={losses} />;
const getTechnicianKey = ({ userId }: TechnicianDeliveries) => userId;
const renderTechnician = (deliveries: TechnicianDeliveries) => (
  <TechnicianDeliveriesCard deliveries={deliveries} />
);

function SiteLossList() {
  const sites = useAppSelector(selectLossesBySite);
  const isLoading = useIsLoading();
  const refresh = useRefresh();
  const hasLosses = sites.length > 0;
  return (
    <VirtualList
      {...refresh}
      items={sites}
      getKey={getSiteKey}
      renderItem={renderSite}
      loading={isLoading}
      header={
        hasLosses && (
          <Card variant="hero" gap="xxs">
            <Text variant="title" color="inverse">
              {formatLitres(sumBy(sites, site => site.unexplainedLitres))}
            </Text>
            <Text color="inverse">
              unexplained at {formatCount(sites.length, 'site')}
            </Text>
          </Card>
        )
      }
      footer={
        hasLosses && (
          <Text variant="caption" align="center">
            An audit covers the same fuel as the sensor, so each site counts the
            larger of its audit findings and its drops plus short fills.
            Rejected fills count only under By technician.
          </Text>
        )
      }
      empty={
        <EmptyState
          icon={CircleCheck}
          tone="success"
          title="No unexplained fuel"
          message="Sudden drops in a tank, short deliveries and audit findings appear here. They need a level sensor or two audits of a site."
        />
      }
    />
  );
}

function TechnicianList() {
  const technicians = useAppSelector(selectDeliveriesByTechnician);
  const isLoading = useIsLoading();
  const refresh = useRefresh();
  return (
    <VirtualList
      {...refresh}
      items={technicians}
      getKey={getTechnicianKey}
      renderItem={renderTechnician}
      loading={isLoading}
      footer={
        technicians.length > 0 && (
          <Text variant="caption" align="center">
            Only fills that a tank sensor measured are counted. A few litres
            either way on a fill is normal sensor error.
          </Text>
        )
      }
      empty={
        <EmptyState
          icon={Gauge}
          title="No measured fills"
          message="At sites with a level sensor, the litres that each person recorded are compared with what reached the tank."
        />
      }
    />
  );
}

export function FuelLossesScreen({ navigation }: ScreenProps<'FuelLosses'>) {
  const [view, setView] = useState<LossView>('sites');
  const isSupervisor = useIsSupervisor();
  if (!isSupervisor) {
    return <SupervisorOnlyPage title={TITLE} />;
  }
  return (
    <StackPage
      title={TITLE}
      subtitle={`Last ${LOSS_PERIOD_DAYS} days`}
      onBack={navigation.goBack}
      scroll={false}
      toolbar={
        <SegmentedChips<LossView>
          options={VIEW_OPTIONS}
          value={view}
          onChange={setView}
        />
      }
    >
      {view === 'sites' ? <SiteLossList /> : <TechnicianList />}
    </StackPage>
  );
}
