import {
  DEVICE_ERROR_STATUS,
  deviceErrorCodeSchema,
  ERROR_CODE_HEADER,
  type ErrorBody,
  HearthrollError,
} from '@hearthroll/contracts';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import type { Log } from '../log';

function describe(error: FastifyError | HearthrollError): ErrorBody {
  const { message } = error;
  if (error instanceof HearthrollError) {
    const code = deviceErrorCodeSchema.safeParse(error.code).data ?? 'INTERNAL';
    return { code, message, params: error.params };
  }
  const status = error.statusCode ?? 500;
  if (status === 413) return { code: 'BODY_TOO_LARGE', message, params: {} };
  if (status === 415) return { code: 'UNSUPPORTED_MEDIA_TYPE', message, params: {} };
  if (status < 500) return { code: 'BAD_REQUEST', message, params: {} };
  return { code: 'INTERNAL', message: 'Something went wrong on the home device.', params: {} };
}

type SendRefusal = (body: ErrorBody, request: FastifyRequest, reply: FastifyReply) => unknown;

const sendAsJson: SendRefusal = (body, _, reply) => void reply.send(body);

/** Gives every refusal one shape. The log gets the route's pattern, never its URL. */
export function createErrorHandler(log: Log, send: SendRefusal = sendAsJson) {
  return (error: FastifyError, request: FastifyRequest, reply: FastifyReply): unknown => {
    const body = describe(error);
    const status = DEVICE_ERROR_STATUS[body.code];
    if (status === 500) {
      log.fault('A request failed', error, {
        method: request.method,
        route: request.routeOptions.url,
      });
    }
    if (body.params.retryAfterSeconds) reply.header('retry-after', body.params.retryAfterSeconds);
    return send(body, request, reply.code(status).header(ERROR_CODE_HEADER, body.code));
  };
}
