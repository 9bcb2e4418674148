import { createHash, pbkdf2Sync } from 'node:crypto';
import { once } from 'node:events';
import fs from 'node:fs';
import net from 'node:net';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import tls from 'node:tls';
import { nativeError } from './native-error';
import type { Phone } from './phone';

export const sha256 = (data: Buffer | string) => createHash('sha256').update(data).digest('hex');

async function handshake(host: string, port: number, servername?: string) {
  const socket = tls.connect({ host, port, servername, rejectUnauthorized: false });
  await once(socket, 'secureConnect').catch((error: Error) => {
    throw nativeError('DEVICE_UNREACHABLE', error.message);
  });
  return { socket, pin: sha256(socket.getPeerCertificate().raw) };
}

/** specs/NativeHearthroll.ts on Node, with real hashes, real HTTP and a real pinned forwarder. */
export function ownModule(phone: Phone) {
  const forwarders = new Map<number, net.Server>();
  const staged = (handle: string) => path.join(phone.cacheDir, 'staging', handle);
  const report = (job: string, step: string, fraction: number) =>
    phone.events.emit('onProgress', { job, step, fraction });
  const emitter = (name: string) => (listener: () => void) => {
    phone.events.on(name, listener);
    return { remove: () => phone.events.off(name, listener) };
  };

  function itemAt(uri: string | undefined) {
    const item = phone.items.find((each) => each.uri === uri);
    if (!item) throw nativeError('FILE_MISSING', 'It is no longer in the photo library.');
    return item;
  }

  function fileAt(ref: string) {
    const [uri, type] = ref.split('#');
    const item = itemAt(uri);
    return { ...item, bytes: item.files[type ?? item.kind]?.bytes ?? Buffer.alloc(0) };
  }

  function bytesOf(handle: string): Buffer {
    if (phone.os === 'android') return fileAt(handle).bytes;
    if (fs.existsSync(staged(handle))) return fs.readFileSync(staged(handle));
    throw nativeError('FILE_MISSING', 'The file doesn’t exist.');
  }

  return {
    onProgress: emitter('onProgress'),
    onLibraryChange: emitter('onLibraryChange'),
    watchLibrary: jest.fn(),
    saveToLibrary: jest.fn(async () => {}),
    removeFromLibrary: jest.fn(async () => true),
    isNetworkMetered: jest.fn(async () => false),
    startHeadlessTask: jest.fn(),
    keepScreenAwake: jest.fn(),
    cancel: jest.fn(),

    pbkdf2: async (password: string, salt: string, rounds: number) =>
      pbkdf2Sync(password, salt, rounds, 32, 'sha256').toString('hex'),

    async describeItems(uris: string[]) {
      const wanted = new Set(uris);
      // Neither system answers in the order that it was asked in.
      const found = phone.items.filter(({ uri }) => wanted.has(uri)).reverse();
      return found.map(({ uri, kind, files, takenMs, durationMs, modifiedMs }) => ({
        uri,
        fileName: files[kind]?.fileName,
        takenMs,
        durationMs,
        hasEdit: 'fullSizePhoto' in files,
        modifiedMs,
        isRemovable: true,
        hasUnlistedFiles: 'fullSizePhoto' in files && 'pairedVideo' in files,
      }));
    },

    listFiles: async (uri: string) =>
      Object.entries(itemAt(uri).files).map(([type, { fileName }]) => ({
        ref: phone.os === 'ios' ? `${uri}#${type}` : uri,
        type,
        fileName,
      })),

    prepare: jest.fn(async (job: string, ref: string, allowNetwork: boolean) => {
      const { bytes, isInCloud } = fileAt(ref);
      if (isInCloud && !allowNetwork)
        throw nativeError('FILE_IN_CLOUD', 'PHPhotosErrorDomain 3164');
      if (isInCloud) report(job, 'downloading', 0.5);
      report(job, 'hashing', 1);
      const prepared = { handle: ref, size: bytes.length, sha256: sha256(bytes) };
      if (phone.os === 'android') return prepared;
      fs.mkdirSync(staged(''), { recursive: true });
      fs.writeFileSync(staged(sha256(ref)), bytes);
      return { ...prepared, handle: sha256(ref) };
    }),

    async measure(_job: string, ref: string) {
      const { bytes, isInCloud } = fileAt(ref);
      if (isInCloud) throw nativeError('FILE_IN_CLOUD', 'PHPhotosErrorDomain 3164');
      return { size: bytes.length, sha256: sha256(bytes) };
    },

    sendRange: jest.fn(
      async (
        job: string,
        handle: string,
        offset: number,
        length: number,
        url: string,
        headers: Record<string, string>,
      ) => {
        const body = new Uint8Array(bytesOf(handle).subarray(offset, offset + length));
        report(job, 'sending', 0.5);
        const reply = await fetch(url, { method: 'PATCH', headers, body }).catch((error: Error) => {
          throw nativeError('DEVICE_UNREACHABLE', error.message);
        });
        return {
          status: reply.status,
          headers: Object.fromEntries(reply.headers),
          body: await reply.text(),
        };
      },
    ),

    async readPin(_job: string, host: string, port: number) {
      const { socket, pin } = await handshake(host, port);
      socket.destroy();
      return pin;
    },

    async openForwarder(host: string, port: number, certSha256: string, serverName: string | null) {
      async function forward(app: net.Socket) {
        const { socket, pin } = await handshake(host, port, serverName ?? undefined);
        phone.cleanups.push(() => socket.destroy());
        if (pin !== certSha256) throw new Error('This is not the pinned certificate.');
        await pipeline(app, socket, app);
      }
      const server = net.createServer((app) => forward(app).catch(() => app.destroy()));
      await once(server.listen(0, '127.0.0.1').unref(), 'listening');
      phone.cleanups.push(() => server.close());
      const localPort = (server.address() as net.AddressInfo).port;
      forwarders.set(localPort, server);
      return localPort;
    },

    checkForwarder: async (localPort: number) => forwarders.get(localPort)?.listening === true,

    /** Not in the spec: what iOS may do to a suspended app. */
    loseListeners: () => forwarders.forEach((server) => server.close()),
  };
}
