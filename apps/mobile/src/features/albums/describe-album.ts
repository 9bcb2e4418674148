import type { AlbumSummary } from '@hearthroll/contracts';
import { i18n } from '../../i18n';

export const describeCount = (count: number) =>
  count === 0 ? i18n.t('albums.noItems') : i18n.t('albums.items', { count });

/** `12 items`, `12 items · Shared` or `12 items · From anna`. */
export function describeAlbum(album: AlbumSummary, accountId: string): string {
  const [maker] = album.members;
  const items = describeCount(album.assetCount);
  if (!maker) return items;
  return maker.id === accountId
    ? i18n.t('albums.shared', { items })
    : i18n.t('albums.sharedBy', { items, name: maker.username });
}
