import type { PictureProblem } from '@hearthroll/contracts';

export class ProblemError extends Error {
  constructor(readonly problem: PictureProblem) {
    super(problem);
  }
}

/** Whatever else a decoder throws means that the file is not what its format promises. */
export function problemOf(error: unknown): PictureProblem {
  return error instanceof ProblemError ? error.problem : 'DAMAGED';
}
