import { zodResolver } from '@hookform/resolvers/zod';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { useRef } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, type TextInput } from 'react-native';
import { z } from 'zod';
import { FormEmail } from '../../../components/form/FormEmail';
import { FormPassword } from '../../../components/form/FormFields';
import { RequestErrorNotice } from '../../../components/RequestErrorNotice';
import { Button, Card } from '../../../components/ui';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useRuntime } from '../../../hooks/useRuntime';
import { useSignInDetails } from '../../../hooks/useSession';
import {
  createEmailField,
  createPasswordField,
} from '../../../rules/credentials';
import { spacing } from '../../../theme';

const schema = z.object({
  email: createEmailField('Enter your email address'),
  password: createPasswordField('Enter your password'),
});

interface SignInFormProps {
  onForgotPassword(email: string): void;
}

export function SignInForm({ onForgotPassword }: SignInFormProps) {
  const { lastEmail } = useSignInDetails();
  const signIn = useAsyncAction(useRuntime().signIn);
  const passwordInput = useRef<TextInput>(null);
  const { control, getValues, handleSubmit } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { email: lastEmail, password: '' },
  });
  const submit = () =>
    handleSubmit(({ email, password }) => signIn.run(email, password))();

  return (
    <>
      <Card>
        <FormEmail
          control={control}
          name="email"
          label="Email"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => passwordInput.current?.focus()}
        />
        <FormPassword
          ref={passwordInput}
          control={control}
          name="password"
          label="Password"
          returnKeyType="go"
          onSubmitEditing={submit}
        />
        <Button
          variant="link"
          label="Forgot password?"
          style={styles.forgotLink}
          onPress={() => onForgotPassword(getValues('email'))}
        />
      </Card>
      <RequestErrorNotice request={signIn} />
      <Button
        label="Sign in"
        trailingIcon={ArrowRight}
        loading={signIn.isRunning}
        onPress={submit}
      />
    </>
  );
}

const styles = StyleSheet.create({
  forgotLink: { alignSelf: 'flex-end', marginVertical: -spacing.md },
});
