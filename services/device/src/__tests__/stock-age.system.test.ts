import { randomBytes, randomUUID, X509Certificate } from 'node:crypto';
import { readFile, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { REPO_ROOT } from '@hearthroll/dev/stack-info';
import { execa } from 'execa';
import { expect, test } from 'vitest';
import { BLOCK, sha256, useHome } from './support';

const home = useHome();

/** age reads a passphrase only from a terminal, which `script` gives it. */
async function inTerminal(commands, passphrase, options) {
  const age = execa('script', ['-qec', commands, '/dev/null'], options);
  age.stdout.once('data', () => age.stdin.write(`${passphrase}\n`));
  await age;
}

async function openWithAge(path, wrap, passphrase) {
  const env = { WRAP: wrap, INPUT: path, OUTPUT: join(home.device.stateDir, 'opened') };
  await inTerminal('age -d -i "$WRAP" -o "$OUTPUT" "$INPUT"', passphrase, { env });
  return readFile(env.OUTPUT).finally(() => rm(env.OUTPUT));
}

test.each([1, BLOCK, 2 * BLOCK + 1, 3_000_000])(
  'age opens an original of %i bytes with the password',
  async (size) => {
    const bytes = randomBytes(size);
    const { uploadId } = await home.api.upload(bytes);
    const wrap = home.pathOn(0, 'keys', 'password.age');
    expect(sha256(await openWithAge(home.originalOn(0, uploadId), wrap, home.api.password))).toBe(
      sha256(bytes),
    );
  },
);

test('age opens a resumed upload on the second disk with the recovery code, and with nothing else', async () => {
  const bytes = randomBytes(5 * BLOCK);
  const { uploadId } = await home.api.begin(bytes);
  await home.api.patch(uploadId, 0, bytes.subarray(0, 2 * BLOCK));
  await home.device.restart();
  await home.api.upload(bytes);

  const open = (secret) =>
    openWithAge(home.originalOn(1, uploadId), home.pathOn(1, 'keys', 'recovery.age'), secret);
  expect(sha256(await open(home.api.recoveryCode))).toBe(sha256(bytes));
  await expect(open('not the code')).rejects.toThrow(/incorrect passphrase/);
});

test("the manual's loop opens a whole library, asking once", async () => {
  const manual = await readFile(join(REPO_ROOT, 'docs/operations/recovery.md'), 'utf8');
  const files = [randomBytes(10), randomBytes(BLOCK + 1)];
  const uploads = await Promise.all(files.map((bytes) => home.api.upload(bytes)));
  const env = { HOME: home.device.stateDir };
  await inTerminal(/^mkdir .*?^done$/ms.exec(manual)[0], home.api.password, {
    env,
    cwd: home.pathOn(0),
  });
  const opened = uploads.map(({ uploadId }) => readFile(join(env.HOME, 'originals', uploadId)));
  expect((await Promise.all(opened)).map(sha256)).toEqual(files.map(sha256));
});

test("the owner's password opens the device's own key from a disk", async () => {
  const path = join(home.device.diskDirs[1], 'device.age');
  const { cert } = JSON.parse(
    await openWithAge(path, home.pathOn(1, 'keys', 'password.age'), home.api.password),
  );
  expect(sha256(new X509Certificate(cert).raw)).toBe(home.device.pin);
});

test('after a change, only the new password opens the disks, which hold the new route', async () => {
  const [change, password] = [`/account/passwords/${randomUUID()}`, 'pelican ribbon thaw 48'];
  await home.api.call('PUT', change, { json: { password } });
  await home.device.restart();
  await home.api.post(`${change}/keep`);
  const choice = {
    route: 'customRelay',
    routeUrl: `https://localhost:${home.device.address.port}`,
  };
  await home.api.call('PUT', '/route', { json: choice });

  const open = (disk, secret) =>
    openWithAge(
      join(home.device.diskDirs[disk], 'device.age'),
      home.pathOn(disk, 'keys', 'password.age'),
      secret,
    );
  for (const disk of [0, 1]) expect(JSON.parse(await open(disk, password))).toMatchObject(choice);
  await expect(open(0, home.api.password)).rejects.toThrow(/incorrect passphrase/);
});
