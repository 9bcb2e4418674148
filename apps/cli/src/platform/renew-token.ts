import { SIGN_IN_TIMEOUT_MS } from '@hearthroll/contracts';
import type { Auth } from 'firebase/auth';
import { z } from 'zod';

const renewalSchema = z.object({ id_token: z.string() });

function tokenServiceOf({ config, emulatorConfig: emulator }: Auth): string {
  if (!emulator) return `${config.apiScheme}://${config.tokenApiHost}`;
  return `${emulator.protocol}://${emulator.host}:${emulator.port ?? ''}/${config.tokenApiHost}`;
}

/** On Node, Firebase's SDK forgets its user at exit. Its REST API renews a token without one. */
export async function renewToken(auth: Auth, refreshToken: string): Promise<string> {
  const query = new URLSearchParams({ key: auth.config.apiKey }).toString();
  const response = await fetch(`${tokenServiceOf(auth)}/v1/token?${query}`, {
    method: 'POST',
    body: new URLSearchParams({ grant_type: 'refresh_token', refresh_token: refreshToken }),
    signal: AbortSignal.timeout(SIGN_IN_TIMEOUT_MS),
  });
  return renewalSchema.parse(await response.json()).id_token;
}
