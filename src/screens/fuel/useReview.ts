import { StackActions, useNavigation } from '@react-navigation/native';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useRecords } from '../../hooks/useRecords';
import { useCurrentUser, useIsSupervisor } from '../../hooks/useSession';
import { selectValidationQueue } from '../../redux/fuel/selectors';
import { selectTable } from '../../redux/replica/selectors';
import {
  findNextInQueue,
  isFlagged,
  needsOtherReviewer,
} from '../../rules/validation';
import type { ValidatedRecord } from '../../types/fuel';
import { getDetailRoute } from './detailRoute';

export interface Review {
  canDecide: boolean;
  /** True for a supervisor's flagged record. */
  isInQueue: boolean;
  /** "1 of 4". */
  positionLabel: string;
  hasNext: boolean;
  /** Opens the next entry that the user may decide, or leaves the screen after the last. */
  openNext(): void;
}

/** Returns a predicate: true if the user is a supervisor who may approve or reject the record. */
export function useCanDecide(): (record: ValidatedRecord) => boolean {
  const user = useCurrentUser();
  const users = useRecords('user');
  const sites = useAppSelector(state => selectTable(state, 'site'));
  const isSupervisor = useIsSupervisor();
  return record =>
    isSupervisor &&
    !needsOtherReviewer(record, user, sites.get(record.siteId), users);
}

export function useReview(record: ValidatedRecord): Review {
  const navigation = useNavigation();
  const isSupervisor = useIsSupervisor();
  const canDecide = useCanDecide();
  const queue = useAppSelector(selectValidationQueue);
  const position = queue.findIndex(entry => entry.id === record.id) + 1;
  const next = findNextInQueue(
    queue.filter(entry => entry.id === record.id || canDecide(entry)),
    record.id,
  );

  function openNext(): void {
    if (next === undefined) {
      navigation.goBack();
      return;
    }
    const { name, params } = getDetailRoute(next);
    navigation.dispatch(StackActions.replace(name, params));
  }

  return {
    canDecide: canDecide(record),
    isInQueue: isSupervisor && isFlagged(record),
    positionLabel: `${position} of ${queue.length}`,
    hasNext: next !== undefined,
    openNext,
  };
}
