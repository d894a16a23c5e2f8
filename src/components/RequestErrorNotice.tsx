import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { Notice } from './ui';

export interface RequestState {
  error: string | null;
  isOffline: boolean;
}

/** The failure of an online-only request, if it has one. */
export function RequestErrorNotice({ request }: { request: RequestState }) {
  if (request.error === null) {
    return null;
  }
  return request.isOffline ? (
    <Notice tone="major" icon={WifiOff} message={request.error} />
  ) : (
    <Notice tone="critical" icon={CircleAlert} message={request.error} />
  );
}
