import { askForPlayback } from '@hearthroll/client';
import type { Asset } from '@hearthroll/contracts';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useAccountServices, usePlatform } from '../../services';

const ASK_AGAIN_MS = 1500;

/** Has the device make a copy of a video that this phone cannot play, for as long as it is given one. */
export function usePlaybackCopy(video: Asset | null) {
  const platform = usePlatform();
  const { session } = useAccountServices();
  const { data, isError } = useQuery({
    queryKey: ['playback', video?.currentVersionId],
    queryFn: video ? () => askForPlayback(platform, session, video) : skipToken,
    refetchInterval: ({ state }) => !state.error && state.data?.state === 'making' && ASK_AGAIN_MS,
    gcTime: 0,
  });
  const isReady = data?.state === 'ready';
  return {
    isComing: video !== null && !isReady && !isError,
    /** Known once the device has begun. */
    progress: isReady ? undefined : data?.progress,
    locate:
      video && isReady
        ? () => session.media.get(video.id, video.currentVersionId, 'playback')
        : undefined,
  };
}
