import { useCallback, useMemo, useState } from 'react';
import { isDeepEqual, pickFields } from '../utils/objects';
import { useStableCallback } from './useStableCallback';

export interface ListFilterOptions<T, F extends object> {
  items: readonly T[];
  /** The filter values that exclude nothing. */
  emptyFilters: F;
  /** Route params, applied again on each navigation (a new object). Other keys are ignored. */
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
  const [appliedFilters, setAppliedFilters] = useState(initialFilters);

  if (initialFilters !== appliedFilters) {
    setAppliedFilters(initialFilters);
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
