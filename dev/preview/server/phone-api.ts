import { createHash } from 'node:crypto';
import type { LocalPage, LocalStanding, PreparedFile } from '@hearthroll/client';
import { HearthrollError } from '@hearthroll/contracts';
import type { PhoneAlbum } from '@hearthroll/mobile/src/platform/types';
import { countBy, memoize, omit } from 'es-toolkit';
import express, { Router, type ErrorRequestHandler } from 'express';
import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';
import { appLibraries } from '../../../scripts/licences';
import type { PhoneState } from '../protocol';
import type { CameraRoll, RollItem } from './camera-roll';
import type { Forwarder } from './forwarder';
import { drawPicture, readLibraryDetails } from './roll-media';

const PAGE_SIZE = 500;
/** Limited access shows this many of the newest items. */
const LIMITED_COUNT = 6;

const conditionsSchema = z
  .strictObject({
    wifi: z.boolean(),
    mobileData: z.boolean(),
    awayFromHome: z.boolean(),
    slowLink: z.boolean(),
    bluetooth: z.enum(['on', 'off', 'denied']),
    access: z.object({
      level: z.enum(['unasked', 'full', 'limited', 'denied']),
      keepsLocation: z.boolean(),
    }),
  })
  .partial();
const pageQuerySchema = z.object({
  albumId: z.string().optional(),
  cursor: z.coerce.number().int().min(0).default(0),
});
const addressSchema = z.object({ host: z.string(), port: z.coerce.number() });
const idsSchema = z.object({ localIds: z.array(z.string()) });
const receivedFileSchema = z.object({ fileName: z.string().min(1), receipt: z.int() });
const newItemSchema = z.object({
  original: receivedFileSchema,
  motion: receivedFileSchema.optional(),
  modifiedMs: z.number(),
  album: z.string(),
});

interface Parts {
  state: StoreApi<PhoneState>;
  roll: CameraRoll;
  forwarder: Forwarder;
  onHash(fileName: string): void;
}

/** The half of the stand-in phone that a browser cannot be: its files and its switches. */
export function phoneApi({ state, roll, forwarder, ...hooks }: Parts): Router {
  const receivedFiles: string[] = [];

  function visibleItems() {
    const limited = state.getState().access.level === 'limited';
    return limited ? roll.items().slice(0, LIMITED_COUNT) : roll.items();
  }

  function findPart({ localId, index = '0' }: { localId: string; index?: string }) {
    const item = roll.find(localId);
    const part = item?.parts[Number(index)];
    if (!item || !part || item.behaviour === 'missing') throw new Error('There is no such file.');
    return { item, ...part };
  }

  function redeem({ fileName, receipt }: z.infer<typeof receivedFileSchema>) {
    const content = receivedFiles[receipt];
    if (!content) throw new Error('That file was never received.');
    return { fileName, content };
  }

  const pictureOf = memoize(async (item: RollItem) => {
    const found = roll.locate(findPart(item).source);
    return typeof found === 'string' ? drawPicture(item, found) : found;
  });

  const api = Router();

  api.patch('/conditions', express.json(), (request, response) => {
    state.setState(conditionsSchema.parse(request.body));
    response.json(state.getState());
  });

  api.get('/pin', async (request, response) => {
    response.json(await forwarder.readPin(addressSchema.parse(request.query)));
  });

  api.get('/libraries', async (_, response) => {
    response.json(await appLibraries());
  });

  api.get('/albums', (_, response) => {
    const counts = Object.entries(countBy(visibleItems(), (item) => item.album));
    response.json(counts.map(([title, count]): PhoneAlbum => ({ id: title, title, count })));
  });

  api.get('/roll', (request, response) => {
    const { albumId, cursor } = pageQuerySchema.parse(request.query);
    const items = visibleItems().filter((item) => !albumId || item.album === albumId);
    const end = cursor + PAGE_SIZE;
    response.json({
      items: items.slice(cursor, end).map((item) => omit(item, ['album', 'behaviour', 'parts'])),
      nextCursor: end < items.length ? String(end) : null,
    } satisfies LocalPage);
  });

  api.post('/files', async (request, response) => {
    response.json(receivedFiles.push(await roll.receive(request)) - 1);
  });

  api.post('/roll', express.json(), async (request, response) => {
    const { original, motion, ...details } = newItemSchema.parse(request.body);
    const file = redeem(original);
    const parts = motion && [{ role: 'motion' as const, ...redeem(motion) }];
    await roll.add([{ ...file, ...details, ...(await readLibraryDetails(file.content)), parts }]);
    response.status(201).json({});
  });

  api.post('/roll/standings', express.json(), (request, response) => {
    const wanted = new Set(idsSchema.parse(request.body).localIds);
    const found = visibleItems().filter(({ localId }) => wanted.has(localId));
    response.json(
      found.map(({ localId, modifiedMs }): LocalStanding => ({
        localId,
        modifiedMs,
        isRemovable: true,
        hasUnlistedFiles: false,
      })),
    );
  });

  api.delete('/roll', express.json(), async (request, response) => {
    await roll.remove(idsSchema.parse(request.body).localIds);
    response.json({});
  });

  api.get('/roll/:localId', (request, response) => {
    response.json(findPart(request.params).item);
  });

  api.get('/roll/:localId/picture', async (request, response) => {
    const picture = await pictureOf(findPart(request.params).item);
    if (!picture) throw new Error('This file has no picture that a browser can show.');
    response.type('jpeg').set('cache-control', 'private, max-age=86400').send(picture);
  });

  api.get('/roll/:localId/parts/:index', (request, response) => {
    const found = roll.locate(findPart(request.params).source);
    response.type('bin').set('cache-control', 'no-store');
    if (typeof found === 'string') response.sendFile(found, { dotfiles: 'allow' });
    else response.send(found);
  });

  // The answer starts with a space for each percent hashed, which shows progress and is still JSON.
  api.post('/roll/:localId/parts/:index/hash', async (request, response) => {
    const { source, fileName } = findPart(request.params);
    const { bytes, size } = await roll.read(source);
    hooks.onHash(fileName);
    const hash = createHash('sha256');
    const percentAt = (offset: number) => Math.floor((100 * offset) / size);
    let hashed = 0;
    response.type('json');
    for await (const chunk of bytes as AsyncIterable<Buffer>) {
      if (response.destroyed) return;
      hash.update(chunk);
      response.write(' '.repeat(percentAt(hashed + chunk.length) - percentAt(hashed)));
      hashed += chunk.length;
    }
    const prepared: Omit<PreparedFile, 'handle'> = { size, sha256: hash.digest('hex') };
    response.end(JSON.stringify(prepared));
  });

  const explain: ErrorRequestHandler = (error: Error, _, response, next) => {
    if (response.headersSent) return next(error);
    const code = error instanceof HearthrollError ? error.code : undefined;
    response.status(error instanceof z.ZodError ? 400 : 404).json({ code, message: error.message });
  };
  return api.use(explain);
}
