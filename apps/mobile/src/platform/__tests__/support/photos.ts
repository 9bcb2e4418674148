import { emitting, nativeError } from './native-error';
import type { Phone } from './phone';

export interface PhoneItem {
  uri: string;
  kind: 'photo' | 'video';
  /** By PhotoKit's name for each. */
  files: Record<string, { fileName: string; bytes: Buffer }>;
  takenMs?: number;
  modifiedMs: number;
  durationMs: number;
  album: string;
  isInCloud: boolean;
}

const ADDED_MS = Date.UTC(2026, 5, 1);
let itemCount = 0;

/** Adds an item that is older than all the others. */
export function addItem(
  phone: Phone,
  fileName: string,
  more: Partial<PhoneItem> & { bytes?: Buffer } = {},
) {
  const id = ++itemCount;
  const kind = /\.(mov|mp4)$/i.test(fileName) ? 'video' : 'photo';
  const table = kind === 'video' ? 'video' : 'images';
  const item: PhoneItem = {
    uri:
      phone.os === 'ios'
        ? `ph://ED7AC36B-${id}/L0/001`
        : `content://media/external/${table}/media/${id}`,
    kind,
    takenMs: Date.UTC(2025, 0, 1) - id * 400,
    modifiedMs: ADDED_MS,
    durationMs: 0,
    album: 'Camera',
    isInCloud: false,
    ...more,
    files: { ...more.files, [kind]: { fileName, bytes: more.bytes ?? Buffer.from(fileName) } },
  };
  phone.items.push(item);
  return item;
}

interface Query {
  first: number;
  after?: string;
  toTime?: number;
  groupTypes?: string;
  groupName?: string;
  include: string[];
}

function edgeOf(phone: Phone, item: PhoneItem, { include }: Query) {
  const isIos = phone.os === 'ios';
  const types = isIos
    ? { photo: 'image', video: 'video' }
    : { photo: 'image/jpeg', video: 'video/mp4' };
  const fileSize = include.includes('fileSize') ? item.files[item.kind]?.bytes.length : null;
  return {
    node: {
      type: types[item.kind],
      image: { uri: item.uri, filename: null, fileSize, playableDuration: null },
      timestamp: (item.takenMs ?? (isIos ? 0 : ADDED_MS)) / 1000,
      modificationTimestamp: item.modifiedMs / 1000,
    },
  };
}

function iosPage(phone: Phone, query: Query) {
  const { first, after, toTime, groupTypes, groupName } = query;
  const fetched = phone.items.filter(
    ({ album, takenMs = Infinity }) =>
      (groupTypes === 'All' || album === groupName) &&
      (!toTime || takenMs <= Math.floor(toTime / 1000) * 1000),
  );
  const start = after ? fetched.findIndex(({ uri }) => uri === after) + 1 || fetched.length : 0;
  const items = fetched.slice(start, start + first);
  phone.assetsWalked += start + items.length;
  return {
    edges: items.map((item) => edgeOf(phone, item, query)),
    page_info: { has_next_page: start + first < fetched.length, end_cursor: items.at(-1)?.uri },
  };
}

function androidPage(phone: Phone, query: Query) {
  const { first, after, groupName, include } = query;
  const isSkipped = ({ kind, durationMs }: PhoneItem) =>
    include.includes('playableDuration') && kind === 'video' && durationMs === 0;
  // With no permission the library is empty, not refused.
  const rows = phone.items.filter(
    (item) =>
      phone.granted.size > 0 && (!groupName || item.album === groupName) && !isSkipped(item),
  );
  const end = Number(after ?? 0) + first;
  const hasMore = end < rows.length;
  return {
    edges: rows.slice(end - first, end).map((item) => edgeOf(phone, item, query)),
    page_info: { has_next_page: hasMore, ...(hasMore && { end_cursor: String(end) }) },
  };
}

export function photoModules(phone: Phone) {
  const short = (permission: string) => permission.replace('android.permission.', '');
  function ask(permission: string) {
    if (!phone.willGrant(short(permission))) return 'denied';
    phone.granted.add(short(permission));
    return 'granted';
  }

  return {
    RNCCameraRoll: {
      ...emitting,
      getPhotos: jest.fn(async (query: Query) => {
        if (phone.os === 'android') return androidPage(phone, query);
        if (phone.iosAccess !== 'denied') return iosPage(phone, query);
        throw nativeError('E_PHOTO_LIBRARY_AUTH_DENIED', 'Access to photo library was denied');
      }),
      getAlbums: async () =>
        [...new Set(phone.items.map(({ album }) => album))].map((title, index) => ({
          id: String(index),
          title,
          count: phone.items.filter(({ album }) => album === title).length,
          ...(phone.os === 'ios' && { type: 'Album' }),
        })),
      deletePhotos: jest.fn(async () => 'Files successfully deleted'),
      saveToCameraRoll: jest.fn(async () => ({ node: {} })),
    },

    RNCCameraRollPermission: {
      ...emitting,
      checkPermission: async () => phone.iosAccess,
      requestReadWritePermission: jest.fn(async () => phone.iosAccess),
      requestAddOnlyPermission: async () => phone.iosAccess,
    },

    PermissionsAndroid: {
      checkPermission: async (permission: string) => phone.granted.has(short(permission)),
      requestPermission: async (permission: string) => ask(permission),
      requestMultiplePermissions: async (permissions: string[]) =>
        Object.fromEntries(permissions.map((permission) => [permission, ask(permission)])),
    },
  };
}
