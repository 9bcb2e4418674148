import { useIsFocused } from '@react-navigation/native';
import { hashKey, useQuery, useQueryClient, type QueryKey } from '@tanstack/react-query';
import { noop } from 'es-toolkit';
import { useEffect, useEffectEvent } from 'react';
import { z } from 'zod';
import { useAccountServices } from './context';
import { FOLLOWS_LIBRARY } from './query-client';
import type { AnswerName } from './saved-answers';

interface SavedQuery<Answer> {
  /** One answer is kept under each name, and counts only for the key that it answered. */
  name: AnswerName;
  /** What another version of the app saved may no longer fit. */
  schema: z.ZodType<Answer>;
  queryKey: QueryKey;
  queryFn: () => Promise<Answer>;
  enabled?: boolean;
  /** For an answer that no change of the library alters, which is asked for once a launch. */
  staleTime?: 'static';
}

const STALE = { updatedAt: 0 };

/** An answer that has not changed stays the same object, and so is not written again. */
const alreadySaved = new WeakSet<object>();

/**
 * A query that follows the library while its screen is in front. Its last answer is kept on this
 * phone until the account signs out, and stands in until the device gives a new one.
 */
export function useSavedQuery<Answer extends object>({
  name,
  schema,
  ...options
}: SavedQuery<Answer>) {
  const { queryKey, enabled = true } = options;
  const { answers } = useAccountServices();
  const queries = useQueryClient();
  const query = useQuery({
    ...options,
    meta: FOLLOWS_LIBRARY,
    subscribed: useIsFocused(),
    gcTime: Infinity,
  });
  const { data } = query;
  const question = hashKey(queryKey);

  const keepInStep = useEffectEvent(async () => {
    answers.onRevise(name, (revision) => queries.setQueryData(queryKey, revision, STALE));
    if (data) {
      if (alreadySaved.has(data)) return;
      alreadySaved.add(data);
      return answers.save(name, { question, answer: data });
    }
    const { data: saved } = z
      .object({ question: z.literal(question), answer: schema })
      .safeParse(await answers.read(name));
    if (!saved || queries.getQueryData(queryKey)) return;
    alreadySaved.add(saved.answer);
    queries.setQueryData(queryKey, saved.answer, STALE);
  });
  useEffect(() => {
    if (enabled) keepInStep().catch(noop);
  }, [enabled, question, data]);

  return query;
}
