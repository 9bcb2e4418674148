import {
  damagedPageSchema,
  deviceDiagnosticsSchema,
  diskHealthSchema,
  replacementSchema,
  type ReplaceRequest,
} from '@hearthroll/contracts';
import type { z } from 'zod';
import { readReply } from '../connection/replies';
import type { Session } from '../session/types';

/** The device's two disks, which are numbered from 1. */
export function deviceDisks(session: Pick<Session, 'call'>) {
  const ask = async <Reply>(schema: z.ZodType<Reply>, ...request: Parameters<Session['call']>) =>
    readReply(schema, await session.call(...request));
  return {
    health: () => ask(diskHealthSchema, 'GET', '/disks'),
    damagedFiles: (cursor?: string | null) =>
      ask(damagedPageSchema, 'GET', `/files/damaged${cursor ? `?cursor=${cursor}` : ''}`),
    diagnostics: () => ask(deviceDiagnosticsSchema, 'GET', '/diagnostics'),

    // The rest is for the owner.
    look: () => ask(diskHealthSchema, 'POST', '/disks/look', {}),
    check: () => ask(diskHealthSchema, 'POST', '/disks/check', {}),
    replacement: (number: number) => ask(replacementSchema, 'GET', `/disks/${number}/replacement`),
    replace: (number: number, request: ReplaceRequest) =>
      ask(diskHealthSchema, 'POST', `/disks/${number}/replacement`, request),
  };
}
