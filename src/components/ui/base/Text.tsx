import {
  Text as NativeText,
  StyleSheet,
  type TextProps as NativeTextProps,
} from 'react-native';
import {
  foregrounds,
  typography,
  type Foreground,
  type TextVariant,
} from '../../../theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: Foreground;
  align?: 'left' | 'center' | 'right';
}

const SECONDARY_VARIANTS: TextVariant[] = ['label', 'caption'];
// At twice their size, these variants would break single words across lines.
const LARGE_VARIANTS: TextVariant[] = ['title', 'metric', 'heading'];

export function Text({
  variant = 'value',
  color,
  align,
  style,
  ...textProps
}: TextProps) {
  const defaultColor = SECONDARY_VARIANTS.includes(variant)
    ? 'secondary'
    : 'default';
  return (
    <NativeText
      maxFontSizeMultiplier={LARGE_VARIANTS.includes(variant) ? 1.5 : 2}
      {...textProps}
      style={[
        styles.text,
        typography[variant],
        { color: foregrounds[color ?? defaultColor], textAlign: align },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
});
