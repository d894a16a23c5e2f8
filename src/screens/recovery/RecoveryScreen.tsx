import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Button, EmptyState, Page, useToast } from '../../components/ui';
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
  const shareDetails = () =>
    systemActions
      .shareText(`Mastline ${deviceInfo.appVersion}\n${errorDetails}`)
      .catch(() => showToast('The details could not be shared', 'critical'));

  return (
    <Page centered>
      <EmptyState
        icon={TriangleAlert}
        tone="major"
        title="Something went wrong"
        message="Your saved work and drafts are safe on this phone, and changes keep syncing."
        action={{ label: 'Back to Home', icon: RotateCcw, onPress: onRestart }}
      >
        <Button
          variant="link"
          label="Share error details"
          onPress={shareDetails}
        />
      </EmptyState>
    </Page>
  );
}
