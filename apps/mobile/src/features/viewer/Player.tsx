import type { Resource } from '@hearthroll/client';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { StyleSheet } from 'react-native';
import type { VideoPlayerProps } from '../../platform/types';
import { usePlatform } from '../../services';

interface PlayerProps extends Partial<Pick<VideoPlayerProps, 'ref' | 'paused' | 'onTime'>> {
  /** Asked once, when the player appears: ports change, but a new address would rewind it. */
  locate: () => Promise<Resource>;
  controls: boolean;
  onReady: () => void;
  onEnd?: () => void;
  onError: () => void;
}

/** Fills its parent, and plays unless it is paused. */
export function Player({ locate, ...rest }: PlayerProps) {
  const { VideoPlayer } = usePlatform();
  const { data: source, mutate } = useMutation({ mutationFn: locate, gcTime: 0 });

  const start = useEffectEvent(() => mutate(undefined, { onError: rest.onError }));
  useEffect(() => start(), []);

  return (
    source && (
      <VideoPlayer paused={false} {...rest} source={source} style={StyleSheet.absoluteFill} />
    )
  );
}
