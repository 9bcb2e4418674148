import { useState, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector, State } from 'react-native-gesture-handler';
import { createStore } from 'zustand';

interface HandleProps<Value> {
  label: string;
  valueText: string;
  value: Value;
  /** With the value at which it was grabbed, and how many points the finger has gone since. */
  onDrag: (from: Value, by: { x: number; y: number }) => void;
  onHold: (isHeld: boolean) => void;
  /** A screen reader's swipe up or down. */
  onStep: (direction: 1 | -1) => void;
  style: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** Something to drag, or to adjust by screen reader. */
export function Handle<Value>({ value, onDrag, onHold, onStep, ...look }: HandleProps<Value>) {
  const [grabbed] = useState(() => createStore(() => ({ value, absoluteX: 0, absoluteY: 0 })));

  // By the screen's coordinates, since the handle itself moves under the finger.
  function follow({ absoluteX, absoluteY }: { absoluteX: number; absoluteY: number }) {
    const from = grabbed.getState();
    onDrag(from.value, { x: absoluteX - from.absoluteX, y: absoluteY - from.absoluteY });
  }
  const drag = Gesture.Pan()
    .runOnJS(true)
    .minDistance(1)
    .maxPointers(1)
    .onBegin(({ absoluteX, absoluteY }) => {
      grabbed.setState({ value, absoluteX, absoluteY });
      onHold(true);
    })
    .onUpdate(follow)
    // Not the pan's own end, which in a browser lacks any move that crossed the handle's edge.
    .onTouchesUp(({ state, changedTouches: [finger] }) => {
      if (finger && state === State.ACTIVE) follow(finger);
    })
    .onFinalize(() => onHold(false));

  return (
    <GestureDetector gesture={drag}>
      <View
        accessible
        collapsable={false}
        role="slider"
        aria-label={look.label}
        aria-valuetext={look.valueText}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) =>
          onStep(nativeEvent.actionName === 'increment' ? 1 : -1)
        }
        style={look.style}
      >
        {look.children}
      </View>
    </GestureDetector>
  );
}
