import { createCipheriv, hash } from 'node:crypto';
import { crc32 } from 'node:zlib';
import { Decrypter, Encrypter, generateX25519Identity } from 'age-encryption';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { AccountKey } from '../../vault/account-key';
import { CHUNK_BYTES, STORED_CHUNK_BYTES } from '../../vault/payload';
import { decryptRange } from '../chunks';
import { Encryption } from '../encryption';

const SEEDED = { seed: 8, numRuns: 60 };
const MAX_BYTES = 34 * CHUNK_BYTES;
const NOISE = createCipheriv('aes-128-ctr', Buffer.alloc(16), Buffer.alloc(16)).update(
  Buffer.alloc(MAX_BYTES + 2),
);

const identity = await generateX25519Identity();
const account = await AccountKey.of(identity);

/** Mostly at or beside a chunk's edge, where the mistakes would be. */
const place = fc.oneof(
  fc.nat(MAX_BYTES),
  fc
    .tuple(fc.constantFrom(0, 1, 2, 3, 32, 33, 34), fc.integer({ min: -2, max: 2 }))
    .map(([chunks, beside]) => Math.max(0, chunks * CHUNK_BYTES + beside)),
);
/** A file, and a range in it. */
const ranges = fc.tuple(place, place, place).map((places) => {
  const [start, end, size] = places.sort((a, b) => a - b);
  return { start, end, size: Math.max(1, size) };
});

async function byTheLibrary(size) {
  const encrypter = new Encrypter();
  encrypter.addRecipient(account.recipient);
  const stored = Buffer.from(await encrypter.encrypt(NOISE.subarray(0, size)));
  return { stored, key: await account.readFileKey(stored) };
}

async function read(stored, key, { size, start, end }) {
  const file = {
    read: async (into, offset, length, at) => ({
      bytesRead: stored.subarray(at, at + length).copy(into, offset),
    }),
  };
  const pieces = [];
  let hasFailed = false;
  try {
    for await (const piece of decryptRange(file, key, size, start, end)) pieces.push(piece);
  } catch {
    hasFailed = true;
  }
  const given = Buffer.concat(pieces);
  expect(given.equals(NOISE.subarray(start, start + given.length))).toBe(true);
  return { hasFailed, reached: start + given.length };
}

test('any range of a file that the age library wrote is read exactly', () =>
  fc.assert(
    fc.asyncProperty(ranges, async (range) => {
      const { stored, key } = await byTheLibrary(range.size);
      expect(await read(stored, key, range)).toEqual({ hasFailed: false, reached: range.end });
    }),
    SEEDED,
  ));

test('a file written again has the same chunks, and a header that the library opens', () =>
  fc.assert(
    fc.asyncProperty(ranges, fc.boolean(), async ({ size, start, end }, isSizeKnown) => {
      const { stored, key } = await byTheLibrary(size);
      const file = new Encryption({ header: key.remakeHeader(account.recipient), fileKey: key });
      const pieces = [];
      const take = async (...args) => {
        for await (const batch of file.batches(...args)) pieces.push(Buffer.concat(batch));
      };
      if (isSizeKnown) {
        await take([NOISE.subarray(0, start), NOISE.subarray(start, end)], size);
        expect(file.offset).toBe(end === size ? end : end - (end % CHUNK_BYTES));
        await take([NOISE.subarray(file.offset)], size);
      } else {
        await take([NOISE.subarray(0, start), NOISE.subarray(start, size)]);
      }
      const again = Buffer.concat(pieces);
      expect(file.checksum).toBe(crc32(again));
      expect(file.sha256).toBe(hash('sha256', NOISE.subarray(0, size)));
      expect(again.subarray(key.payloadStart).equals(stored.subarray(key.payloadStart))).toBe(true);
      const decrypter = new Decrypter();
      decrypter.addIdentity(identity);
      expect(NOISE.subarray(0, size).equals(await decrypter.decrypt(again))).toBe(true);
    }),
    { ...SEEDED, numRuns: 20 },
  ));

test('a flipped bit or a cut gives every byte before its chunk, then an error', () =>
  fc.assert(
    fc.asyncProperty(ranges, place, fc.option(fc.nat(7), { freq: 2 }), async (range, at, bit) => {
      const { stored, key } = await byTheLibrary(range.size);
      const offset = at % (stored.length - key.payloadStart);
      const position = key.payloadStart + offset;
      if (bit !== null) stored[position] ^= 1 << bit;

      const { start, end } = range;
      const badFrom = Math.floor(offset / STORED_CHUNK_BYTES) * CHUNK_BYTES;
      const badTo = bit === null ? Infinity : badFrom + CHUNK_BYTES;
      const hasFailed = start < end && start < badTo && end > badFrom;
      expect(await read(bit === null ? stored.subarray(0, position) : stored, key, range)).toEqual({
        hasFailed,
        reached: hasFailed ? Math.max(start, badFrom) : end,
      });
    }),
    SEEDED,
  ));

test('a file cut between two chunks cannot pass for a shorter one', async () => {
  const { stored, key } = await byTheLibrary(3 * CHUNK_BYTES);
  const shorter = { size: 2 * CHUNK_BYTES, start: 0, end: 2 * CHUNK_BYTES };
  const cut = stored.subarray(0, key.positionOfChunk(2));
  expect(await read(cut, key, shorter)).toEqual({ hasFailed: true, reached: CHUNK_BYTES });
});

test('a file that is given in one piece is not copied all at once', async () => {
  const file = new Encryption(account.beginFile());
  const batches = file.batches([Buffer.alloc(40 * 2 ** 20)]);
  await batches.next();
  await batches.return();
  expect(file.offset).toBeLessThanOrEqual(16 * 2 ** 20);
});
