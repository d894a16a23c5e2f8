import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, sizes, spacing } from '../../../theme';
import { Text } from '../base/Text';
import { Touchable } from '../base/Touchable';
import { Chip, ChipRow } from './Chips';

export interface TabOption<Value extends string = string> {
  value: Value;
  label: string;
  count?: number;
}

interface TabsProps<Value extends string> {
  options: readonly TabOption<Value>[];
  value: Value;
  onChange(value: Value): void;
}

function formatTabLabel({ label, count }: TabOption): string {
  return count ? `${label} ${count}` : label;
}

export function SegmentedChips<Value extends string>({
  options,
  value,
  onChange,
}: TabsProps<Value>) {
  return (
    <ChipRow role="tablist">
      {options.map(option => (
        <Chip
          key={option.value}
          role="tab"
          aria-selected={option.value === value}
          label={formatTabLabel(option)}
          active={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ChipRow>
  );
}

export function UnderlineTabs<Value extends string>({
  options,
  value,
  onChange,
}: TabsProps<Value>) {
  return (
    <View style={styles.container}>
      <ScrollView
        role="tablist"
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.scrollView}
        contentContainerStyle={styles.tabs}
      >
        {options.map(option => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="tab"
              aria-selected={isSelected}
              aria-label={formatTabLabel(option)}
              onPress={() => onChange(option.value)}
              style={[styles.tab, isSelected && styles.selectedTab]}
            >
              <Text
                variant={isSelected ? 'link' : 'value'}
                color={isSelected ? 'primary' : 'secondary'}
              >
                {formatTabLabel(option)}
              </Text>
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    marginTop: -spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.inputBorder,
  },
  scrollView: { marginHorizontal: -spacing.lg, marginBottom: -1 },
  tabs: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  tab: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderBottomWidth: 3,
    borderBottomColor: colors.transparent,
  },
  selectedTab: { borderBottomColor: colors.primary },
});
