import X from 'lucide-react-native/icons/x';
import { useEffect, useState, type ReactNode } from 'react';
import { Animated, Easing, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, sizes, spacing, surfaces } from '../../../theme';
import { Column, Row } from '../base/Flex';
import { Text } from '../base/Text';
import { useBottomInset } from '../base/useKeyboard';
import { ButtonRow } from '../controls/Button';
import { IconButton } from '../controls/IconButton';
import { FormScrollView } from '../forms/FormScrollView';
import { Overlay } from './Overlay';

const SLIDE_DISTANCE = 160;
const SLIDE_DURATION_MS = 180;

export interface SheetProps {
  visible: boolean;
  title: string;
  subtitle?: string;
  onClose(): void;
  /** `fill` takes the full height, for content that scrolls itself. */
  layout?: 'scroll' | 'fill';
  /** Buttons that stay visible below the content. */
  actions?: ReactNode;
  submitCount?: number;
  children: ReactNode;
}

export function Sheet({ visible, ...panelProps }: SheetProps) {
  if (!visible) {
    return null;
  }
  return (
    <Overlay onClose={panelProps.onClose} style={styles.overlay}>
      <SheetPanel {...panelProps} />
    </Overlay>
  );
}

function SheetPanel({
  title,
  subtitle,
  onClose,
  layout = 'scroll',
  actions,
  submitCount,
  children,
}: Omit<SheetProps, 'visible'>) {
  const { top } = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const [translateY] = useState(() => new Animated.Value(SLIDE_DISTANCE));

  useEffect(() => {
    const animation = Animated.timing(translateY, {
      toValue: 0,
      duration: SLIDE_DURATION_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: Platform.select({ native: true, default: false }),
    });
    animation.start();
    return () => animation.stop();
  }, [translateY]);

  return (
    <Animated.View
      role="dialog"
      aria-label={title}
      style={[
        styles.panel,
        layout === 'fill' && styles.fill,
        {
          marginTop: top + spacing.xxl,
          paddingBottom: bottomInset,
          transform: [{ translateY }],
        },
      ]}
    >
      <Row style={styles.header}>
        <Column gap="none" fill>
          <Text
            role="heading"
            variant="section"
            align="center"
            numberOfLines={2}
          >
            {title}
          </Text>
          {subtitle ? (
            <Text variant="label" align="center" numberOfLines={2}>
              {subtitle}
            </Text>
          ) : null}
        </Column>
        <IconButton
          variant="plain"
          icon={X}
          color="secondary"
          accessibilityLabel="Close"
          onPress={onClose}
        />
      </Row>
      {layout === 'fill' ? (
        <View style={styles.fill}>{children}</View>
      ) : (
        <FormScrollView
          submitCount={submitCount}
          style={styles.scrollView}
          contentStyle={styles.content}
        >
          {children}
        </FormScrollView>
      )}
      {actions ? (
        <View style={styles.actions}>
          <ButtonRow>{actions}</ButtonRow>
        </View>
      ) : null}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  overlay: { justifyContent: 'flex-end' },
  panel: { ...surfaces.bar, flexShrink: 1, backgroundColor: colors.sheet },
  fill: { flex: 1 },
  // The left padding mirrors the close button, which centres the title.
  header: {
    paddingTop: spacing.sm,
    paddingLeft: sizes.touchTarget + spacing.lg,
    paddingRight: spacing.sm,
  },
  scrollView: { flexGrow: 0 },
  content: { paddingTop: spacing.xs, paddingBottom: spacing.lg },
  actions: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
});
