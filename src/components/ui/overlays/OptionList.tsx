import { FlashList } from '@shopify/flash-list';
import Check from 'lucide-react-native/icons/check';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing, tones } from '../../../theme';
import { Column } from '../base/Flex';
import { Icon } from '../base/Icon';
import { Text } from '../base/Text';
import { Touchable } from '../base/Touchable';
import { SearchField } from '../controls/SearchField';
import type { Option } from '../controls/types';

interface RadioRowProps {
  label: string;
  subtitle?: string;
  checked: boolean;
  onPress(): void;
}

export function RadioRow({ label, subtitle, checked, onPress }: RadioRowProps) {
  return (
    <Touchable
      role="radio"
      aria-checked={checked}
      onPress={onPress}
      style={[styles.radioRow, checked && styles.checkedRow]}
    >
      <Column gap="xxs" fill>
        <Text
          variant="rowTitle"
          color={checked ? 'primary' : 'default'}
          numberOfLines={3}
        >
          {label}
        </Text>
        {subtitle ? (
          <Text variant="label" numberOfLines={2}>
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {checked && <Icon icon={Check} color="primary" />}
    </Touchable>
  );
}

interface OptionListProps<Value extends string> {
  options: readonly Option<Value>[];
  renderOption(option: Option<Value>): ReactElement;
  header?: ReactElement;
  emptyMessage?: string;
  searchPlaceholder?: string;
}

function ListMessage({ message }: { message: string }) {
  return (
    <Text color="secondary" align="center" style={styles.message}>
      {message}
    </Text>
  );
}

export function ShortOptionList<Value extends string>({
  options,
  renderOption,
  header,
  emptyMessage = 'Nothing to choose from yet',
}: OptionListProps<Value>) {
  return (
    <View>
      {header}
      {options.map(option => (
        <View key={option.value}>{renderOption(option)}</View>
      ))}
      {options.length === 0 && <ListMessage message={emptyMessage} />}
    </View>
  );
}

export function SearchableOptionList<Value extends string>({
  options,
  renderOption,
  header,
  searchPlaceholder = 'Search',
}: OptionListProps<Value>) {
  const [query, setQuery] = useState('');
  const matchingOptions = useMemo(() => {
    const terms = query.toLowerCase().split(/\s+/);
    return options.filter(({ label, subtitle = '' }) => {
      const searchText = `${label} ${subtitle}`.toLowerCase();
      return terms.every(term => searchText.includes(term));
    });
  }, [options, query]);

  return (
    <>
      <View style={styles.search}>
        <SearchField
          placeholder={searchPlaceholder}
          value={query}
          onChangeText={setQuery}
        />
      </View>
      <FlashList
        // Remounting returns the list to its first match.
        key={query}
        data={matchingOptions}
        keyExtractor={option => option.value}
        renderItem={({ item }) => renderOption(item)}
        ListHeaderComponent={query === '' ? header : undefined}
        ListEmptyComponent={<ListMessage message="No matches" />}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.listContent}
      />
    </>
  );
}

const styles = StyleSheet.create({
  radioRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 52,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    // Android drops the radius of a view that gains its background after mounting.
    backgroundColor: colors.sheet,
  },
  checkedRow: { backgroundColor: tones.info.tint },
  message: { padding: spacing.xl },
  search: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
  listContent: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
