import { compareIgnoringCase } from '../../utils/arrays';
import { createSortedSelector } from '../replica/selectors';

/** By name, with deactivated members last. */
export const selectMembers = createSortedSelector(
  'user',
  (a, b) =>
    Number(b.active) - Number(a.active) || compareIgnoringCase(a.name, b.name),
);

export const selectRegions = createSortedSelector('region', (a, b) =>
  compareIgnoringCase(a.name, b.name),
);
