import { expectSuccess } from '@hearthroll/client';
import type { CommandContext } from '../context';
import type { StoredFile } from './names';
import { saveFile } from './save';

export interface RemoteFile extends StoredFile {
  /** Where the device serves it. */
  path: string;
  takenAt: string;
}

/** The file appears at `target` only when it is whole, checked and flushed. */
export function download(
  { session, ports }: CommandContext,
  file: RemoteFile,
  { stagingDir, target }: { stagingDir: string; target: string },
): Promise<void> {
  return saveFile(stagingDir, new Date(file.takenAt), async (save) => {
    let contentHash;
    const receive = async (chunks: AsyncIterable<Buffer>) =>
      void (contentHash = await save(chunks));
    expectSuccess(
      await session.exchange(file.path, (from) =>
        ports.transport.request({ ...from, method: 'GET', receive }),
      ),
    );
    if (contentHash === file.contentHash) return target;
    throw new Error("What arrived does not have the original's SHA-256.");
  });
}
