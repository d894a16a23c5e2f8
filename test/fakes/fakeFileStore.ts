import type { FileStore } from '../../src/services/types';

export class FakeFileStore implements FileStore {
  /** Each path's content: the URI or URL that it came from. */
  readonly files = new Map<string, string>();
  readonly downloads: { url: string; headers: Record<string, string> }[] = [];
  isFull = false;
  isOnline = true;

  async copyFile(sourceUri: string, path: string): Promise<void> {
    if (this.isFull) {
      throw new Error('No space left on device');
    }
    this.files.set(path, sourceUri);
  }

  async getFileUri(path: string): Promise<string | null> {
    return this.files.has(path) ? `file:///${path}` : null;
  }

  async appendToFormData(
    formData: FormData,
    fieldName: string,
    { path, mimeType }: { path: string; mimeType: string },
  ): Promise<void> {
    const content = this.files.get(path);
    if (content === undefined) {
      throw new Error(`No file at path=${path}`);
    }
    formData.append(fieldName, new Blob([content], { type: mimeType }));
  }

  async downloadFile(
    url: string,
    headers: Record<string, string>,
    path: string,
  ): Promise<void> {
    if (!this.isOnline) {
      throw new Error(`Download of url=${url} failed`);
    }
    this.downloads.push({ url, headers });
    this.files.set(path, url);
  }

  async deletePath(path: string): Promise<void> {
    for (const filePath of [...this.files.keys()]) {
      if (filePath === path || filePath.startsWith(`${path}/`)) {
        this.files.delete(filePath);
      }
    }
  }
}
