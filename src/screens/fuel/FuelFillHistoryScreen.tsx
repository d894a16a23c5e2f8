import Fuel from 'lucide-react-native/icons/fuel';
import { HistoryFooter } from '../../components/HistoryFooter';
import { MissingRecordPage } from '../../components/MissingRecordPage';
import { EmptyState, StackPage, VirtualList } from '../../components/ui';
import { useRecord } from '../../hooks/useRecords';
import { useRefresh } from '../../hooks/useRefresh';
import type { FuelFill } from '../../types/fuel';
import type { ScreenProps } from '../../types/routes';
import { formatSiteLabel } from '../../utils/formatSite';
import { FillRow } from './components/RecordRow';
import { useFillHistory } from './useFillHistory';

const getKey = (fill: FuelFill) => fill.id;
const renderItem = (fill: FuelFill) => <FillRow fill={fill} />;

export function FuelFillHistoryScreen({
  route,
  navigation,
}: ScreenProps<'FuelFillHistory'>) {
  const { siteId } = route.params;
  const site = useRecord('site', siteId);
  const history = useFillHistory(siteId);
  const { fills, hasMore, nextPage } = history;
  const refresh = useRefresh();
  if (site === undefined) {
    return <MissingRecordPage title="Site" />;
  }
  return (
    <StackPage
      title="Fill history"
      subtitle={formatSiteLabel(site)}
      onBack={navigation.goBack}
      scroll={false}
    >
      <VirtualList
        {...refresh}
        variant="rows"
        items={fills}
        getKey={getKey}
        renderItem={renderItem}
        loading={nextPage.isRunning}
        footer={hasMore && <HistoryFooter subject="fills" history={history} />}
        empty={
          <EmptyState
            icon={Fuel}
            title={hasMore ? 'No recent fills' : 'No fills yet'}
            message="Each delivery is logged at the site, with its receipt."
            action={{
              label: 'Log fuel fill',
              onPress: () => navigation.navigate('FuelFillCreate', { siteId }),
            }}
          />
        }
      />
    </StackPage>
  );
}
