import { Platform, StyleSheet, View } from 'react-native';
import { Text } from '../../../components/ui';
import { radii, spacing, tones } from '../../../theme';

/** Selectable text in a fixed-width font, for keys and commands. */
export function CodeBlock({ text }: { text: string }) {
  return (
    <View style={styles.block}>
      <Text selectable variant="caption" color="default" style={styles.code}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  block: {
    padding: spacing.md,
    borderRadius: radii.md,
    backgroundColor: tones.neutral.tint,
  },
  code: { fontFamily: Platform.OS === 'ios' ? 'Menlo' : 'monospace' },
});
