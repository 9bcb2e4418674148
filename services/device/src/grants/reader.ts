import {
  grantTokenSchema,
  HearthrollError,
  type PageQuery,
  type SharedItem,
  type SharedRendition,
} from '@hearthroll/contracts';
import { decodeCursor, encodeCursor } from '../assets/cursor';
import { takenAtOf } from '../assets/record';
import type { Context } from '../context';
import type { PictureName } from '../disks/paths';
import type { Download } from '../downloads/service';
import { type FileAccess, openFile } from '../files/stored-file';
import type { MediaProcessor, MediaSource } from '../media';
import { notFound } from '../not-found';
import { noPlayback, type Playback } from '../playback/service';
import { GrantKey } from '../vault/grant-key';
import { countItems, findItem, findLiveGrant, itemPage, type ItemRow } from './queries';

/** A grant whose token was shown. It is good for one request: open it again for the next. */
export interface OpenGrant {
  id: string;
  accountId: string;
  expiresAt: Date | null;
  /** That of the album which it follows. */
  title: string | null;
  key: GrantKey;
  /** How many commits its account had made when it was opened. */
  commitsSeen: number;
}

export interface GrantedItem {
  item: SharedItem;
  grant: OpenGrant;
  file(): FileAccess;
}

const idsOf = (grants: OpenGrant[]) => grants.map((grant) => grant.id);

function toGranted(grants: OpenGrant[], row: ItemRow): GrantedItem {
  const grant = grants.find(({ id }) => id === row.grant_id) ?? notFound('grant');
  return {
    grant,
    item: {
      id: row.asset_id,
      currentVersionId: row.version_id,
      kind: row.kind,
      ...grant.key.openDetails(row.version_id, row.sealed),
      byteSize: row.byte_size,
      takenAt: takenAtOf(row),
      width: row.width,
      height: row.height,
      durationMs: row.duration_ms,
      pictureState: row.picture_state,
    },
    file: () => ({
      accountId: grant.accountId,
      fileId: row.file_id,
      size: row.byte_size,
      key: grant.key.openFileKey(row.version_id, row.sealed),
    }),
  };
}

function noPicture(): never {
  throw new HearthrollError('NO_PICTURE', 'There is no picture of this file.');
}

const videoOf = (granted: GrantedItem) =>
  granted.item.kind === 'video' ? granted.file() : noPlayback();

/** The side of whoever holds a token. Nothing here needs an account's key. */
export function createGrantReader(
  context: Context,
  { media, playback }: { media: MediaProcessor; playback: Playback },
) {
  const { db, catalog, now } = context;
  const commitCounts = new Map<string, number>();
  const commitsOf = (accountId: string) => commitCounts.get(accountId) ?? 0;
  catalog.onChange((accountId) => commitCounts.set(accountId, commitsOf(accountId) + 1));

  /** Breaks off as soon as the grant no longer gives this version. */
  function whileGranted({ grant, item }: GrantedItem, source: MediaSource): MediaSource {
    let { commitsSeen } = grant;
    async function confirm(): Promise<void> {
      commitsSeen = commitsOf(grant.accountId);
      const isLive = await findLiveGrant(db, grant.key.tokenHash, new Date(now()));
      const row = isLive && (await findItem(db, [grant.id], item.id));
      if (row?.version_id !== item.currentVersionId) notFound('asset');
    }
    return {
      size: source.size,
      async *read(start, end) {
        for await (const piece of source.read(start, end)) {
          const hasExpired = grant.expiresAt !== null && now() >= grant.expiresAt.getTime();
          if (hasExpired || commitsOf(grant.accountId) !== commitsSeen) await confirm();
          yield piece;
        }
      },
    };
  }

  async function pictureOf(granted: GrantedItem, name: PictureName): Promise<Uint8Array> {
    if (granted.item.pictureState !== 'ready') noPicture();
    const file = openFile(context, granted.file());
    const kept = await file.readPicture(name);
    if (kept) return kept;
    const { pictures } = await media.analyse(file, { filename: '', timeZone: 'UTC' });
    if (!pictures) noPicture();
    await file.writePictures(pictures);
    return pictures[name];
  }

  const read = (granted: GrantedItem) => whileGranted(granted, openFile(context, granted.file()));

  return {
    /** Undefined alike for a token that is unknown, revoked or expired, or whose account is gone. */
    async open(token: string): Promise<OpenGrant | undefined> {
      const { data } = grantTokenSchema.safeParse(token);
      if (!data) return undefined;
      const key = new GrantKey(data);
      const commitsBefore = new Map(commitCounts);
      const row = await findLiveGrant(db, key.tokenHash, new Date(now()));
      if (!row) return undefined;
      return {
        id: row.id,
        accountId: row.account_id,
        expiresAt: row.expires_at,
        title: row.sealed_title && key.openTitle(row.sealed_title),
        key,
        commitsSeen: commitsBefore.get(row.account_id) ?? 0,
      };
    },

    /** What the grants give, merged in timeline order or its reverse. */
    async list(grants: OpenGrant[], query: PageQuery & { oldestFirst?: boolean }) {
      const { cursor, limit, oldestFirst } = query;
      const after = cursor ? decodeCursor(cursor) : undefined;
      const rows = await itemPage(db, idsOf(grants), { after, limit: limit + 1, oldestFirst });
      const last = rows.length > limit ? rows[limit - 1] : undefined;
      return {
        items: rows.slice(0, limit).map((row) => toGranted(grants, row)),
        nextCursor: last ? encodeCursor({ ...last, at: last.taken_at, id: last.asset_id }) : null,
      };
    },

    count: (grants: OpenGrant[]) => countItems(db, idsOf(grants)),

    /** Refuses an asset that none of the grants gives, and any version but its current one. */
    async find(grants: OpenGrant[], assetId: string, versionId?: string): Promise<GrantedItem> {
      const row = await findItem(db, idsOf(grants), assetId);
      if (!row || (versionId ?? row.version_id) !== row.version_id) notFound('asset');
      return toGranted(grants, row);
    },

    read,

    playbackStatus: (granted: GrantedItem) => playback.status(videoOf(granted)),

    /** For `sendDownload`. */
    async download(granted: GrantedItem, rendition: SharedRendition): Promise<Download> {
      const { fileName, mimeType } = granted.item;
      if (rendition === 'file') return { fileName, mimeType, source: read(granted) };
      if (rendition === 'playback') {
        const playable = await playback.open(videoOf(granted));
        return { ...playable, source: whileGranted(granted, playable.source) };
      }
      return {
        mimeType: rendition === 'thumbnail' ? 'image/webp' : 'image/jpeg',
        bytes: await pictureOf(granted, rendition),
      };
    },
  };
}
