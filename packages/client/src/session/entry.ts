import {
  API_PREFIX,
  HearthrollError,
  isRecoveryCodeFor,
  passwordSchema,
  recoveryCodeSchema,
  recoveryReplySchema,
  signInEmail,
  usernameSchema,
  type AddPhoneRequest,
  type RecoveryRequest,
} from '@hearthroll/contracts';
import type { User } from 'firebase/auth';
import { v4 as randomId } from 'uuid';
import { callCloud } from '../cloud';
import { reachDevice } from '../connection/find-device';
import { expectSuccess, readReply } from '../connection/replies';
import { bearer, sendRequest, urlOn, type PinnedDevice } from '../connection/request';
import type { ClientPorts, SecretStore, Transport } from '../ports';
import { wrongLogin, type FirebaseSignIn, type SignInAgain } from './firebase-sign-in';
import { signInSecret } from './sign-in-secret';
import type { FoundDevice, SignInOptions } from './types';

/** A spent pairing code still answers to the attempt that spent it. */
const ATTEMPT_SECRET_NAME = 'pairing-attempt';

export type Proof = Pick<AddPhoneRequest, 'proof' | 'secret'>;

/** Someone whom Firebase has just signed in. */
export interface Entry {
  device: FoundDevice;
  username: string;
  user: User;
  /** What they typed, where that may also open their library. */
  proof?: Proof;
  /** The slow hash that Firebase took, where they came by password. */
  loginSecret?: string;
  signInAgain?: SignInAgain;
}

interface SignInCall {
  method: string;
  route: string;
  body?: object;
  token?: string;
  signal: AbortSignal;
}

type Step = SignInOptions & { signal: AbortSignal };

/** A call to a route after `/sign-in`, where no phone key is needed. */
export async function callSignIn(
  transport: Transport,
  device: PinnedDevice,
  { method, route, body, token, signal }: SignInCall,
) {
  const url = await urlOn(transport, device, `${API_PREFIX}/sign-in${route}`);
  const to = { url, headers: token ? bearer(token) : {} };
  const json = body && JSON.stringify(body);
  return expectSuccess(await sendRequest(transport, method, to, { json, signal }));
}

export function readRecoveryCode(typed: string, device: FoundDevice): string {
  const code = recoveryCodeSchema.safeParse(typed).data;
  if (code && isRecoveryCodeFor(code, device.id)) return code;
  const message = 'That recovery code is mistyped, or is for another device.';
  throw new HearthrollError('WRONG_RECOVERY_CODE', message, { reason: 'mismatch' });
}

export const forgetPairing = (secrets: SecretStore) => secrets.removeItem(ATTEMPT_SECRET_NAME);

/** The ways to sign in to Firebase. */
export function createEntries(ports: ClientPorts, firebase: FirebaseSignIn) {
  const { transport, secrets } = ports;

  async function byTicket(device: PinnedDevice, body: RecoveryRequest, signal: AbortSignal) {
    const call = { method: 'POST', route: '/recovery', body, signal };
    const reply = await callSignIn(transport, device, call);
    const { username, ticket } = readReply(recoveryReplySchema, reply);
    const { customToken } = await callCloud(ports, 'recoverSignIn', { ticket }, signal);
    const email = signInEmail(username, device.id);
    return { username, user: await firebase.signInByToken(email, customToken, signal) };
  }

  return {
    byTicket,

    async byPassword(
      { device, ...typed }: { device: FoundDevice; username: string; password: string },
      step: Step,
    ): Promise<Entry> {
      step.onProgress?.('checkingPassword');
      const username = usernameSchema.safeParse(typed.username).data;
      const secret = passwordSchema.safeParse(typed.password).data;
      if (!username || !secret) throw wrongLogin();
      const email = signInEmail(username, device.id);
      const loginSecret = await signInSecret(ports.pbkdf2.bind(ports), email, secret);
      const user = await firebase.signIn(email, [loginSecret], step.signal);
      return { device, username, user, loginSecret, proof: { proof: 'password', secret } };
    },

    async byPairingCode(code: string, step: Step): Promise<Entry> {
      step.onProgress?.('checkingCode');
      const attemptId = (await secrets.getItem(ATTEMPT_SECRET_NAME)) ?? randomId();
      await secrets.setItem(ATTEMPT_SECRET_NAME, attemptId);
      const answer = await callCloud(ports, 'redeemCode', { code, attemptId }, step.signal);
      const { username, customToken } = answer;

      step.onProgress?.('findingDevice');
      const device = await reachDevice(ports, answer.device, step.signal);
      const signInAgain: SignInAgain = (signal) =>
        firebase.signInByToken(signInEmail(username, device.id), customToken, signal);
      return { device, username, user: await signInAgain(step.signal), signInAgain };
    },

    async byRecoveryCode(device: FoundDevice, typed: string, step: Step): Promise<Entry> {
      step.onProgress?.('checkingCode');
      const proof = { proof: 'recovery', secret: readRecoveryCode(typed, device) } as const;
      return { device, proof, ...(await byTicket(device, proof, step.signal)) };
    },
  };
}
