import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useState,
  type ReactNode,
} from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { colors, radii, shadows, spacing, tones } from '../../../theme';
import { Icon } from '../base/Icon';
import { Text } from '../base/Text';
import { useBottomInset } from '../base/useKeyboard';

const TOAST_TONES = {
  success: {
    icon: CircleCheck,
    backgroundColor: colors.dark,
    durationMs: 3500,
  },
  info: { icon: Info, backgroundColor: colors.dark, durationMs: 4500 },
  critical: {
    icon: CircleAlert,
    backgroundColor: tones.critical.text,
    durationMs: 7000,
  },
};

// Clears the create button above the tab bar, and an action bar with two rows of buttons.
const BOTTOM_OFFSET = 152;

type ToastTone = keyof typeof TOAST_TONES;
type ShowToast = (message: string, tone?: ToastTone) => void;

interface ToastContent {
  message: string;
  tone: ToastTone;
}

const ToastContext = createContext<ShowToast | null>(null);

export function ToastProvider({ children }: { children: ReactNode }) {
  const [toast, setToast] = useState<ToastContent | null>(null);
  const showToast = useCallback<ShowToast>(
    (message, tone = 'success') => setToast({ message, tone }),
    [],
  );

  useEffect(() => {
    if (toast === null) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(
      () => setToast(null),
      TOAST_TONES[toast.tone].durationMs,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext.Provider value={showToast}>
      {children}
      {toast && <ToastMessage {...toast} />}
    </ToastContext.Provider>
  );
}

function ToastMessage({ message, tone }: ToastContent) {
  const bottom = useBottomInset() + BOTTOM_OFFSET;
  const { icon, backgroundColor } = TOAST_TONES[tone];
  return (
    <View
      accessible
      role="status"
      style={[styles.toast, { backgroundColor, bottom }]}
    >
      <Icon icon={icon} color="inverse" />
      <Text color="inverse">{message}</Text>
    </View>
  );
}

export function useToast(): ShowToast {
  const showToast = useContext(ToastContext);
  if (showToast === null) {
    throw new Error('useToast requires a KitProvider');
  }
  return showToast;
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: 14,
    borderRadius: radii.control,
    boxShadow: shadows.floating,
    pointerEvents: 'none',
  },
});
