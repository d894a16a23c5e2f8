import {
  copyFile,
  DocumentDirectoryPath,
  downloadFile,
  exists,
  mkdir,
  moveFile,
  TemporaryDirectoryPath,
  unlink,
  type DownloadResultT,
} from '@dr.pogodin/react-native-fs';
import { createId } from '../../utils/ids';
import type { FileStore } from '../types';

const ROOT_DIRECTORY = `${DocumentDirectoryPath}/files`;
const DOWNLOAD_TIMEOUT_MS = 30_000;

function getFilePath(path: string): string {
  return `${ROOT_DIRECTORY}/${path}`;
}

async function deleteIfPresent(absolutePath: string): Promise<void> {
  if (await exists(absolutePath)) {
    await unlink(absolutePath);
  }
}

/** Writes through a temporary file, so that an interrupted `write` leaves nothing at `path`. */
async function writeAtomically(
  path: string,
  write: (temporaryPath: string) => Promise<void>,
): Promise<void> {
  const temporaryPath = `${TemporaryDirectoryPath}/${createId()}`;
  const filePath = getFilePath(path);
  try {
    await write(temporaryPath);
    await mkdir(filePath.slice(0, filePath.lastIndexOf('/')));
    // `moveFile` does not overwrite on iOS.
    await deleteIfPresent(filePath);
    await moveFile(temporaryPath, filePath);
  } finally {
    await deleteIfPresent(temporaryPath);
  }
}

async function getFileUri(path: string): Promise<string | null> {
  const filePath = getFilePath(path);
  return (await exists(filePath)) ? `file://${filePath}` : null;
}

function downloadToPath(
  absolutePath: string,
  url: string,
  headers: Record<string, string>,
): Promise<DownloadResultT> {
  return new Promise((resolve, reject) => {
    downloadFile({
      fromUrl: url,
      toFile: absolutePath,
      headers,
      cacheable: false,
      connectionTimeout: DOWNLOAD_TIMEOUT_MS,
      readTimeout: DOWNLOAD_TIMEOUT_MS,
      // If iOS could resume an interrupted download, the library never settles its `promise`.
      resumable: () =>
        reject(new Error(`Download of url=${url} was interrupted`)),
    }).promise.then(resolve, reject);
  });
}

export const fileStore: FileStore = {
  getFileUri,

  copyFile: (sourceUri, path) =>
    writeAtomically(path, temporaryPath => copyFile(sourceUri, temporaryPath)),

  async appendToFormData(formData, fieldName, { path, mimeType }) {
    const uri = await getFileUri(path);
    // `fetch` would report a missing file as a network error, which is retried without end.
    if (uri === null) {
      throw new Error(`No file at path=${path}`);
    }
    formData.append(fieldName, {
      uri,
      name: uri.slice(uri.lastIndexOf('/') + 1),
      type: mimeType,
    });
  },

  downloadFile: (url, headers, path) =>
    writeAtomically(path, async temporaryPath => {
      const { statusCode } = await downloadToPath(temporaryPath, url, headers);
      if (statusCode !== 200) {
        throw new Error(
          `Download of url=${url} failed: statusCode=${statusCode}`,
        );
      }
    }),

  deletePath: path => deleteIfPresent(getFilePath(path)),
};
