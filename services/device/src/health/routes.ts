import {
  damagedPageSchema,
  damagedQuerySchema,
  deviceDiagnosticsSchema,
  diskHealthSchema,
  diskNumberSchema,
  replacementSchema,
  replaceRequestSchema,
} from '@hearthroll/contracts';
import { z } from 'zod';
import type { Context } from '../context';
import type { Api } from '../http/api';
import { gatherDiagnostics } from './diagnostics';
import type { HealthService } from './service';

export function healthRoutes(api: Api, context: Context, health: HealthService): void {
  const response = { 200: diskHealthSchema };
  const params = z.object({ number: diskNumberSchema });

  api.get(
    '/disks',
    { schema: { summary: "Each disk's state and space, and the last check", response } },
    () => health.report(),
  );

  api.post(
    '/disks/look',
    { schema: { summary: 'Look for a missing disk now, and ask both how they are', response } },
    ({ caller }) => health.lookNow(caller),
  );

  api.post(
    '/disks/check',
    { schema: { summary: 'Begin to read and mend every copy of every file', response } },
    ({ caller }) => health.checkNow(caller),
  );

  api.get(
    '/disks/:number/replacement',
    {
      schema: {
        summary: 'The attached disks that could take the place of disk 1 or 2',
        params,
        response: { 200: replacementSchema },
      },
    },
    ({ caller, params }) => health.offers(caller, params.number),
  );

  api.post(
    '/disks/:number/replacement',
    {
      schema: {
        summary: 'Erase an offered disk, and begin to rebuild the mirror on it',
        params,
        body: replaceRequestSchema,
        response,
      },
    },
    ({ caller, params, body }) => health.replace(caller, params.number, body),
  );

  api.get(
    '/files/damaged',
    {
      schema: {
        summary: "The account's files that are bad on both disks",
        querystring: damagedQuerySchema,
        response: { 200: damagedPageSchema },
      },
    },
    ({ caller, query }) => health.listDamaged(caller, query),
  );

  api.get(
    '/diagnostics',
    {
      schema: {
        summary: 'Versions, counts and recent faults, with nothing private',
        response: { 200: deviceDiagnosticsSchema },
      },
    },
    () => gatherDiagnostics(context, health),
  );
}
