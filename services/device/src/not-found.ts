import { HearthrollError } from '@hearthroll/contracts';

/** Also the answer for what belongs to another account, so that ids reveal nothing. */
export function notFound(what: string): never {
  throw new HearthrollError('NOT_FOUND', `There is no such ${what}.`);
}
