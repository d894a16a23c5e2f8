import {
  NavigationContainer,
  useNavigation,
  type NavigationProp,
  type ParamListBase,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render, screen, userEvent } from '@testing-library/react-native';
import { useState } from 'react';
import { FormProvider, useForm, useFormContext } from 'react-hook-form';
import { Platform } from 'react-native';
import { pressHardwareBack } from '../../../../test/kit';
import {
  Button,
  FilterChip,
  KitProvider,
  MultiFilterChip,
  Sheet,
  Text,
  TextInputField,
  useConfirm,
  useToast,
} from '..';

const androidTest = Platform.OS === 'android' ? test : test.skip;

function pressButton(name: string) {
  return userEvent.press(screen.getByRole('button', { name }));
}

function NoteScreen() {
  const [isOpen, setIsOpen] = useState(false);
  const [note, setNote] = useState('');
  const [answer, setAnswer] = useState('none');
  const confirm = useConfirm();
  return (
    <>
      <Button label="Add note" onPress={() => setIsOpen(true)} />
      <Sheet visible={isOpen} title="New note" onClose={() => setIsOpen(false)}>
        <TextInputField label="Note" value={note} onChangeText={setNote} />
        <Text>Confirmed: {answer}</Text>
        <Button
          label="Remove"
          onPress={async () =>
            setAnswer(
              String(
                await confirm({
                  title: 'Discard the note?',
                  confirmLabel: 'Discard',
                }),
              ),
            )
          }
        />
      </Sheet>
    </>
  );
}

async function renderOpenSheet() {
  render(<NoteScreen />, { wrapper: KitProvider });
  await pressButton('Add note');
}

describe('Sheet', () => {
  test('hides the screen behind it from screen readers', async () => {
    await renderOpenSheet();

    expect(screen.queryByRole('button', { name: 'Add note' })).toBeNull();
  });

  test.each(['Close', 'Dismiss'])('closes with the %s button', async name => {
    await renderOpenSheet();

    await pressButton(name);

    expect(screen.queryByText('New note')).toBeNull();
  });

  androidTest('closes with the back button', async () => {
    await renderOpenSheet();

    pressHardwareBack();

    expect(screen.queryByText('New note')).toBeNull();
  });

  test('keeps text typed into a field whose state is in the screen', async () => {
    await renderOpenSheet();

    await userEvent.type(screen.getByLabelText('Note'), 'Gate locked');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Gate locked');
  });

  test('closes when its content navigates to another screen', async () => {
    const Stack = createNativeStackNavigator();
    function NoteLink() {
      const navigation = useNavigation<NavigationProp<ParamListBase>>();
      return (
        <Button
          label="Open notes"
          onPress={() => navigation.navigate('Notes')}
        />
      );
    }
    function MenuScreen() {
      const [isOpen, setIsOpen] = useState(true);
      return (
        <Sheet visible={isOpen} title="Menu" onClose={() => setIsOpen(false)}>
          <NoteLink />
        </Sheet>
      );
    }
    render(
      <NavigationContainer>
        <KitProvider>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="Menu" component={MenuScreen} />
            <Stack.Screen name="Notes" component={NoteScreen} />
          </Stack.Navigator>
        </KitProvider>
      </NavigationContainer>,
    );

    await pressButton('Open notes');

    expect(screen.getByRole('button', { name: 'Add note' })).toBeOnTheScreen();
  });

  test("provides the screen's form context to its content", () => {
    function SiteCode() {
      return <Text>{useFormContext().getValues('code')}</Text>;
    }
    function FormScreen() {
      const form = useForm({ defaultValues: { code: 'TWR-0142' } });
      return (
        <FormProvider {...form}>
          <Sheet visible title="Site" onClose={jest.fn()}>
            <SiteCode />
          </Sheet>
        </FormProvider>
      );
    }

    render(<FormScreen />, { wrapper: KitProvider });

    expect(screen.getByText('TWR-0142')).toBeOnTheScreen();
  });
});

describe('useConfirm', () => {
  test.each([
    ['Discard', 'true'],
    ['Cancel', 'false'],
  ])('%s resolves to %s', async (buttonName, expected) => {
    await renderOpenSheet();
    await pressButton('Remove');

    await pressButton(buttonName);

    expect(await screen.findByText(`Confirmed: ${expected}`)).toBeOnTheScreen();
  });

  test('closes the dialog when its screen unmounts', async () => {
    await renderOpenSheet();
    await pressButton('Remove');

    screen.rerender(<Text>Another screen</Text>);

    expect(screen.queryByText('Discard the note?')).toBeNull();
  });

  androidTest(
    'the back button cancels the dialog and leaves the sheet below it open',
    async () => {
      await renderOpenSheet();
      await pressButton('Remove');

      pressHardwareBack();

      expect(await screen.findByText('Confirmed: false')).toBeOnTheScreen();
    },
  );
});

describe('option sheets', () => {
  const siteOptions = Array.from({ length: 3000 }, (_, index) => ({
    value: `site-${index}`,
    label: `TWR-${index}`,
    subtitle: index === 2999 ? 'Ikeja North' : 'Yaba',
  }));

  async function renderSiteFilter(value: string | null = null) {
    const onChange = jest.fn();
    render(
      <FilterChip
        label="Site"
        options={siteOptions}
        value={value}
        onChange={onChange}
      />,
      { wrapper: KitProvider },
    );
    await userEvent.press(screen.getByRole('button', { name: /^Site/ }));
    return onChange;
  }

  test('renders only a window of 3,000 options', async () => {
    await renderSiteFilter();

    expect(screen.getAllByRole('radio').length).toBeLessThan(50);
  });

  test('selects an option found by its subtitle', async () => {
    const onChange = await renderSiteFilter();
    await userEvent.paste(screen.getByRole('searchbox'), 'ikeja');

    await userEvent.press(screen.getByRole('radio', { name: /TWR-2999/ }));

    expect(onChange).toHaveBeenCalledWith('site-2999');
  });

  test('All turns the filter off', async () => {
    const onChange = await renderSiteFilter('site-1');

    await userEvent.press(screen.getByRole('radio', { name: 'All' }));

    expect(onChange).toHaveBeenCalledWith(null);
  });

  test('a checked option is added to the existing selection', async () => {
    const onChange = jest.fn();
    render(
      <MultiFilterChip
        label="Site"
        options={siteOptions.slice(0, 3)}
        values={['site-0']}
        onChange={onChange}
      />,
      { wrapper: KitProvider },
    );
    await pressButton('Site: TWR-0');

    await userEvent.press(screen.getByRole('checkbox', { name: 'TWR-2' }));

    expect(onChange).toHaveBeenCalledWith(['site-0', 'site-2']);
  });
});

describe('useToast', () => {
  function SaveButton() {
    const showToast = useToast();
    return <Button label="Save" onPress={() => showToast('Ticket saved')} />;
  }

  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  test('shows the message', async () => {
    render(<SaveButton />, { wrapper: KitProvider });

    await pressButton('Save');

    expect(screen.getByRole('status')).toHaveTextContent('Ticket saved');
  });

  test('removes the message after its timeout', async () => {
    render(<SaveButton />, { wrapper: KitProvider });
    await pressButton('Save');

    act(() => jest.runOnlyPendingTimers());

    expect(screen.queryByRole('status')).toBeNull();
  });
});
