import { accountSchema, deviceIdSchema } from '@hearthroll/contracts';
import pLimit from 'p-limit';
import { z } from 'zod';
import { parseJson } from '../connection/replies';
import { awayRouteSchema } from '../connection/request';
import { tokensSchema } from '../connection/tokens';
import type { SecretStore } from '../ports';

const SECRET_NAME = 'session';

const savedSessionSchema = z.object({
  device: z.object({
    id: deviceIdSchema,
    name: z.string(),
    address: z.object({ host: z.string(), port: z.int() }).optional(),
    away: awayRouteSchema.optional(),
  }),
  account: accountSchema,
  phoneKey: z.string(),
  tokens: tokensSchema,
  /** Only where Firebase cannot keep its own sign-in: see `ClientPorts.renewToken`. */
  refreshToken: z.string().optional(),
});
export type SavedSession = z.infer<typeof savedSessionSchema>;

/** One secret, so a session is saved whole; one queue, so no write lands after a sign-out. */
export function createSessionStorage(secrets: SecretStore) {
  const inTurn = pLimit(1);
  return {
    load: () =>
      inTurn(async () => parseJson(savedSessionSchema, (await secrets.getItem(SECRET_NAME)) ?? '')),
    save: (session: SavedSession) =>
      inTurn(() => secrets.setItem(SECRET_NAME, JSON.stringify(session))),
    clear: () => inTurn(() => secrets.removeItem(SECRET_NAME)),
  };
}
