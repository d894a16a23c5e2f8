import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useAppSelector } from '../../hooks/useAppSelector';
import { getDistanceM } from '../../rules/distance';
import { useServices } from '../../services/ServicesContext';
import type { Position } from '../../services/types';
import type { Site } from '../../types/records';

/** Metres from the phone to `site`; null without a fix. Never prompts for permission. */
export function useDistanceToSite(site: Site | undefined): number | null {
  const { location } = useServices();
  const isForeground = useAppSelector(state => state.syncStatus.isForeground);
  const [position, setPosition] = useState<Position | null>(null);

  useFocusEffect(
    useCallback(() => {
      if (isForeground) {
        location.getPositionIfPermitted().then(setPosition);
      }
    }, [isForeground, location]),
  );

  return position && site ? getDistanceM(position, site) : null;
}
