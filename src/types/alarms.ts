import type { Alarm } from './records';

/** At most one alarm per key is open: the server merges a repeat into it. */
export type AlarmKey = Pick<Alarm, 'siteId' | 'code' | 'assetId'>;
