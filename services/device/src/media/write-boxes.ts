import { sumBy } from 'es-toolkit';
import { BOX_HEADER_BYTES } from './metadata/boxes';

export function words(values: number[], bytesEach: 4 | 8 = 4): Buffer {
  const bytes = Buffer.alloc(values.length * bytesEach);
  values.forEach((value, index) =>
    bytesEach === 8
      ? bytes.writeBigInt64BE(BigInt(value), index * 8)
      : bytes.writeUInt32BE(value >>> 0, index * 4),
  );
  return bytes;
}

export function box(type: string, ...content: Buffer[]): Buffer {
  const size = BOX_HEADER_BYTES + sumBy(content, (bytes) => bytes.length);
  return Buffer.concat([words([size]), Buffer.from(type, 'latin1'), ...content]);
}
