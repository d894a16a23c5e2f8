import {
  createContext,
  useCallback,
  useContext,
  useEffect,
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

function ConfirmDialog({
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

interface ConfirmRequest {
  options: ConfirmOptions;
  resolve(isConfirmed: boolean): void;
}

/** Shows a request, and returns the function that withdraws it. */
type ShowRequest = (request: ConfirmRequest) => () => void;

const ConfirmContext = createContext<ShowRequest | null>(null);

export function ConfirmProvider({ children }: { children: ReactNode }) {
  const [options, setOptions] = useState<ConfirmOptions | null>(null);
  const openRequest = useRef<ConfirmRequest | null>(null);

  const closeDialog = useCallback((isConfirmed: boolean) => {
    setOptions(null);
    openRequest.current?.resolve(isConfirmed);
    openRequest.current = null;
  }, []);

  const showRequest = useCallback<ShowRequest>(
    request => {
      // A newer request cancels the open one, so a double tap cannot confirm twice.
      closeDialog(false);
      openRequest.current = request;
      setOptions(request.options);
      return () => {
        if (openRequest.current === request) {
          closeDialog(false);
        }
      };
    },
    [closeDialog],
  );

  return (
    <ConfirmContext.Provider value={showRequest}>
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

/** An open dialog is cancelled when the calling component unmounts. */
export function useConfirm(): Confirm {
  const showRequest = useContext(ConfirmContext);
  if (showRequest === null) {
    throw new Error('useConfirm requires a KitProvider');
  }
  const withdrawRequest = useRef<() => void>(undefined);
  useEffect(() => () => withdrawRequest.current?.(), []);
  return useCallback(
    options =>
      new Promise(resolve => {
        withdrawRequest.current = showRequest({ options, resolve });
      }),
    [showRequest],
  );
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
