import { render, screen, userEvent } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { selectPickerOption } from '../../../../test/kit';
import { ServicesContext } from '../../../services/ServicesContext';
import type { DatePickerProps, Services } from '../../../services/types';
import {
  Button,
  DateField,
  KitProvider,
  NumberField,
  PasswordField,
  SelectField,
  SwitchRow,
  TextInputField,
  YesNoField,
} from '..';

const severityOptions = [
  { value: 'critical', label: 'Critical' },
  { value: 'major', label: 'Major' },
];

test('an error replaces the hint', () => {
  render(
    <TextInputField
      label="Code"
      hint="As on the gate"
      error="Enter a code"
      value=""
      onChangeText={jest.fn()}
    />,
  );

  expect(screen.getByRole('alert')).toHaveTextContent('Enter a code');
  expect(screen.queryByText('As on the gate')).toBeNull();
});

test('a text field shows its value when the owner rejects a change', async () => {
  render(<TextInputField label="Code" value="TWR" onChangeText={jest.fn()} />);

  await userEvent.type(screen.getByLabelText('Code'), '!');

  expect(screen.getByLabelText('Code')).toHaveDisplayValue('TWR');
});

test('a password can be revealed', async () => {
  render(
    <PasswordField label="Password" value="secret" onChangeText={jest.fn()} />,
  );

  await userEvent.press(screen.getByRole('button', { name: 'Show password' }));

  expect(screen.getByLabelText('Password')).toHaveProp(
    'secureTextEntry',
    false,
  );
});

test('a signed number field has a keyboard with a minus key', () => {
  render(
    <NumberField
      label="Latitude"
      format="signed"
      value=""
      onChangeText={jest.fn()}
    />,
  );

  expect(screen.getByLabelText('Latitude')).toHaveProp(
    'keyboardType',
    Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric',
  );
});

test('a select field reports the chosen value', async () => {
  const onChange = jest.fn();
  render(
    <SelectField
      label="Severity"
      options={severityOptions}
      value={null}
      onChange={onChange}
    />,
    { wrapper: KitProvider },
  );

  await selectPickerOption('Severity', 'Major');

  expect(onChange).toHaveBeenCalledWith('major');
});

test('a select field is emptied through its clear option', async () => {
  const onSelect = jest.fn();
  render(
    <SelectField
      label="Severity"
      options={severityOptions}
      value="major"
      onChange={jest.fn()}
      clearOption={{ label: 'None', onSelect }}
    />,
    { wrapper: KitProvider },
  );

  await selectPickerOption('Severity', 'None');

  expect(onSelect).toHaveBeenCalledTimes(1);
});

test('a date field reports the date from the picker', async () => {
  function DatePicker({ onSelect }: DatePickerProps) {
    return <Button label="12 January" onPress={() => onSelect('2027-01-12')} />;
  }
  const onChange = jest.fn();
  render(
    <ServicesContext.Provider value={{ DatePicker } as Services}>
      <DateField label="Due" value="2027-01-11" onChange={onChange} />
    </ServicesContext.Provider>,
  );
  await userEvent.press(screen.getByText('Mon 11 Jan 2027'));

  await userEvent.press(screen.getByRole('button', { name: '12 January' }));

  expect(onChange).toHaveBeenCalledWith('2027-01-12');
});

test('an unanswered yes/no field checks neither button', () => {
  render(<YesNoField label="Gate locked?" value={null} onChange={jest.fn()} />);

  expect(screen.queryByRole('radio', { checked: true })).toBeNull();
});

test('No reports false', async () => {
  const onChange = jest.fn();
  render(<YesNoField label="Gate locked?" value={null} onChange={onChange} />);

  await userEvent.press(screen.getByRole('radio', { name: 'No' }));

  expect(onChange).toHaveBeenCalledWith(false);
});

test('pressing a switch row inverts its value', async () => {
  const onChange = jest.fn();
  render(<SwitchRow label="Critical alarms" value onChange={onChange} />);

  await userEvent.press(
    screen.getByRole('switch', { name: 'Critical alarms' }),
  );

  expect(onChange).toHaveBeenCalledWith(false);
});

test('a loading button ignores presses', async () => {
  const onPress = jest.fn();
  render(<Button label="Save" loading onPress={onPress} />);

  await userEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(onPress).not.toHaveBeenCalled();
});
