/** Everything that the screens need from the phone. `index.js` hands the real ones to `<App>`. */
import type {
  ClientPorts,
  FilePicker,
  FeedPorts,
  FreeableLibrary,
  PhoneRadio,
  KeyValueStore,
  NetworkKind,
  Resource,
} from '@hearthroll/client';
import type { ComponentType, ReactNode, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export type Unsubscribe = () => void;

export interface PhotoAccess {
  level: 'unasked' | 'full' | 'limited' | 'denied';
  /** False where Android would blank a file's coordinates, so that it is not the original. */
  keepsLocation: boolean;
}

export interface PhoneAlbum {
  id: string;
  title: string;
  count: number;
}

export interface RemovalQuestion {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
}

export interface PhotoLibrary extends FreeableLibrary {
  access(): Promise<PhotoAccess>;
  /** Shows the system's prompt, where it will still show one. */
  requestAccess(): Promise<PhotoAccess>;
  openSystemSettings(): Promise<void>;
  albums(): Promise<PhoneAlbum[]>;
  /** A URI that `<Image>` can show, for a video too. */
  pictureUri(localId: string): string;
  /** A URI that the video player can play. */
  videoUri(localId: string): string;
  onChange(listener: () => void): Unsubscribe;
  /** Copies one of an item's files (`LocalPart.ref`) to a path in the cache, from iCloud if need be. */
  copyToCache(ref: string, path: string, signal: AbortSignal): Promise<void>;
  /** Adds a downloaded file to the phone's library, unchanged, with its Live clip if it has one. */
  save(file: { uri: string; kind: 'photo' | 'video'; motionUri?: string }): Promise<void>;
  /**
   * Removes up to `MAX_REMOVALS_PER_PROMPT` items through the system's prompt. False if the person
   * declines. Before Android 11 the system has no such prompt, so `question` is asked instead.
   */
  remove(localIds: string[], question: RemovalQuestion): Promise<boolean>;
}

export interface NetworkMonitor {
  current(): Promise<NetworkKind>;
  onChange(listener: (network: NetworkKind) => void): Unsubscribe;
}

interface CachedFile {
  name: string;
  byteSize: number;
  modifiedMs: number;
}

/** The app's cache folder, which the system may empty. Paths are relative, with `/` between. */
export interface FileCache {
  /** Writes the whole file or nothing, and gives its size. Any status but 200 rejects. */
  download(
    from: Resource,
    path: string,
    signal?: AbortSignal,
    onProgress?: (bytes: number) => void,
  ): Promise<number>;
  /** A URI to show, save or share the file by; null if it is not there. */
  locate(path: string): Promise<string | null>;
  /** The files directly in a folder; none if it is not there. */
  list(folder: string): Promise<CachedFile[]>;
  /** Removes a file or a whole folder, if it is there. */
  remove(path: string): Promise<void>;
}

export interface Background {
  /** Has the system wake the app now and then. `signal` aborts when the time is up. */
  schedule(work: (signal: AbortSignal) => Promise<void>): Promise<void>;
  unschedule(): Promise<void>;
  keepScreenAwake(awake: boolean): void;
}

export interface Notice {
  /** What the system's settings call this kind of notification. */
  channelName: string;
  title: string;
  body: string;
}

export interface Notifier {
  requestPermission(): Promise<void>;
  /** Shows or updates the backup's progress. On Android that holds the foreground service. */
  showProgress(notice: Notice, fraction: number): Promise<void>;
  hideProgress(): Promise<void>;
  /** Replaces the one reminder, which the system shows even if the app never runs again. */
  remindAt(timeMs: number, notice: Notice): Promise<void>;
  cancelReminder(): Promise<void>;
}

export interface Sharing {
  /** Resolves also when the person closes the sheet. */
  shareFiles(files: { uri: string; mimeType: string }[]): Promise<void>;
  shareText(text: string): Promise<void>;
  copyText(text: string): void;
  pasteText(): Promise<string>;
}

export interface Locale {
  /** BCP 47 tags, the preferred one first. */
  languages(): string[];
  timeZone(): string;
  uses24HourClock(): boolean;
}

export interface ClockPickerProps {
  mode: 'date' | 'time';
  /** What a clock showed, counted as if it were UTC. */
  value: Date;
  label: string;
  scheme: 'light' | 'dark';
  onChange: (value: Date) => void;
  /** For a system whose picker is a dialog, which the app must open. */
  renderButton: (open: () => void) => ReactNode;
}

export interface TileMapProps {
  /** Each `png` is in base 64. */
  tiles: { x: number; y: number; png: string }[];
  zoom: number;
  tilePixels: number;
  region: { latitude: number; longitude: number; latitudeDelta: number; longitudeDelta: number };
}

export interface VideoControls {
  seek(timeMs: number): void;
}

export interface VideoPlayerProps {
  ref?: Ref<VideoControls>;
  source: Resource;
  paused: boolean;
  /** The system's own controls, with seeking. */
  controls: boolean;
  style?: StyleProp<ViewStyle>;
  onReady?(): void;
  /** Several times a second while it plays. */
  onTime?: (timeMs: number) => void;
  onEnd?(): void;
  onError?(): void;
}

export interface OpenSourceLibrary {
  /** Its name and version. */
  title: string;
  /** As SPDX names it. Empty where only the text says. */
  licence: string;
  text: string;
}

export interface Platform extends ClientPorts, FeedPorts {
  storage: KeyValueStore;
  photos: PhotoLibrary;
  network: NetworkMonitor;
  cache: FileCache;
  background: Background;
  notifier: Notifier;
  sharing: Sharing;
  picker: FilePicker;
  radio: PhoneRadio;
  locale: Locale;
  /** Those that this build was made with. */
  listLibraries(): Promise<OpenSourceLibrary[]>;
  ClockPicker: ComponentType<ClockPickerProps>;
  VideoPlayer: ComponentType<VideoPlayerProps>;
  /** The system's map view, where it can show the app's own tiles and no others. */
  TileMap?: ComponentType<TileMapProps>;
}
