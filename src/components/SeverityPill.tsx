import CircleAlert from 'lucide-react-native/icons/circle-alert';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { SEVERITIES, SEVERITY_LABELS } from '../rules/severity';
import type { Severity } from '../types/records';
import { Pill, type IconComponent } from './ui';

export const SEVERITY_ICONS: Record<Severity, IconComponent> = {
  critical: OctagonAlert,
  major: TriangleAlert,
  minor: CircleAlert,
};

export const SEVERITY_OPTIONS = SEVERITIES.map(severity => ({
  value: severity,
  label: SEVERITY_LABELS[severity],
}));

export function SeverityPill({ severity }: { severity: Severity }) {
  return (
    <Pill
      tone={severity}
      icon={SEVERITY_ICONS[severity]}
      label={SEVERITY_LABELS[severity]}
    />
  );
}
