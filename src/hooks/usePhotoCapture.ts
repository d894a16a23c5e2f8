import { useRef, useState } from 'react';
import { useServices } from '../services/ServicesContext';
import type { CaptureResult } from '../services/types';
import type { PhotoOwnerType } from '../types/records';
import { getUserMessage } from '../utils/errors';
import type { FieldLocation } from './useFieldLocation';
import { useRuntime } from './useRuntime';
import { useStableCallback } from './useStableCallback';

export interface PhotoCaptureOptions {
  /** From `useDraftForm`. Its draft keeps the photos until it is submitted or discarded. */
  form: { draftId: string; saveDraft(): Promise<void> };
  location: Pick<FieldLocation, 'requirePosition'>;
  ownerType: PhotoOwnerType;
  ownerId: string;
  uploadsImmediately?: boolean;
}

interface CaptureFailure {
  problem: 'permissionDenied' | 'location' | 'failed';
  message: string;
}

export interface PhotoCapture {
  /** Resolves with the stored photo's id, or null. Falls back to the gallery without a camera. */
  takePhoto(): Promise<string | null>;
  pickFromGallery(): Promise<string | null>;
  isCapturing: boolean;
  problem: CaptureFailure['problem'] | null;
  message: string | null;
}

const CAPTURE_FAILURES: Record<string, CaptureFailure> = {
  denied: {
    problem: 'permissionDenied',
    message: 'Allow camera or photo access in Settings to add a photo',
  },
  unavailable: {
    problem: 'failed',
    message: "Couldn't open the camera or your photos. Try again.",
  },
};

export function usePhotoCapture({
  form,
  location,
  ...owner
}: PhotoCaptureOptions): PhotoCapture {
  const { camera } = useServices();
  const { getWorkspace } = useRuntime();
  const isBusy = useRef(false);
  const [isCapturing, setIsCapturing] = useState(false);
  const [failure, setFailure] = useState<CaptureFailure | null>(null);

  async function capture(
    getPhoto: () => Promise<CaptureResult>,
  ): Promise<string | null> {
    if (isBusy.current) {
      return null;
    }
    isBusy.current = true;
    setIsCapturing(true);
    setFailure(null);
    let problem: CaptureFailure['problem'] = 'location';
    try {
      // The position comes first, so that no photo is taken only to be thrown away.
      const position = await location.requirePosition();
      problem = 'failed';
      // Android may end the app while the camera is open.
      await form.saveDraft();
      const result = await getPhoto();
      if (result.status !== 'captured') {
        setFailure(CAPTURE_FAILURES[result.status] ?? null);
        return null;
      }
      return await getWorkspace().photos.add({
        ...owner,
        source: result.photo,
        position,
        draftId: form.draftId,
      });
    } catch (error) {
      setFailure({ problem, message: getUserMessage(error) });
      return null;
    } finally {
      isBusy.current = false;
      setIsCapturing(false);
    }
  }

  async function openCameraOrGallery(): Promise<CaptureResult> {
    const result = await camera.takePhoto();
    return result.status === 'denied' || result.status === 'unavailable'
      ? camera.pickFromGallery()
      : result;
  }

  return {
    takePhoto: useStableCallback(() => capture(openCameraOrGallery)),
    pickFromGallery: useStableCallback(() =>
      capture(() => camera.pickFromGallery()),
    ),
    isCapturing,
    problem: failure?.problem ?? null,
    message: failure?.message ?? null,
  };
}
