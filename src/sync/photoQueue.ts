import { ApiError, isApiError } from '../api/errors';
import { MAX_PHOTO_BYTES, PHOTO_MIME_TYPES } from '../rules/limits';
import { listUploadablePhotos } from '../rules/outbox';
import type { CapturedPhoto, Position } from '../services/types';
import type { QueuedPhoto } from '../types/outbox';
import type { PhotoOwnerType } from '../types/records';
import { MINUTE_MS } from '../utils/durations';
import { UserFacingError } from '../utils/errors';
import type { WorkspaceContext } from './context';
import { Deferrals } from './deferrals';
import type { PhotoFiles } from './photoFiles';
import { createWriteError } from './storage';
import { indexById, type WorkStore } from './workStore';

const UPLOAD_TIMEOUT_MS = 3 * MINUTE_MS;

export interface PhotoInput {
  source: CapturedPhoto;
  position: Position;
  ownerType: PhotoOwnerType;
  ownerId: string;
  draftId?: string;
  uploadsImmediately?: boolean;
}

function assertSendable({ byteCount, mimeType }: CapturedPhoto): void {
  if (byteCount > MAX_PHOTO_BYTES) {
    throw new UserFacingError(
      'This photo is larger than 15 MB. Choose a smaller one.',
    );
  }
  if (!PHOTO_MIME_TYPES.includes(mimeType)) {
    throw new UserFacingError('Choose a JPEG, PNG or WebP photo.');
  }
}

/** Stores captured photos, and sends them to `POST /photos`. */
export class PhotoQueue {
  private readonly context: WorkspaceContext;
  private readonly work: WorkStore;
  private readonly files: PhotoFiles;
  private readonly onChange: () => void;
  private readonly deferrals = new Deferrals();

  constructor(
    context: WorkspaceContext,
    work: WorkStore,
    files: PhotoFiles,
    onChange: () => void,
  ) {
    this.context = context;
    this.work = work;
    this.files = files;
    this.onChange = onChange;
  }

  /** Copies the photo out of the cache directory and stores its record. Resolves with its id. */
  async add(input: PhotoInput): Promise<string> {
    const { environment, getState, services } = this.context;
    assertSendable(input.source);
    const clockOffsetMs = getState().syncStatus.clockOffsetMs ?? 0;
    const photo: QueuedPhoto = {
      id: environment.createId(),
      ownerType: input.ownerType,
      ownerId: input.ownerId,
      lat: input.position.lat,
      lng: input.position.lng,
      // The upload has no `clockOffsetMs`, so the correction is applied here.
      takenAt: new Date(environment.getTime() + clockOffsetMs).toISOString(),
      mimeType: input.source.mimeType,
      draftId: input.draftId ?? null,
      uploadsImmediately: input.uploadsImmediately ?? false,
      status: 'pending',
      failureReason: null,
    };
    try {
      const path = this.files.getCapturedPath(photo.id);
      await services.fileStore.copyFile(input.source.uri, path);
      await this.work.commit(() => ({ photos: { [photo.id]: photo } }));
    } catch (error) {
      await this.files.deleteFiles([photo.id]);
      throw createWriteError(error);
    }
    if (photo.uploadsImmediately) {
      this.onChange();
    }
    return photo.id;
  }

  /** Queues the uploaded photos of unfinished work again, for a server that may have lost them. */
  async requeueUploadedPhotos(): Promise<void> {
    await this.work.commit(({ outbox }) => ({
      photos: indexById(
        outbox.photos
          .getValues()
          .filter(photo => photo.status === 'uploaded')
          .map(photo => ({ ...photo, status: 'pending' as const })),
      ),
    }));
  }

  /** Rejects if something is left that needs a retry. */
  uploadPendingPhotos(): Promise<void> {
    return this.deferrals.drainQueue(async deferredIds => {
      const { entries, photos } = this.context.getState().outbox;
      const photo = listUploadablePhotos(entries, photos).find(
        ({ id }) => !deferredIds.has(id),
      );
      if (photo !== undefined) {
        await this.uploadPhoto(photo);
      }
      return photo !== undefined;
    });
  }

  private async uploadPhoto(photo: QueuedPhoto): Promise<void> {
    const path = this.files.getCapturedPath(photo.id);
    if ((await this.context.services.fileStore.getFileUri(path)) === null) {
      await this.finishUpload(photo, 'The photo is no longer on this phone.');
      return;
    }
    try {
      await this.postPhoto(photo, path);
    } catch (error) {
      if (isApiError(error, 'refused') || isApiError(error, 'tooLarge')) {
        await this.finishUpload(photo, error.userMessage);
      } else if (isApiError(error, 'unauthorized')) {
        throw error;
      } else {
        this.deferrals.defer(photo.id, error);
      }
      return;
    }
    this.deferrals.recordSuccess();
    await this.finishUpload(photo, null);
  }

  private async postPhoto(photo: QueuedPhoto, path: string): Promise<void> {
    const { api, services } = this.context;
    const { id, ownerType, ownerId, lat, lng, takenAt, mimeType } = photo;
    const fields = { id, ownerType, ownerId, lat, lng, takenAt };
    const formData = new FormData();
    for (const [name, value] of Object.entries(fields)) {
      formData.append(name, String(value));
    }
    await services.fileStore.appendToFormData(formData, 'file', {
      path,
      mimeType,
    });
    const response = await api.request(
      http =>
        http.POST('/photos', {
          body: { ...fields, file: path },
          bodySerializer: () => formData,
        }),
      UPLOAD_TIMEOUT_MS,
    );
    if (typeof response?.url !== 'string') {
      throw new ApiError('unreachable', 'POST /photos returned no url');
    }
  }

  private async finishUpload(
    photo: QueuedPhoto,
    failureReason: string | null,
  ): Promise<void> {
    const status = failureReason === null ? 'uploaded' : 'failed';
    // The photo's draft may have been discarded during the upload.
    await this.work.commit(({ outbox }) =>
      outbox.photos.get(photo.id)
        ? { photos: { [photo.id]: { ...photo, status, failureReason } } }
        : {},
    );
    this.onChange();
  }
}
