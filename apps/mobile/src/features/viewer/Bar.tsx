import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { glide, pulledFraction, type Stage } from './stage';

/** The bars are gone after this much of a pull. */
const GONE_AT_PULL = 0.2;

interface BarProps {
  stage: Stage;
  edge: 'top' | 'bottom';
  visible: boolean;
  onHeight: (height: number) => void;
  children: ReactNode;
}

/** Holds controls at one edge. They fade on a tap, during a pull, and as the info panel rises. */
export function Bar({ stage, edge, visible, onHeight, children }: BarProps) {
  const { pullY, info } = stage;
  const presence = useSharedValue(1);
  useEffect(() => glide(presence, Number(visible)), [presence, visible]);

  const fade = useAnimatedStyle(() => {
    const unpulled = Math.max(0, 1 - pulledFraction(pullY.get()) / GONE_AT_PULL);
    return { opacity: presence.get() * unpulled * (1 - info.get()) };
  });

  return (
    <Animated.View
      aria-hidden={!visible}
      onLayout={({ nativeEvent }) => onHeight(nativeEvent.layout.height)}
      style={[styles.bar, styles[edge], !visible && styles.untouchable, fade]}
    >
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  bar: { position: 'absolute', left: 0, right: 0 },
  top: { top: 0 },
  bottom: { bottom: 0 },
  untouchable: { pointerEvents: 'none' },
});
