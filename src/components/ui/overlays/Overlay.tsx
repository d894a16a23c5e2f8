import {
  NavigationContext,
  NavigationRouteContext,
} from '@react-navigation/native';
import {
  useContext,
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  type ReactNode,
} from 'react';
import { FormProvider, useFormContext } from 'react-hook-form';
import {
  BackHandler,
  Keyboard,
  Platform,
  Pressable,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { colors } from '../../../theme';
import { Portal } from './OverlayHost';

interface OverlayProps {
  /** Called for the backdrop, Android's back button, VoiceOver's escape gesture and a screen change. */
  onClose(): void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A modal layer that is open while it is mounted. */
export function Overlay({ onClose, style, children }: OverlayProps) {
  // The host is above the screen in the tree, so the screen's contexts are provided again.
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);
  const form = useFormContext();
  const requestClose = useEffectEvent(onClose);

  useLayoutEffect(() => {
    Keyboard.dismiss();
  }, []);

  useEffect(
    () => navigation?.addListener('blur', () => requestClose()),
    [navigation],
  );

  // Subscribes once, so that the newest overlay stays first in BackHandler's order.
  useEffect(() => {
    if (Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        requestClose();
        return true;
      },
    );
    return () => subscription.remove();
  }, []);

  return (
    <Portal>
      <NavigationContext.Provider value={navigation}>
        <NavigationRouteContext.Provider value={route}>
          <View onAccessibilityEscape={onClose} style={[styles.layer, style]}>
            <Pressable
              role="button"
              aria-label="Dismiss"
              onPress={() => onClose()}
              style={StyleSheet.absoluteFill}
            />
            {form ? (
              <FormProvider {...form}>{children}</FormProvider>
            ) : (
              children
            )}
          </View>
        </NavigationRouteContext.Provider>
      </NavigationContext.Provider>
    </Portal>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1, backgroundColor: colors.backdrop },
});
