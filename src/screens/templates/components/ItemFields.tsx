import type { FieldErrors } from 'react-hook-form';
import {
  Grid,
  NumberField,
  SelectField,
  SwitchRow,
  Text,
  TextInputField,
} from '../../../components/ui';
import { ITEM_KIND_OPTIONS } from '../itemDisplay';
import { changeItemKind, type ItemInput } from '../templateForm';

interface ItemFieldsProps {
  item: ItemInput;
  errors?: FieldErrors<ItemInput>;
  onChange(item: ItemInput): void;
}

export function ItemFields({ item, errors, onChange }: ItemFieldsProps) {
  function bindText(name: 'label' | 'min' | 'max' | 'unit') {
    return {
      value: item[name],
      error: errors?.[name]?.message,
      onChangeText: (text: string) => onChange({ ...item, [name]: text }),
    };
  }

  return (
    <>
      <TextInputField
        {...bindText('label')}
        label="What to check"
        required
        autoFocus={item.label === ''}
        hint={
          item.kind === 'bool'
            ? 'Word it so that "No" means a fault. A "No" offers a ticket.'
            : undefined
        }
      />
      <SelectField
        label="Answer"
        options={ITEM_KIND_OPTIONS}
        value={item.kind}
        onChange={kind => onChange(changeItemKind(item, kind))}
      />
      {item.kind === 'number' && (
        <>
          <Grid columns={3}>
            <NumberField {...bindText('min')} label="Minimum" format="signed" />
            <NumberField {...bindText('max')} label="Maximum" format="signed" />
            <TextInputField
              {...bindText('unit')}
              label="Unit"
              autoCapitalize="none"
              autoCorrect={false}
            />
          </Grid>
          <Text variant="caption">
            An answer outside the range needs a comment. Leave a limit empty for
            none.
          </Text>
        </>
      )}
      <SwitchRow
        label="Required"
        value={item.required}
        onChange={required => onChange({ ...item, required })}
      />
    </>
  );
}
