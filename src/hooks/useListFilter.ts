import { useCallback, useMemo, useState } from 'react';
import { isDeepEqual, pickFields } from '../utils/objects';
import { useStableCallback } from './useStableCallback';

export interface ListFilterOptions<T, F extends object> {
  items: readonly T[];
  /** The filter values that exclude nothing. */
  emptyFilters: F;
  /** Applied at first and whenever they change, e.g. from route params. Other keys are ignored. */
  initialFilters?: Partial<NoInfer<F>>;
  /** From `createSearch`. */
  search?(items: readonly T[], query: string): readonly T[];
  matches?(item: T, filters: F): boolean;
}

export interface ListFilter<T, F> {
  items: readonly T[];
  query: string;
  filters: F;
  isFiltered: boolean;
  setQuery(query: string): void;
  setFilter<K extends keyof F>(key: K, value: F[K]): void;
  clear(): void;
}

export function useListFilter<T, F extends object>({
  items,
  emptyFilters,
  initialFilters,
  search,
  matches,
}: ListFilterOptions<T, F>): ListFilter<T, F> {
  const startFilters: F = {
    ...emptyFilters,
    ...pickFields(
      initialFilters ?? {},
      (key, value) => key in emptyFilters && value !== undefined,
    ),
  };
  const [query, setQuery] = useState('');
  const [filters, setFilters] = useState(startFilters);
  const [appliedStartFilters, setAppliedStartFilters] = useState(startFilters);

  if (!isDeepEqual(startFilters, appliedStartFilters)) {
    setAppliedStartFilters(startFilters);
    setFilters(startFilters);
    setQuery('');
  }

  const matchingItems = useMemo(
    () => (matches ? items.filter(item => matches(item, filters)) : items),
    [items, matches, filters],
  );
  const foundItems = useMemo(
    () => search?.(matchingItems, query) ?? matchingItems,
    [matchingItems, search, query],
  );

  return {
    items: foundItems,
    query,
    filters,
    isFiltered: query.trim() !== '' || !isDeepEqual(filters, emptyFilters),
    setQuery,
    setFilter: useCallback(
      (key, value) => setFilters(previous => ({ ...previous, [key]: value })),
      [],
    ),
    clear: useStableCallback(() => {
      setQuery('');
      setFilters(emptyFilters);
    }),
  };
}
