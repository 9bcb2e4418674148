import { buffer } from 'node:stream/consumers';
import {
  hasErrorCode,
  ignoring,
  MAX_PEER_LISTINGS,
  type PeerRendition,
} from '@hearthroll/contracts';
import { memoize } from 'es-toolkit';
import pLimit, { type LimitFunction } from 'p-limit';
import type { Context, KeyHolder } from '../context';
import type { PictureName } from '../disks/paths';
import type { Download } from '../downloads/service';
import { PICTURE_NAMES } from '../files/stored-file';
import { notFound } from '../not-found';
import type { Background } from './background';
import type { Copies } from './copies';
import { friendUnreachable } from './faults';
import { findFriend, type FriendRow } from './friend-queries';
import type { Listings } from './listings';
import type { Peers } from './peers';
import * as queries from './received-queries';
import type { FetchStep } from './tables';

const RETRY_AFTER_MS = 5 * 60_000;

interface Parts {
  background: Background;
  copies: Copies;
  listings: Listings;
  peers: Peers;
}

/** Brings friends' pictures to this device: when a phone asks, and ahead of that. */
export function createFetcher({ db }: Context, { background, copies, listings, peers }: Parts) {
  const picturesOnTheWay = new Map<string, Promise<Download>>();
  const laneOf = memoize<(name: string) => LimitFunction>(() => pLimit(1));
  const retries = new Map<string, NodeJS.Timeout>();

  async function fromAuthor(holder: KeyHolder, row: queries.ItemRow, rendition: PeerRendition) {
    const friend = (await findFriend(db, holder, row.pair_id)) ?? notFound('friend');
    const offers = await peers.reach(friend);
    if (typeof offers === 'string') throw friendUnreachable();
    const post = { id: row.received_post_id, sealed: row.post_sealed };
    const { grant } = holder.key.open('received_posts', post);
    const download = await offers.download(
      grant,
      holder.key.open('received_items', row),
      rendition,
    );
    return { download, isWorthKeeping: !peers.isHousemate(friend) };
  }

  async function loadPicture(holder: KeyHolder, row: queries.ItemRow, name: PictureName) {
    const kept = await copies.open(holder, row, name);
    if (kept) {
      const mimeType = name === 'thumbnail' ? 'image/webp' : 'image/jpeg';
      return { mimeType, bytes: await buffer(kept.read(0, kept.size)) };
    }
    const { download, isWorthKeeping } = await fromAuthor(holder, row, name);
    if (isWorthKeeping && 'bytes' in download) {
      const { bytes } = download;
      await copies.keep(holder, row, name, { size: bytes.length, read: () => [bytes] });
    }
    return download;
  }

  function picture(holder: KeyHolder, row: queries.ItemRow, name: PictureName): Promise<Download> {
    const id = `${row.id}/${name}`;
    const loading =
      picturesOnTheWay.get(id) ??
      loadPicture(holder, row, name).finally(() => picturesOnTheWay.delete(id));
    picturesOnTheWay.set(id, loading);
    return loading;
  }

  async function keepOriginal(holder: KeyHolder, row: queries.ItemRow): Promise<void> {
    if (await copies.open(holder, row, 'file')) return;
    const { download } = await fromAuthor(holder, row, 'file');
    if (!('source' in download)) return;
    const { source } = download;
    async function* read() {
      for await (const piece of source.read(0, source.size)) {
        if (!background.holderOf(holder.accountId)) throw friendUnreachable();
        yield piece;
      }
    }
    const sha256 = holder.key.open('received_items', row).contentHash;
    await copies.keep(holder, row, 'file', { size: source.size, read, sha256 });
  }

  async function keepPictures(holder: KeyHolder, row: queries.ItemRow): Promise<void> {
    if (holder.key.open('received_items', row).pictureState !== 'ready') return;
    for (const name of PICTURE_NAMES) await picture(holder, row, name);
  }

  /** Does one piece of what is left, and says whether there was any. */
  async function fetchNext(holder: KeyHolder, pairId: string, step: FetchStep): Promise<boolean> {
    const friend = await findFriend(db, holder, pairId);
    if (!friend?.peer || peers.isHousemate(friend)) return false;
    const unlisted =
      step === 'pictures' ? await queries.listUnlistedPosts(db, friend.id, MAX_PEER_LISTINGS) : [];
    if (await listings.refresh(holder, friend, unlisted)) throw friendUnreachable();

    const row = await queries.findNextToFetch(db, friend.id, step);
    if (!row) return unlisted.length > 0;
    // What the device will not give is passed over. A phone may still ask for it.
    await (step === 'pictures' ? keepPictures : keepOriginal)(holder, row).catch(
      ignoring('NOT_FOUND'),
    );
    await queries.updateItem(db, row.id, { to_fetch: step === 'pictures' ? 'file' : null });
    if (step === 'pictures') drain(friend, 'file');
    return true;
  }

  /** Each friend has a lane for each step, so that a slow one holds up nobody else. */
  function drain(friend: Pick<FriendRow, 'id' | 'account_id' | 'pair_id'>, step: FetchStep): void {
    const { id, account_id, pair_id } = friend;
    const name = `${id}/${step}`;
    const lane = laneOf(name);
    if (lane.pendingCount > 0) return;

    async function work(holder: KeyHolder): Promise<void> {
      clearTimeout(retries.get(name));
      try {
        while (background.holderOf(account_id) && (await fetchNext(holder, pair_id, step)));
      } catch (error) {
        if (!hasErrorCode(error, 'FRIEND_UNREACHABLE')) throw error;
        const again = () => drain({ id, account_id, pair_id }, step);
        retries.set(name, setTimeout(again, RETRY_AFTER_MS).unref());
      }
    }
    void lane(() => background.run(account_id, work));
  }

  return {
    catchUp(friend: FriendRow): void {
      drain(friend, 'pictures');
      drain(friend, 'file');
    },

    /** An original that is not kept here streams through from the author's device. */
    async download(holder: KeyHolder, row: queries.ItemRow, rendition: PeerRendition) {
      if (rendition === 'thumbnail' || rendition === 'preview') {
        return picture(holder, row, rendition);
      }
      const source = rendition === 'file' && (await copies.open(holder, row, 'file'));
      if (!source) return (await fromAuthor(holder, row, rendition)).download;
      const { fileName, mimeType } = holder.key.open('received_items', row);
      return { fileName, mimeType, source };
    },
  };
}
