import { render, screen, userEvent } from '@testing-library/react-native';
import { Text, VirtualList, type VirtualListProps } from '..';

// FlashList updates its state in an animation frame, which would otherwise run outside `act`.
jest.useFakeTimers();

function renderList(props: Partial<VirtualListProps<string>>) {
  render(
    <VirtualList
      items={[]}
      getKey={code => code}
      renderItem={code => <Text>{code}</Text>}
      empty={<Text>No sites yet</Text>}
      {...props}
    />,
  );
}

test('a list without items shows its empty state', () => {
  renderList({});

  expect(screen.getByText('No sites yet')).toBeOnTheScreen();
});

test('a loading list shows a skeleton instead of its empty state', () => {
  renderList({ loading: true });

  expect(
    screen.getByRole('progressbar', { name: 'Loading' }),
  ).toBeOnTheScreen();
  expect(screen.queryByText('No sites yet')).toBeNull();
});

test('a filtered list without items offers to clear the filters', async () => {
  const onClearFilters = jest.fn();
  renderList({ filtered: true, onClearFilters });

  await userEvent.press(screen.getByRole('button', { name: 'Clear filters' }));

  expect(onClearFilters).toHaveBeenCalledTimes(1);
});

test('a section without items has no header', () => {
  renderList({
    sections: [
      { key: 'overdue', title: 'Overdue', items: [] },
      { key: 'today', title: 'Today', items: ['TWR-0142'] },
    ],
  });

  expect(screen.getByRole('heading')).toHaveTextContent('Today');
});
