import { zodResolver } from '@hookform/resolvers/zod';
import { useRef } from 'react';
import { useForm } from 'react-hook-form';
import type { TextInput } from 'react-native';
import { z } from 'zod';
import { FormPassword, FormText } from '../../../components/form/FormFields';
import { moveErrorToField } from '../../../components/form/moveErrorToField';
import { RequestErrorNotice } from '../../../components/RequestErrorNotice';
import { Button, Card } from '../../../components/ui';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useRuntime } from '../../../hooks/useRuntime';
import {
  createNewPasswordField,
  NEW_PASSWORD_HINT,
} from '../../../rules/credentials';
import { createCodeField } from '../../../rules/formFields';

const schema = z.object({
  code: createCodeField('Enter the code'),
  password: createNewPasswordField(),
});

interface CodeFormProps {
  endpoint: '/auth/invitations/accept' | '/auth/password/reset';
  codeLabel: string;
  submitLabel: string;
}

/** Exchanges a single-use code and a new password for a session. */
export function CodeForm({ endpoint, codeLabel, submitLabel }: CodeFormProps) {
  const { api, startSession } = useRuntime();
  const passwordInput = useRef<TextInput>(null);
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { code: '', password: '' },
  });
  const redeemCode = useAsyncAction(async (body: z.output<typeof schema>) =>
    startSession(await api.request(http => http.POST(endpoint, { body }))),
  );
  const { control } = form;

  async function submitCode(body: z.output<typeof schema>): Promise<void> {
    const result = await redeemCode.run(body);
    if (!result.isSuccess) {
      moveErrorToField(result, redeemCode, form, {
        code_invalid: 'code',
        code_used: 'code',
        code_expired: 'code',
      });
    }
  }
  const submit = () => form.handleSubmit(submitCode)();

  return (
    <>
      <Card>
        <FormText
          control={control}
          name="code"
          label={codeLabel}
          placeholder="XXXX-XXXX-XXXX"
          autoCapitalize="characters"
          autoComplete="one-time-code"
          autoCorrect={false}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => passwordInput.current?.focus()}
        />
        <FormPassword
          ref={passwordInput}
          control={control}
          name="password"
          label="New password"
          hint={NEW_PASSWORD_HINT}
          autoComplete="new-password"
          returnKeyType="go"
          onSubmitEditing={submit}
        />
      </Card>
      <RequestErrorNotice request={redeemCode} />
      <Button
        label={submitLabel}
        loading={redeemCode.isRunning}
        onPress={submit}
      />
    </>
  );
}
