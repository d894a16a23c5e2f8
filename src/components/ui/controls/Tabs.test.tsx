import { fireEvent, render, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { SegmentedChips, UnderlineTabs } from './Tabs';

const VIEWPORT_WIDTH = 320;
const TAB_WIDTH = 100;
const LABELS = ['Alarms', 'Assets', 'Fuel', 'Tickets', 'Tasks'];

const getScrollView = () => screen.UNSAFE_getByType(ScrollView);

function emitLayout(element, x, width) {
  fireEvent(element, 'layout', { nativeEvent: { layout: { x, width } } });
}

function renderTabs(Tabs, value, labels = LABELS) {
  const options = labels.map(label => ({ value: label, label }));
  render(<Tabs options={options} value={value} onChange={jest.fn()} />);
  emitLayout(getScrollView(), 0, VIEWPORT_WIDTH);
  fireEvent(getScrollView(), 'contentSizeChange', labels.length * TAB_WIDTH);
  screen
    .getAllByRole('tab')
    .forEach((tab, index) => emitLayout(tab, index * TAB_WIDTH, TAB_WIDTH));
}

describe.each([
  ['UnderlineTabs', UnderlineTabs],
  ['SegmentedChips', SegmentedChips],
])('%s', (_name, Tabs) => {
  test('centres the selected tab', () => {
    renderTabs(Tabs, 'Fuel');

    expect(getScrollView().instance.scrollTo).toHaveBeenLastCalledWith({
      x: 90,
    });
  });

  test('scrolls no further than its end for the last tab', () => {
    renderTabs(Tabs, 'Tasks');

    expect(getScrollView().instance.scrollTo).toHaveBeenLastCalledWith({
      x: 180,
    });
  });

  test('marks the right edge while tabs are hidden there', () => {
    renderTabs(Tabs, 'Alarms');

    expect(screen.getByTestId('overflow-right')).toBeOnTheScreen();
    expect(screen.queryByTestId('overflow-left')).toBeNull();
  });

  test('marks only the left edge once scrolled to the end', () => {
    renderTabs(Tabs, 'Alarms');

    fireEvent.scroll(getScrollView(), {
      nativeEvent: { contentOffset: { x: 180 } },
    });

    expect(screen.getByTestId('overflow-left')).toBeOnTheScreen();
    expect(screen.queryByTestId('overflow-right')).toBeNull();
  });

  test('marks no edge when every tab fits', () => {
    renderTabs(Tabs, 'Alarms', ['Alarms', 'Assets']);

    expect(screen.queryByTestId(/overflow/)).toBeNull();
  });
});
