import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { useWatch } from 'react-hook-form';
import { FormNumber } from '../../../components/form/FormFields';
import { formatBurnRate } from '../../../components/fuel/formatFigures';
import { Button, Card, Notice, Text } from '../../../components/ui';
import type { DraftForm } from '../../../hooks/useDraftForm';
import { useRecord } from '../../../hooks/useRecords';
import type { SiteFormInput, SiteFormOutput } from '../siteForm';

interface SiteFuelCardProps {
  form: DraftForm<SiteFormInput, SiteFormOutput>;
  siteId: string | undefined;
}

export function SiteFuelCard({ form, siteId }: SiteFuelCardProps) {
  const { control, setValue } = form;
  const burnRate = useWatch({ control, name: 'burnRateLph' });
  const suggestedRate = useRecord(
    'siteConsumption',
    siteId,
  )?.suggestedBurnRateLph;
  const suggestion = suggestedRate ? Number(suggestedRate.toFixed(2)) : null;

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
      <FormNumber
        control={control}
        name="burnRateLph"
        label="Burn rate"
        suffix="L/h"
        hint="What the generator uses in an hour of running."
      />
      {suggestion !== null && String(suggestion) !== burnRate && (
        <Notice
          tone="info"
          icon={Lightbulb}
          message={`This site's readings suggest ${formatBurnRate(suggestion)}.`}
        >
          <Button
            variant="secondary"
            label={`Use ${formatBurnRate(suggestion)}`}
            onPress={() =>
              setValue('burnRateLph', String(suggestion), {
                shouldValidate: true,
              })
            }
          />
        </Notice>
      )}
    </Card>
  );
}
