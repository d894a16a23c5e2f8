import Fuel from 'lucide-react-native/icons/fuel';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { MissingRecordPage } from '../../components/MissingRecordPage';
import { RequestErrorNotice } from '../../components/RequestErrorNotice';
import {
  Button,
  Column,
  EmptyState,
  Notice,
  StackPage,
  VirtualList,
} from '../../components/ui';
import { useRecord } from '../../hooks/useRecords';
import { useRefresh } from '../../hooks/useRefresh';
import type { FuelFill } from '../../types/fuel';
import type { ScreenProps } from '../../types/routes';
import { formatSiteLabel } from '../../utils/formatSite';
import { FillRow } from './components/RecordRow';
import { useFillHistory, type FillHistory } from './useFillHistory';

const getKey = (fill: FuelFill) => fill.id;
const renderItem = (fill: FuelFill) => <FillRow fill={fill} />;

function NextPageControl({ nextPage }: Pick<FillHistory, 'nextPage'>) {
  return (
    <Column>
      {nextPage.isOffline ? (
        <Notice
          tone="neutral"
          icon={WifiOff}
          message="Connect to see fills older than 30 days."
        />
      ) : (
        <RequestErrorNotice request={nextPage} />
      )}
      <Button
        variant="secondary"
        label="Load older fills"
        loading={nextPage.isRunning}
        onPress={nextPage.run}
      />
    </Column>
  );
}

export function FuelFillHistoryScreen({
  route,
  navigation,
}: ScreenProps<'FuelFillHistory'>) {
  const { siteId } = route.params;
  const site = useRecord('site', siteId);
  const { fills, hasMore, nextPage } = useFillHistory(siteId);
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
        footer={hasMore && <NextPageControl nextPage={nextPage} />}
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
