import { visionStatusSchema } from '@hearthroll/contracts';
import { type Caller, callsOf } from '../connection/calls';

/** What the device looks for in pictures. Each call resolves to how things then stand. */
export function deviceVision(session: Caller) {
  const { ask, read } = callsOf(session);
  return {
    status: () => read(visionStatusSchema, '/vision'),
    /** Off deletes the account's faces and people, with their names. */
    setFaceRecognition: (enabled: boolean) =>
      ask(visionStatusSchema, 'PUT', '/vision/faces', { enabled }),
    /** For the owner. The device gets its model ready by itself. */
    setFreeText: (enabled: boolean) =>
      ask(visionStatusSchema, 'PUT', '/vision/free-text', { enabled }),
  };
}
