import { createFolders, type LocalItem, type UploadJob } from '@hearthroll/client';
import { folderNameSchema, MAX_FOLDER_NAME_CHARS } from '@hearthroll/contracts';
import { sortBy } from 'es-toolkit';
import type { CommandContext } from '../context';
import type { ShowProgress } from '../progress';
import type { LeftOut } from './scan';
import { send } from './send';

export function readFolderName(typed: string): string {
  const { data } = folderNameSchema.safeParse(typed);
  if (!data) throw new Error(`A folder's name has 1 to ${MAX_FOLDER_NAME_CHARS} characters.`);
  return data;
}

/** No round has a name twice, and of the files with one name the last to be saved goes last. */
function inRounds(items: LocalItem[]): LocalItem[][] {
  const rounds: LocalItem[][] = [];
  const counts = new Map<string, number>();
  for (const item of sortBy(items, ['modifiedMs'])) {
    const name = item.fileName.normalize('NFC').toLowerCase();
    const round = counts.get(name) ?? 0;
    counts.set(name, round + 1);
    (rounds[round] ??= []).push(item);
  }
  return rounds;
}

/** The version that arrives last is the one that shows, so namesakes must not race each other. */
export async function sendToFolder(
  context: CommandContext,
  items: LocalItem[],
  show: ShowProgress,
  name: string,
): Promise<{ done: UploadJob[]; failed: LeftOut[] }> {
  if (items.length === 0) return { done: [], failed: [] };
  const { id } = await createFolders(context.session).findOrCreate(name);
  const results = [];
  for (const round of inRounds(items)) results.push(await send(context, round, show, id));
  return {
    done: results.flatMap((result) => result.done),
    failed: results.flatMap((result) => result.failed),
  };
}
