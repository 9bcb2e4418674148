import { allAssets } from '../all-assets';
import type { CommandContext } from '../context';
import { printAssets } from '../print-assets';

export async function list({ session, terminal }: CommandContext, { json }: { json?: boolean }) {
  const assets = await allAssets(session.media);
  await printAssets(terminal, assets, { json, ifNone: 'No photos backed up yet.' });
}
