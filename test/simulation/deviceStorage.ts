import type { FileStore } from '../../src/services/types';
import { FakeFileStore } from '../fakes/fakeFileStore';

const PNG_BYTES = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNkYPhfDwAChwGA60e6kgAAAABJRU5ErkJggg==',
  'base64',
);
const WRITE_METHODS = [
  'setItem',
  'setMany',
  'removeItem',
  'removeMany',
  'copyFile',
  'deletePath',
];

/** A valid PNG, made unique by the bytes after its end. */
export function buildPhotoContent(photoId: string) {
  return Buffer.concat([PNG_BYTES, Buffer.from(photoId)]);
}

/** Each file's stored content is the id of its photo. */
export class PngFileStore extends FakeFileStore {
  override appendToFormData: FileStore['appendToFormData'] = async (
    formData,
    fieldName,
    { path, mimeType },
  ) => {
    const photoId = this.files.get(path);
    if (photoId === undefined) {
      throw new Error(`No file at path=${path}`);
    }
    formData.append(
      fieldName,
      new Blob([buildPhotoContent(photoId)], { type: mimeType }),
    );
  };
}

/** One run of the app. Once it is killed, its calls to storage neither take effect nor return. */
export class AppProcess {
  isKilled = false;
  /** Each write has two kill points: before it takes effect, and before it returns. */
  remainingKillPointCount = Infinity;

  guardStore<Store extends object>(store: Store): Store {
    return new Proxy(store, {
      get:
        (target, name: string) =>
        async (...args: unknown[]) => {
          const isWrite = WRITE_METHODS.includes(name);
          await this.passKillPoint(isWrite);
          const result = await (
            Reflect.get(target, name) as (...values: unknown[]) => unknown
          ).apply(target, args);
          await this.passKillPoint(isWrite);
          return result;
        },
    });
  }

  private async passKillPoint(isWrite: boolean): Promise<void> {
    if (isWrite) {
      this.isKilled ||= this.remainingKillPointCount === 0;
      this.remainingKillPointCount -= 1;
    }
    if (this.isKilled) {
      await new Promise(() => {});
    }
  }
}
