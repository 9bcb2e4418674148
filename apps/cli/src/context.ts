import type { Readable, Writable } from 'node:stream';
import type { Client, Session } from '@hearthroll/client';
import type { NodePorts } from './platform/ports';

/** Results go to `stdout`; progress, notices and errors go to `stderr`. */
export interface Terminal {
  stdin: Readable & { isTTY?: boolean };
  stdout: Writable & { isTTY?: boolean };
  stderr: Writable & { isTTY?: boolean };
}

export interface Connection {
  /** With its saved session restored. */
  client: Client;
  ports: NodePorts;
}

export interface CommandContext {
  terminal: Terminal;
  session: Session;
  ports: NodePorts;
}

export type ExitCode = 0 | 1;
