import { cancelled } from '@hearthroll/client';
import { HearthrollError, type ErrorCode } from '@hearthroll/contracts';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { PHONE_API, STATE_SOCKET, type Conditions, type PhoneState } from '../../preview/protocol';

/** This page's live copy of what the preview's server knows about the phone. */
export const phoneState = await new Promise<StoreApi<PhoneState>>((resolve) => {
  let store: StoreApi<PhoneState> | undefined;
  new WebSocket(`ws://${location.host}${STATE_SOCKET}`).onmessage = ({ data }) => {
    const next = JSON.parse(data as string) as PhoneState;
    if (store) store.setState(next);
    else resolve((store = createStore(() => next)));
  };
});

export function assertPhotoAccess(): void {
  if (!['full', 'limited'].includes(phoneState.getState().access.level)) {
    throw new HearthrollError('PHOTO_ACCESS_DENIED', 'The app may not read this phone’s photos.');
  }
}

/** Runs `work`, and turns a browser's own failure into the one that a port promises. */
export async function failingAs<T>(
  code: ErrorCode,
  signal: AbortSignal | null | undefined,
  work: () => Promise<T>,
): Promise<T> {
  try {
    return await work();
  } catch (error) {
    if (signal?.aborted) throw cancelled();
    throw error instanceof HearthrollError
      ? error
      : new HearthrollError(code, (error as Error).message);
  }
}

export function askPhone<T>(path: string, failure: ErrorCode, init: RequestInit = {}): Promise<T> {
  return failingAs(failure, init.signal, async () => {
    const response = await fetch(PHONE_API + path, init);
    if (response.ok) return (await response.json()) as T;
    const { code = failure, message } = (await response.json()) as {
      code?: ErrorCode;
      message: string;
    };
    throw new HearthrollError(code, message);
  });
}

export function tellPhone<T>(method: string, path: string, json: unknown): Promise<T> {
  return askPhone(path, 'UNEXPECTED_REPLY', {
    method,
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(json),
  });
}

export async function setConditions(change: Partial<Conditions>): Promise<void> {
  phoneState.setState(change);
  await tellPhone('PATCH', '/conditions', change);
}
