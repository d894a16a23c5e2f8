import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import {
  Card,
  Column,
  EmptyState,
  Grid,
  LoadingSkeleton,
  SkeletonBlock,
} from '../../../components/ui';
import { useAppSelector } from '../../../hooks/useAppSelector';
import { useRefresh } from '../../../hooks/useRefresh';
import { useSyncStatus } from '../../../hooks/useSyncStatus';

function DashboardSkeleton() {
  return (
    <>
      {[68, 44].map(tileHeight => (
        <Card key={tileHeight}>
          <Column aria-hidden>
            <SkeletonBlock width="40%" height={18} />
            <Grid columns={3}>
              <SkeletonBlock height={tileHeight} />
              <SkeletonBlock height={tileHeight} />
              <SkeletonBlock height={tileHeight} />
            </Grid>
          </Column>
        </Card>
      ))}
      <LoadingSkeleton variant="rows" count={3} />
    </>
  );
}

/** Shown until the replica is complete, because counts of a part of it would be wrong. */
export function FirstDownload() {
  const { isOnline, pullError } = useSyncStatus();
  const isHydrated = useAppSelector(state => state.syncStatus.isHydrated);
  const { refreshing, onRefresh } = useRefresh();
  if (!isHydrated || (isOnline && pullError === null)) {
    return <DashboardSkeleton />;
  }
  return (
    <EmptyState
      icon={isOnline ? CloudAlert : CloudOff}
      tone="major"
      title="Your sites could not be loaded"
      message={
        isOnline && pullError
          ? pullError
          : 'Connect once to download them. After that, you can work offline.'
      }
      action={{
        label: refreshing ? 'Trying…' : 'Try again',
        icon: RefreshCw,
        onPress: onRefresh,
      }}
    />
  );
}
