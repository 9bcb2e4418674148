import { createAlbums } from '@hearthroll/client';
import { ignoring, MAX_BATCH_SIZE } from '@hearthroll/contracts';
import { debounce, delay, isEqual, noop, uniq } from 'es-toolkit';
import pLimit from 'p-limit';
import type { Unsubscribe } from '../../platform/types';
import type { AccountServices } from '../../services/account-services';

type Services = Pick<AccountServices, 'session' | 'answers' | 'pages' | 'pictures'>;

/** The pause between checks, as a running backup changes the library many times a second. */
export const REST_PER_BATCH_MS = 5000;
export const RETRY_AFTER_MS = 60_000;

async function othersVersions({ session, answers, pages, pictures }: Services): Promise<string[]> {
  const saved = [...(await answers.covers()), ...(await pages.inAlbums())]
    .filter(({ accountId }) => accountId !== session.account.id)
    .map((asset) => asset.currentVersionId);
  return uniq([...saved, ...(await pictures.othersVersions())]);
}

async function clearGone({ session, answers, pages, pictures }: Services, versionIds: string[]) {
  const gone = new Set(await createAlbums(session).findGoneVersions(versionIds));
  if (gone.size === 0) return;
  // A saved cover or page holds each photo's name and blur.
  await answers.dropCovers(gone);
  await pages.dropAssets((asset) => gone.has(asset.currentVersionId));
  await pictures.forget((versionId) => gone.has(versionId));
}

/**
 * The phone keeps another person's picture only while the device shows it that version. Whatever
 * changes a family album also moves the library's mark of everyone in it.
 */
export function clearWithdrawnPictures(services: Services): Unsubscribe {
  const { live } = services.session;
  const inTurn = pLimit(1);
  const stopping = new AbortController();
  const { signal } = stopping;
  const retry = debounce(checkSoon, RETRY_AFTER_MS, { signal });

  async function check(): Promise<void> {
    if (signal.aborted || live.getState().connection !== 'online') return;
    let batchCount = 1;
    try {
      const versionIds = await othersVersions(services);
      batchCount = Math.max(1, versionIds.length / MAX_BATCH_SIZE);
      // A device too old to be asked has withdrawn nothing by that. Its update reconnects the phone.
      await clearGone(services, versionIds).catch(ignoring('NOT_FOUND'));
    } catch {
      retry();
    }
    await delay(batchCount * REST_PER_BATCH_MS, { signal });
  }

  function checkSoon(): void {
    if (inTurn.pendingCount === 0) inTurn(check).catch(noop);
  }

  const stop = live.subscribe(({ connection, mark }, before) => {
    if (connection !== 'online') return;
    if (before.connection !== 'online' || !isEqual(mark, before.mark)) checkSoon();
  });
  return () => {
    stop();
    stopping.abort();
  };
}
