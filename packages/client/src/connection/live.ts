import { API_PREFIX, deviceEventSchema, EVENT_HEARTBEAT_MS } from '@hearthroll/contracts';
import { isEqual, noop, random } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';
import type { Transport } from '../ports';
import type { LiveState } from '../session/types';
import type { DeviceLink } from './link';
import { parseJson } from './replies';
import type { Router } from './router';

const FIRST_EVENT_TIMEOUT_MS = 10_000;
const SILENCE_TIMEOUT_MS = 2.5 * EVENT_HEARTBEAT_MS;
const FIRST_RETRY_MS = 500;
const LONGEST_RETRY_MS = 15_000;

/** Follows the device's event socket for as long as anyone listens. */
export function createLiveEvents(
  transport: Transport,
  router: Router,
  link: DeviceLink,
  onHeard: (isFirst: boolean) => void,
) {
  const state = createStore<LiveState>(() => ({
    connection: 'connecting',
    mark: null,
    tasks: [],
    disks: null,
  }));
  const listeners = new Set<symbol>();
  /** The one socket whose news counts. */
  let current: { close: () => void } | undefined;
  /** Watches for silence while there is a socket, and waits to retry while there is none. */
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;

  function setTimer(action: () => void, ms: number): void {
    clearTimeout(timer);
    timer = setTimeout(action, ms);
  }

  function setConnection(connection: LiveState['connection']): void {
    if (state.getState().connection !== connection) state.setState({ connection });
  }

  function hangUp(): void {
    const socket = current;
    current = undefined;
    clearTimeout(timer);
    socket?.close();
  }

  function retryLater(): void {
    hangUp();
    router.doubt();
    const delayMs = Math.min(FIRST_RETRY_MS * 2 ** failures++, LONGEST_RETRY_MS);
    setTimer(dial, random(delayMs / 2, delayMs));
    setConnection('offline');
  }

  function dial(): void {
    hangUp();
    const socket = (current = { close: noop });
    let hasSpoken = false;
    setTimer(retryLater, FIRST_EVENT_TIMEOUT_MS);

    const onMessage = (text: string) => {
      if (current !== socket) return;
      onHeard(!hasSpoken);
      hasSpoken = true;
      setTimer(retryLater, SILENCE_TIMEOUT_MS);
      // An event that only a newer device knows still shows that the link is alive.
      const event = parseJson(deviceEventSchema, text);
      if (event?.type === 'disks.changed' && !isEqual(event.payload, state.getState().disks)) {
        state.setState({ disks: event.payload });
      }
      if (event?.type === 'library.changed') state.setState({ mark: event.payload });
      if (event?.type === 'tasks.changed') state.setState({ tasks: event.payload.tasks });
      failures = 0;
      setConnection('online');
    };
    const onClose = () => {
      if (current !== socket) return;
      // A refused socket cannot say why. A plain call finds a stale token or a removed phone.
      if (!hasSpoken) link.call('GET', '/account').catch(noop);
      retryLater();
    };
    link
      .locate(`${API_PREFIX}/events`)
      .then((events) => {
        if (current === socket) socket.close = transport.openSocket(events, { onMessage, onClose });
      })
      .catch(() => current === socket && retryLater());
  }

  function reconnect(): void {
    failures = 0;
    if (listeners.size > 0) dial();
  }

  router.onMove(() => {
    if (router.state.getState().way !== 'none') reconnect();
    else if (current) retryLater();
  });
  router.state.subscribe(({ isLocked }, before) => {
    if (before.isLocked && !isLocked) reconnect();
  });

  return {
    state,
    listen: () => {
      const listener = Symbol();
      if (listeners.add(listener).size === 1) dial();
      return () => {
        if (!listeners.delete(listener) || listeners.size > 0) return;
        hangUp();
        setConnection('connecting');
      };
    },
    reconnect,
    close(): void {
      listeners.clear();
      hangUp();
      setConnection('offline');
    },
  };
}
