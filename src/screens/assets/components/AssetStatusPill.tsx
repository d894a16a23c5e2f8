import { STATUS_TONES } from '../../../components/assets/assetDisplay';
import { Pill } from '../../../components/ui';
import { ASSET_STATUS_LABELS } from '../../../rules/assets';
import type { AssetStatus } from '../../../types/assets';

export function AssetStatusPill({ status }: { status: AssetStatus }) {
  return (
    <Pill label={ASSET_STATUS_LABELS[status]} tone={STATUS_TONES[status]} />
  );
}
