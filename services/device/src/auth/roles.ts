import { HearthrollError } from '@hearthroll/contracts';
import type { Caller } from '../context';

export function assertOwner({ role }: Pick<Caller, 'role'>): void {
  if (role !== 'owner') {
    throw new HearthrollError('OWNER_ONLY', 'Only the owner of the home device can do this.');
  }
}
