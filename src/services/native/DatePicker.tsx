import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { useEffect, useEffectEvent, useState } from 'react';
import {
  Button,
  Modal,
  Platform,
  Pressable,
  StyleSheet,
  View,
} from 'react-native';
import { colors, radii, spacing } from '../../theme';
import type { DatePickerProps } from '../types';

// The pickers show the phone's time zone. `parseISO` and `formatISO` use it too; `new Date(text)`
// and `toISOString` use UTC, and would shift the day.
function formatDate(date: Date): string {
  return formatISO(date, { representation: 'date' });
}

function parseLimits({ minimumDate, maximumDate }: DatePickerProps) {
  return {
    minimumDate: minimumDate ? parseISO(minimumDate) : undefined,
    maximumDate: maximumDate ? parseISO(maximumDate) : undefined,
  };
}

/** The library's component reopens its dialog whenever a callback changes, so this opens it once. */
function AndroidDatePicker(props: DatePickerProps) {
  const selectDate = useEffectEvent((date: Date) =>
    props.onSelect(formatDate(date)),
  );
  const dismissDialog = useEffectEvent(() => props.onDismiss());
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value: parseISO(props.value),
      ...parseLimits(props),
      onValueChange: (_event, date) => selectDate(date),
      onDismiss: () => dismissDialog(),
    }),
  );

  useEffect(() => {
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss('date');
    };
  }, []);

  return null;
}

function IosDatePicker(props: DatePickerProps) {
  const [date, setDate] = useState(() => parseISO(props.value));

  return (
    <Modal transparent animationType="fade" onRequestClose={props.onDismiss}>
      <View style={styles.container}>
        <Pressable
          accessible={false}
          style={styles.backdrop}
          onPress={props.onDismiss}
        />
        <View accessibilityViewIsModal style={styles.dialog}>
          <DateTimePicker
            accessibilityLabel={props.accessibilityLabel}
            mode="date"
            display="inline"
            value={date}
            {...parseLimits(props)}
            onValueChange={(_event, nextDate) => setDate(nextDate)}
          />
          <View style={styles.actions}>
            <Button title="Cancel" onPress={props.onDismiss} />
            <Button
              title="Done"
              onPress={() => props.onSelect(formatDate(date))}
            />
          </View>
        </View>
      </View>
    </Modal>
  );
}

export function DatePicker(props: DatePickerProps) {
  return Platform.OS === 'ios' ? (
    <IosDatePicker {...props} />
  ) : (
    <AndroidDatePicker {...props} />
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  backdrop: { ...StyleSheet.absoluteFill, backgroundColor: colors.backdrop },
  dialog: {
    borderRadius: radii.card,
    paddingVertical: spacing.sm,
    backgroundColor: colors.surface,
  },
  actions: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.md,
  },
});
