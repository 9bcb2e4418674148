import { expect, test } from 'vitest';
import { keepRecoveryCode, signOutPhone } from '../../account';
import { createFamily } from '../../family';
import { createFeedDevice } from '../../feed/device';
import { createLinks } from '../../links';

const answering = (status, body = '') => ({ call: async () => ({ status, headers: {}, body }) });

test.each([
  ['keeping a recovery code', (session) => keepRecoveryCode(session, 'CODE')],
  ['signing a phone out', (session) => signOutPhone(session, 'lost')],
  ['removing a member', (session) => createFamily({}, session).remove('ben')],
  ['removing a friend', (session) => createFeedDevice(session).remove('kit')],
  ["ending a post's grants", (session) => createFeedDevice(session).revoke('post')],
  ['revoking a link', (session) => createLinks(session).revoke('link')],
])("a proxy's own page does not pass for %s", async (_, change) => {
  await expect(change(answering(200, '<h1>Sign in</h1>'))).rejects.toMatchObject({
    code: 'UNEXPECTED_REPLY',
  });
  await expect(change(answering(204))).resolves.toBeUndefined();
});
