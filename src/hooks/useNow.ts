import { selectSiteToday } from '../redux/sites/selectors';
import { selectNow } from '../redux/syncStatus/selectors';
import { useAppSelector } from './useAppSelector';

/** Milliseconds since the epoch, corrected to server time. Changes about once a minute. */
export function useNow(): number {
  return useAppSelector(selectNow);
}

/** Today's date at the site, `YYYY-MM-DD`; without a site, in the organisation's zone. */
export function useSiteToday(siteId: string | null | undefined): string {
  return useAppSelector(state => selectSiteToday(state, siteId));
}
