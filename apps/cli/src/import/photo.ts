import type { PartRole } from '@hearthroll/contracts';
import type { Entry, MediaEntry } from './entry';

interface Part {
  file: MediaEntry;
  role: PartRole;
}

/** A photo or video, with all that came with it. */
export interface Photo {
  file: MediaEntry;
  parts: readonly Part[];
  /** Where two say different things, the later one counts. */
  sidecars: readonly Entry[];
  isFromTakeout: boolean;
}

const NONE = [] as const;

export const photoOf = (file: MediaEntry): Photo => ({
  file,
  parts: NONE,
  sidecars: NONE,
  isFromTakeout: false,
});

export const filesOf = ({ file, parts }: Photo) => [file, ...parts.map((part) => part.file)];
