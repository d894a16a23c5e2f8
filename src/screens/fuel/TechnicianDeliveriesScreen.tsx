import Gauge from 'lucide-react-native/icons/gauge';
import { useMemo } from 'react';
import { Card, EmptyState, StackPage, VirtualList } from '../../components/ui';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useRefresh } from '../../hooks/useRefresh';
import { selectDeliveriesByTechnician } from '../../redux/fuel/selectors';
import { isShortDelivery, LOSS_PERIOD_DAYS } from '../../rules/fuelLosses';
import type { FuelFill } from '../../types/fuel';
import type { ScreenProps } from '../../types/routes';
import { DeliveryTotals } from './components/LossCards';
import { FillRow } from './components/RecordRow';
import { useAuthorName } from './useAuthorName';

const getKey = (fill: FuelFill) => fill.id;
const renderItem = (fill: FuelFill) => <FillRow fill={fill} showsSite />;

function groupFillsIntoSections(fills: readonly FuelFill[]) {
  return [
    {
      key: 'short',
      title: 'Short fills',
      items: fills.filter(isShortDelivery),
    },
    {
      key: 'confirmed',
      title: 'Confirmed by the sensor',
      items: fills.filter(fill => !isShortDelivery(fill)),
    },
  ].filter(section => section.items.length > 0);
}

export function TechnicianDeliveriesScreen({
  route,
  navigation,
}: ScreenProps<'TechnicianDeliveries'>) {
  const { userId } = route.params;
  const name = useAuthorName(userId);
  const refresh = useRefresh();
  const deliveries = useAppSelector(selectDeliveriesByTechnician).find(
    technician => technician.userId === userId,
  );
  const sections = useMemo(
    () => groupFillsIntoSections(deliveries?.fills ?? []),
    [deliveries],
  );
  return (
    <StackPage
      title={name}
      subtitle={`Measured fills, last ${LOSS_PERIOD_DAYS} days`}
      onBack={navigation.goBack}
      scroll={false}
    >
      <VirtualList
        {...refresh}
        variant="rows"
        sections={sections}
        getKey={getKey}
        renderItem={renderItem}
        header={
          deliveries && (
            <Card>
              <DeliveryTotals deliveries={deliveries} />
            </Card>
          )
        }
        empty={<EmptyState icon={Gauge} title="No measured fills" />}
      />
    </StackPage>
  );
}
