const MAX_KEPT_BYTES = 64 * 1024 * 1024;

/**
 * Gives a function that lends zeroed bytes, good until its next call. They are the same memory each
 * time, since a large new buffer for each photo makes V8 collect its whole heap as often.
 */
export function createKeptBuffer(): (length: number) => Buffer {
  let kept = Buffer.alloc(0);
  return (length) => {
    if (length > MAX_KEPT_BYTES) return Buffer.alloc(length);
    kept = length > kept.length ? Buffer.alloc(length) : kept.fill(0);
    return kept.subarray(0, length);
  };
}
