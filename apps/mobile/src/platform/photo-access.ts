import { HearthrollError } from '@hearthroll/contracts';
import {
  iosReadGalleryPermission,
  iosRequestAddOnlyGalleryPermission,
  iosRequestReadWriteGalleryPermission,
  type CameraRollAuthorizationStatus,
} from '@react-native-camera-roll/camera-roll';
import { PermissionsAndroid, Platform, type Permission } from 'react-native';
import { callNative } from './faults';
import { installNotes } from './storage';
import type { PhotoAccess } from './types';

const ANDROID_10 = 29;
const ANDROID_11 = 30;
const ANDROID_13 = 33;
const ANDROID_14 = 34;

const SOME_PHOTOS = 'android.permission.READ_MEDIA_VISUAL_USER_SELECTED';
const LOCATION = 'android.permission.ACCESS_MEDIA_LOCATION';
const WRITING = 'android.permission.WRITE_EXTERNAL_STORAGE';

/** Android does not say whether it has ever shown the prompt. */
const HAS_ASKED = 'has-asked-for-photos';

const IOS_LEVELS: Record<CameraRollAuthorizationStatus, PhotoAccess['level']> = {
  granted: 'full',
  limited: 'limited',
  'not-determined': 'unasked',
  denied: 'denied',
  blocked: 'denied',
  unavailable: 'denied',
};

const isAtLeast = (apiLevel: number) => Number(Platform.Version) >= apiLevel;
const has = (permission: Permission) => PermissionsAndroid.check(permission);

const allPhotos = (): Permission[] =>
  isAtLeast(ANDROID_13)
    ? ['android.permission.READ_MEDIA_IMAGES', 'android.permission.READ_MEDIA_VIDEO']
    : ['android.permission.READ_EXTERNAL_STORAGE'];

/** Before Android 10, adding to the library means writing into a shared folder. */
export const savesToSharedFolder = () => Platform.OS === 'android' && !isAtLeast(ANDROID_10);

/** Before Android 11, an app that may write removes photos with no prompt at all. */
export const promptsToRemove = () => Platform.OS === 'ios' || isAtLeast(ANDROID_11);

const askToWrite = async () => (await PermissionsAndroid.request(WRITING)) === 'granted';

const android = {
  async level(): Promise<PhotoAccess['level']> {
    const granted = await Promise.all(allPhotos().map(has));
    if (granted.every(Boolean)) return 'full';
    if (granted.some(Boolean) || (isAtLeast(ANDROID_14) && (await has(SOME_PHOTOS)))) {
      return 'limited';
    }
    return (await installNotes.getItem(HAS_ASKED)) ? 'denied' : 'unasked';
  },

  keepsLocation: async () => !isAtLeast(ANDROID_10) || has(LOCATION),

  async ask() {
    const wanted = allPhotos();
    if (isAtLeast(ANDROID_14)) wanted.push(SOME_PHOTOS);
    if (isAtLeast(ANDROID_10)) wanted.push(LOCATION);
    await PermissionsAndroid.requestMultiple(wanted);
    await installNotes.setItem(HAS_ASKED, 'yes');
  },

  askToAdd: async () => !savesToSharedFolder() || askToWrite(),
};

const ios: typeof android = {
  level: async () => IOS_LEVELS[await iosReadGalleryPermission('readWrite')],
  keepsLocation: async () => true,
  ask: async () => void (await iosRequestReadWriteGalleryPermission()),
  askToAdd: async () => allowsUse(IOS_LEVELS[await iosRequestAddOnlyGalleryPermission()]),
};

const system = Platform.OS === 'ios' ? ios : android;

const refused = () =>
  new HearthrollError('PHOTO_ACCESS_DENIED', 'The app has no access to the photo library.');

const allowsUse = (level: PhotoAccess['level']) => level === 'full' || level === 'limited';

export const readAccess = (): Promise<PhotoAccess> =>
  callNative('INTERNAL', async () => ({
    level: await system.level(),
    keepsLocation: await system.keepsLocation(),
  }));

export const askForAccess = () => callNative('PHOTO_ACCESS_DENIED', () => system.ask());

/** Without access, Android lists an empty library and iOS may prompt. Neither must happen. */
export async function requireAccess(): Promise<PhotoAccess> {
  const access = await readAccess();
  if (!allowsUse(access.level)) throw refused();
  return access;
}

export async function requireWriting(): Promise<void> {
  if (!(await askToWrite())) throw refused();
}

export async function requireAdding(): Promise<void> {
  if (!(await system.askToAdd())) throw refused();
}
