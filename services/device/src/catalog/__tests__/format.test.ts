import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { crc32 } from 'node:zlib';
import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { Folder } from '../../disks/folder';
import { paths } from '../../disks/paths';
import { openCopy } from '../copy';
import { catalogName, encodeLine, encodePage, soundLines } from '../format';
import { openHistory } from '../history';

const folder = new Folder(await mkdtemp(join(tmpdir(), 'hearthroll-journal-')));
afterAll(() => rm(folder.root, { recursive: true }));

async function read(bytes) {
  await folder.write(paths.catalog('a', catalogName(1, 'journal')), bytes, { flush: false });
  const history = await openHistory(await openCopy(folder, 'a'));
  const lines = [];
  for await (const line of history.batches()) lines.push(line);
  return { lines, ...(await history.survey()) };
}

/** Some lines are longer than one read. */
const journals = fc
  .array(fc.tuple(fc.string({ unit: 'binary' }), fc.constantFrom(0, 0, 0, 50_000, 300_000)), {
    minLength: 1,
  })
  .map((texts) =>
    texts.map(([text, padding], after) => ({
      ...{ schemaVersion: 1, epoch: 'e', at: after, after, change: after + 1 },
      entries: [{ table: 'assets', remove: `${text}\n${'x'.repeat(padding)}` }],
    })),
  );

const faults = fc.record({
  kind: fc.constantFrom('flip', 'zeros', 'cut'),
  spot: fc.nat(),
  length: fc.integer({ min: 1, max: 200_000 }),
});

test('a damaged or cut journal gives exactly its untouched lines, and knows what is missing', async () => {
  const property = fc.asyncProperty(journals, faults, async (written, { kind, spot, length }) => {
    const encoded = written.map(encodeLine);
    const sound = Buffer.concat(encoded);
    const at = spot % sound.length;
    const bytes = Buffer.from(kind === 'cut' ? sound.subarray(0, at) : sound);
    if (kind === 'flip') bytes[at] ^= 1 << (length % 8);
    if (kind === 'zeros') bytes.fill(0, at, Math.min(at + length, bytes.length));

    let end = 0;
    const untouched = written.filter((_, index) => {
      const start = Math.max(0, end - 1);
      end += encoded[index].length;
      return bytes.subarray(start, end).equals(sound.subarray(start, end));
    });
    const unbroken = untouched.filter(({ change }, index) => change === index + 1);
    expect(await read(bytes)).toMatchObject({
      lines: untouched,
      whole: unbroken.length > 0 ? { e: unbroken.length } : {},
      isDamaged: unbroken.length < untouched.length,
    });
  });
  await fc.assert(property, { seed: 3 });
});

test('nothing else passes for a line, even under a right checksum', async () => {
  const checksummed = fc
    .oneof(fc.json(), fc.string())
    .map((text) => Buffer.from(`${crc32(text).toString(16).padStart(8, '0')} ${text}\n`));
  const property = fc.asyncProperty(
    fc.array(fc.oneof(fc.uint8Array(), checksummed)),
    async (pieces) => {
      expect((await read(Buffer.concat(pieces))).lines).toEqual([]);
    },
  );
  await fc.assert(property, { seed: 4 });
});

test("a snapshot's page stays one line, however its rows are laid out", () => {
  const entries = [1, 2].map((id) => ({ table: 'assets', put: { id, text: 'é\n' } }));
  const laidOut = entries.map((entry) => JSON.stringify(entry, null, 2));
  expect([...soundLines(encodePage({ page: 3 }, laidOut))]).toEqual([{ page: 3, entries }]);
});
