import { type Asset, type PlaybackStatus, renditionPath } from '@hearthroll/contracts';
import { withDeadline } from '../connection/deadline';
import { errorOfReply, isSuccess } from '../connection/replies';
import type { ClientPorts } from '../ports';
import type { Session } from '../session/types';

const TIMEOUT_MS = 30_000;

/** Asks for the first byte of a video's `playback` rendition, which has the device make it. */
export async function askForPlayback(
  { transport }: Pick<ClientPorts, 'transport'>,
  session: Pick<Session, 'exchange'>,
  { id, currentVersionId }: Pick<Asset, 'id' | 'currentVersionId'>,
): Promise<PlaybackStatus> {
  const reply = await session.exchange(renditionPath(id, currentVersionId, 'playback'), (to) =>
    withDeadline({ timeoutMs: TIMEOUT_MS }, (signal) =>
      transport.request({
        ...to,
        method: 'GET',
        headers: { ...to.headers, range: 'bytes=0-0' },
        signal,
      }),
    ),
  );
  if (isSuccess(reply)) return { state: 'ready', progress: 100 };
  const error = errorOfReply(reply);
  if (error.code !== 'PLAYBACK_NOT_READY') throw error;
  return { state: 'making', progress: Number(error.params.progress ?? 0) };
}
