import { useNavigation, usePreventRemove } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import History from 'lucide-react-native/icons/history';
import Save from 'lucide-react-native/icons/save';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { FormProvider, type FieldValues } from 'react-hook-form';
import type { DraftForm } from '../../hooks/useDraftForm';
import {
  ActionSheet,
  Button,
  Notice,
  StackPage,
  type StackPageProps,
} from '../ui';

interface FormPageProps<Input extends FieldValues, Output> extends Pick<
  StackPageProps,
  'title' | 'subtitle' | 'trailing' | 'toolbar'
> {
  form: DraftForm<Input, Output>;
  submitLabel: string;
  onSubmit(): void;
  children: ReactNode;
}

/** The page of a draft-backed form. Leaving it with input asks whether to keep the draft. */
export function FormPage<Input extends FieldValues, Output>({
  form,
  submitLabel,
  onSubmit,
  toolbar,
  children,
  ...pageProps
}: FormPageProps<Input, Output>) {
  const navigation = useNavigation();
  const [exit, setExit] = useState<{ resume(): void } | null>(null);

  usePreventRemove(form.hasInput, ({ data }) =>
    setExit({ resume: () => navigation.dispatch(data.action) }),
  );

  async function discardAndExit(): Promise<void> {
    if (await form.discard()) {
      exit?.resume();
    }
  }

  return (
    <FormProvider {...form}>
      <StackPage
        {...pageProps}
        backVariant="close"
        onBack={navigation.goBack}
        submitCount={form.formState.submitCount}
        toolbar={
          (toolbar || form.error) && (
            <>
              {toolbar}
              {form.error && (
                <Notice
                  tone="critical"
                  icon={CircleAlert}
                  message={form.error}
                />
              )}
            </>
          )
        }
        actions={
          <Button
            label={submitLabel}
            loading={form.isSaving}
            onPress={onSubmit}
          />
        }
      >
        {form.isRestored && !form.isCorrection && (
          <Notice
            tone="info"
            icon={History}
            message="Continuing your saved draft"
          />
        )}
        {children}
      </StackPage>
      <ActionSheet
        visible={exit !== null}
        title="Leave without sending?"
        onClose={() => setExit(null)}
        actions={[
          {
            label: 'Keep as draft',
            subtitle: 'Find it again under More, Drafts',
            icon: Save,
            onPress: () => exit?.resume(),
          },
          {
            label: 'Discard',
            icon: Trash,
            destructive: true,
            onPress: discardAndExit,
          },
        ]}
      />
    </FormProvider>
  );
}
