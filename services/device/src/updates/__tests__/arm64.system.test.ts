import { readdir, readFile } from 'node:fs/promises';
import { join, relative } from 'node:path';
import { execa } from 'execa';
import { expect, test } from 'vitest';
import { isUnusedModelFile } from '../../../scripts/model-files';
import { REPO_ROOT } from '../../../scripts/pack';

const ELF_MACHINE_AT = 18;
const ELF_ARM64 = 183;

const { stdout } = await execa({ cwd: REPO_ROOT })`npm ls --workspace @hearthroll/device
  --omit dev --all --parseable`;
const { packages } = JSON.parse(await readFile(join(REPO_ROOT, 'package-lock.json'), 'utf8'));
/** As the lock file names them. */
const libraries = stdout
  .split('\n')
  .map((path) => relative(REPO_ROOT, path))
  .filter((path) => packages[path]?.integrity);

test('a library that holds its addons has one for a Raspberry Pi', async () => {
  const checked = [];
  for (const library of libraries) {
    const addons = (await readdir(join(REPO_ROOT, library), { recursive: true }))
      .filter((file) => file.endsWith('.node') && !file.includes('node_modules'))
      .map((file) => join(REPO_ROOT, library, file));
    if (addons.length === 0 || packages[library].cpu) continue;
    const shipped = addons.filter((path) => !isUnusedModelFile(path, 'arm64'));
    const machines = shipped.map(async (path) =>
      (await readFile(path)).readUInt16LE(ELF_MACHINE_AT),
    );
    expect(await Promise.all(machines), library).toContain(ELF_ARM64);
    checked.push(library);
  }
  expect(checked).toContain('node_modules/onnxruntime-node');
});

test('a library with a package for each processor has one for a Raspberry Pi', async () => {
  const builds = libraries.filter((path) => path.includes(`linux-${process.arch}`));
  expect(builds).not.toEqual([]);
  for (const path of builds) {
    const twin = path.replace(process.arch, 'arm64');
    expect(packages[twin], twin).toMatchObject({ os: ['linux'], cpu: ['arm64'] });
  }
});
