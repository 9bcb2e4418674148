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
  const removeWaiting = () => mirror.remove([waiting.id, waiting.wrap]);

  async function statusOf(id: string): Promise<ChangeStatus> {
    if (await holds(waiting.id, id)) return 'waiting';
    return (await holds(kept.id, id)) ? 'kept' : 'unknown';
  }

  async function keepWaiting(): Promise<void> {
    // The id is written last, so a password that Firebase has taken may be left without one.
    if ((await mirror.currentCopies(waiting.id)).length > 0) await copy(waiting.id, kept.id);
    await copy(waiting.wrap, kept.wrap);
    await removeWaiting();
  }

  /** A change whose id has taken the old one's place on either disk is finished instead. */
  async function dropWaiting(): Promise<void> {
    for (const keptId of await mirror.currentCopies(kept.id)) {
      if (await holds(waiting.id, keptId.toString())) return keepWaiting();
    }
    await removeWaiting();
  }

  return {
    statusOf,
    keepWaiting,
    dropWaiting,
    copies: (status: WrapStatus) => mirror.currentCopies({ kept, waiting }[status].wrap),

    async write(status: WrapStatus, id: string, wrap: Buffer): Promise<void> {
      await dropWaiting();
      const target = { kept, waiting }[status];
      await mirror.write(target.wrap, wrap);
      await mirror.write(target.id, id);
    },
  };
}
