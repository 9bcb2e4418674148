import type { Asset } from '@hearthroll/contracts';
import prettyBytes from 'pretty-bytes';
import { allAssets } from '../all-assets';
import type { CommandContext } from '../context';
import { printLine, write } from '../output';

function describe({ takenAt, kind, byteSize, fileName, parts }: Asset): string {
  return [
    takenAt.slice(0, 16).replace('T', ' '),
    kind.padEnd(5),
    prettyBytes(byteSize).padStart(8),
    [fileName, ...parts.map((part) => part.fileName)].join(' + '),
  ].join('  ');
}

export async function list({ session, terminal }: CommandContext, { json }: { json?: boolean }) {
  const { stdout, stderr } = terminal;
  let isEmpty = true;
  for (const asset of await allAssets(session.media)) {
    if (json) await write(stdout, `${isEmpty ? '[' : ','}\n${JSON.stringify(asset)}`);
    else await printLine(stdout, describe(asset));
    isEmpty = false;
  }
  if (json) await write(stdout, isEmpty ? '[]\n' : '\n]\n');
  else if (isEmpty) await printLine(stderr, 'No photos backed up yet.');
}
