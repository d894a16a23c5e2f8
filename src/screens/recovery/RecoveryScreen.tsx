import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { RequestErrorNotice } from '../../components/RequestErrorNotice';
import { Button, EmptyState, Page, useToast } from '../../components/ui';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useRuntime } from '../../hooks/useRuntime';
import { useServices } from '../../services/ServicesContext';

interface RecoveryScreenProps {
  errorDetails: string;
  onRestart(): void;
}

/** Reads nothing from the store, whose content may have caused the error. */
export function RecoveryScreen({
  errorDetails,
  onRestart,
}: RecoveryScreenProps) {
  const { deviceInfo, systemActions } = useServices();
  const showToast = useToast();
  const download = useAsyncAction(useRuntime().downloadAgain);
  const shareDetails = () =>
    systemActions
      .shareText(`Mastline ${deviceInfo.appVersion}\n${errorDetails}`)
      .catch(() => showToast('The details could not be shared', 'critical'));

  async function downloadAndRestart(): Promise<void> {
    if ((await download.run()).isSuccess) {
      onRestart();
    }
  }

  return (
    <Page centered>
      <EmptyState
        icon={TriangleAlert}
        tone="major"
        title="Something went wrong"
        message="Your saved work and drafts are safe on this phone, and changes keep syncing. If this screen comes back, download your data again."
        action={{ label: 'Back to Home', icon: RotateCcw, onPress: onRestart }}
      >
        <Button
          variant="link"
          label="Download data again"
          loading={download.isRunning}
          onPress={downloadAndRestart}
        />
        <Button
          variant="link"
          label="Share error details"
          onPress={shareDetails}
        />
      </EmptyState>
      <RequestErrorNotice request={download} />
    </Page>
  );
}
