import { type ImportMark, importMarksSchema, MAX_BATCH_SIZE } from '@hearthroll/contracts';
import { chunk } from 'es-toolkit';
import { readReply } from '../connection/replies';
import { type Caller, change } from './calls';

/** The steps that imports have taken, which the device remembers for every computer. */
export function createImportMarks(session: Caller) {
  return {
    async add(all: ImportMark[]): Promise<void> {
      for (const marks of chunk(all, MAX_BATCH_SIZE)) {
        await change(session, 'POST', '/import-marks', { marks });
      }
    },

    /** Those of them that were added before. */
    async find(all: ImportMark[]): Promise<ImportMark[]> {
      const found = [];
      for (const marks of chunk(all, MAX_BATCH_SIZE)) {
        const reply = await session.call('POST', '/import-marks/lookup', { marks });
        found.push(...readReply(importMarksSchema, reply).marks);
      }
      return found;
    },
  };
}
