import { createSelector } from '@reduxjs/toolkit';
import { compareAlarms, isAlarmOpen } from '../../rules/alarms';
import { countBySeverity } from '../../rules/severity';
import { createSortedSelector } from '../replica/selectors';

const selectSortedAlarms = createSortedSelector('alarm', compareAlarms);

/** The open alarms of the viewer's sites, by severity and then newest first. */
export const selectOpenAlarms = createSelector(selectSortedAlarms, alarms =>
  alarms.filter(isAlarmOpen),
);

/** Derived from the alarm list's own selector, so that the two cannot disagree. */
export const selectOpenAlarmCounts = createSelector(
  selectOpenAlarms,
  countBySeverity,
);
