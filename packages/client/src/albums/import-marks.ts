import { type ImportMark, importMarksSchema, MAX_BATCH_SIZE } from '@hearthroll/contracts';
import { chunk } from 'es-toolkit';
import { type Caller, callsOf } from '../connection/calls';

/** The steps that imports have taken, which the device remembers for every computer. */
export function createImportMarks(session: Caller) {
  const { ask, tell } = callsOf(session);
  return {
    async add(all: ImportMark[]): Promise<void> {
      for (const marks of chunk(all, MAX_BATCH_SIZE)) {
        await tell('POST', '/import-marks', { marks });
      }
    },

    /** Those of them that were added before. */
    async find(all: ImportMark[]): Promise<ImportMark[]> {
      const found = [];
      for (const marks of chunk(all, MAX_BATCH_SIZE)) {
        const reply = await ask(importMarksSchema, 'POST', '/import-marks/lookup', { marks });
        found.push(...reply.marks);
      }
      return found;
    },
  };
}
