import { MINUTE_MS } from '@hearthroll/contracts';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

/** The date on this phone's calendar: `2023-12-09`. */
export function today(): string {
  const now = new Date();
  return new Date(now.getTime() - now.getTimezoneOffset() * MINUTE_MS).toISOString().slice(0, 10);
}

/** On the minute rather than at midnight, which moves when the phone changes its zone. */
function watchClock(onTick: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;
  function tick() {
    timer = setTimeout(tick, MINUTE_MS - (Date.now() % MINUTE_MS));
    onTick();
  }
  tick();
  const appState = AppState.addEventListener('change', onTick);
  return () => {
    clearTimeout(timer);
    appState.remove();
  };
}

export const useToday = () => useSyncExternalStore(watchClock, today);
