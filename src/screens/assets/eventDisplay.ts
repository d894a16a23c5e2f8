import CircleCheck from 'lucide-react-native/icons/circle-check';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import PackageMinus from 'lucide-react-native/icons/package-minus';
import PackagePlus from 'lucide-react-native/icons/package-plus';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Truck from 'lucide-react-native/icons/truck';
import { STATUS_TONES } from '../../components/assets/assetDisplay';
import { AUDIT_RESULTS } from '../../components/tasks/auditResults';
import type { IconComponent } from '../../components/ui';
import type { Tone } from '../../theme';
import type { AssetEvent, AssetStatus } from '../../types/assets';

interface EventDisplay {
  title: string;
  icon: IconComponent;
  tone: Tone;
}

const STATUS_CHANGES: Record<AssetStatus, Omit<EventDisplay, 'tone'>> = {
  in_service: { title: 'Back in service', icon: CircleCheck },
  faulty: { title: 'Marked faulty', icon: TriangleAlert },
  removed: { title: 'Marked as removed', icon: PackageMinus },
};

export function getEventDisplay(event: AssetEvent): EventDisplay {
  const { eventSiteCode } = event;
  switch (event.kind) {
    case 'created':
      return {
        title: `Added at ${eventSiteCode}`,
        icon: PackagePlus,
        tone: 'info',
      };
    case 'moved':
      return {
        title: `Moved from ${event.fromSiteCode} to ${eventSiteCode}`,
        icon: Truck,
        tone: 'info',
      };
    case 'status_changed': {
      const status = event.statusTo ?? 'in_service';
      return { ...STATUS_CHANGES[status], tone: STATUS_TONES[status] };
    }
    case 'audited': {
      const { label, tone } = AUDIT_RESULTS[event.auditResult ?? 'verified'];
      return {
        title: `${label} in an audit at ${eventSiteCode}`,
        icon: ClipboardCheck,
        tone,
      };
    }
  }
}
