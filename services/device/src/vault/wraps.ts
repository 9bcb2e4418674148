import type { ChangeStatus } from '@hearthroll/contracts';
import type { Mirror } from '../disks/mirror';
import { type PassphraseKind, paths } from '../disks/paths';

export type WrapStatus = Exclude<ChangeStatus, 'unknown'>;

/**
 * The files of one passphrase: `password.age`, say, and during a change `password.new.age` beside
 * it. Each has an id in a file of its own. Every step leaves a wrap that opens, and can be repeated.
 */
export function wrapFiles(mirror: Mirror, accountId: string, kind: PassphraseKind) {
  const named = (ending: string) => paths.passphraseWrap(accountId, kind).replace(/age$/, ending);
  const kept = { wrap: named('age'), id: named('id') };
  const waiting = { wrap: named('new.age'), id: named('new.id') };

  const holds = async (path: string, id: string) =>
    (await mirror.currentCopies(path)).some((copy) => copy.toString() === id);

  async function copy(from: string, to: string): Promise<void> {
    const [sound] = await mirror.soundCopies(from);
    if (!sound) throw new Error('A waiting wrap is sound on neither disk');
    await mirror.write(to, sound);
  }

  /** The id goes first: left without its wrap, it would be a change that can never be kept. */
  const dropWaiting = () => mirror.remove([waiting.id, waiting.wrap]);

  async function statusOf(id: string): Promise<ChangeStatus> {
    if (await holds(waiting.id, id)) return 'waiting';
    return (await holds(kept.id, id)) ? 'kept' : 'unknown';
  }

  async function keepWaiting(): Promise<void> {
    await copy(waiting.id, kept.id);
    await copy(waiting.wrap, kept.wrap);
    await dropWaiting();
  }

  return {
    statusOf,
    keepWaiting,
    dropWaiting,
    copies: (status: WrapStatus) => mirror.currentCopies({ kept, waiting }[status].wrap),

    async write(status: WrapStatus, id: string, wrap: Buffer): Promise<void> {
      const [keptId] = await mirror.currentCopies(kept.id);
      const isHalfKept = keptId && (await statusOf(keptId.toString())) === 'waiting';
      await (isHalfKept ? keepWaiting() : dropWaiting());
      const target = { kept, waiting }[status];
      await mirror.write(target.wrap, wrap);
      await mirror.write(target.id, id);
    },
  };
}
