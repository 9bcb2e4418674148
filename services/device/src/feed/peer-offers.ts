import { buffer } from 'node:stream/consumers';
import {
  GRANT_HEADER,
  HearthrollError,
  MAX_PEER_LISTING_BYTES,
  MAX_PEER_PICTURE_BYTES,
  peerListingsSchema,
  peerPlaybackSchema,
} from '@hearthroll/contracts';
import { attempt } from 'es-toolkit';
import type { z } from 'zod';
import { notGiven } from './faults';
import type { Offers } from './offers';
import { type LineOptions, openLine, type Question } from './peer-line';

const JPEG = { mimeType: 'image/jpeg', opening: /^\xff\xd8\xff/ };
const WEBP = { mimeType: 'image/webp', opening: /^RIFF.{4}WEBP/s };

/** Another home's offers. All that it sends is bounded and checked, and none of it is decoded here. */
export function openPeerOffers(options: LineOptions): Offers {
  const ask = openLine(options);

  async function askFor<Value>(schema: z.ZodType<Value>, question: Question): Promise<Value> {
    const text = (await buffer(ask(question))).toString();
    const [, value] = attempt(() => schema.parse(JSON.parse(text)));
    if (value === null) throw notGiven();
    return value;
  }

  return {
    async list(grants) {
      const maxBytes = grants.length * MAX_PEER_LISTING_BYTES;
      const question = { path: '/peer/listings', body: { grants }, maxBytes };
      const { listings } = await askFor(peerListingsSchema, question);
      if (listings.length !== grants.length) throw notGiven();
      return listings;
    },

    async download(grant, item, rendition) {
      const version = `/peer/assets/${item.id}/versions/${item.currentVersionId}`;
      const path = `${version}/${rendition}`;
      const headers = { [GRANT_HEADER]: grant };

      async function* read(start: number, end: number) {
        const range = `bytes=${start}-${end - 1}`;
        let missing = end - start;
        for await (const piece of ask({
          path,
          headers: { ...headers, range },
          maxBytes: missing,
        })) {
          missing -= piece.length;
          yield piece;
        }
        if (missing > 0) throw notGiven();
      }

      if (rendition === 'file' || rendition === 'playback') {
        const question = { path: `${version}/playable`, headers, maxBytes: MAX_PEER_LISTING_BYTES };
        const file =
          rendition === 'file' ? item : (await askFor(peerPlaybackSchema, question)).playable;
        if (!file) throw new HearthrollError('PLAYBACK_NOT_READY', 'The video is being prepared.');
        const { fileName, mimeType, byteSize: size } = file;
        return { fileName, mimeType, source: { size, read } };
      }

      const { mimeType, opening } = rendition === 'thumbnail' ? WEBP : JPEG;
      const bytes = await buffer(
        ask({ path, headers, maxBytes: MAX_PEER_PICTURE_BYTES[rendition] }),
      );
      if (!opening.test(bytes.toString('latin1', 0, 12))) throw notGiven();
      return { mimeType, bytes };
    },
  };
}
