import CircleAlert from 'lucide-react-native/icons/circle-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {
  useContext,
  useEffect,
  useRef,
  type ReactNode,
  type RefObject,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../theme';
import { Text } from '../base/Text';
import { InlineStatus, Notice } from '../content/Notice';
import { FieldRegistryContext } from './FormScrollView';

// The non-breaking space keeps the mark on the line of the label's last word.
const REQUIRED_MARK = '\u00A0*';

export interface FieldProps {
  label: string;
  /** `title` is for a field that has its own card; `hidden` keeps the label for screen readers only. */
  labelVariant?: 'label' | 'title' | 'hidden';
  required?: boolean;
  hint?: string;
  error?: string;
  /** Marks a value that is doubtful but allowed. A string is also shown below the input. */
  warning?: string | boolean;
}

function useFieldRegistration(
  fields: Set<View> | undefined,
  fieldRef: RefObject<View | null>,
  isActive: boolean,
): void {
  useEffect(() => {
    const field = fieldRef.current;
    if (!isActive || !fields || !field) {
      return undefined;
    }
    fields.add(field);
    return () => {
      fields.delete(field);
    };
  }, [fields, fieldRef, isActive]);
}

/** The label and messages around any input. */
export function Field({
  label,
  labelVariant = 'label',
  required,
  hint,
  error,
  warning,
  focused = false,
  children,
}: FieldProps & { focused?: boolean; children?: ReactNode }) {
  const fieldRef = useRef<View>(null);
  const registry = useContext(FieldRegistryContext);
  useFieldRegistration(registry?.invalidFields, fieldRef, Boolean(error));
  useFieldRegistration(registry?.focusedFields, fieldRef, focused);
  const textVariant = labelVariant === 'title' ? 'cardTitle' : 'value';

  return (
    <View ref={fieldRef} collapsable={false} style={styles.field}>
      {labelVariant !== 'hidden' && (
        <Text variant={textVariant}>
          {label}
          {required && (
            <Text variant={textVariant} color="critical">
              {REQUIRED_MARK}
            </Text>
          )}
        </Text>
      )}
      {children}
      {error ? (
        <View accessible role="alert" aria-live="polite">
          <InlineStatus tone="critical" icon={CircleAlert} message={error} />
        </View>
      ) : null}
      {!error && warning && warning !== true ? (
        <Notice tone="major" icon={TriangleAlert} message={warning} />
      ) : null}
      {!error && hint ? <Text variant="caption">{hint}</Text> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
});
