import { zodResolver } from '@hookform/resolvers/zod';
import Mail from 'lucide-react-native/icons/mail';
import MailX from 'lucide-react-native/icons/mail-x';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { FormEmail } from '../../components/form/FormEmail';
import { RequestErrorNotice } from '../../components/RequestErrorNotice';
import { Button, Card, Notice } from '../../components/ui';
import { useApiAction } from '../../hooks/useApi';
import { createEmailField } from '../../rules/credentials';
import type { AuthScreenProps } from '../../types/routes/auth';
import { AuthPage } from './components/AuthPage';

const schema = z.object({
  email: createEmailField('Enter your email address'),
});

export function PasswordForgotScreen({
  navigation,
  route,
}: AuthScreenProps<'PasswordForgot'>) {
  const [isEmailAvailable, setIsEmailAvailable] = useState(true);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { email: route.params.email },
  });
  const requestCode = useApiAction((http, email: string) =>
    http.POST('/auth/password/forgot', { body: { email } }),
  );

  async function sendCode({ email }: z.output<typeof schema>): Promise<void> {
    const result = await requestCode.run(email);
    if (!result.isSuccess) {
      return;
    }
    setIsEmailAvailable(result.data.isEmailAvailable);
    if (result.data.isEmailAvailable) {
      navigation.navigate('PasswordReset', { requestedFor: email });
    }
  }
  const submit = () => handleSubmit(sendCode)();

  return (
    <AuthPage
      icon={Mail}
      title="Forgot password?"
      message="We will email you a code to set a new one. Your supervisor can also give you a code."
      onBack={navigation.goBack}
    >
      <Card>
        <FormEmail
          control={control}
          name="email"
          label="Account email"
          returnKeyType="send"
          onSubmitEditing={submit}
        />
      </Card>
      <RequestErrorNotice request={requestCode} />
      {!isEmailAvailable && (
        <Notice
          tone="major"
          icon={MailX}
          title="This server does not send email"
          message="Ask your supervisor for a reset code"
        />
      )}
      <Button
        label="Send code"
        loading={requestCode.isRunning}
        onPress={submit}
      />
      <Button
        variant="link"
        label="I have a reset code"
        onPress={() => navigation.navigate('PasswordReset')}
      />
    </AuthPage>
  );
}
