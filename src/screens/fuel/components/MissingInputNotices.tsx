import { useNavigation } from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {
  formatBurnRate,
  formatDayAndMonth,
} from '../../../components/fuel/formatFigures';
import { Notice } from '../../../components/ui';
import { useIsSupervisor } from '../../../hooks/useSession';
import { hasSensorData } from '../../../rules/consumption';
import { hasTank } from '../../../rules/tank';
import type { SiteConsumption } from '../../../types/fuel';
import type { Site } from '../../../types/records';

interface MissingInputProps {
  site: Site;
  consumption: SiteConsumption | undefined;
}

function SensorNotice({ consumption }: Pick<MissingInputProps, 'consumption'>) {
  if (consumption?.sensorFaultSince) {
    return (
      <Notice
        tone="minor"
        icon={TriangleAlert}
        title="Level sensor fault"
        message={`It has not moved since ${formatDayAndMonth(consumption.sensorFaultSince)} although the generator ran, so it cannot confirm fills or reveal losses.`}
      />
    );
  }
  return consumption && hasSensorData(consumption) ? null : (
    <Notice
      tone="neutral"
      icon={Info}
      title="No level sensor data"
      message="Daily use is estimated from fills, readings and audits. Sudden losses and short deliveries cannot be measured."
    />
  );
}

/** Says which figures the site cannot have, and what would supply them. */
export function MissingInputNotices({ site, consumption }: MissingInputProps) {
  const navigation = useNavigation();
  const isSupervisor = useIsSupervisor();
  const openEditor = isSupervisor
    ? () => navigation.navigate('SiteEditor', { siteId: site.id })
    : undefined;

  if (!hasTank(site)) {
    return (
      <Notice
        icon={Info}
        message="Fuel is tracked once a supervisor sets the site’s tank capacity."
        onPress={openEditor}
      />
    );
  }
  const suggestedRate = consumption?.suggestedBurnRateLph;
  const suggestion =
    isSupervisor && suggestedRate
      ? ` Recent use suggests ${formatBurnRate(suggestedRate)}.`
      : '';
  return (
    <>
      <SensorNotice consumption={consumption} />
      {site.burnRateLph === null && (
        <Notice
          icon={Info}
          title="No generator burn rate"
          message={`Until a supervisor sets it, fills and audits are not compared with the generator’s hours.${suggestion}`}
          onPress={openEditor}
        />
      )}
    </>
  );
}
