import { Button } from '../controls/Button';
import type { Option } from '../controls/types';
import { CheckboxRow } from '../forms/ToggleRows';
import { RadioRow, SearchableOptionList, ShortOptionList } from './OptionList';
import { Sheet } from './Sheet';

const MAX_OPTIONS_WITHOUT_SEARCH = 8;

interface BaseOptionSheetProps<Value extends string> {
  visible: boolean;
  title: string;
  subtitle?: string;
  options: readonly Option<Value>[];
  searchPlaceholder?: string;
  emptyMessage?: string;
  onClose(): void;
}

function getPresentation(optionCount: number) {
  return optionCount > MAX_OPTIONS_WITHOUT_SEARCH
    ? ({ layout: 'fill', List: SearchableOptionList } as const)
    : ({ layout: 'scroll', List: ShortOptionList } as const);
}

interface OptionSheetProps<
  Value extends string,
> extends BaseOptionSheetProps<Value> {
  value: Value | null;
  onSelect(value: Value): void;
  /** A first row that stands for a null `value`. */
  clearOption?: { label: string; onSelect(): void };
}

/** Closes itself after a selection. */
export function OptionSheet<Value extends string>({
  options,
  value,
  onSelect,
  clearOption,
  searchPlaceholder,
  emptyMessage,
  ...sheetProps
}: OptionSheetProps<Value>) {
  const { layout, List } = getPresentation(options.length);
  return (
    <Sheet {...sheetProps} layout={layout}>
      <List
        options={options}
        searchPlaceholder={searchPlaceholder}
        emptyMessage={emptyMessage}
        header={
          clearOption && (
            <RadioRow
              label={clearOption.label}
              checked={value === null}
              onPress={() => {
                sheetProps.onClose();
                clearOption.onSelect();
              }}
            />
          )
        }
        renderOption={option => (
          <RadioRow
            label={option.label}
            subtitle={option.subtitle}
            checked={option.value === value}
            onPress={() => {
              sheetProps.onClose();
              onSelect(option.value);
            }}
          />
        )}
      />
    </Sheet>
  );
}

interface MultiOptionSheetProps<
  Value extends string,
> extends BaseOptionSheetProps<Value> {
  values: readonly Value[];
  /** Called on each toggle, so closing the sheet loses nothing. */
  onChange(values: Value[]): void;
}

export function MultiOptionSheet<Value extends string>({
  options,
  values,
  onChange,
  searchPlaceholder,
  emptyMessage,
  ...sheetProps
}: MultiOptionSheetProps<Value>) {
  const { layout, List } = getPresentation(options.length);
  const selectedValues = new Set(values);
  return (
    <Sheet
      {...sheetProps}
      layout={layout}
      actions={
        <>
          <Button
            variant="secondary"
            label="Clear"
            disabled={values.length === 0}
            onPress={() => onChange([])}
          />
          <Button label="Done" onPress={sheetProps.onClose} />
        </>
      }
    >
      <List
        options={options}
        searchPlaceholder={searchPlaceholder}
        emptyMessage={emptyMessage}
        renderOption={option => (
          <CheckboxRow
            label={option.label}
            subtitle={option.subtitle}
            value={selectedValues.has(option.value)}
            onChange={isChecked =>
              onChange(
                isChecked
                  ? [...values, option.value]
                  : values.filter(value => value !== option.value),
              )
            }
          />
        )}
      />
    </Sheet>
  );
}
