import { useNavigation } from '@react-navigation/native';
import Fuel from 'lucide-react-native/icons/fuel';
import {
  Card,
  EmptyState,
  Grid,
  LabeledValue,
  ListRow,
  StackPage,
  Text,
  VirtualList,
} from '../../components/ui';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useNow } from '../../hooks/useNow';
import { useIsLoading } from '../../hooks/useRecords';
import { useRefresh } from '../../hooks/useRefresh';
import { selectRefuelSoon, type RefuelNeed } from '../../redux/fuel/selectors';
import { REFUEL_SOON_DAYS, REFUEL_TARGET_PCT } from '../../rules/tank';
import type { ScreenProps } from '../../types/routes';
import { sumBy } from '../../utils/arrays';
import {
  formatCount,
  formatDayCount,
  formatLitres,
  formatPercent,
} from '../../utils/formatText';
import { formatRelativeTime } from '../../utils/formatTime';
import { DaysLeftPill, TankBar } from './components/TankCard';

function RefuelCard({ site, tank }: RefuelNeed) {
  const navigation = useNavigation();
  const nowMs = useNow();
  return (
    <Card
      gap="sm"
      onPress={() =>
        navigation.navigate('SiteDetail', { siteId: site.id, tab: 'fuel' })
      }
    >
      <ListRow
        compact
        title={site.code}
        subtitle={site.name}
        trailing={<DaysLeftPill tank={tank} />}
      />
      <TankBar tank={tank} />
      <Grid columns={3} minColumnWidth={72}>
        <LabeledValue
          label="Bring"
          color="primary"
          value={formatLitres(tank.litresToBring ?? 0)}
        />
        <LabeledValue
          label="In the tank"
          value={`${formatLitres(tank.litres)} · ${formatPercent(tank.levelPct)}`}
        />
        <LabeledValue
          label="Level from"
          value={formatRelativeTime(tank.measuredAt, nowMs)}
        />
      </Grid>
    </Card>
  );
}

const getKey = (need: RefuelNeed) => need.site.id;
const renderItem = (need: RefuelNeed) => <RefuelCard {...need} />;

export function RefuelSoonScreen({ navigation }: ScreenProps<'RefuelSoon'>) {
  const needs = useAppSelector(selectRefuelSoon);
  const isLoading = useIsLoading();
  const refresh = useRefresh();
  const totalLitres = sumBy(needs, need => need.tank.litresToBring ?? 0);
  const hasNeeds = needs.length > 0;
  return (
    <StackPage
      title="Refuel soon"
      subtitle={
        hasNeeds
          ? `${formatCount(needs.length, 'site')} · ${formatLitres(totalLitres)} to bring`
          : undefined
      }
      onBack={navigation.goBack}
      scroll={false}
    >
      <VirtualList
        {...refresh}
        items={needs}
        getKey={getKey}
        renderItem={renderItem}
        loading={isLoading}
        footer={
          hasNeeds && (
            <Text variant="caption" align="center">
              The litres to bring fill each tank to {REFUEL_TARGET_PCT}% today.
            </Text>
          )
        }
        empty={
          <EmptyState
            icon={Fuel}
            tone="success"
            title="No site needs fuel soon"
            message={`A site appears here when its tank has ${formatDayCount(REFUEL_SOON_DAYS)} of fuel or less. Sites without a known level or daily use are not included.`}
          />
        }
      />
    </StackPage>
  );
}
