import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { colors } from '../../theme';
import { ConfirmProvider } from './overlays/ConfirmDialog';
import { OverlayHost } from './overlays/OverlayHost';
import { ToastProvider } from './overlays/ToastProvider';

/**
 * Must fill the window, below the providers whose context overlays need. Its keyboard padding
 * serves every page and sheet; Android needs it too, as an edge-to-edge window is not resized.
 */
export function KitProvider({ children }: { children: ReactNode }) {
  return (
    <SafeAreaProvider>
      <KeyboardAvoidingView behavior="padding" style={styles.window}>
        <View style={styles.content}>
          <ToastProvider>
            <OverlayHost>
              <ConfirmProvider>{children}</ConfirmProvider>
            </OverlayHost>
          </ToastProvider>
        </View>
      </KeyboardAvoidingView>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, backgroundColor: colors.pageBottom },
  content: { flex: 1, overflow: 'hidden' },
});
