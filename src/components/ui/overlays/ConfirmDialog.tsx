import {
  createContext,
  useCallback,
  useContext,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radii, spacing, surfaces } from '../../../theme';
import { Text } from '../base/Text';
import { Button, ButtonRow } from '../controls/Button';
import { Overlay } from './Overlay';

export interface ConfirmOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  /** Null leaves only the confirm button, for a message that needs no decision. */
  cancelLabel?: string | null;
  destructive?: boolean;
}

interface ConfirmDialogProps extends ConfirmOptions {
  visible: boolean;
  onConfirm(): void;
  onCancel(): void;
}

export function ConfirmDialog({
  visible,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  destructive,
  onConfirm,
  onCancel,
}: ConfirmDialogProps) {
  const { top, bottom } = useSafeAreaInsets();
  if (!visible) {
    return null;
  }
  return (
    <Overlay onClose={onCancel} style={styles.overlay}>
      <View
        role="alertdialog"
        aria-label={title}
        style={[styles.dialog, { marginTop: top, marginBottom: bottom }]}
      >
        <ScrollView
          style={styles.scrollView}
          contentContainerStyle={styles.text}
        >
          <Text role="heading" variant="heading">
            {title}
          </Text>
          {message ? (
            <Text variant="body" color="secondary">
              {message}
            </Text>
          ) : null}
        </ScrollView>
        <ButtonRow>
          {cancelLabel !== null && (
            <Button
              variant="secondary"
              label={cancelLabel}
              onPress={onCancel}
            />
          )}
          <Button
            variant={destructive ? 'destructiveFilled' : 'primary'}
            label={confirmLabel}
            onPress={onConfirm}
          />
        </ButtonRow>
      </View>
    </Overlay>
  );
}

type Confirm = (options: ConfirmOptions) => Promise<boolean>;

const ConfirmContext = createContext<Confirm | null>(null);

export function ConfirmProvider({ children }: { children: ReactNode }) {
  const [options, setOptions] = useState<ConfirmOptions | null>(null);
  const resolveRef = useRef<((isConfirmed: boolean) => void) | null>(null);

  const confirm = useCallback<Confirm>(nextOptions => {
    // A newer request cancels the open one, so a double tap cannot confirm twice.
    resolveRef.current?.(false);
    setOptions(nextOptions);
    return new Promise(resolve => {
      resolveRef.current = resolve;
    });
  }, []);

  function closeDialog(isConfirmed: boolean): void {
    setOptions(null);
    resolveRef.current?.(isConfirmed);
  }

  return (
    <ConfirmContext.Provider value={confirm}>
      {children}
      {options && (
        <ConfirmDialog
          {...options}
          visible
          onConfirm={() => closeDialog(true)}
          onCancel={() => closeDialog(false)}
        />
      )}
    </ConfirmContext.Provider>
  );
}

export function useConfirm(): Confirm {
  const confirm = useContext(ConfirmContext);
  if (confirm === null) {
    throw new Error('useConfirm requires a KitProvider');
  }
  return confirm;
}

const styles = StyleSheet.create({
  overlay: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.lg,
  },
  dialog: {
    ...surfaces.card,
    flexShrink: 1,
    width: '100%',
    maxWidth: 400,
    gap: 20,
    padding: 20,
    borderRadius: radii.bar,
  },
  scrollView: { flexGrow: 0 },
  text: { gap: spacing.sm },
});
