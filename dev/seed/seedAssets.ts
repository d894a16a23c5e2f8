import { buildMutation } from '../server/apiClient';
import {
  getRandomNumber,
  pickRandomItem,
  roundNumber,
} from '../simulator/random';
import { DAY_MS, formatLocalDate, formatTimestamp } from '../simulator/time';
import { buildId, type SeedContext, type SeedSite } from './context';

const ASSET_KINDS = [
  {
    type: 'Tower',
    category: 'passive',
    makes: ['36 m lattice', '45 m lattice', '30 m monopole'],
  },
  {
    type: 'Generator',
    category: 'passive',
    makes: ['Perkins 20 kVA', 'FG Wilson 22 kVA', 'Cummins 17 kVA'],
  },
  {
    type: 'Rectifier',
    category: 'active',
    makes: ['Eltek Flatpack2', 'Vertiv NetSure 731', 'Delta DPR 2900'],
  },
  {
    type: 'Battery bank',
    category: 'passive',
    makes: ['Narada 48 V 600 Ah', 'Shoto 48 V 400 Ah'],
  },
  {
    type: 'Air conditioner',
    category: 'passive',
    makes: ['Daikin 2 HP', 'Gree 1.5 HP'],
  },
  {
    type: 'Base station',
    category: 'active',
    makes: ['Ericsson RBS 6601', 'Huawei BBU5900', 'Nokia AirScale'],
  },
  {
    type: 'Microwave link',
    category: 'active',
    makes: ['Ceragon IP-20C', 'NEC iPASOLINK VR'],
  },
] as const;

type AssetKind = (typeof ASSET_KINDS)[number];
export type AssetType = AssetKind['type'];

function listAssetKinds(site: SeedSite): AssetKind[] {
  return ASSET_KINDS.filter(
    ({ type }) => type !== 'Generator' || site.tankCapacityL > 0,
  );
}

export function listAssetTypes(site: SeedSite): AssetType[] {
  return listAssetKinds(site).map(({ type }) => type);
}

export function getAssetId(siteCode: string, type: AssetType): string {
  return buildId('asset', siteCode, type);
}

export function getAssetSerial(siteCode: string, type: AssetType): string {
  const serialNumber = roundNumber(
    getRandomNumber(`${siteCode} ${type} serial`, 1_000_000, 9_999_999),
  );
  return `${type.slice(0, 3).toUpperCase()}-${serialNumber}`;
}

function buildAssetMutation(
  site: SeedSite,
  { type, category, makes }: AssetKind,
  seededAt: number,
): object {
  const id = getAssetId(site.code, type);
  // The tower is the oldest asset at a site.
  const ageDays =
    type === 'Tower'
      ? getRandomNumber(id, 2_000, 4_500)
      : getRandomNumber(id, 200, 2_000);
  const installedAt = seededAt - roundNumber(ageDays) * DAY_MS;
  return buildMutation(
    'asset.create',
    {
      id,
      siteId: site.id,
      category,
      type,
      serial: getAssetSerial(site.code, type),
      make: pickRandomItem(`${id} make`, makes),
      installedOn: formatLocalDate(installedAt),
    },
    { occurredAt: formatTimestamp(installedAt) },
  );
}

export async function seedAssets({
  admin,
  sites,
  seededAt,
}: SeedContext): Promise<void> {
  await admin.sendMutations(
    sites.flatMap(site =>
      listAssetKinds(site).map(kind =>
        buildAssetMutation(site, kind, seededAt),
      ),
    ),
  );
}
