import { setTimeout as sleep } from 'node:timers/promises';
import {
  assetSchema,
  editRequestSchema,
  idSchema,
  keyframesSchema,
  locationRequestSchema,
  locationResultSchema,
  revertRequestSchema,
  SLOW_WORK_WAIT_MS,
  versionListSchema,
} from '@hearthroll/contracts';
import { z } from 'zod';
import type { Api } from '../http/api';
import type { EditService } from './service';

const params = z.object({ id: idSchema });
const ASK_AGAIN = { 202: z.undefined() };

/** Answers before a phone or a proxy gives up on the call. The work goes on. */
async function unlessSlow<Result>(reply: { code(status: 202): unknown }, work: Promise<Result>) {
  const result = await Promise.race([work, sleep(SLOW_WORK_WAIT_MS, undefined, { ref: false })]);
  if (result === undefined) reply.code(202);
  return result;
}

export function editRoutes(api: Api, edits: EditService): void {
  api.post(
    '/assets/:id/edits',
    {
      schema: {
        summary: 'Rotate, crop or trim, in place or as a copy',
        params,
        body: editRequestSchema,
        response: { 200: assetSchema, ...ASK_AGAIN },
      },
    },
    ({ caller, params: { id }, body }, reply) => {
      const saving = edits.edit(caller, id, body);
      return body.requestId ? unlessSlow(reply, saving) : saving;
    },
  );

  api.post(
    '/assets/:id/revert',
    {
      schema: {
        summary: 'Make the original, or another version, current',
        params,
        body: revertRequestSchema,
        response: { 200: assetSchema, ...ASK_AGAIN },
      },
    },
    ({ caller, params: { id }, body }, reply) =>
      unlessSlow(reply, edits.revert(caller, id, body?.versionId)),
  );

  api.post(
    '/assets/location',
    {
      schema: {
        summary: 'Give assets a version without their location, or undo that',
        body: locationRequestSchema,
        response: { 200: locationResultSchema, ...ASK_AGAIN },
      },
    },
    ({ caller, body }, reply) => unlessSlow(reply, edits.setWithoutLocation(caller, body)),
  );

  api.get(
    '/assets/:id/versions',
    { schema: { summary: "An asset's versions", params, response: { 200: versionListSchema } } },
    ({ caller, params: { id } }) => edits.listVersions(caller, id),
  );

  api.get(
    '/assets/:id/versions/:versionId/keyframes',
    {
      schema: {
        summary: 'Where a trim of a video can start',
        params: params.extend({ versionId: idSchema }),
        response: { 200: keyframesSchema, ...ASK_AGAIN },
      },
    },
    ({ caller, params: { id, versionId } }, reply) =>
      unlessSlow(reply, edits.keyframes(caller, id, versionId)),
  );
}
