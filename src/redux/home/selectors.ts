import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { countBySeverity } from '../../rules/severity';
import { selectSiteSummaries } from '../sites/selectors';

const KEEP_LAST_RESULT = { memoize: lruMemoize };

export const selectOpenAlarmCounts = createSelector(
  [selectSiteSummaries],
  summaries => countBySeverity(summaries.flatMap(site => site.openAlarms)),
  KEEP_LAST_RESULT,
);

/** The sites whose health is below 60, lowest first. */
export const selectPoorHealthSites = createSelector(
  [selectSiteSummaries],
  summaries =>
    summaries
      .filter(({ health }) => health.band === 'poor')
      .sort((left, right) => left.health.score - right.health.score),
  KEEP_LAST_RESULT,
);
