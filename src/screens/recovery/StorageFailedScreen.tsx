import HardDrive from 'lucide-react-native/icons/hard-drive';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { EmptyState, Page } from '../../components/ui';
import { useRuntime } from '../../hooks/useRuntime';

export function StorageFailedScreen() {
  const { start } = useRuntime();
  return (
    <Page centered>
      <EmptyState
        icon={HardDrive}
        tone="critical"
        title="Mastline can’t open its storage"
        message="Free some space on this phone, then retry. Don’t reinstall the app: that would delete work that has not been sent."
        action={{ label: 'Retry', icon: RefreshCw, onPress: start }}
      />
    </Page>
  );
}
