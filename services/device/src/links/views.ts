import pLimit from 'p-limit';
import type { Context } from '../context';
import type { Visit } from './door';
import { addViews, findLink } from './queries';

const SAVE_AFTER_MS = 3000;
/** Chat apps fetch a link as soon as it is pasted, to show its title. */
const PREVIEWERS = /[Bb]ot\b|facebookexternalhit|^WhatsApp|Preview/;

export type ViewCounter = ReturnType<typeof createViewCounter>;

/** Saves views in groups, so that no visitor can keep the disks busy. */
export function createViewCounter({ db, catalog, log }: Context) {
  const unsaved = new Map<string, { accountId: string; views: number }>();
  const inTurn = pLimit(1);
  let timer: NodeJS.Timeout | undefined;

  async function saveAll(): Promise<void> {
    clearTimeout(timer);
    timer = undefined;
    const due = [...unsaved];
    unsaved.clear();
    for (const [linkId, { accountId, views }] of due) {
      if (!(await findLink(db, accountId, linkId))) continue;
      await catalog.commit(accountId, (tx) => addViews(tx, linkId, views));
    }
  }

  const save = () => inTurn(saveAll).catch((error) => log.fault('Views were not counted', error));

  return {
    count({ linkId, grant: { accountId } }: Visit, userAgent = ''): void {
      if (PREVIEWERS.test(userAgent)) return;
      unsaved.set(linkId, { accountId, views: (unsaved.get(linkId)?.views ?? 0) + 1 });
      timer ??= setTimeout(() => void save(), SAVE_AFTER_MS).unref();
    },
    save,
  };
}
