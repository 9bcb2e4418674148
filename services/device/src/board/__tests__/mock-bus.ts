import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { once } from 'node:events';
import { execa } from 'execa';
import { onTestFinished, vi } from 'vitest';
import { openService } from '../bus';

export const MOCK = 'org.freedesktop.DBus.Mock';

function runForTest(command, args, env = {}) {
  const child = execa(command, args, { env, reject: false });
  const stop = async () => void (child.kill(), await child);
  onTestFinished(stop);
  return { stdout: child.stdout, stop };
}

/** A bus of the test's own, and a connection to `name` on it. */
export async function startPrivateBus(name) {
  const dir = await mkdtemp(join(tmpdir(), 'hearthroll-bus-'));
  onTestFinished(() => rm(dir, { recursive: true }));
  const address = `unix:path=${join(dir, 'socket')}`;
  const options = ['--session', '--nofork', '--print-address', `--address=${address}`];
  await once(runForTest('dbus-daemon', options).stdout, 'data');
  const service = await openService(address, name);
  onTestFinished(() => service.bus.disconnect());

  async function startMock(template, path) {
    const mock = runForTest('/usr/bin/python3', ['-m', 'dbusmock', '--template', template], {
      DBUS_SYSTEM_BUS_ADDRESS: address,
      DBUS_SESSION_BUS_ADDRESS: address,
    });
    await vi.waitFor(() => service.at(path, MOCK).call('ClearCalls'), { timeout: 60_000 });
    return mock;
  }
  return { ...service, address, startMock };
}
