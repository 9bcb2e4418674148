import { openSession, type DeviceAddress } from '@hearthroll/client';
import type { PhoneGrant } from '@hearthroll/contracts';
import { asyncNoop } from 'es-toolkit';

type SessionOptions = Parameters<typeof openSession>[0];

/** What a phone has saved just after it signed in. */
export const savedSessionOf = (
  { id, address }: { id: string; address: DeviceAddress },
  { account, phoneKey, token }: Pick<PhoneGrant, 'account' | 'phoneKey'> & { token: string },
) => ({
  device: { id, name: 'Test device', address },
  account,
  phoneKey,
  tokens: { newest: token, accepted: token, receivedAtMs: Date.now() },
});

/** A session that saves nothing, and keeps its first token rather than ask Firebase. */
export const openTestSession = (
  ports: Pick<SessionOptions, 'transport' | 'files' | 'discovery'>,
  saved: ReturnType<typeof savedSessionOf>,
) =>
  openSession({
    ...ports,
    saved,
    save: asyncNoop,
    fetchToken: async () => saved.tokens.newest,
    onRevoked: asyncNoop,
  });
