import { useImperativeHandle, useMemo, useRef } from 'react';
import Video, { type VideoRef } from 'react-native-video';
import type { VideoPlayerProps } from './types';

const TIME_STEP_MS = 50;

export function VideoPlayer({ ref, ...props }: VideoPlayerProps) {
  const { url, headers } = props.source;
  const source = useMemo(() => ({ uri: url, headers }), [url, headers]);
  const video = useRef<VideoRef>(null);
  // iOS would otherwise stop up to 100 ms from the frame that was asked for.
  useImperativeHandle(ref, () => ({ seek: (ms) => video.current?.seek(ms / 1000, 0) }), []);
  return (
    <Video
      ref={video}
      source={source}
      style={props.style}
      paused={props.paused}
      controls={props.controls}
      resizeMode="contain"
      shutterColor="transparent"
      // A Live Photo, which has no controls, keeps quiet on a silenced phone.
      ignoreSilentSwitch={props.controls ? 'ignore' : 'obey'}
      // An AirPlay receiver could not reach this phone's 127.0.0.1.
      allowsExternalPlayback={false}
      onReadyForDisplay={() => props.onReady?.()}
      progressUpdateInterval={props.onTime && TIME_STEP_MS}
      onProgress={({ currentTime }) => props.onTime?.(currentTime * 1000)}
      onEnd={() => props.onEnd?.()}
      onError={() => props.onError?.()}
    />
  );
}
