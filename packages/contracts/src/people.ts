import { z } from 'zod';
import { idSchema } from './assets';
import { MAX_BATCH_SIZE } from './limits';
import { pageQuerySchema } from './timeline';
import { titleSchema } from './titles';

export const MAX_PERSON_NAME_CHARS = 60;
/** Of a crowd, only the clearest faces are kept. */
export const MAX_FACES_IN_PICTURE = 40;

export const personNameSchema = titleSchema(MAX_PERSON_NAME_CHARS);

/** Faces in Recently deleted, and those that an edit has cut away, count nowhere. */
export const personSchema = z.object({
  id: z.string(),
  accountId: z.string(),
  name: z.string().nullable(),
  faceCount: z.int(),
  hidden: z.boolean(),
  coverFaceId: z.string().nullable(),
});
export type Person = z.infer<typeof personSchema>;

export const faceSchema = z.object({ id: z.string(), assetId: z.string() });
export type Face = z.infer<typeof faceSchema>;

/** These lists reorder as faces arrive, so a cursor is only the number of rows before it. */
export const rankedPageQuerySchema = pageQuerySchema.extend({
  cursor: z.coerce.number().int().min(0).default(0),
});
export type RankedPageQuery = z.infer<typeof rankedPageQuerySchema>;

/** Whoever is `seenOnce` is most often a passer-by. Naming them makes them `familiar`. */
export const peopleShelfSchema = z.enum(['familiar', 'seenOnce', 'hidden']);
export type PeopleShelf = z.infer<typeof peopleShelfSchema>;

export const peopleQuerySchema = rankedPageQuerySchema.extend({
  shelf: peopleShelfSchema.default('familiar'),
});
export type PeopleQuery = z.infer<typeof peopleQuerySchema>;

const nextCursor = z.string().nullable();

/** Those with a name first, then those with the most faces. */
export const peoplePageSchema = z.object({ people: z.array(personSchema), nextCursor });
export type PeoplePage = z.infer<typeof peoplePageSchema>;

/** The newest photo first. */
export const facePageSchema = z.object({ faces: z.array(faceSchema), nextCursor });
export type FacePage = z.infer<typeof facePageSchema>;

/** A `data:` address, so that a phone can show it without keeping a file. */
export const facePictureSchema = z.object({ uri: z.string() });

export const personChangeSchema = z
  .object({ name: personNameSchema.nullable(), hidden: z.boolean() })
  .partial();
export type PersonChange = z.infer<typeof personChangeSchema>;

/** The one that is kept takes the other's name only if it has none. */
export const personMergeSchema = z.object({ intoId: idSchema });

export const faceMoveSchema = z.object({
  faceIds: z.array(idSchema).min(1).max(MAX_BATCH_SIZE),
  /** Null makes a new person of them. */
  personId: idSchema.nullable(),
});
export type FaceMove = z.infer<typeof faceMoveSchema>;
