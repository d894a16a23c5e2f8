import { TimelineItem, type IconComponent } from '../../../components/ui';
import { useNow } from '../../../hooks/useNow';
import { useRecord } from '../../../hooks/useRecords';
import { MAX_SITE_DISTANCE_M } from '../../../rules/distance';
import { formatDistance } from '../../../utils/formatText';
import { formatDateTime } from '../../../utils/formatTime';

interface VisitEventProps {
  icon: IconComponent;
  verb: string;
  userId: string | null;
  at: string;
  distanceM: number | null;
}

/** Who started or submitted a checklist, when, and how far from the site. */
export function VisitEvent({
  icon,
  verb,
  userId,
  at,
  distanceM,
}: VisitEventProps) {
  const user = useRecord('user', userId);
  const time = formatDateTime(at, useNow());
  return (
    <TimelineItem
      icon={icon}
      tone={(distanceM ?? 0) > MAX_SITE_DISTANCE_M ? 'major' : 'success'}
      title={user ? `${verb} by ${user.name}` : verb}
      detail={
        distanceM === null
          ? time
          : `${time} · ${formatDistance(distanceM)} from site`
      }
    />
  );
}
