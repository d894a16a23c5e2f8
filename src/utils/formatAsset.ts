import type { Asset } from '../types/records';

/** "Rectifier · RX-20417". */
export function formatAssetLabel({
  type,
  serial,
}: Pick<Asset, 'type' | 'serial'>): string {
  return serial === '' ? type : `${type} · ${serial}`;
}

/** "Huawei · RX-2041": what is printed on the asset's nameplate. */
export function formatNameplate({
  make,
  serial,
}: Pick<Asset, 'make' | 'serial'>): string {
  return [make, serial || 'No serial'].filter(Boolean).join(' · ');
}
