import Lightbulb from 'lucide-react-native/icons/lightbulb';
import type { Control } from 'react-hook-form';
import { FormNumber, useBoundField } from '../../../components/form/FormFields';
import {
  Button,
  Card,
  Notice,
  NumberField,
  Text,
} from '../../../components/ui';
import { useRecord } from '../../../hooks/useRecords';
import type { SiteFormInput, SiteFormOutput } from '../siteForm';

interface SiteFuelCardProps {
  control: Control<SiteFormInput, unknown, SiteFormOutput>;
  siteId: string | undefined;
}

export function SiteFuelCard({ control, siteId }: SiteFuelCardProps) {
  const burnRate = useBoundField({ control, name: 'burnRateLph' });
  const suggestedRate = useRecord(
    'siteConsumption',
    siteId,
  )?.suggestedBurnRateLph;
  const suggestion = suggestedRate
    ? Number(suggestedRate.toFixed(2)).toString()
    : null;

  return (
    <Card>
      <Text variant="cardTitle">Fuel</Text>
      <FormNumber
        control={control}
        name="tankCapacityL"
        label="Tank capacity"
        suffix="L"
        hint="Leave empty if the site has no tank."
      />
      <NumberField
        label="Burn rate"
        suffix="L/h"
        hint="What the generator uses in an hour of running."
        value={burnRate.value}
        error={burnRate.error}
        onChangeText={burnRate.onChange}
      />
      {suggestion !== null && suggestion !== burnRate.value && (
        <Notice
          tone="info"
          icon={Lightbulb}
          message={`This site's readings suggest ${suggestion} L/h.`}
        >
          <Button
            variant="secondary"
            label={`Use ${suggestion} L/h`}
            onPress={() => burnRate.onChange(suggestion)}
          />
        </Notice>
      )}
    </Card>
  );
}
