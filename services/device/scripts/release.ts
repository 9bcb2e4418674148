/** Makes the signing key, or a signed release. See docs/release/device-updates.md. */
import { createPrivateKey, generateKeyPairSync } from 'node:crypto';
import { mkdir, readFile, realpath, writeFile } from 'node:fs/promises';
import { dirname, join, relative, sep } from 'node:path';
import { parseArgs } from 'node:util';
import { attempt } from 'es-toolkit';
import { z } from 'zod';
import repository from '../../../package.json' with { type: 'json' };
import { manifestSchema, publicKeyOf, signManifest } from '../src/updates/manifest';
import { SERVER_VERSION } from '../src/version';
import { packServer, REPO_ROOT } from './pack';

const CPUS = ['arm64', 'x64'];
const USAGE = `Usage: npm run release -- --new-key FILE
       npm run release -- --key FILE --notes FILE --out FOLDER [--cpu ${CPUS.join('|')}]`;

async function makeKey(file: string): Promise<void> {
  if (relative(REPO_ROOT, await realpath(dirname(file))).split(sep)[0] !== '..') {
    throw new Error('Keep the signing key outside the repository.');
  }
  const { privateKey } = generateKeyPairSync('ed25519');
  // Never over an existing key: the devices that trust it could not be updated again.
  await writeFile(file, privateKey.export({ type: 'pkcs8', format: 'pem' }), {
    flag: 'wx',
    mode: 0o600,
  });
  console.log(`UPDATE_PUBLIC_KEY=${publicKeyOf(privateKey)}`);
}

async function makeRelease(keyFile: string, notesFile: string, folder: string, cpus: string[]) {
  const pem = await readFile(keyFile);
  const [, key] = attempt(() => createPrivateKey(pem));
  if (key?.asymmetricKeyType !== 'ed25519') {
    throw new Error(`${keyFile} is not an Ed25519 private key. Make one with --new-key.`);
  }
  const manifest = manifestSchema.parse({
    version: SERVER_VERSION,
    notes: (await readFile(notesFile, 'utf8')).replaceAll('\r\n', '\n'),
    node: repository.engines.node,
    archives: {},
  });

  await mkdir(folder, { recursive: true });
  for (const cpu of cpus) {
    const file = join(folder, `hearthroll-${SERVER_VERSION}-linux-${cpu}.tar.gz`);
    manifest.archives[`linux-${cpu}`] = await packServer(cpu, file);
    console.log(file);
  }
  const file = join(folder, 'manifest.jws');
  await writeFile(file, await signManifest(manifest, key));
  console.log(`${file}\nUPDATE_PUBLIC_KEY=${publicKeyOf(key)}`);
}

try {
  const text = { type: 'string' } as const;
  const { values } = parseArgs({
    options: { 'new-key': text, key: text, notes: text, out: text, cpu: text },
  });
  const { 'new-key': newKey, key, notes, out, cpu } = values;
  const cpus = CPUS.filter((name) => name === (cpu ?? name));
  if (newKey) await makeKey(newKey);
  else if (key && notes && out && cpus.length > 0) await makeRelease(key, notes, out, cpus);
  else throw new Error(USAGE);
} catch (error) {
  console.error(error instanceof z.ZodError ? z.prettifyError(error) : (error as Error).message);
  process.exitCode = 1;
}
