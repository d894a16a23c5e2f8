import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../../../theme';
import { Icon } from '../base/Icon';
import { Text } from '../base/Text';
import { Touchable } from '../base/Touchable';
import type { Option } from '../controls/types';
import { Field, type FieldProps } from './Field';

export interface ChoiceFieldProps<Value extends string> extends FieldProps {
  options: readonly Option<Value>[];
  value: Value | null;
  onChange(value: Value): void;
  disabled?: boolean;
}

/** Two to four options as large buttons. */
export function ChoiceField<Value extends string>({
  options,
  value,
  onChange,
  disabled,
  ...fieldProps
}: ChoiceFieldProps<Value>) {
  return (
    <Field {...fieldProps}>
      <View
        role="radiogroup"
        aria-label={fieldProps.label}
        style={styles.group}
      >
        {options.map(option => {
          const isChecked = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="radio"
              aria-label={option.label}
              aria-checked={isChecked}
              disabled={disabled}
              onPress={() => onChange(option.value)}
              style={[
                styles.choice,
                options.length === 2 && styles.halfWidth,
                isChecked && styles.checked,
                disabled && styles.disabled,
              ]}
            >
              {isChecked && options.length === 2 && (
                <Icon icon={Check} size={18} color="inverse" />
              )}
              <Text
                variant="cardTitle"
                color={isChecked ? 'inverse' : 'default'}
                align="center"
              >
                {option.label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}

const YES_NO_OPTIONS = [
  { value: 'yes', label: 'Yes' },
  { value: 'no', label: 'No' },
] as const;

export interface YesNoFieldProps extends FieldProps {
  value: boolean | null;
  onChange(value: boolean): void;
  disabled?: boolean;
}

export function YesNoField({
  value,
  onChange,
  ...fieldProps
}: YesNoFieldProps) {
  const answer = value ? 'yes' : 'no';
  return (
    <ChoiceField
      {...fieldProps}
      options={YES_NO_OPTIONS}
      value={value === null ? null : answer}
      onChange={choice => onChange(choice === 'yes')}
    />
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  choice: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    maxWidth: '100%',
    minHeight: sizes.button,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    backgroundColor: colors.surface,
    borderColor: colors.inputBorder,
    borderRadius: radii.button,
    borderWidth: 1,
  },
  halfWidth: { minWidth: '46%' },
  checked: { backgroundColor: colors.primary, borderColor: colors.primary },
  disabled: { opacity: 0.6 },
});
