import History from 'lucide-react-native/icons/history';
import type { HistoryPaging } from '../hooks/useHistoryPages';
import { RequestErrorNotice } from './RequestErrorNotice';
import { Button, Column, Text } from './ui';

interface HistoryFooterProps {
  /** What the history lists, such as "tickets". */
  subject: string;
  history: HistoryPaging;
}

/** Ends a history with the control that loads its next page. */
export function HistoryFooter({
  subject,
  history: { hasMore, nextPage },
}: HistoryFooterProps) {
  if (!hasMore) {
    return <Text variant="label" align="center">{`No older ${subject}`}</Text>;
  }
  const { isOffline } = nextPage;
  const error = isOffline ? `Connect to see older ${subject}` : nextPage.error;
  return (
    <Column>
      <RequestErrorNotice request={{ error, isOffline }} />
      <Button
        variant="link"
        icon={History}
        label={`Show older ${subject}`}
        loading={nextPage.isRunning}
        onPress={nextPage.run}
      />
    </Column>
  );
}
