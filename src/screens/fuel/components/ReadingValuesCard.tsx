import { useWatch, type Control } from 'react-hook-form';
import type { z } from 'zod';
import { FormNumber } from '../../../components/form/FormFields';
import { Card, Text } from '../../../components/ui';
import { useRecord, useRelatedRecords } from '../../../hooks/useRecords';
import {
  MAX_PLAUSIBLE_BATTERY_V,
  type readingSchema,
} from '../../../rules/fuelForms';
import { getLatestValue } from '../../../rules/latestValues';
import { hasTank } from '../../../rules/tank';
import type { Site } from '../../../types/records';
import { parseNumberOrNull } from '../../../utils/parseNumber';
import { useFocusedField } from '../useFocusedField';

type ReadingFormInput = z.input<typeof readingSchema>;

interface ReadingValuesCardProps {
  control: Control<ReadingFormInput, unknown, unknown>;
  site: Site | undefined;
}

const REVIEW_ADVICE = 'Check it, or save the reading for review.';

export function ReadingValuesCard({ control, site }: ReadingValuesCardProps) {
  const input = useWatch({ control });
  const consumption = useRecord('siteConsumption', site?.id);
  const readings = useRelatedRecords('powerReading', 'siteId', site?.id);
  const { focusedField, getFieldProps } =
    useFocusedField<keyof ReadingFormInput>();

  function getCounterWarning(name: 'gridKwh' | 'dgRunHours') {
    const value = parseNumberOrNull(input[name] ?? '');
    // An asset's own counters are not on the phone.
    const latest = input.assetId
      ? null
      : getLatestValue(name, consumption, readings);
    return focusedField !== name &&
      value !== null &&
      latest &&
      value < latest.value
      ? `This is lower than the last reading. ${REVIEW_ADVICE}`
      : undefined;
  }

  const batteryV = parseNumberOrNull(input.batteryV ?? '') ?? 0;

  return (
    <Card>
      <Text variant="label">
        Enter what you can read and leave the rest empty.
      </Text>
      <FormNumber
        control={control}
        {...getFieldProps('gridKwh')}
        label="Grid meter"
        suffix="kWh"
        warning={getCounterWarning('gridKwh')}
      />
      <FormNumber
        control={control}
        {...getFieldProps('dgRunHours')}
        label="Generator hour meter"
        suffix="h"
        warning={getCounterWarning('dgRunHours')}
      />
      <FormNumber
        control={control}
        name="batteryV"
        label="Battery voltage"
        suffix="V"
        format="signed"
        warning={
          Math.abs(batteryV) > MAX_PLAUSIBLE_BATTERY_V &&
          `This is unusually high. ${REVIEW_ADVICE}`
        }
      />
      {(site === undefined || hasTank(site) || input.fuelLevelPct !== '') && (
        <FormNumber
          control={control}
          name="fuelLevelPct"
          label="Fuel level"
          suffix="%"
        />
      )}
    </Card>
  );
}
