import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useSyncStatus } from '../hooks/useSyncStatus';
import { RequestErrorNotice, type RequestState } from './RequestErrorNotice';
import { Notice } from './ui';

/** For online-only actions: shows the failure of `request`, or else warns while offline. */
export function ConnectionNotice({ request }: { request?: RequestState }) {
  const { isOnline } = useSyncStatus();
  if (request?.error) {
    return <RequestErrorNotice request={request} />;
  }
  return isOnline ? null : (
    <Notice
      tone="major"
      icon={WifiOff}
      message="You are offline. Changes here need a connection."
    />
  );
}
