export const MAX_CODE_LENGTH = 64;
export const MAX_NAME_LENGTH = 200;
export const MAX_TEXT_LENGTH = 10_000;
export const MAX_ATTACHED_PHOTO_COUNT = 20;
export const MAX_PHOTO_BYTES = 15 * 1024 * 1024;
export const PHOTO_MIME_TYPES = ['image/jpeg', 'image/png', 'image/webp'];
/** One submit is one atomic storage write, which holds fewer than 999 keys. */
export const MAX_MUTATIONS_PER_SUBMIT = 500;
