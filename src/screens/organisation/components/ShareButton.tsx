import Share2 from 'lucide-react-native/icons/share-2';
import { Button, useToast } from '../../../components/ui';
import { useServices } from '../../../services/ServicesContext';

export function ShareButton({ label, text }: { label: string; text: string }) {
  const { systemActions } = useServices();
  const showToast = useToast();
  return (
    <Button
      variant="secondary"
      icon={Share2}
      label={label}
      onPress={() =>
        systemActions
          .shareText(text)
          .catch(() =>
            showToast(
              'Sharing is not available. Press and hold the text to copy it.',
              'critical',
            ),
          )
      }
    />
  );
}
