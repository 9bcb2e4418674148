import { HearthrollError, type ErrorCode } from '@hearthroll/contracts';
import { z } from 'zod';
import { i18n } from './instance';
import sentences from './locales/en/errors.json';

const codedSchema = z.object({ code: z.enum(Object.keys(sentences) as ErrorCode[]) });

/** A sentence for people, from anything that was thrown or that has an error's `code`. */
export function describeError(error: unknown): string {
  const replace = error instanceof HearthrollError ? error.params : {};
  return i18n.t(`errors.${codedSchema.safeParse(error).data?.code ?? 'UNKNOWN'}`, { replace });
}
