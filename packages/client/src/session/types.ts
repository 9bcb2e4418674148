import type { Account, DeviceTask, DiskNews, ErrorCode, LibraryMark } from '@hearthroll/contracts';
import type { PinnedDevice } from '../connection/request';
import type { Routes } from '../connection/types';
import type { MediaStore } from '../media-store/types';
import type { HttpReply, Resource } from '../ports';
import type { Observable } from '../observable';

export interface FoundDevice extends PinnedDevice {
  name: string;
}

/** What the device last said over the event socket. */
export interface LiveState {
  connection: 'connecting' | 'online' | 'offline';
  mark: LibraryMark | null;
  tasks: DeviceTask[];
  disks: DiskNews | null;
}

/** One signed-in account on one device. The object stays the same until it signs out. */
export interface Session {
  account: Account;
  device: FoundDevice;
  media: MediaStore;
  routes: Routes;
  live: Observable<LiveState>;
  /** Keeps `live` current, reconnecting by itself, until the returned function is called. */
  listen(): () => void;
  /** Checks the link now, without waiting out a delay: for a change of network, or a wake. */
  reconnect(): void;
  /** Fetches a token now, signing in to Firebase again if need be. It never rejects. */
  renewSignIn(): Promise<void>;
  /** A JSON call to a route after `/api/v1`. It rejects unless the device accepts it. */
  call(method: string, route: string, body?: object): Promise<HttpReply>;
  /**
   * Any authorised call; `path` starts at `/api`. `deliver` makes the request and sets its own
   * time limit. It is called again if the device refuses the token and another is to be had.
   */
  exchange(path: string, deliver: (to: Resource) => Promise<HttpReply>): Promise<HttpReply>;
}

export type SignInState =
  | { step: 'restoring' }
  /** `reason` says why, where the person did not sign out themselves. */
  | { step: 'signedOut'; reason?: ErrorCode }
  /** The owner's reset has restored the sign-in, but only the recovery code opens the library. */
  | { step: 'openLibrary'; device: FoundDevice; username: string }
  /** At a first sign-in, before the key is made; or after the recovery code has opened it. */
  | { step: 'choosePassword'; device: FoundDevice; username: string; isRecovery?: boolean }
  | { step: 'saveRecoveryCode'; session: Session; recoveryCode: string }
  | { step: 'signedIn'; session: Session };

export type SignInProgress = 'checkingPassword' | 'checkingCode' | 'findingDevice' | 'unlocking';

export interface SignInOptions {
  onProgress?(progress: SignInProgress): void;
}

/** Each step that needs the network gives up after `SIGN_IN_TIMEOUT_MS`, and can be tried again. */
export interface Client {
  state: Observable<SignInState>;
  /**
   * Picks up the saved session. It needs no network. If the recovery code was never saved,
   * `saveRecoveryCode` follows once the session listens and the device answers.
   */
  restore(): Promise<void>;
  /** Takes an address as people type or paste it. */
  findDevice(address: string): Promise<FoundDevice>;
  signIn(
    device: FoundDevice,
    username: string,
    password: string,
    options?: SignInOptions,
  ): Promise<void>;
  /** Until the sign-in is complete or the code expires, this phone alone may give it again. */
  signInByPairingCode(code: string, options?: SignInOptions): Promise<void>;
  /** For a forgotten password. A code that is not that device's never leaves this phone. */
  signInByRecoveryCode(device: FoundDevice, code: string, options?: SignInOptions): Promise<void>;
  openLibrary(recoveryCode: string): Promise<void>;
  choosePassword(password: string): Promise<void>;
  /**
   * With no `currentPassword`, this phone's key is the proof. After `PASSWORD_CHANGE_PENDING`, or a
   * kill, the change finishes by itself; after any other error the old password holds.
   */
  changePassword(password: string, currentPassword?: string): Promise<void>;
  confirmRecoveryCode(): Promise<void>;
  /** Forgets the session here at once, and tells the device if it can be reached. */
  signOut(): Promise<void>;
}
