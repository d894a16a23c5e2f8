import { StyleSheet, useWindowDimensions } from 'react-native';
import { colors, radii, spacing, surfaces, type Tone } from '../../../theme';
import { Row } from '../base/Flex';
import { Icon, type IconComponent } from '../base/Icon';
import { Text } from '../base/Text';
import { Touchable } from '../base/Touchable';
import { IconTile } from './IconTile';

interface ActionTileProps {
  label: string;
  icon: IconComponent;
  tone?: Tone;
  onPress(): void;
}

export function ActionTile({ label, icon, tone, onPress }: ActionTileProps) {
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.tile, styles.plain, styles.action]}
    >
      <IconTile icon={icon} tone={tone} />
      <Text>{label}</Text>
    </Touchable>
  );
}

const MIN_REGULAR_WINDOW_WIDTH = 375;

interface CountTileProps extends ActionTileProps {
  count: number;
  variant?: 'plain' | 'hero';
  accessibilityLabel?: string;
}

export function CountTile({
  label,
  count,
  icon,
  tone,
  variant = 'plain',
  accessibilityLabel = `${label}: ${count}`,
  onPress,
}: CountTileProps) {
  const isNarrow = useWindowDimensions().width < MIN_REGULAR_WINDOW_WIDTH;
  return (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={onPress}
      style={[styles.tile, variant === 'hero' ? styles.hero : styles.plain]}
    >
      {variant === 'hero' ? (
        <>
          <Text variant="metric" color="inverse">
            {count}
          </Text>
          <Row gap="xs" wrap>
            <Icon icon={icon} size={14} color="inverse" />
            <Text variant="label" color="inverse">
              {label}
            </Text>
          </Row>
        </>
      ) : (
        <>
          <Row wrap gap={isNarrow ? 'xs' : 'sm'}>
            <IconTile
              icon={icon}
              tone={tone}
              size={isNarrow ? 'small' : 'medium'}
            />
            <Text variant={isNarrow ? 'section' : 'metric'}>{count}</Text>
          </Row>
          <Text variant="label">{label}</Text>
        </>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1 },
  plain: { ...surfaces.card, gap: 6, padding: 11, paddingRight: spacing.xs },
  action: { gap: 10, padding: spacing.md },
  hero: {
    backgroundColor: colors.heroFill,
    borderColor: colors.heroBorder,
    borderRadius: radii.control,
    borderWidth: 1,
    paddingLeft: 10,
    paddingRight: spacing.xs,
    paddingVertical: spacing.sm,
  },
});
