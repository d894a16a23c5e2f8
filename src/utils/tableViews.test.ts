import { Table } from './table';
import { createGroupedView, createSortedView } from './tableViews';

function buildTable(records) {
  return Table.EMPTY.update(new Map(records.map(item => [item.id, item])));
}

const table = buildTable([
  { id: 'a', rank: 3, group: 'x' },
  { id: 'b', rank: 1, group: 'y' },
  { id: 'c', rank: 1, group: 'z' },
]);

test('an update leaves the previous table unchanged', () => {
  table.set('a', null);

  expect(table.get('a').rank).toBe(3);
});

test('a sorted view follows an insertion, a change and a removal', () => {
  const getSorted = createSortedView((left, right) => left.rank - right.rank);
  getSorted(table);

  const sorted = getSorted(
    table
      .set('d', { id: 'd', rank: 2 })
      .set('a', { id: 'a', rank: 0 })
      .set('c', null),
  );

  expect(sorted.map(item => item.id)).toEqual(['a', 'b', 'd']);
});

test('a grouped view moves a record and keeps the other groups', () => {
  const getGroups = createGroupedView(item => item.group);
  const untouchedGroup = getGroups(table).get('z');

  const groups = getGroups(table.set('a', { id: 'a', group: 'y' }));

  expect(groups.get('x')).toBeUndefined();
  expect(groups.get('y').map(item => item.id)).toEqual(['b', 'a']);
  expect(groups.get('z')).toBe(untouchedGroup);
});
