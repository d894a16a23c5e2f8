import { useCallback, useEffect, useState } from 'react';
import { shallowEqual } from 'react-redux';
import { selectPhotoIds } from '../redux/outbox/selectors';
import type { Photo } from '../types/records';
import { useAppSelector } from './useAppSelector';
import { useRecord } from './useRecords';
import { useRuntime } from './useRuntime';

export interface PhotoState {
  uri: string | undefined;
  fileStatus: 'loading' | 'ready' | 'unavailable';
  /** Undefined once the photo has arrived, and while only a draft holds it. */
  uploadStatus: 'uploading' | 'failed' | undefined;
  details: Pick<Photo, 'takenAt' | 'lat' | 'lng'> | undefined;
  reload(): void;
}

const UPLOAD_STATUSES = {
  pending: 'uploading',
  failed: 'failed',
  uploaded: undefined,
} as const;

/** Resolves a photo to a local file, downloading it once if another device took it. */
export function usePhoto(photoId: string): PhotoState {
  const { getWorkspace } = useRuntime();
  const record = useRecord('photo', photoId);
  const queuedPhoto = useAppSelector(state => state.outbox.photos.get(photoId));
  const isInDraftOnly = useAppSelector(
    ({ drafts }) =>
      queuedPhoto?.uploadsImmediately === false &&
      drafts.table.get(queuedPhoto.draftId ?? '') !== undefined,
  );
  const isOnline = useAppSelector(state => state.syncStatus.isOnline);
  const [attemptCount, setAttemptCount] = useState(0);
  const [file, setFile] = useState<{ photoId: string; uri: string | null }>();
  // List cells are recycled, so `file` may belong to the previous photo.
  const uri = file?.photoId === photoId ? file.uri : undefined;
  const isReady = typeof uri === 'string';

  useEffect(() => {
    let isCurrent = true;
    async function loadFile(): Promise<string | null> {
      return getWorkspace().files.getUri(photoId);
    }
    if (!isReady) {
      loadFile()
        .catch(() => null)
        .then(fileUri => isCurrent && setFile({ photoId, uri: fileUri }));
    }
    return () => {
      isCurrent = false;
    };
  }, [getWorkspace, photoId, isReady, record, isOnline, attemptCount]);

  const missingStatus = uri === null ? 'unavailable' : 'loading';
  return {
    uri: uri ?? undefined,
    fileStatus: isReady ? 'ready' : missingStatus,
    uploadStatus:
      queuedPhoto && !isInDraftOnly
        ? UPLOAD_STATUSES[queuedPhoto.status]
        : undefined,
    details: record ?? queuedPhoto,
    reload: useCallback(() => {
      setFile(undefined);
      setAttemptCount(count => count + 1);
    }, []),
  };
}

/** The uploaded and the submitted photos of a ticket, task or fill, oldest first. */
export function usePhotoIds(ownerId: string): readonly string[] {
  return useAppSelector(state => selectPhotoIds(state, ownerId), shallowEqual);
}
