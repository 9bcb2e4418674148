/** Needs root, for a network namespace in which there is nothing but loopback. */
import { join } from 'node:path';
import { PROTOCOL_VERSION } from '@hearthroll/contracts';
import { execa } from 'execa';
import { expect, test } from 'vitest';

test('answers an mDNS query with its id, protocol, address and latest name, then stops', async () => {
  const id = 'a'.repeat(52);
  const names = ['Hearthroll AAAA', `St. Mary’s ${'家'.repeat(29)}`];
  const script = join(import.meta.dirname, 'announce-and-ask.ts');
  const isolated = ['--net', 'sh', '-c', 'ip link set lo up && exec "$@"', 'sh'];
  const command = [process.execPath, '--import', 'tsx', script, id, ...names];
  const { stdout, stderr } = await execa('unshare', [...isolated, ...command], {
    lines: true,
    timeout: 100_000,
  });

  const protocol = String(PROTOCOL_VERSION);
  expect(stdout.map((line) => JSON.parse(line))).toEqual(
    names.map((name) => ({ host: '127.0.0.1', port: 8443, txt: { id, name, protocol } })),
  );
  expect(stderr).toEqual([]);
});
