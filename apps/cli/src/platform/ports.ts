import { pbkdf2 } from 'node:crypto';
import { hostname } from 'node:os';
import { promisify } from 'node:util';
import type { ClientPorts } from '@hearthroll/client';
import { createNodeFiles, type NodeFiles } from './files';
import { renewToken } from './renew-token';
import { createSecretFiles } from './secrets';
import { createNodeTransport, type NodeTransport } from './transport';

const SHA256_BYTES = 32;

export interface NodePorts extends ClientPorts {
  transport: NodeTransport;
  files: NodeFiles;
}

export async function nodePbkdf2(password: string, salt: string, rounds: number): Promise<string> {
  return (await promisify(pbkdf2)(password, salt, rounds, SHA256_BYTES, 'sha256')).toString('hex');
}

/** Everything that the client needs on a computer. The sign-in is kept in `configDir`. */
export function createNodePorts({
  auth,
  functions,
  configDir,
}: Pick<ClientPorts, 'auth' | 'functions'> & { configDir: string }): NodePorts {
  const transport = createNodeTransport();
  return {
    auth,
    functions,
    renewToken: (refreshToken) => renewToken(auth, refreshToken),
    transport,
    files: createNodeFiles(transport),
    secrets: createSecretFiles(configDir),
    pbkdf2: nodePbkdf2,
    phoneName: hostname(),
  };
}
