import { selectValidToken } from '../redux/session/selectors';
import type { WorkspaceContext } from './context';

export function getDownloadDirectory(scopeId: string): string {
  return `${scopeId}/downloaded`;
}

/** Photo files: those captured on this device, and a cache of downloaded ones. */
export class PhotoFiles {
  private readonly context: WorkspaceContext;
  private readonly downloads = new Map<string, Promise<void>>();

  constructor(context: WorkspaceContext) {
    this.context = context;
  }

  getCapturedPath(photoId: string): string {
    return `${this.context.scopeId}/captured/${photoId}`;
  }

  /** Returns null while the session is expired. Rejects if the photo's download fails. */
  async getUri(photoId: string): Promise<string | null> {
    const { fileStore } = this.context.services;
    const downloadedPath = this.getDownloadedPath(photoId);
    const localUri =
      (await fileStore.getFileUri(this.getCapturedPath(photoId))) ??
      (await fileStore.getFileUri(downloadedPath));
    if (localUri !== null) {
      return localUri;
    }
    let download = this.downloads.get(photoId);
    if (download === undefined) {
      download = this.download(photoId).finally(() =>
        this.downloads.delete(photoId),
      );
      this.downloads.set(photoId, download);
    }
    await download;
    return fileStore.getFileUri(downloadedPath);
  }

  /** Never rejects: a file that stays behind only takes up space. */
  async deleteFiles(photoIds: readonly string[]): Promise<void> {
    const paths = photoIds.flatMap(id => [
      this.getCapturedPath(id),
      this.getDownloadedPath(id),
    ]);
    await Promise.allSettled(
      paths.map(path => this.context.services.fileStore.deletePath(path)),
    );
  }

  private getDownloadedPath(photoId: string): string {
    return `${getDownloadDirectory(this.context.scopeId)}/${photoId}`;
  }

  private async download(photoId: string): Promise<void> {
    const { getState, serverUrl, services } = this.context;
    const token = selectValidToken(getState());
    if (token !== null) {
      await services.fileStore.downloadFile(
        // Built from the id, because a photo of older history has no record in the replica.
        `${serverUrl}/photos/${photoId}`,
        { Authorization: `Bearer ${token}` },
        this.getDownloadedPath(photoId),
      );
    }
  }
}
