import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { EmptyState, LoadingSkeleton } from '../../../components/ui';
import type { ApiQuery } from '../../../hooks/useApi';

interface QueryContentProps<T> {
  query: ApiQuery<T>;
  children(data: T): ReactNode;
}

/** Shows a skeleton or the failure until `query` has data. */
export function QueryContent<T>({ query, children }: QueryContentProps<T>) {
  if (query.data !== undefined) {
    return children(query.data);
  }
  if (query.error === null) {
    return <LoadingSkeleton variant="rows" />;
  }
  return (
    <EmptyState
      icon={query.isOffline ? WifiOff : CircleAlert}
      tone={query.isOffline ? 'major' : 'critical'}
      title={query.isOffline ? 'This needs a connection' : 'Could not load'}
      message={query.error}
      action={{ label: 'Try again', onPress: query.refetch }}
    />
  );
}
