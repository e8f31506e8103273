import {createTransform} from 'redux-persist';

/** Hermes provides it, but React Native's types do not declare it. */
declare const TextEncoder: new () => {encode(text: string): Uint8Array};

/** Leaves room under the 1 MB limit of a storage entry for keys and metadata. */
export const MAX_PERSISTED_BYTES = 900_000;

const sizesByValue = new WeakMap<object, number>();

/** Returns the stored bytes of an immutable `value`, which redux-persist JSON-encodes twice. */
export function getPersistedSize(value: object): number {
  const sizeBytes =
    sizesByValue.get(value) ??
    new TextEncoder().encode(JSON.stringify(JSON.stringify(value))).length;
  sizesByValue.set(value, sizeBytes);
  return sizeBytes;
}

/** Returns the longest prefix of `values` whose sizes add up to at most `maxBytes`. */
export function takeWithinSize<Value extends object>(
  values: Value[],
  maxBytes = MAX_PERSISTED_BYTES,
  getSize: (value: Value) => number = getPersistedSize,
): Value[] {
  let totalBytes = 0;
  for (const [index, value] of values.entries()) {
    totalBytes += getSize(value);
    if (totalBytes > maxBytes) {
      return values.slice(0, index);
    }
  }
  return values;
}

/** Stores only the leading items of the array `fieldName` that fit in one storage entry. */
export function createSizeLimitTransform(fieldName: string) {
  return createTransform((items: object[]) => takeWithinSize(items), null, {
    whitelist: [fieldName],
  });
}
