import { StyleSheet, View } from 'react-native';
import { radii, spacing, tones } from '../../../theme';
import { Text } from '../base/Text';

const MAX_DISPLAYED_COUNT = 99;

/** Overlaps the top right corner of its parent, whose label should include `count`. */
export function CountBadge({ count }: { count: number }) {
  if (count === 0) {
    return null;
  }
  return (
    <View style={styles.badge}>
      <Text
        variant="badge"
        color="inverse"
        maxFontSizeMultiplier={1.2}
        numberOfLines={1}
      >
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: -spacing.xs,
    right: -spacing.xs,
    minWidth: 18,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: 1,
    borderRadius: radii.pill,
    backgroundColor: tones.critical.accent,
  },
});
