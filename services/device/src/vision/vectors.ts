/** A vector at a quarter of its size: a scale, then a byte for each number. */
const SCALE_BYTES = 4;
const LARGEST_STEP = 127;

export function packVector(vector: Float32Array): Buffer {
  const scale = Math.max(...vector.map(Math.abs)) / LARGEST_STEP;
  const bytes = Buffer.alloc(SCALE_BYTES + vector.length);
  bytes.writeFloatLE(scale);
  bytes.set(
    Int8Array.from(vector, (value) => Math.round(value / scale)),
    SCALE_BYTES,
  );
  return bytes;
}

export interface PackedVector {
  scale: number;
  steps: Int8Array;
}

export const readPacked = (bytes: Buffer): PackedVector => ({
  scale: bytes.readFloatLE(),
  steps: new Int8Array(bytes.buffer, bytes.byteOffset + SCALE_BYTES, bytes.length - SCALE_BYTES),
});

export function unpackVector(bytes: Buffer): Float32Array {
  const { scale, steps } = readPacked(bytes);
  return new Float32Array(steps).map((step) => step * scale);
}
