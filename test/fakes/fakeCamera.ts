import type {
  Camera,
  CapturedPhoto,
  CaptureResult,
} from '../../src/services/types';

export const CAPTURED_PHOTO: CapturedPhoto = {
  uri: 'file:///cache/photo.jpg',
  mimeType: 'image/jpeg',
  byteCount: 300_000,
};

export class FakeCamera implements Camera {
  cameraStatus: CaptureResult['status'] = 'captured';
  galleryStatus: CaptureResult['status'] = 'captured';
  photo = CAPTURED_PHOTO;

  async takePhoto(): Promise<CaptureResult> {
    return this.buildResult(this.cameraStatus);
  }

  async pickFromGallery(): Promise<CaptureResult> {
    return this.buildResult(this.galleryStatus);
  }

  private buildResult(status: CaptureResult['status']): CaptureResult {
    return status === 'captured' ? { status, photo: this.photo } : { status };
  }
}
