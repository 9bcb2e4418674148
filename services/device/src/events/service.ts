import { setTimeout as sleep } from 'node:timers/promises';
import type { DeviceEvent } from '@hearthroll/contracts';
import type { AuthService } from '../auth/service';
import type { Caller, Context } from '../context';
import type { Tasks } from '../status/tasks';

/** During an import, an account's phones hear of it this often. */
const MIN_EVENT_GAP_MS = 250;

export type EventService = ReturnType<typeof createEventService>;

interface Subscriber {
  send(event: DeviceEvent): void;
  drop(): void;
}

/** Tells each account's phones when its library or the device's work for it has changed. */
export function createEventService({ catalog, log }: Context, auth: AuthService, work: Tasks) {
  const subscribers = new Map<Subscriber, Caller>();
  const stale = new Set<string>();
  const publishing = new Set<string>();

  const subscribersWhere = (matches: (caller: Caller) => boolean) =>
    [...subscribers].filter(([, caller]) => matches(caller)).map(([subscriber]) => subscriber);
  const subscribersOf = (accountId: string) =>
    subscribersWhere((caller) => caller.accountId === accountId);

  /** One round at a time for an account, so that an older state never follows a newer one. */
  async function publish(accountId: string): Promise<void> {
    stale.add(accountId);
    if (publishing.has(accountId)) return;
    publishing.add(accountId);
    try {
      while (stale.delete(accountId) && subscribersOf(accountId).length > 0) {
        const mark = await catalog.markOf(accountId);
        const tasks = await work.tasksOf({ accountId });
        const news = await work.newsOf({ accountId });
        for (const subscriber of subscribersOf(accountId)) {
          for (const event of news) subscriber.send(event);
          subscriber.send({ type: 'library.changed', payload: mark });
          subscriber.send({ type: 'tasks.changed', payload: { tasks } });
        }
        await sleep(MIN_EVENT_GAP_MS);
      }
    } catch (error) {
      log.fault('An event could not be sent', error);
      // They reconnect, and so learn what they missed.
      for (const subscriber of subscribersOf(accountId)) subscriber.drop();
    } finally {
      publishing.delete(accountId);
    }
  }

  catalog.onChange((accountId) => void publish(accountId));
  work.onChange((only) => {
    for (const { accountId } of subscribers.values()) {
      if (accountId === (only ?? accountId)) void publish(accountId);
    }
  });
  auth.onSignOut((phoneId) => {
    for (const subscriber of subscribersWhere((caller) => caller.phoneId === phoneId))
      subscriber.drop();
  });

  return {
    subscribe(caller: Caller, subscriber: Subscriber): () => void {
      subscribers.set(subscriber, caller);
      void publish(caller.accountId);
      return () => subscribers.delete(subscriber);
    },
  };
}
