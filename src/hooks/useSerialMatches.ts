import { useEffect, useState } from 'react';
import { shallowEqual } from 'react-redux';
import type { components } from '../api/schema';
import { createGroupedSelector, selectTable } from '../redux/replica/selectors';
import { useAppSelector } from './useAppSelector';
import { useRuntime } from './useRuntime';

export type SerialMatch = components['schemas']['SerialMatch'];

const DEBOUNCE_MS = 400;

function normalizeSerial(serial: string): string {
  return serial.trim().toLowerCase();
}

const selectAssetsBySerial = createGroupedSelector('asset', asset =>
  asset.status === 'removed' ? null : normalizeSerial(asset.serial) || null,
);

/** The whole organisation's matches; empty while offline or loading. */
function useServerMatches(serial: string): readonly SerialMatch[] {
  const { api } = useRuntime();
  const [result, setResult] = useState({
    serial: '',
    matches: [] as SerialMatch[],
  });

  useEffect(() => {
    if (serial === '') {
      return undefined;
    }
    let isCurrent = true;
    const timer = setTimeout(async () => {
      const matches = await api
        .request(http =>
          http.GET('/assets/serial-matches', { params: { query: { serial } } }),
        )
        // The replica's matches remain, and the server marks duplicates on sync.
        .catch(() => []);
      if (isCurrent) {
        setResult({ serial, matches });
      }
    }, DEBOUNCE_MS);
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [api, serial]);

  return result.serial === serial ? result.matches : [];
}

/** The installed assets in the replica that have `serial`, ignoring case. */
export function useLocalSerialMatches(serial: string): SerialMatch[] {
  const assets = useAppSelector(state =>
    selectAssetsBySerial(state).get(normalizeSerial(serial)),
  );
  const siteCodes = useAppSelector(
    state =>
      assets?.map(({ siteId }) => selectTable(state, 'site').get(siteId)?.code),
    shallowEqual,
  );
  return (assets ?? []).map((asset, index) => ({
    ...asset,
    assetId: asset.id,
    siteCode: siteCodes?.[index] ?? '',
  }));
}

/** As `useLocalSerialMatches`, plus matches at sites that the viewer cannot see. */
export function useSerialMatches(
  serial: string,
  exceptAssetId?: string,
): SerialMatch[] {
  const localMatches = useLocalSerialMatches(serial);
  const serverMatches = useServerMatches(normalizeSerial(serial));
  const matchesById = new Map(
    [...serverMatches, ...localMatches].map(match => [match.assetId, match]),
  );
  return [...matchesById.values()].filter(
    ({ assetId }) => assetId !== exceptAssetId,
  );
}
