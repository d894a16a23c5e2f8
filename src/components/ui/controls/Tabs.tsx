import { useState } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { colors, sizes, spacing } from '../../../theme';
import { Text } from '../base/Text';
import { Touchable } from '../base/Touchable';
import { Chip, ChipRow } from './Chips';
import { ScrollRow } from './ScrollRow';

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

function useTabCenters() {
  const [centers, setCenters] = useState<Record<string, number>>({});

  function recordCenter(value: string, event: LayoutChangeEvent): void {
    const { x, width } = event.nativeEvent.layout;
    setCenters(previous => ({ ...previous, [value]: x + width / 2 }));
  }

  return { centers, recordCenter };
}

export function SegmentedChips<Value extends string>({
  options,
  value,
  onChange,
}: TabsProps<Value>) {
  const { centers, recordCenter } = useTabCenters();
  return (
    <ChipRow role="tablist" centerX={centers[value]}>
      {options.map(option => (
        <Chip
          key={option.value}
          role="tab"
          aria-selected={option.value === value}
          label={formatTabLabel(option)}
          active={option.value === value}
          onPress={() => onChange(option.value)}
          onLayout={event => recordCenter(option.value, event)}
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
  const { centers, recordCenter } = useTabCenters();
  return (
    <View style={styles.container}>
      <ScrollRow
        role="tablist"
        centerX={centers[value]}
        style={styles.row}
        contentStyle={styles.tabs}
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
              onLayout={event => recordCenter(option.value, event)}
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
      </ScrollRow>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    marginTop: -spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.inputBorder,
  },
  row: { marginBottom: -1 },
  tabs: { justifyContent: 'space-between', gap: spacing.md },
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
