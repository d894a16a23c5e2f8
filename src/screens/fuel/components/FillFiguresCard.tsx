import Flag from 'lucide-react-native/icons/flag';
import type { Control } from 'react-hook-form';
import { FormNumber } from '../../../components/form/FormFields';
import { Card, Grid, Notice } from '../../../components/ui';
import type { FillFormInput, FillWarnings } from '../fillWarnings';
import { useFocusedField } from '../useFocusedField';

interface FillFiguresCardProps {
  control: Control<FillFormInput, unknown, unknown>;
  warnings: FillWarnings;
}

function FillWarning({ warning }: { warning: string | undefined }) {
  return warning ? (
    <Notice
      tone="major"
      icon={Flag}
      message={`${warning} Check the figures, or save the fill for review.`}
    />
  ) : null;
}

export function FillFiguresCard({ control, warnings }: FillFiguresCardProps) {
  const { focusedField, getFieldProps } =
    useFocusedField<keyof FillFormInput>();
  const isTypingHourMeter = focusedField === 'hourMeter';
  const isTypingLevels = focusedField !== null && !isTypingHourMeter;
  const levelWarning = isTypingLevels ? undefined : warnings.level_mismatch;
  const hourMeterWarning = isTypingHourMeter
    ? undefined
    : warnings.hour_meter_decreased;

  return (
    <Card>
      <FillWarning warning={warnings.exceeds_capacity} />
      <FormNumber
        control={control}
        {...getFieldProps('litres')}
        label="Litres delivered"
        suffix="L"
      />
      <Grid minColumnWidth={110}>
        <FormNumber
          control={control}
          {...getFieldProps('levelBeforePct')}
          label="Level before"
          suffix="%"
        />
        <FormNumber
          control={control}
          {...getFieldProps('levelAfterPct')}
          label="Level after"
          suffix="%"
          warning={levelWarning !== undefined}
        />
      </Grid>
      <FillWarning warning={levelWarning} />
      <FormNumber
        control={control}
        {...getFieldProps('hourMeter')}
        label="Generator hour meter"
        suffix="h"
        warning={hourMeterWarning !== undefined}
      />
      <FillWarning warning={hourMeterWarning} />
    </Card>
  );
}
