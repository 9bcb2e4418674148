import type { Context } from '../context';
import { createGrantKeeper } from './keeper';
import { createGrantReader } from './reader';

export type { GrantedItem, OpenGrant } from './reader';
export type Grants = ReturnType<typeof createGrants>;

/** A grant is a random token that unseals a list of names and file keys. */
export function createGrants(context: Context, parts: Parameters<typeof createGrantReader>[1]) {
  return { ...createGrantKeeper(context), ...createGrantReader(context, parts) };
}
