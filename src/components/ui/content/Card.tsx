import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import {
  colors,
  radii,
  shadows,
  spacing,
  surfaces,
  type Spacing,
} from '../../../theme';
import { flattenElements } from '../base/flattenElements';
import { Divider } from '../base/Flex';
import { GradientFill } from '../base/GradientFill';
import { Touchable } from '../base/Touchable';

interface CardProps {
  variant?: 'plain' | 'hero';
  gap?: Spacing;
  onPress?(): void;
  /** Defaults to the card's text. */
  accessibilityLabel?: string;
  /** Rendered outside the pressable area, because screen readers cannot reach nested controls. */
  footer?: ReactNode;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({
  variant = 'plain',
  gap = 'md',
  onPress,
  accessibilityLabel,
  footer,
  style,
  children,
}: CardProps) {
  const bodyStyle = [
    styles.body,
    { gap: spacing[gap] },
    footer ? styles.bodyAboveFooter : null,
  ];
  return (
    <View style={[variant === 'hero' ? styles.hero : styles.plain, style]}>
      {variant === 'hero' && (
        <GradientFill variant="hero" borderRadius={radii.card} />
      )}
      {onPress ? (
        <Touchable
          aria-label={accessibilityLabel}
          onPress={onPress}
          style={bodyStyle}
        >
          {children}
        </Touchable>
      ) : (
        <View style={bodyStyle}>{children}</View>
      )}
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </View>
  );
}

/** A card of rows with a divider between each pair. */
export function RowGroup({ children }: { children: ReactNode }) {
  return (
    <View style={[styles.plain, styles.rowGroup]}>
      {flattenElements(children).map(({ key, element }, index) => (
        <Fragment key={key}>
          {index > 0 && <Divider />}
          {element}
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  plain: surfaces.card,
  hero: {
    backgroundColor: colors.primary,
    borderRadius: radii.card,
    boxShadow: shadows.primary,
  },
  body: { paddingHorizontal: spacing.lg, paddingVertical: 14 },
  bodyAboveFooter: { paddingBottom: spacing.md },
  footer: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: 14 },
  rowGroup: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});
