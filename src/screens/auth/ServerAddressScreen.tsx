import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Server from 'lucide-react-native/icons/server';
import { useState } from 'react';
import { Button, Card, TextInputField } from '../../components/ui';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useRuntime } from '../../hooks/useRuntime';
import { useSignInDetails } from '../../hooks/useSession';
import type { AuthScreenProps } from '../../types/routes/auth';
import { formatServerUrl } from '../../utils/formatServerUrl';
import { AuthPage } from './components/AuthPage';

export function ServerAddressScreen({
  navigation,
  route,
}: AuthScreenProps<'ServerSetup' | 'ServerChange'>) {
  const { serverUrl } = useSignInDetails();
  const [address, setAddress] = useState(formatServerUrl(serverUrl ?? ''));
  const connect = useAsyncAction(useRuntime().setServerUrl);
  const isFirstRun = route.name === 'ServerSetup';

  async function submit(): Promise<void> {
    const result = await connect.run(address);
    // On the first run, the navigator replaces this screen once there is an address.
    if (result.isSuccess && !isFirstRun) {
      navigation.goBack();
    }
  }

  return (
    <AuthPage
      icon={Server}
      title={isFirstRun ? 'Welcome to Mastline' : 'Change server'}
      message="Enter the address of your company's server. You will find it in your invitation."
      onBack={isFirstRun ? undefined : navigation.goBack}
    >
      <Card>
        <TextInputField
          label="Server address"
          placeholder="mastline.example.com"
          autoCapitalize="none"
          autoCorrect={false}
          keyboardType="url"
          returnKeyType="go"
          value={address}
          error={connect.error ?? undefined}
          onChangeText={setAddress}
          onSubmitEditing={submit}
        />
      </Card>
      <Button
        label="Connect"
        trailingIcon={ArrowRight}
        loading={connect.isRunning}
        onPress={submit}
      />
    </AuthPage>
  );
}
