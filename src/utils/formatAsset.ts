import type { Asset } from '../types/records';

/** "Rectifier · RX-20417". */
export function formatAssetLabel({
  type,
  serial,
}: Pick<Asset, 'type' | 'serial'>): string {
  return serial === '' ? type : `${type} · ${serial}`;
}
