export { createClient } from './client';
export { openSession } from './open-session';
export { createSessionStorage } from './saved-session';
export { signInSecret } from './sign-in-secret';
export type * from './types';
