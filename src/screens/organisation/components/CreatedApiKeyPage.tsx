import { useNavigation, usePreventRemove } from '@react-navigation/native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {
  Button,
  Card,
  Notice,
  StackPage,
  Text,
  useConfirm,
} from '../../../components/ui';
import { useSignInDetails } from '../../../hooks/useSession';
import { useSites } from '../../../hooks/useSites';
import type { CreatedApiKey } from '../../../types/organisation';
import { buildExampleRequest } from '../exampleRequest';
import { CodeBlock } from './CodeBlock';
import { ShareButton } from './ShareButton';

const PLACEHOLDER_SITE_CODE = 'SITE-CODE';

interface CreatedApiKeyPageProps {
  apiKey: CreatedApiKey;
  onDone(): void;
}

export function CreatedApiKeyPage({ apiKey, onDone }: CreatedApiKeyPageProps) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { serverUrl } = useSignInDetails();
  const [site] = useSites();
  const exampleRequest = buildExampleRequest(
    serverUrl ?? '',
    apiKey.key,
    site?.code ?? PLACEHOLDER_SITE_CODE,
  );

  usePreventRemove(true, async () => {
    const isConfirmed = await confirm({
      title: 'Have you saved the key?',
      message: 'It cannot be shown again.',
      confirmLabel: 'Yes, close',
      cancelLabel: 'Not yet',
    });
    if (isConfirmed) {
      onDone();
    }
  });

  return (
    <StackPage
      title="Key created"
      subtitle={apiKey.name}
      backVariant="close"
      onBack={navigation.goBack}
      actions={<Button label="I have saved the key" onPress={onDone} />}
    >
      <Notice
        tone="major"
        icon={TriangleAlert}
        message="Save this key now. It is shown only once."
      />
      <Card>
        <Text variant="cardTitle">API key</Text>
        <CodeBlock text={apiKey.key} />
        <ShareButton label="Share key" text={apiKey.key} />
      </Card>
      <Card>
        <Text variant="cardTitle">Example request</Text>
        <Text variant="label">
          {site
            ? `Run this on a computer to raise a minor test alarm at ${site.code}.`
            : `Add a site, put its code in place of ${PLACEHOLDER_SITE_CODE}, and run this on a computer to raise a minor test alarm.`}
        </Text>
        <CodeBlock text={exampleRequest} />
        <ShareButton label="Share example" text={exampleRequest} />
      </Card>
    </StackPage>
  );
}
