import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useCallback } from 'react';
import type { HttpClient } from '../../../api/client';
import { RequestErrorNotice } from '../../../components/RequestErrorNotice';
import {
  Button,
  Card,
  Column,
  Notice,
  SkeletonBlock,
  Text,
} from '../../../components/ui';
import { useApiQuery, type ApiQuery } from '../../../hooks/useApi';
import type { FillTrace } from '../../../types/fuel';
import { TRACE_CHART_HEIGHT, TraceChart } from '../charts/TraceChart';

const MIN_POINT_COUNT = 2;

function TraceContent({ query }: { query: ApiQuery<FillTrace> }) {
  if (query.isLoading) {
    return (
      <Column accessible role="progressbar" aria-label="Loading the trace">
        <SkeletonBlock height={TRACE_CHART_HEIGHT} />
      </Column>
    );
  }
  if (query.data === undefined) {
    return (
      <>
        {query.isOffline ? (
          <Notice
            tone="neutral"
            icon={WifiOff}
            message="Connect to see the sensor’s trace. You can still decide from the checks below."
          />
        ) : (
          <RequestErrorNotice request={query} />
        )}
        <Button variant="link" label="Try again" onPress={query.refetch} />
      </>
    );
  }
  return query.data.points.length < MIN_POINT_COUNT ? (
    <Text variant="label">
      No tank sensor reported in the hours around this fill.
    </Text>
  ) : (
    <TraceChart trace={query.data} />
  );
}

export function FillTraceCard({ fillId }: { fillId: string }) {
  const query = useApiQuery(
    useCallback(
      (http: HttpClient) =>
        http.GET('/fuel-fills/{fill_id}/trace', {
          params: { path: { fill_id: fillId } },
        }),
      [fillId],
    ),
  );
  return (
    <Card gap="sm">
      <Text variant="cardTitle" role="heading">
        Tank level around the fill
      </Text>
      <TraceContent query={query} />
    </Card>
  );
}
