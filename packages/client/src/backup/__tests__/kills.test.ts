import { UPLOAD_BLOCK_BYTES } from '@hearthroll/contracts';
import { mapValues, sumBy, uniqBy } from 'es-toolkit';
import fc from 'fast-check';
import { expect, it, vi } from 'vitest';
import { createPhone, fault, never, pass, sha256, until, useFakeClock } from './phone';

useFakeClock();

const itemArbitrary = fc.record({
  extension: fc.constantFrom('jpg', 'mp4'),
  size: fc.constantFrom(1, 500, UPLOAD_BLOCK_BYTES, 3 * UPLOAD_BLOCK_BYTES + 7),
  content: fc.constantFrom('a', 'b', 'c'),
  hasClip: fc.boolean(),
});

/**
 * Runs the app until its `steps`-th step, which is the start or the end of any call to storage,
 * the library, a file or the device. From then on no call of that launch begins or returns.
 */
async function runUntilKilled(phone, steps) {
  let hasEnded = false;
  const step = () => (steps-- > 0 ? undefined : never());
  const mortal = (port) =>
    mapValues(port, (call) => async (...args) => {
      await step();
      return call(...args).finally(step);
    });

  const { media, files, source, storage } = phone;
  const engine = phone.launch(mapValues({ media, files, source, storage }, mortal));
  void engine.run().then(() => (hasEnded = true));
  await until(() => steps < 0 || hasEnded);
  await pass(0);
  vi.clearAllTimers();
  return engine;
}

async function expectDoneToBeSafe(phone, engine) {
  for (const job of engine.jobs().values()) {
    if (job.state !== 'done') continue;
    const parts = await phone.files.listParts(job.localId);
    const hashes = new Set(parts.map(({ ref }) => sha256(phone.contents.get(ref))));
    expect(await phone.device.lookUp([...hashes])).toHaveLength(hashes.size);
  }
}

it('loses nothing and sends no acknowledged byte again, wherever the app is killed', async () => {
  const property = fc.asyncProperty(
    fc.array(itemArbitrary, { minLength: 1, maxLength: 7 }),
    fc.array(fc.nat(90), { minLength: 1, maxLength: 6 }),
    async (items, lives) => {
      const phone = createPhone({ pageSize: 3 });
      items.forEach(({ extension, hasClip, ...file }, index) => {
        const parts = hasClip ? { motion: `${index}.mov` } : {};
        phone.add(`${index}.${extension}`, { ...file, parts, byteSize: null });
      });
      const resent = [];
      const { putChunk } = phone.media;
      phone.media.putChunk = async (id, offset, range, options) => {
        if (offset < (await phone.device.status(id)).offset) resent.push(range);
        if (range.length > UPLOAD_BLOCK_BYTES) throw fault('BODY_TOO_LARGE');
        return putChunk(id, offset, range, options);
      };

      for (const steps of lives)
        await expectDoneToBeSafe(phone, await runUntilKilled(phone, steps));
      const engine = await phone.backUp();

      await expectDoneToBeSafe(phone, engine);
      expect(engine.now()).toMatchObject({
        doneCount: items.length,
        remainingCount: 0,
        remainingBytes: 0,
      });
      expect([...engine.jobs().values()].filter(({ attempts }) => attempts > 0)).toEqual([]);
      expect(resent).toEqual([]);
      const distinct = uniqBy([...phone.contents.values()], sha256);
      expect(phone.device.bytesReceived).toBe(sumBy(distinct, ({ length }) => length));
    },
  );
  await fc.assert(property, { seed: 20260601, numRuns: 300 });
});
