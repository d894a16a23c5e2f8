import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, spacing, surfaces, tones } from '../../../theme';
import { Icon, type IconComponent } from '../base/Icon';
import { Text } from '../base/Text';
import { Touchable } from '../base/Touchable';
import { useIsKeyboardVisible } from '../base/useKeyboard';
import { CountBadge } from '../content/CountBadge';

export interface TabBarItem<Key extends string = string> {
  key: Key;
  label: string;
  icon: IconComponent;
  badgeCount?: number;
}

interface TabBarProps<Key extends string> {
  items: readonly TabBarItem<Key>[];
  activeKey: Key;
  onSelect(key: Key): void;
}

export function TabBar<Key extends string>({
  items,
  activeKey,
  onSelect,
}: TabBarProps<Key>) {
  const { bottom } = useSafeAreaInsets();
  const isKeyboardVisible = useIsKeyboardVisible();
  if (isKeyboardVisible) {
    return null;
  }
  return (
    <View style={styles.backdrop}>
      <View
        role="tablist"
        style={[styles.bar, { paddingBottom: Math.max(bottom, spacing.sm) }]}
      >
        {items.map(({ key, label, icon, badgeCount = 0 }) => {
          const isActive = key === activeKey;
          const color = isActive ? 'primary' : 'secondary';
          return (
            <Touchable
              key={key}
              role="tab"
              aria-label={badgeCount > 0 ? `${label}, ${badgeCount}` : label}
              aria-selected={isActive}
              onPress={() => onSelect(key)}
              style={styles.tab}
            >
              <View
                style={[styles.iconFrame, isActive && styles.activeIconFrame]}
              >
                <Icon icon={icon} size={21} color={color} />
                <CountBadge count={badgeCount} />
              </View>
              <Text
                variant={isActive ? 'badge' : 'caption'}
                color={color}
                maxFontSizeMultiplier={1.3}
                numberOfLines={1}
              >
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: colors.pageBottom },
  bar: { ...surfaces.bar, flexDirection: 'row', paddingHorizontal: spacing.sm },
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xxs,
    paddingTop: 10,
    paddingBottom: spacing.xxs,
  },
  // Android drops the radius of a view that gains its background after mounting.
  iconFrame: {
    width: 54,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.button,
    backgroundColor: colors.surface,
  },
  activeIconFrame: { backgroundColor: tones.info.tint },
});
