import type { SwaggerOptions } from '@fastify/swagger';
import { PHONE_KEY_HEADER } from '@hearthroll/contracts';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { SERVER_VERSION } from '../version';

const SECURITY: Record<string, Record<string, string[]>[]> = {
  anyone: [],
  visitor: [{ idToken: [] }],
  caller: [{ idToken: [], phoneKey: [] }],
};

export const OPENAPI_OPTIONS: SwaggerOptions = {
  exposeHeadRoutes: true,
  openapi: {
    openapi: '3.1.0',
    info: { title: 'Hearthroll home device', version: SERVER_VERSION },
    components: {
      securitySchemes: {
        idToken: { type: 'http', scheme: 'bearer', description: 'A Firebase ID token' },
        phoneKey: { type: 'apiKey', in: 'header', name: PHONE_KEY_HEADER },
      },
    },
  },
  transform(input) {
    const { schema, url } = jsonSchemaTransform(input);
    const security = SECURITY[input.route.config?.admits ?? 'caller'];
    return { schema: { ...schema, security }, url };
  },
};
