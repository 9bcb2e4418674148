import {
  cloudFunctions,
  cloudRefusalSchema,
  HearthrollError,
  SIGN_IN_TIMEOUT_MS,
  type CloudName,
  type CloudReply,
  type CloudRequest,
} from '@hearthroll/contracts';
import { httpsCallable, type FunctionsError } from 'firebase/functions';
import { withDeadline } from '../connection/deadline';
import type { ClientPorts } from '../ports';

const timeoutError = () =>
  new HearthrollError('SIGN_IN_TIMEOUT', 'The sign-in service took too long. Try again.');

function explain({ code, message, details }: FunctionsError): never {
  const refusal = cloudRefusalSchema.safeParse(details).data;
  if (refusal) throw new HearthrollError(refusal.code, refusal.message, refusal.params);
  // The SDK's word for no answer at all. A function that fails answers `INTERNAL`, in capitals.
  if (message.startsWith('internal') || code === 'functions/unavailable') {
    const advice = 'The sign-in service cannot be reached. This needs the internet.';
    throw new HearthrollError('SIGN_IN_UNREACHABLE', advice);
  }
  const advice = `The sign-in service refused (${code}).`;
  throw new HearthrollError('SIGN_IN_REFUSED', advice, { reason: code });
}

/** Calls a Cloud Function, as whoever is signed in to Firebase. */
export async function callCloud<Name extends CloudName>(
  { functions }: Pick<ClientPorts, 'functions'>,
  name: Name,
  request: CloudRequest<Name>,
  signal?: AbortSignal,
): Promise<CloudReply<Name>> {
  const { data } = await withDeadline({ timeoutMs: SIGN_IN_TIMEOUT_MS, timeoutError, signal }, () =>
    httpsCallable(functions, name)(request).catch(explain),
  );
  const reply = cloudFunctions[name].reply.safeParse(data).data;
  if (reply) return reply as CloudReply<Name>;
  throw new HearthrollError('UNEXPECTED_REPLY', "The sign-in service's answer cannot be read.");
}
