import type { ReactNode } from 'react';
import {
  ActivityIndicator,
  StyleSheet,
  useWindowDimensions,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {
  colors,
  foregrounds,
  radii,
  shadows,
  sizes,
  spacing,
  tones,
  type Foreground,
} from '../../../theme';
import { flattenElements } from '../base/flattenElements';
import { Icon, type IconComponent } from '../base/Icon';
import { Text } from '../base/Text';
import { Touchable } from '../base/Touchable';

const FOREGROUND_BY_VARIANT = {
  primary: 'inverse',
  secondary: 'default',
  destructive: 'critical',
  destructiveFilled: 'inverse',
  link: 'primary',
  destructiveLink: 'critical',
  heroPrimary: 'primary',
  heroSecondary: 'inverse',
} as const satisfies Record<string, Foreground>;

const OUTLINED_BOX = {
  backgroundColor: colors.surface,
  borderColor: colors.inputBorder,
  borderWidth: 1,
};

const BOX_BY_VARIANT = {
  primary: { backgroundColor: colors.primary, boxShadow: shadows.primary },
  secondary: OUTLINED_BOX,
  destructive: OUTLINED_BOX,
  destructiveFilled: { backgroundColor: tones.critical.text },
  heroPrimary: {
    backgroundColor: colors.surface,
    minHeight: sizes.touchTarget,
  },
  heroSecondary: {
    backgroundColor: colors.heroFill,
    borderColor: colors.heroBorder,
    borderWidth: 1,
    minHeight: sizes.touchTarget,
  },
} satisfies Record<string, ViewStyle>;

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof FOREGROUND_BY_VARIANT;
  icon?: IconComponent;
  trailingIcon?: IconComponent;
  /** Shows a spinner and ignores presses. */
  loading?: boolean;
  disabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  trailingIcon,
  loading = false,
  disabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps) {
  const color = FOREGROUND_BY_VARIANT[variant];
  const isLink = variant === 'link' || variant === 'destructiveLink';
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={onPress}
      style={[
        styles.button,
        isLink ? styles.link : [styles.boxed, BOX_BY_VARIANT[variant]],
        disabled && styles.disabled,
        style,
      ]}
    >
      {loading && <ActivityIndicator color={foregrounds[color]} />}
      {icon && !loading && (
        <Icon icon={icon} size={isLink ? 16 : 19} color={color} />
      )}
      <Text
        variant={isLink ? 'link' : 'cardTitle'}
        color={color}
        align="center"
      >
        {label}
      </Text>
      {trailingIcon && (
        <Icon icon={trailingIcon} size={isLink ? 16 : 19} color={color} />
      )}
    </Touchable>
  );
}

const MIN_BUTTON_WIDTH = 110;

/** Gives its children equal widths, and stacks them when large text leaves too little room. */
export function ButtonRow({ children }: { children: ReactNode }) {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.row}>
      {flattenElements(children).map(({ key, element }) => (
        <View
          key={key}
          style={[styles.rowCell, { flexBasis: MIN_BUTTON_WIDTH * fontScale }]}
        >
          {element}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 7,
    maxWidth: '100%',
  },
  boxed: {
    minHeight: sizes.button,
    borderRadius: radii.button,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
  },
  link: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget },
  disabled: { opacity: 0.45 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  rowCell: { flexGrow: 1, flexShrink: 1, justifyContent: 'center' },
});
