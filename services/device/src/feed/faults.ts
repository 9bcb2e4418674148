import { HearthrollError } from '@hearthroll/contracts';

export const friendUnreachable = () =>
  new HearthrollError('FRIEND_UNREACHABLE', "Your friend's device cannot be reached.");

/** The device answered, but not with what was asked for. */
export const notGiven = () =>
  new HearthrollError('NOT_FOUND', "Your friend's device does not give this.");
