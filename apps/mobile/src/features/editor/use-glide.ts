import type { Crop } from '@hearthroll/contracts';
import { mapValues } from 'es-toolkit';
import { useEffect, useEffectEvent, useState } from 'react';
import { Animated } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

const GLIDE_MS = 260;

/** Follows a crop smoothly, and stands still while a finger is on the picture. */
export function useGlide(target: Crop, isPaused: boolean): Crop {
  const [reached, setReached] = useState(target);
  const duration = useReducedMotion() ? 0 : GLIDE_MS;

  const glideTo = useEffectEvent((to: Crop) => {
    const progress = new Animated.Value(0);
    progress.addListener(({ value }) =>
      setReached(mapValues(reached, (from, key) => from + (to[key] - from) * value)),
    );
    Animated.timing(progress, { toValue: 1, duration, useNativeDriver: false }).start();
    return () => progress.stopAnimation();
  });
  useEffect(() => (isPaused ? undefined : glideTo(target)), [target, isPaused]);
  return reached;
}
