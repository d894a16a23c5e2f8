import {
  selectSites,
  selectSiteSummaries,
  selectSiteSummary,
  type SiteSummary,
} from '../redux/sites/selectors';
import type { Site } from '../types/records';
import { useAppSelector } from './useAppSelector';

/** Sorted by code. */
export function useSites(): readonly Site[] {
  return useAppSelector(selectSites);
}

/** Sorted by code. */
export function useSiteSummaries(): readonly SiteSummary[] {
  return useAppSelector(selectSiteSummaries);
}

export function useSiteSummary(
  siteId: string | null | undefined,
): SiteSummary | undefined {
  return useAppSelector(state => selectSiteSummary(state, siteId));
}
