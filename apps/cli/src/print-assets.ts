import type { Asset } from '@hearthroll/contracts';
import prettyBytes from 'pretty-bytes';
import type { Terminal } from './context';
import { printLine, write } from './output';

function describe({ takenAt, kind, byteSize, fileName, parts }: Asset): string {
  return [
    takenAt.slice(0, 16).replace('T', ' '),
    kind.padEnd(5),
    prettyBytes(byteSize).padStart(8),
    [fileName, ...parts.map((part) => part.fileName)].join(' + '),
  ].join('  ');
}

/** A line for each, or one JSON array. */
export async function printAssets(
  { stdout, stderr }: Terminal,
  assets: Asset[],
  { json, ifNone }: { json?: boolean; ifNone: string },
): Promise<void> {
  for (const [at, asset] of assets.entries()) {
    if (json) await write(stdout, `${at === 0 ? '[' : ','}\n${JSON.stringify(asset)}`);
    else await printLine(stdout, describe(asset));
  }
  if (json) await write(stdout, assets.length === 0 ? '[]\n' : '\n]\n');
  else if (assets.length === 0) await printLine(stderr, ifNone);
}
