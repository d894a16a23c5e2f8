import {
  act,
  fireEvent,
  screen,
  userEvent,
} from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

/** Emits Android's back button event, which iOS ignores. */
export function pressHardwareBack() {
  act(() => {
    DeviceEventEmitter.emit('hardwareBackPress');
  });
}

/** Chooses an option of a `SelectField` through the current platform's native picker events. */
export async function selectPickerOption(
  fieldLabel: string,
  optionLabel: string,
) {
  const isIos = Platform.OS === 'ios';
  if (isIos) {
    await userEvent.press(screen.getByRole('button', { name: fieldLabel }));
  }
  const picker = screen
    .getAllByLabelText(fieldLabel)
    .find(element => element.props.items);
  const items: { label: string; value?: string }[] = picker?.props.items ?? [];
  const index = items.findIndex(item => item.label === optionLabel);
  if (!picker || index === -1) {
    throw new Error(
      `No picker with fieldLabel='${fieldLabel}' has optionLabel='${optionLabel}'`,
    );
  }
  if (isIos) {
    fireEvent(picker, 'change', {
      nativeEvent: { newValue: items[index]?.value, newIndex: index },
    });
    await userEvent.press(screen.getByRole('button', { name: 'Done' }));
  } else {
    fireEvent(picker, 'select', { nativeEvent: { position: index } });
  }
}
