import { hasErrorCode, recoveryCodeReplySchema, type ErrorCode } from '@hearthroll/contracts';
import { createDeviceLink } from '../connection/link';
import { createLiveEvents } from '../connection/live';
import { readReply } from '../connection/replies';
import { createRouter } from '../connection/router';
import { createRoutes } from '../connection/routes';
import { createTokenKeeper } from '../connection/tokens';
import { createDeviceMediaStore } from '../media-store/device-media-store';
import type { ClientPorts } from '../ports';
import type { SavedSession } from './saved-session';
import type { Session } from './types';

interface SessionOptions extends Pick<ClientPorts, 'transport' | 'files' | 'discovery'> {
  saved: SavedSession;
  save: (saved: SavedSession) => Promise<void>;
  fetchToken: () => Promise<string>;
  onRevoked: (reason: ErrorCode) => Promise<void>;
}

/** Brings a session to life from its keys, with no call to the network. */
export function openSession({ transport, files, discovery, saved, ...options }: SessionOptions) {
  const { phoneKey } = saved;
  let isClosed = false;

  async function update(change: Partial<SavedSession>): Promise<void> {
    saved = { ...saved, ...change };
    if (!isClosed) await options.save(saved);
  }

  const tokens = createTokenKeeper({
    tokens: saved.tokens,
    fetchToken: options.fetchToken,
    save: (renewed) => update({ tokens: renewed }),
  });
  const { onRevoked } = options;
  const router = createRouter({ transport, discovery }, saved.device, (learnt) =>
    update({ device: { ...saved.device, ...learnt } }),
  );
  const link = createDeviceLink({ transport, router, phoneKey, tokens, onRevoked });
  const { routes, keepUp } = createRoutes(transport, router, link);
  const events = createLiveEvents(transport, router, link, keepUp);

  const session: Session = {
    get account() {
      return saved.account;
    },
    get device() {
      return saved.device;
    },
    routes,
    media: createDeviceMediaStore(link, files),
    live: events.state,
    listen: events.listen,
    reconnect() {
      if (!isClosed) router.searchAgain();
      events.reconnect();
    },
    renewSignIn: tokens.renewNow,
    call: link.call,
    exchange: link.exchange,
  };

  const noteCodeSaved = () => update({ account: { ...saved.account, recoveryCodeSaved: true } });

  return {
    session,

    /** Gives nothing if the code has been saved on another phone. */
    async fetchRecoveryCode(): Promise<string | undefined> {
      try {
        const reply = await link.call('POST', '/account/recovery-code');
        return readReply(recoveryCodeReplySchema, reply).recoveryCode;
      } catch (error) {
        if (!hasErrorCode(error, 'RECOVERY_CODE_ALREADY_SAVED')) throw error;
        await noteCodeSaved();
        return undefined;
      }
    },

    async confirmRecoveryCode(): Promise<void> {
      await link.call('PATCH', '/account', { recoveryCodeSaved: true });
      await noteCodeSaved();
    },

    close(): void {
      isClosed = true;
      link.close();
      events.close();
    },

    revokePhoneKey: () => link.revokePhoneKey(),
  };
}
