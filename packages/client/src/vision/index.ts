import { visionStatusSchema } from '@hearthroll/contracts';
import { readReply } from '../connection/replies';
import type { Session } from '../session/types';

/** What the device looks for in pictures. Each call resolves to how things then stand. */
export function deviceVision(session: Pick<Session, 'call'>) {
  const read = (reply: Awaited<ReturnType<Session['call']>>) =>
    readReply(visionStatusSchema, reply);
  return {
    status: () => session.call('GET', '/vision').then(read),
    /** Off deletes the account's faces and people, with their names. */
    setFaceRecognition: (enabled: boolean) =>
      session.call('PUT', '/vision/faces', { enabled }).then(read),
    /** For the owner. The device gets its model ready by itself. */
    setFreeText: (enabled: boolean) =>
      session.call('PUT', '/vision/free-text', { enabled }).then(read),
  };
}
