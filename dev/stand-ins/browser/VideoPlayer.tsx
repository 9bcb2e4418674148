import type { VideoPlayerProps } from '@hearthroll/mobile/src/platform/types';
import { noop } from 'es-toolkit';
import { useEffect, useImperativeHandle, useRef } from 'react';
import { View } from 'react-native';
import { urlWithHeaders } from '../../preview/protocol';
import { throughPreview } from './exchange';

export function VideoPlayer({ ref, ...props }: VideoPlayerProps) {
  const { paused, controls, style } = props;
  const video = useRef<HTMLVideoElement>(null);
  const url = urlWithHeaders({ ...props.source, url: throughPreview(props.source.url) });

  useImperativeHandle(ref, () => ({
    seek(ms) {
      if (video.current) video.current.currentTime = ms / 1000;
    },
  }));

  useEffect(() => {
    // In a browser the app's gestures capture the pointer, which takes it from the seek bar.
    if (video.current) video.current.setPointerCapture = noop;
  }, []);

  useEffect(() => {
    // `play` rejects when a pause overtakes it; a file that cannot play goes to `onError`.
    if (paused) video.current?.pause();
    else video.current?.play().catch(noop);
  }, [paused, url]);

  return (
    <View style={style}>
      <video
        ref={video}
        src={url}
        controls={controls}
        playsInline
        style={{ position: 'absolute', width: '100%', height: '100%' }}
        onLoadedData={() => props.onReady?.()}
        onTimeUpdate={({ currentTarget }) => props.onTime?.(currentTarget.currentTime * 1000)}
        onEnded={() => props.onEnd?.()}
        onError={() => props.onError?.()}
        // A browser that lacks the picture's codec would play the sound alone.
        onLoadedMetadata={({ currentTarget }) => currentTarget.videoWidth || props.onError?.()}
      />
    </View>
  );
}
