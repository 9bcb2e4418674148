import { HearthrollError, PHONE_KEY_HEADER } from '@hearthroll/contracts';
import type { FastifyRequest } from 'fastify';
import type { Caller, Visitor } from '../context';
import type { Api } from '../http/api';
import type { AuthService } from './service';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** A route that does not say needs both the token and the phone key. */
    admits?: 'anyone' | 'visitor';
  }
  interface FastifyRequest {
    caller: Caller;
    visitor: Visitor;
  }
}

function tokenOf(request: FastifyRequest): string {
  const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  if (token) return token;
  throw new HearthrollError('TOKEN_MISSING', 'Send a Firebase ID token as a bearer token.');
}

function phoneKeyOf(request: FastifyRequest): string {
  const phoneKey = request.headers[PHONE_KEY_HEADER];
  if (typeof phoneKey === 'string' && phoneKey) return phoneKey;
  throw new HearthrollError('PHONE_KEY_MISSING', `Send the phone key in ${PHONE_KEY_HEADER}.`);
}

/** Checks every request before its body is read. */
export function requireSignIn(api: Api, auth: AuthService): void {
  api.decorateRequest('caller');
  api.decorateRequest('visitor');
  api.addHook('onRequest', async (request) => {
    const { admits } = request.routeOptions.config;
    if (admits === 'anyone') return;
    const admit = request.atHome ? 'admitAtHome' : 'admitFromAway';
    if (admits === 'visitor') request.visitor = await auth.identify(tokenOf(request));
    else request.caller = await auth[admit](tokenOf(request), phoneKeyOf(request));
  });
}
