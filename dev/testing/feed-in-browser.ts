import { join } from 'node:path';
import type { FeedStore } from '@hearthroll/client';
import { HearthrollError } from '@hearthroll/contracts';
import { noop, once } from 'es-toolkit';
import { build } from 'esbuild';
import type { Browser } from 'playwright-core';
import type { EmulatorLogin, signInToFeed } from './feed-sign-in';

declare const bundled: { signInToFeed: typeof signInToFeed };
declare function tellWatcher(id: number, answer: unknown): Promise<void>;

type Methods = Record<keyof FeedStore, (...args: unknown[]) => unknown>;
type Watcher = (answer: unknown) => void;

const script = once(async () => {
  const { outputFiles } = await build({
    entryPoints: [join(import.meta.dirname, 'feed-sign-in.ts')],
    bundle: true,
    globalName: 'bundled',
    write: false,
  });
  return outputFiles[0]?.text;
});

/**
 * The real store, in a page, where the SDK speaks WebChannel as it does on a phone. In Node it speaks
 * gRPC, and the emulator garbles such a stream if a write reaches it just as a listener starts.
 */
export async function openStoreIn(browser: Browser, login: EmulatorLogin) {
  const watchers: Watcher[] = [];
  const page = await browser.newPage();
  await page.exposeFunction('tellWatcher', (id: number, answer: unknown) => watchers[id]?.(answer));
  await page.goto(login.firestoreUrl);
  await page.addScriptTag({ content: await script() });
  const remote = await page.evaluateHandle(
    async (as) => (await bundled.signInToFeed(as)).store as Methods,
    login,
  );
  let isClosed = false;
  /** What an app was waiting for when it was killed never comes. */
  const unlessClosed = (error: Error) =>
    new Promise<never>((_, reject) => isClosed || reject(error));

  const watch =
    (name: keyof FeedStore) =>
    (...args: unknown[]) => {
      const id = watchers.push(args.pop() as Watcher) - 1;
      const started = remote
        .evaluateHandle(
          (store, call) =>
            store[call.name](...call.args, (answer: unknown) =>
              tellWatcher(call.id, answer),
            ) as () => void,
          { name, args, id },
        )
        .catch(unlessClosed);
      return () => {
        watchers[id] = noop;
        void started.then((handle) => handle.evaluate((stop) => stop())).catch(unlessClosed);
      };
    };

  const ask =
    (name: keyof FeedStore) =>
    async (...args: unknown[]) => {
      const outcome = await remote
        .evaluate(
          (store, call) =>
            (store[call.name](...call.args) as Promise<unknown>).then(
              (answer) => ({ answer }),
              ({ code, message }: HearthrollError) => ({ code, message }),
            ),
          { name, args },
        )
        .catch(unlessClosed);
      if ('code' in outcome) throw new HearthrollError(outcome.code, outcome.message);
      return outcome.answer;
    };

  const store: Methods = {
    watchPairs: watch('watchPairs'),
    watchPosts: watch('watchPosts'),
    watchReactions: watch('watchReactions'),
    hasPair: ask('hasPair'),
    read: ask('read'),
    write: ask('write'),
  };
  return {
    store: store as FeedStore,
    close() {
      isClosed = true;
      return page.close();
    },
  };
}
