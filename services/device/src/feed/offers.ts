import {
  hasErrorCode,
  HearthrollError,
  LARGE_PICTURE_PIXELS,
  MAX_POST_ASSETS,
  type PeerRendition,
  type SharedItem,
} from '@hearthroll/contracts';
import pLimit from 'p-limit';
import type { Context } from '../context';
import type { Download } from '../downloads/service';
import type { Grants } from '../grants';
import type { MediaProcessor } from '../media';
import { notFound } from '../not-found';
import { findPostGrants } from './friend-queries';

/** Friends who zoom in cannot keep the device's decoders from its own family. */
const MAX_WAITING_RENDERS = 2;

/** What an author's device gives to whoever has a post's grant. */
export interface Offers {
  /** For each grant, what it gives now; null for one that has ended. */
  list(tokens: string[]): Promise<(SharedItem[] | null)[]>;
  download(token: string, item: SharedItem, rendition: PeerRendition): Promise<Download>;
}

type Version = Pick<SharedItem, 'id' | 'currentVersionId'>;

export type OwnOffers = ReturnType<typeof createOwnOffers>;

/** This device's. They need no account's key, so they last through a restart. */
export function createOwnOffers(
  { db }: Context,
  { grants, media }: { grants: Grants; media: MediaProcessor },
) {
  const oneRenderAtATime = pLimit(1);

  async function open(token: string) {
    const grant = await grants.open(token);
    const [post] = grant ? await findPostGrants(db, grant.accountId, 'id', grant.id) : [];
    return post && grant;
  }

  async function itemsOf(token: string): Promise<SharedItem[] | null> {
    const grant = await open(token);
    if (!grant) return null;
    const { items } = await grants.list([grant], { limit: MAX_POST_ASSETS });
    return items.map(({ item }) => item);
  }

  async function download(
    token: string,
    version: Version,
    rendition: PeerRendition,
  ): Promise<Download> {
    const grant = (await open(token)) ?? notFound('asset');
    const granted = await grants.find([grant], version.id, version.currentVersionId);
    if (rendition !== 'large') return grants.download(granted, rendition);

    const render = () => media.renderFull(grants.read(granted), LARGE_PICTURE_PIXELS);
    const hasTime = oneRenderAtATime.pendingCount < MAX_WAITING_RENDERS;
    const bytes = hasTime && (await oneRenderAtATime(render));
    if (bytes) return { mimeType: 'image/jpeg', bytes };
    throw new HearthrollError('NO_PICTURE', 'There is no close-up of this file just now.');
  }

  return {
    list: (tokens: string[]) => pLimit(1).map(tokens, itemsOf),
    download,

    async playable(token: string, version: Version) {
      try {
        const video = await download(token, version, 'playback');
        if (!('source' in video)) notFound('asset');
        return { fileName: video.fileName, mimeType: video.mimeType, byteSize: video.source.size };
      } catch (error) {
        if (hasErrorCode(error, 'PLAYBACK_NOT_READY')) return null;
        throw error;
      }
    },
  };
}
