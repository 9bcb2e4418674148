import { createHash, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdir, mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { PassThrough, Readable } from 'node:stream';
import { buffer, text } from 'node:stream/consumers';
import { createClient, createSessionStorage, type Client } from '@hearthroll/client';
import { LOOPBACK } from '@hearthroll/dev/loopback';
import type { TestDevice } from '@hearthroll/dev/testing/device';
import { savedSessionOf } from '@hearthroll/dev/testing/session';
import { memoize, noop } from 'es-toolkit';
import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth } from 'firebase/auth';
import { getFunctions } from 'firebase/functions';
import { onTestFinished } from 'vitest';
import { createNodePorts, type NodePorts } from '../platform/ports';
import { runCli } from '../program';

export const sha256 = (bytes: Uint8Array | string) =>
  createHash('sha256').update(bytes).digest('hex');

/** A folder with these files in it, removed when the test ends. */
export async function folderOf(files: Record<string, Uint8Array | string> = {}) {
  const folder = await mkdtemp(join(tmpdir(), 'hearthroll-cli-'));
  onTestFinished(() => rm(folder, { recursive: true, force: true }));
  for (const [name, content] of Object.entries(files)) {
    await mkdir(dirname(join(folder, name)), { recursive: true });
    await writeFile(join(folder, name), content);
  }
  return folder;
}

/** Of all but sidecars and an export's manifest. */
export async function hashesIn(folder: string) {
  const hashes: Record<string, string> = {};
  const entries = await readdir(folder, { withFileTypes: true });
  const names = entries.filter((entry) => entry.isFile()).map((entry) => entry.name);
  for (const name of names.filter((each) => !/\.(xmp|jsonl)$/.test(each)))
    hashes[name] = sha256(await readFile(join(folder, name)));
  return hashes;
}

export async function listenOnLoopback(onConnection: (socket: Socket) => void) {
  const sockets = new Set<Socket>();
  const server = createServer((socket) => {
    sockets.add(socket.on('error', noop));
    onConnection(socket);
  });
  await once(server.listen(0, LOOPBACK), 'listening');
  const cut = () => sockets.forEach((socket) => socket.destroy());
  onTestFinished(() => {
    cut();
    server.close();
  });
  return { address: { host: LOOPBACK, port: (server.address() as AddressInfo).port }, cut };
}

/** A network path to a local port, which counts what is sent along it and can be cut. */
export async function startWire(port: number) {
  const counts = { isUp: true, connectionCount: 0, sentBytes: 0, cutAfterBytes: Infinity };
  const listener = await listenOnLoopback((socket) => {
    if (!counts.isUp) return void socket.destroy();
    counts.connectionCount += 1;
    const onward = connect(port, LOOPBACK).on('error', noop);
    socket.pipe(onward).pipe(socket);
    socket.on('data', (bytes) => (counts.sentBytes += bytes.length));
    for (const end of [socket, onward]) {
      end.on('close', () => [socket, onward].forEach((each) => each.destroySoon()));
      end.on('data', (bytes) => {
        if ((counts.cutAfterBytes -= bytes.length) > 0) return;
        counts.cutAfterBytes = Infinity;
        listener.cut();
      });
    }
  });
  return Object.assign(counts, listener);
}

export async function newComputer(authUrl: string, functionsUrl = authUrl): Promise<NodePorts> {
  const auth = initializeAuth(initializeApp({ apiKey: 'emulator' }, randomUUID()));
  connectAuthEmulator(auth, authUrl, { disableWarnings: true });
  const functions = getFunctions(auth.app, functionsUrl);
  const ports = createNodePorts({ auth, functions, configDir: await folderOf() });
  onTestFinished(() => ports.transport.close());
  return ports;
}

export async function restoredClient(ports: NodePorts): Promise<Client> {
  const client = createClient(ports);
  await client.restore();
  return client;
}

export function sessionOf(client: Client) {
  const state = client.state.getState();
  if (!('session' in state)) throw new Error(`There is no session at the step ${state.step}.`);
  return state.session;
}

/** Making an account's key is slow by design, so the tests of one device share an account. */
const loginsOn = memoize((device: TestDevice) => memoize((name: string) => device.signUp(name)));

/** A computer that is signed in to an empty library, and cannot reach Firebase. */
export async function signedInComputer(
  device: TestDevice,
  address = device.address,
  name = 'anna',
) {
  const { address: nowhere } = await listenOnLoopback((socket) => socket.destroy());
  const ports = await newComputer(`http://${nowhere.host}:${nowhere.port}`);
  const login = await loginsOn(device)(name);
  await createSessionStorage(ports.secrets).save(savedSessionOf({ id: device.id, address }, login));

  const { media } = sessionOf(await restoredClient(ports));
  const leftovers = (await media.listAssets()).assets.map((asset) => asset.id);
  await media.delete(leftovers);
  await media.purge(leftovers);
  return ports;
}

/** Runs one command as a new process would: with nothing but what `ports` has saved. */
export async function hearthroll(
  ports: NodePorts,
  args: string[],
  { input = '', isTTY = false } = {},
) {
  const terminal = {
    stdin: Readable.from([Buffer.from(input)]),
    stdout: new PassThrough(),
    stderr: Object.assign(new PassThrough(), { isTTY }),
  };
  const printed = Promise.all([buffer(terminal.stdout), text(terminal.stderr)]);
  const connect = async () => ({ client: await restoredClient(ports), ports });
  const exitCode = await runCli(args, terminal, connect);
  terminal.stdout.end();
  terminal.stderr.end();
  const [bytes, stderr] = await printed;
  return { exitCode, bytes, stdout: bytes.toString(), stderr };
}

/** A signed-in computer, with its session and a way to run commands on it. */
export async function userOn(device: TestDevice, name: string) {
  const ports = await signedInComputer(device, device.address, name);
  const session = sessionOf(await restoredClient(ports));
  return { ports, session, run: (...args: string[]) => hearthroll(ports, args) };
}
