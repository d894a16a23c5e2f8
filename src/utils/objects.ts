export function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

/** Compares JSON values. A key whose value is `undefined` equals a missing key. */
export function isDeepEqual(left: unknown, right: unknown): boolean {
  if (left === right) {
    return true;
  }
  if (!isObject(left) || !isObject(right)) {
    return false;
  }
  if (Array.isArray(left) !== Array.isArray(right)) {
    return false;
  }
  return (
    Object.keys(left).every(key => isDeepEqual(left[key], right[key])) &&
    Object.keys(right).every(key => key in left || right[key] === undefined)
  );
}

export function pickFields<T extends object>(
  source: T,
  isIncluded: (key: string, value: unknown) => boolean,
): Partial<T> {
  return Object.fromEntries(
    Object.entries(source).filter(([key, value]) => isIncluded(key, value)),
  ) as Partial<T>;
}

/** Returns the fields of `next` whose value differs from the same field of `previous`. */
export function pickChangedFields<T extends object>(
  previous: object,
  next: T,
): Partial<T> {
  return pickFields(
    next,
    (key, value) => !isDeepEqual(Reflect.get(previous, key), value),
  );
}
