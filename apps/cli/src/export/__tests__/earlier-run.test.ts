import { existsSync } from 'node:fs';
import { link, mkdir, mkdtemp, rm, symlink, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { hashFile } from '../../platform/files';
import { readEarlierRun } from '../earlier-run';

test.each([true, false])(
  'an album retitled in case alone; disk ignores case: %s',
  async (ignoresCase) => {
    const folder = await mkdtemp(join(tmpdir(), 'hearthroll-earlier-'));
    onTestFinished(() => rm(folder, { recursive: true }));
    const at = (path) => join(folder, path);
    await writeFile(at('A.jpg'), 'photo');
    await mkdir(at('Albums/porto'), { recursive: true });
    await link(at('A.jpg'), at('Albums/porto/A.jpg'));
    const isOneFolder = ignoresCase || existsSync(at('Albums/Porto'));
    if (!existsSync(at('Albums/Porto'))) {
      await (ignoresCase ? symlink('porto', at('Albums/Porto')) : mkdir(at('Albums/Porto')));
    }
    const { sha256: contentHash, size: byteSize } = await hashFile(at('A.jpg'));
    const file = { name: 'A.jpg', fileName: 'A.jpg', role: 'original', contentHash, byteSize };
    const asset = {
      type: 'asset',
      id: '1',
      files: [{ ...file, links: ['Albums/porto/A.jpg'] }],
      takenAt: '2020-01-01T00:00:00Z',
      uncorrected: {},
      favourite: false,
      albumIds: [],
    };
    await writeFile(at('manifest'), `${JSON.stringify(asset)}\n{"type":"end"}\n`);

    const earlier = await readEarlierRun(folder, at('manifest'));
    earlier.keep('A.jpg');
    earlier.keep('Albums/Porto/A.jpg');
    expect((await earlier.leftOvers().next()).done).toBe(true);
    expect(existsSync(at('Albums/porto/A.jpg'))).toBe(isOneFolder);
  },
);
