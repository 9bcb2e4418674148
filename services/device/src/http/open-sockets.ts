import type { Socket } from 'node:net';

/** Connections, each until it closes. */
export class OpenSockets extends Set<Socket> {
  override add(socket: Socket): this {
    return super.add(socket.once('close', () => this.delete(socket)));
  }

  destroy(): void {
    for (const socket of this) socket.destroy();
  }
}
