import { downloadFile, mockFiles } from '@dr.pogodin/react-native-fs';
import { fileStore } from './fileStore';

// An in-memory file system that rejects what the library rejects on iOS.
jest.mock('@dr.pogodin/react-native-fs', () => {
  const files = new Map();
  const listPaths = path =>
    [...files.keys()].filter(key => key === path || key.startsWith(`${path}/`));
  async function copyFile(source, target) {
    if (!files.has(source) || files.has(target)) {
      throw new Error(`Cannot copy source=${source} to target=${target}`);
    }
    files.set(target, files.get(source));
  }
  return {
    mockFiles: files,
    DocumentDirectoryPath: '/documents',
    TemporaryDirectoryPath: '/tmp',
    copyFile,
    downloadFile: jest.fn(),
    exists: async path => listPaths(path).length > 0,
    mkdir: async () => {},
    async moveFile(source, target) {
      await copyFile(source, target);
      files.delete(source);
    },
    async unlink(path) {
      if (listPaths(path).length === 0) {
        throw new Error(`ENOENT: path=${path}`);
      }
      listPaths(path).forEach(key => files.delete(key));
    },
  };
});

const PHOTO_URL = 'https://ops.example.com/photos/p1';

beforeEach(() => mockFiles.clear());

function respondToDownload(getResult) {
  downloadFile.mockImplementation(({ toFile }) => {
    mockFiles.set(toFile, 'body');
    return { promise: getResult() };
  });
}

test('copyFile stores the file in the documents directory', async () => {
  mockFiles.set('/cache/a.jpg', 'photo');

  await fileStore.copyFile('/cache/a.jpg', 'u1/p1');

  expect(await fileStore.getFileUri('u1/p1')).toBe(
    'file:///documents/files/u1/p1',
  );
});

test('copyFile replaces an existing file', async () => {
  mockFiles.set('/cache/a.jpg', 'new').set('/documents/files/u1/p1', 'old');

  await fileStore.copyFile('/cache/a.jpg', 'u1/p1');

  expect(mockFiles.get('/documents/files/u1/p1')).toBe('new');
});

test('copyFile rejects when the source is missing', async () => {
  await expect(fileStore.copyFile('/cache/a.jpg', 'u1/p1')).rejects.toThrow(
    'Cannot copy',
  );
});

test('getFileUri returns null for a missing file', async () => {
  expect(await fileStore.getFileUri('u1/p1')).toBeNull();
});

test('appendToFormData appends the uri, name and type', async () => {
  mockFiles.set('/documents/files/u1/p1', 'photo');
  const formData = { append: jest.fn() };

  await fileStore.appendToFormData(formData, 'file', {
    path: 'u1/p1',
    mimeType: 'image/png',
  });

  expect(formData.append).toHaveBeenCalledWith('file', {
    uri: 'file:///documents/files/u1/p1',
    name: 'p1',
    type: 'image/png',
  });
});

test('appendToFormData rejects a missing file', async () => {
  await expect(
    fileStore.appendToFormData(new FormData(), 'file', {
      path: 'u1/p1',
      mimeType: 'image/png',
    }),
  ).rejects.toThrow('No file at path=u1/p1');
});

test('downloadFile stores the body of a 200 response', async () => {
  respondToDownload(async () => ({ statusCode: 200 }));

  await fileStore.downloadFile(PHOTO_URL, {}, 'u1/p1');

  expect([...mockFiles]).toEqual([['/documents/files/u1/p1', 'body']]);
});

test('downloadFile sends the headers', async () => {
  respondToDownload(async () => ({ statusCode: 200 }));

  await fileStore.downloadFile(
    PHOTO_URL,
    { Authorization: 'Bearer t' },
    'u1/p1',
  );

  expect(downloadFile.mock.lastCall[0].headers).toEqual({
    Authorization: 'Bearer t',
  });
});

test.each([
  ['statusCode=401', async () => ({ statusCode: 401 })],
  ['Connection reset', () => Promise.reject(new Error('Connection reset'))],
])('downloadFile leaves no file after %s', async (message, getResult) => {
  respondToDownload(getResult);

  await expect(fileStore.downloadFile(PHOTO_URL, {}, 'u1/p1')).rejects.toThrow(
    message,
  );

  expect(mockFiles.size).toBe(0);
});

test('downloadFile rejects when iOS reports a resumable interruption', async () => {
  downloadFile.mockImplementation(({ resumable }) => {
    resumable({ jobId: 1 });
    return { promise: new Promise(() => {}) };
  });

  await expect(fileStore.downloadFile(PHOTO_URL, {}, 'u1/p1')).rejects.toThrow(
    'was interrupted',
  );
});

test("deletePath deletes one user's directory", async () => {
  mockFiles
    .set('/documents/files/u1/p1', 'photo')
    .set('/documents/files/u2/p2', 'photo');

  await fileStore.deletePath('u1');

  expect([...mockFiles.keys()]).toEqual(['/documents/files/u2/p2']);
});

test('deletePath accepts a missing path', async () => {
  await expect(fileStore.deletePath('u1/p1')).resolves.toBeUndefined();
});
