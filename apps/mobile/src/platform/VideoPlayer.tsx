import { useMemo } from 'react';
import Video from 'react-native-video';
import type { VideoPlayerProps } from './types';

export function VideoPlayer(props: VideoPlayerProps) {
  const { url, headers } = props.source;
  const source = useMemo(() => ({ uri: url, headers }), [url, headers]);
  return (
    <Video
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
      onEnd={() => props.onEnd?.()}
      onError={() => props.onError?.()}
    />
  );
}
