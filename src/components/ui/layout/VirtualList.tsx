import {
  FlashList,
  type FlashListRef,
  type ListRenderItemInfo,
} from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import {
  useCallback,
  useContext,
  useEffect,
  useMemo,
  useRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../../theme';
import { Column, Divider } from '../base/Flex';
import { EmptyState } from '../content/EmptyState';
import { SectionHeader } from '../content/SectionHeader';
import { LoadingSkeleton } from '../content/Skeleton';
import type { RefreshProps } from '../forms/FormScrollView';
import {
  buildItemEntries,
  buildSectionEntries,
  getEntryKey,
  type ListEntry,
  type ListSection,
} from './listEntries';
import { ContentInsetContext } from './Page';

export interface VirtualListProps<Item> extends RefreshProps {
  /** Pass either `items` or `sections`. */
  items?: readonly Item[];
  sections?: readonly ListSection<Item>[];
  getKey(item: Item): string;
  /** Cells are recycled, so the element must keep no state that belongs to one item. */
  renderItem(item: Item): ReactElement | null;
  /** `cards` spaces items apart; `rows` joins them into one card per section. */
  variant?: 'cards' | 'rows';
  header?: ReactNode;
  footer?: ReactNode;
  /** Shows a skeleton while there are no items. */
  loading?: boolean;
  empty?: ReactElement;
  /** True if a search or filter is active, which replaces `empty` with "No matches". */
  filtered?: boolean;
  onClearFilters?(): void;
  /** A change scrolls the list to its top. */
  scrollResetKey?: string;
  onEndReached?(): void;
}

// FlashList would otherwise keep its position and hide a record that is inserted at the top.
const CONTENT_POSITION = { disabled: true };

export function VirtualList<Item>({
  items,
  sections,
  getKey,
  renderItem,
  variant = 'cards',
  header,
  footer,
  loading,
  empty,
  filtered,
  onClearFilters,
  scrollResetKey,
  onEndReached,
  refreshing = false,
  onRefresh,
}: VirtualListProps<Item>) {
  const listRef = useRef<FlashListRef<ListEntry<Item>>>(null);
  const contentInset = useContext(ContentInsetContext);
  const entries = useMemo(
    () =>
      sections ? buildSectionEntries(sections) : buildItemEntries(items ?? []),
    [items, sections],
  );

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  const renderEntry = useCallback(
    ({ item: entry }: ListRenderItemInfo<ListEntry<Item>>) => {
      if (entry.type === 'section') {
        const { title, detail, link } = entry.section;
        return (
          <View style={styles.section}>
            <SectionHeader title={title} detail={detail} link={link} />
          </View>
        );
      }
      if (variant === 'cards') {
        return <View style={styles.card}>{renderItem(entry.item)}</View>;
      }
      return (
        <View
          style={[
            styles.row,
            entry.isFirst && styles.firstRow,
            entry.isLast && styles.lastRow,
          ]}
        >
          {renderItem(entry.item)}
          {!entry.isLast && <Divider />}
        </View>
      );
    },
    [renderItem, variant],
  );

  function renderPlaceholder(): ReactElement | undefined {
    if (loading) {
      return <LoadingSkeleton variant={variant} />;
    }
    if (!filtered) {
      return empty;
    }
    return (
      <EmptyState
        icon={SearchX}
        tone="neutral"
        title="No matches"
        message="Try a different search, or remove a filter."
        action={
          onClearFilters && { label: 'Clear filters', onPress: onClearFilters }
        }
      />
    );
  }

  return (
    <FlashList
      ref={listRef}
      data={entries}
      keyExtractor={entry => getEntryKey(entry, getKey)}
      getItemType={entry => entry.type}
      renderItem={renderEntry}
      ListHeaderComponent={
        header ? <Column style={styles.header}>{header}</Column> : undefined
      }
      ListFooterComponent={footer ? <Column>{footer}</Column> : undefined}
      ListEmptyComponent={renderPlaceholder()}
      maintainVisibleContentPosition={CONTENT_POSITION}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode={Platform.select({ native: 'on-drag' })}
      refreshing={refreshing}
      onRefresh={onRefresh}
      onEndReached={onEndReached}
      contentContainerStyle={{ ...styles.content, paddingBottom: contentInset }}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  header: { paddingBottom: spacing.md },
  section: { paddingTop: spacing.xs, paddingBottom: spacing.md },
  card: { paddingBottom: spacing.md },
  row: {
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.card,
    borderColor: colors.cardBorder,
    borderLeftWidth: 1,
    borderRightWidth: 1,
  },
  firstRow: {
    paddingTop: spacing.xs,
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastRow: {
    marginBottom: spacing.md,
    paddingBottom: spacing.xs,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
});
