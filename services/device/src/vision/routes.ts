import { visionStatusSchema, visionSwitchSchema } from '@hearthroll/contracts';
import type { Api } from '../http/api';
import type { VisionService } from './service';

export function visionRoutes(api: Api, vision: VisionService): void {
  const response = { 200: visionStatusSchema };
  const body = visionSwitchSchema;

  api.get(
    '/vision',
    { schema: { summary: 'What the device looks for in pictures', response } },
    ({ caller }) => vision.status(caller),
  );

  api.put(
    '/vision/faces',
    { schema: { summary: 'Switch face recognition. Off deletes all people', body, response } },
    (request) => vision.switchFaces(request.caller, request.body.enabled),
  );

  api.put(
    '/vision/free-text',
    { schema: { summary: 'Switch free-text search, for the whole device', body, response } },
    (request) => vision.switchFreeText(request.caller, request.body.enabled),
  );
}
