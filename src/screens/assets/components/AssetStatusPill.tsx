import { Pill } from '../../../components/ui';
import { ASSET_STATUS_LABELS } from '../../../rules/assets';
import type { AssetStatus } from '../../../types/assets';
import { STATUS_TONES } from '../assetDisplay';

export function AssetStatusPill({ status }: { status: AssetStatus }) {
  return (
    <Pill label={ASSET_STATUS_LABELS[status]} tone={STATUS_TONES[status]} />
  );
}
