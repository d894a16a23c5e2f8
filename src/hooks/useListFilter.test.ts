import { act, renderHook } from '@testing-library/react-native';
import { createSearch } from '../utils/search';
import { useListFilter } from './useListFilter';

const OPTIONS = {
  items: [
    { name: 'Église Saint-Paul', band: 'poor' },
    { name: 'Saint-Denis', band: 'good' },
  ],
  emptyFilters: { band: null },
  search: createSearch(item => item.name),
  matches: (item, { band }) => band === null || item.band === band,
};

function renderList(initialProps) {
  const view = renderHook(
    initialFilters => useListFilter({ ...OPTIONS, initialFilters }),
    { initialProps },
  );
  const listNames = () => view.result.current.items.map(item => item.name);
  return { ...view, listNames };
}

test('a search matches every word, ignoring case and accents', () => {
  const { result, listNames } = renderList();

  act(() => result.current.setQuery('SAINT eglise'));

  expect(listNames()).toEqual(['Église Saint-Paul']);
});

test('the filters follow a change of the initial filters', () => {
  const { rerender, listNames } = renderList({ band: 'poor' });

  rerender({ band: 'good' });

  expect(listNames()).toEqual(['Saint-Denis']);
});

test('clearing also removes the initial filters', () => {
  const { result, listNames } = renderList({ band: 'poor' });

  act(() => result.current.clear());

  expect(listNames()).toHaveLength(2);
  expect(result.current.isFiltered).toBe(false);
});
