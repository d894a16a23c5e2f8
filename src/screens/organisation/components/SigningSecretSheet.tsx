import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState } from 'react';
import { ConnectionNotice } from '../../../components/ConnectionNotice';
import {
  Button,
  Sheet,
  Text,
  useConfirm,
  useToast,
} from '../../../components/ui';
import { useApiAction } from '../../../hooks/useApi';
import { CodeBlock } from './CodeBlock';
import { ShareButton } from './ShareButton';

interface SigningSecretSheetProps {
  initialSecret: string;
  onReplaced(): void;
  onClose(): void;
}

export function SigningSecretSheet({
  initialSecret,
  onReplaced,
  onClose,
}: SigningSecretSheetProps) {
  const confirm = useConfirm();
  const showToast = useToast();
  const [secret, setSecret] = useState(initialSecret);
  const replaceRequest = useApiAction(http =>
    http.POST('/erp/settings/signing-secret'),
  );

  async function replaceSecret(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Replace the signing secret?',
      message: 'Your ERP will refuse exports until it has the new secret.',
      confirmLabel: 'Replace',
      destructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    const result = await replaceRequest.run();
    if (result.isSuccess && result.data.signingSecret !== null) {
      setSecret(result.data.signingSecret);
      showToast('Secret replaced');
      onReplaced();
    }
  }

  return (
    <Sheet visible title="Signing secret" onClose={onClose}>
      <ConnectionNotice request={replaceRequest} />
      <Text variant="label">
        Your ERP uses this secret to check that an export comes from Mastline.
        Give it only to whoever sets up the ERP.
      </Text>
      <CodeBlock text={secret} />
      <ShareButton label="Share secret" text={secret} />
      <Button
        variant="destructiveLink"
        icon={RefreshCw}
        label="Replace secret"
        loading={replaceRequest.isRunning}
        onPress={replaceSecret}
      />
    </Sheet>
  );
}
