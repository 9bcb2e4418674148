import { daySchema, HearthrollError, idSchema } from '@hearthroll/contracts';
import { z } from 'zod';
import type { PagePosition } from './queries';

const cursorSchema = z.tuple([daySchema, z.iso.datetime(), idSchema]);

export function encodeCursor({ day, at, id }: PagePosition): string {
  return Buffer.from(`${day} ${at.toISOString()} ${id}`).toString('base64url');
}

export function decodeCursor(cursor: string): PagePosition {
  const { data } = cursorSchema.safeParse(Buffer.from(cursor, 'base64url').toString().split(' '));
  if (!data) throw new HearthrollError('BAD_REQUEST', "The cursor is not a page's nextCursor.");
  const [day, at, id] = data;
  return { day, at: new Date(at), id };
}
