import {
  deviceErrorCodeSchema,
  ERROR_CODE_HEADER,
  errorBodySchema,
  HearthrollError,
} from '@hearthroll/contracts';
import { attempt } from 'es-toolkit';
import type { z } from 'zod';
import type { HttpReply } from '../ports';

export const isSuccess = ({ status }: Pick<HttpReply, 'status'>) => status >= 200 && status < 300;

/** A gateway that cannot reach what is behind it. Tunnel services add 520 to 530. */
const isGatewayFault = (status: number) =>
  [408, 502, 503, 504].includes(status) || (status >= 520 && status <= 530);

/** Undefined for text that is not JSON of that shape. */
export function parseJson<Value>(schema: z.ZodType<Value>, text: string): Value | undefined {
  const [, json] = attempt<unknown, Error>(() => JSON.parse(text));
  return schema.safeParse(json).data;
}

export function unexpectedReply({ status }: HttpReply): HearthrollError {
  const message = `The answer (HTTP ${status}) is not one that a Hearthroll device gives.`;
  return new HearthrollError('UNEXPECTED_REPLY', message, { status });
}

/** What a failed call means. A proxy's status never passes for one of the device's refusals. */
export function errorOfReply(reply: HttpReply): HearthrollError {
  const refusal = parseJson(errorBodySchema, reply.body);
  if (refusal) return new HearthrollError(refusal.code, refusal.message, refusal.params);
  const code = deviceErrorCodeSchema.safeParse(reply.headers[ERROR_CODE_HEADER]).data;
  if (code) return new HearthrollError(code, `The device refused the request (${code}).`);

  const { status } = reply;
  if (status === 413) {
    const message = 'Something on the way to the device refuses a request this large.';
    return new HearthrollError('BODY_TOO_LARGE', message);
  }
  if (isGatewayFault(status)) {
    const message = `The way to the device is down (HTTP ${status}).`;
    return new HearthrollError('DEVICE_UNREACHABLE', message, { status });
  }
  return unexpectedReply(reply);
}

export function expectSuccess(reply: HttpReply): HttpReply {
  if (!isSuccess(reply)) throw errorOfReply(reply);
  return reply;
}

export function readReply<Value>(schema: z.ZodType<Value>, reply: HttpReply): Value {
  const value = parseJson(schema, expectSuccess(reply).body);
  if (value === undefined) throw unexpectedReply(reply);
  return value;
}
