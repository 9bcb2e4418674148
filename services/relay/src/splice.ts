import type { Socket } from 'node:net';
import { Transform } from 'node:stream';
import type { TokenBucket } from 'limiter';

/** A little longer than a device keeps a silent connection. */
const SILENT_CONNECTION_MS = 6 * 60_000;

const throttle = (bytes: TokenBucket) =>
  new Transform({
    transform(chunk: Buffer, _, done) {
      bytes.removeTokens(chunk.length).then(() => done(null, chunk), done);
    },
  });

function carry(from: Socket, to: Socket, bytes?: TokenBucket): void {
  const source = bytes ? from.pipe(throttle(bytes)).on('error', () => from.destroy()) : from;
  source.pipe(to);
  from.setTimeout(SILENT_CONNECTION_MS, () => from.destroy());
  from.once('close', () => {
    // After an orderly end the other side still has bytes to deliver, and closes by itself.
    if (!from.readableEnded || !from.writableFinished) to.destroy();
  });
}

/** Joins two connections. Each direction moves as fast as its reader, and ends on its own. */
export function splice(visitor: Socket, device: Socket, bytes?: TokenBucket): void {
  carry(visitor, device, bytes);
  carry(device, visitor, bytes);
}
