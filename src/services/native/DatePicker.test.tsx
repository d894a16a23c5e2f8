import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DatePicker } from './DatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: require('react-native').View,
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

function renderPicker() {
  const props = {
    accessibilityLabel: 'Due date',
    value: '2027-03-01',
    minimumDate: '2027-02-20',
    onSelect: jest.fn(),
    onDismiss: jest.fn(),
  };
  render(<DatePicker {...props} />);
  return props;
}

beforeEach(() => jest.clearAllMocks());

describe('on Android', () => {
  beforeEach(() => {
    Platform.OS = 'android';
  });

  test('opens at local midnight of the value', () => {
    renderPicker();

    expect(DateTimePickerAndroid.open.mock.lastCall[0]).toMatchObject({
      value: new Date(2027, 2, 1),
      minimumDate: new Date(2027, 1, 20),
    });
  });

  test('reports the chosen local day', () => {
    const { onSelect } = renderPicker();

    DateTimePickerAndroid.open.mock.lastCall[0].onValueChange(
      {},
      new Date(2027, 2, 9, 23, 30),
    );

    expect(onSelect).toHaveBeenCalledWith('2027-03-09');
  });

  test('reports a dismissal', () => {
    const { onDismiss } = renderPicker();

    DateTimePickerAndroid.open.mock.lastCall[0].onDismiss();

    expect(onDismiss).toHaveBeenCalledTimes(1);
  });

  test('does not reopen when its callbacks change', () => {
    const props = renderPicker();

    screen.rerender(<DatePicker {...props} onSelect={jest.fn()} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });
});

describe('on iOS', () => {
  beforeEach(() => {
    Platform.OS = 'ios';
  });

  test('Done reports the chosen local day', () => {
    const { onSelect } = renderPicker();
    fireEvent(
      screen.getByLabelText('Due date'),
      'valueChange',
      {},
      new Date(2027, 2, 9),
    );

    fireEvent.press(screen.getByText(/done/i));

    expect(onSelect).toHaveBeenCalledWith('2027-03-09');
  });

  test('Cancel reports a dismissal', () => {
    const { onDismiss } = renderPicker();

    fireEvent.press(screen.getByText(/cancel/i));

    expect(onDismiss).toHaveBeenCalledTimes(1);
  });
});
