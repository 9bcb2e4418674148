import type { Role } from '@hearthroll/contracts';

export interface TestLogin {
  /** The Firebase uid, which is also the account's id on the device. */
  uid: string;
  username: string;
  password: string;
  role: Role;
  /** False for a person who has yet to sign in for the first time and choose a password. */
  startsWithKey: boolean;
}

/** The accounts of `npm run dev`, by the name that `DEV_USER` takes. */
export const TEST_LOGINS = {
  owner: {
    uid: 'dev-owner',
    username: 'owner',
    password: 'amber-lantern-orchard',
    role: 'owner',
    startsWithKey: true,
  },
  member: {
    uid: 'dev-member',
    username: 'member',
    password: 'quiet-harbour-meadow',
    role: 'member',
    startsWithKey: true,
  },
  newcomer: {
    uid: 'dev-newcomer',
    username: 'newcomer',
    password: 'paper-kite-doorstep',
    role: 'member',
    startsWithKey: false,
  },
} as const satisfies Record<string, TestLogin>;

/** The owner of a second home, to try the feed with. */
export const FRIEND_LOGIN: TestLogin = {
  uid: 'dev-friend',
  username: 'friend',
  password: 'copper-kettle-seaside',
  role: 'owner',
  startsWithKey: true,
};
export const FRIEND_HOME_NAME = 'Friend’s home';
