import { paths } from './paths';

export type FileKind = 'original' | 'picture' | 'incoming' | 'catalog' | 'other';

const KINDS_BY_AREA: Record<string, FileKind> = {
  originals: 'original',
  incoming: 'incoming',
  catalog: 'catalog',
};

/** `area` is the folder directly inside the account's. */
export function placeOf(path: string): { accountId?: string; area?: string } {
  const [top, accountId, area] = path.split('/');
  return top === paths.accounts ? { accountId, area } : {};
}

export function kindOf(path: string): FileKind {
  const { area = '' } = placeOf(path);
  if (area === 'derived' && /\.(thumbnail|preview)$/.test(path)) return 'picture';
  return KINDS_BY_AREA[area] ?? 'other';
}
