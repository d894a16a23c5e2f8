import { useFormContext } from 'react-hook-form';
import { FormDate, FormNumber } from '../../../components/form/FormFields';
import { Card } from '../../../components/ui';

/** The fields of `timingSchema`. */
export function TimingFields({ today }: { today: string }) {
  const { control } = useFormContext();
  return (
    <Card>
      <FormDate
        control={control}
        name="dueOn"
        label="Due date"
        minimumDate={today}
      />
      <FormNumber
        control={control}
        name="repeatDays"
        label="Repeat every"
        format="integer"
        suffix="days"
        hint="Counted from the due date. 0 means once."
        selectTextOnFocus
      />
    </Card>
  );
}
