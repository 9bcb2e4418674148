import {
  damagedPageSchema,
  deviceDiagnosticsSchema,
  diskHealthSchema,
  replacementSchema,
  type ReplaceRequest,
} from '@hearthroll/contracts';
import { type Caller, callsOf } from '../connection/calls';

/** The device's two disks, which are numbered from 1. */
export function deviceDisks(session: Caller) {
  const { ask, read } = callsOf(session);
  return {
    health: () => read(diskHealthSchema, '/disks'),
    damagedFiles: (cursor?: string | null) =>
      read(damagedPageSchema, '/files/damaged', { cursor: cursor ?? undefined }),
    diagnostics: () => read(deviceDiagnosticsSchema, '/diagnostics'),

    // The rest is for the owner.
    look: () => ask(diskHealthSchema, 'POST', '/disks/look', {}),
    check: () => ask(diskHealthSchema, 'POST', '/disks/check', {}),
    replacement: (number: number) => read(replacementSchema, `/disks/${number}/replacement`),
    replace: (number: number, request: ReplaceRequest) =>
      ask(diskHealthSchema, 'POST', `/disks/${number}/replacement`, request),
  };
}
