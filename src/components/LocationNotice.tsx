import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import MapPinX from 'lucide-react-native/icons/map-pin-x';
import type { FieldLocation } from '../hooks/useFieldLocation';
import { getDistanceM, isFarFromSite } from '../rules/distance';
import type { Site } from '../types/records';
import { formatDistance } from '../utils/formatText';
import { Button, Notice, Row } from './ui';

interface LocationNoticeProps {
  location: FieldLocation;
  site: Site | undefined;
}

/** The state of the position that a field action records. */
export function LocationNotice({ location, site }: LocationNoticeProps) {
  const { status, position, message } = location;
  if (message !== null) {
    return (
      <Notice tone="critical" icon={MapPinOff} message={message}>
        <Row wrap gap="xl">
          {status !== 'timeout' && (
            <Button
              variant="link"
              label="Open settings"
              onPress={location.openSettings}
            />
          )}
          <Button variant="link" label="Try again" onPress={location.retry} />
        </Row>
      </Notice>
    );
  }
  if (status === 'idle') {
    return null;
  }
  if (position === null) {
    return (
      <Notice tone="info" icon={LocateFixed} message="Finding your position…" />
    );
  }
  if (site === undefined) {
    return (
      <Notice tone="success" icon={MapPinCheck} message="Position found" />
    );
  }
  const distance = formatDistance(getDistanceM(position, site));
  return isFarFromSite(position, site) ? (
    <Notice
      tone="major"
      icon={MapPinX}
      message={`You are ${distance} from the site. This will be recorded.`}
    />
  ) : (
    <Notice
      tone="success"
      icon={MapPinCheck}
      message={`At the site · ${distance} away`}
    />
  );
}
