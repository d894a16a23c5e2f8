import Blocks from 'lucide-react-native/icons/blocks';
import Cpu from 'lucide-react-native/icons/cpu';
import { ASSET_CATEGORY_LABELS, ASSET_STATUS_LABELS } from '../../rules/assets';
import type { Tone } from '../../theme';
import type { AssetCategory, AssetStatus } from '../../types/assets';
import type { IconComponent, Option } from '../ui';

export const CATEGORY_ICONS: Record<AssetCategory, IconComponent> = {
  active: Cpu,
  passive: Blocks,
};

export const STATUS_TONES: Record<AssetStatus, Tone> = {
  in_service: 'success',
  faulty: 'major',
  removed: 'neutral',
};

export const CATEGORY_OPTIONS: Option<AssetCategory>[] = (
  ['active', 'passive'] as const
).map(value => ({
  value,
  label: ASSET_CATEGORY_LABELS[value],
}));

export const STATUS_OPTIONS: Option<AssetStatus>[] = (
  ['in_service', 'faulty', 'removed'] as const
).map(value => ({
  value,
  label: ASSET_STATUS_LABELS[value],
}));
