import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useEffect } from 'react';
import { useBoundField } from '../../../components/form/FormFields';
import {
  Button,
  Card,
  Grid,
  Notice,
  NumberField,
  Text,
} from '../../../components/ui';
import type { DraftForm } from '../../../hooks/useDraftForm';
import { useFieldLocation } from '../../../hooks/useFieldLocation';
import type { SiteFormInput, SiteFormOutput } from '../siteForm';

interface SitePositionCardProps {
  form: DraftForm<SiteFormInput, SiteFormOutput>;
  isNewSite: boolean;
}

const COORDINATE_NAMES = ['lat', 'lng'] as const;

/** Six decimals resolve about 10 cm. */
function formatCoordinate(degrees: number | undefined): string {
  return degrees === undefined ? '' : Number(degrees.toFixed(6)).toString();
}

export function SitePositionCard({ form, isNewSite }: SitePositionCardProps) {
  const location = useFieldLocation({ startsOnMount: isNewSite });
  const latitude = useBoundField({ control: form.control, name: 'lat' });
  const longitude = useBoundField({ control: form.control, name: 'lng' });
  const { position, status } = location;
  const { getValues, setValue } = form;
  const { isSubmitted } = form.formState;
  const isInUse = form.hasInput || isSubmitted;

  // Until the form is in use the fix is only displayed, so an untouched form leaves no draft.
  useEffect(() => {
    if (position === null || !isInUse) {
      return;
    }
    for (const name of COORDINATE_NAMES) {
      if (getValues(name) === null) {
        setValue(name, formatCoordinate(position[name]), {
          shouldValidate: isSubmitted,
        });
      }
    }
  }, [position, isInUse, isSubmitted, getValues, setValue]);

  async function applyDevicePosition(): Promise<void> {
    const devicePosition = await location.getPosition();
    if (devicePosition !== null) {
      latitude.onChange(formatCoordinate(devicePosition.lat));
      longitude.onChange(formatCoordinate(devicePosition.lng));
    }
  }

  return (
    <Card>
      <Text variant="cardTitle">Position</Text>
      <Grid gap="md" minColumnWidth={110}>
        <NumberField
          required
          label="Latitude"
          format="signed"
          value={latitude.value ?? formatCoordinate(position?.lat)}
          error={latitude.error}
          onChangeText={latitude.onChange}
        />
        <NumberField
          required
          label="Longitude"
          format="signed"
          value={longitude.value ?? formatCoordinate(position?.lng)}
          error={longitude.error}
          onChangeText={longitude.onChange}
        />
      </Grid>
      {location.message !== null && (
        <Notice
          tone="major"
          icon={MapPinOff}
          message="This phone's position is not available. Type the coordinates instead."
        >
          {status !== 'timeout' && (
            <Button
              variant="secondary"
              label="Open settings"
              onPress={location.openSettings}
            />
          )}
        </Notice>
      )}
      <Button
        variant="secondary"
        icon={LocateFixed}
        label="Use my position"
        loading={status === 'locating'}
        onPress={applyDevicePosition}
      />
    </Card>
  );
}
