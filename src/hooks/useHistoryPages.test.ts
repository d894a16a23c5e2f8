import { act, renderHook } from '@testing-library/react-native';
import { useHistoryPages } from './useHistoryPages';

const HISTORY = [1, 2, 3, 4, 5, 6];

async function fetchPage(lastItem = 0) {
  const items = HISTORY.slice(lastItem, lastItem + 2);
  return { items, hasMore: items.at(-1) !== HISTORY.at(-1) };
}

function renderHistory(replicaItems: number[]) {
  const isInReplica = (item: number) => replicaItems.includes(item);
  return renderHook(() => useHistoryPages({ fetchPage, isInReplica })).result;
}

test('each request appends the next page', async () => {
  const history = renderHistory([]);
  await act(() => history.current.nextPage.run());

  await act(() => history.current.nextPage.run());

  expect(history.current.olderItems).toEqual([1, 2, 3, 4]);
});

test('a request continues past the items that the replica has', async () => {
  const history = renderHistory([1, 2, 3]);

  await act(() => history.current.nextPage.run());

  expect(history.current).toMatchObject({ olderItems: [4], hasMore: true });
});

test('a history that the replica has in full ends after one request', async () => {
  const history = renderHistory(HISTORY);

  await act(() => history.current.nextPage.run());

  expect(history.current).toMatchObject({ olderItems: [], hasMore: false });
});
