import { Gesture } from 'react-native-gesture-handler';
import { clamp, useSharedValue, withDecay } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import {
  dragPurpose,
  isZoomed,
  panLimit,
  pullDirection,
  resist,
  turnDirection,
  zoomAround,
  type Drag,
  type Size,
} from './geometry';
import { glide, scrollTo, zoomOut, zoomTo, type Stage } from './stage';

const TAP_SLOP_POINTS = 12;
/** A thumb's second tap seldom lands on its first. */
const DOUBLE_TAP_SLOP_POINTS = 40;
const DOUBLE_TAP_GAP_MS = 250;
/** A pinch goes this much further than a double tap. */
const PINCH_HEADROOM = 2;

interface StageGestureOptions {
  stage: Stage;
  frame: Size;
  /** The photo's size on screen before any zoom; null for whatever cannot be zoomed. */
  fitted: Size | null;
  closeUpScale: number;
  firstSlot: number;
  lastSlot: number;
  infoOpen: boolean;
  infoHeight: number;
  /** Drags that begin this near the lower edge belong to a video's seek bar. */
  reservedHeight: number;
  onTurn: (slot: number) => void;
  onTap: () => void;
  onHold: () => void;
  onInfo: (open: boolean) => void;
  onClose: () => void;
}

/** Swipe, pinch, double tap, pull down to close and up for the info panel. */
export function useStageGestures(options: StageGestureOptions) {
  const { stage, frame, closeUpScale, firstSlot, lastSlot, infoOpen, infoHeight } = options;
  const { onTurn, onTap, onHold, onInfo, onClose } = options;
  const isPhoto = options.fitted !== null;
  const fitted = options.fitted ?? frame;
  const maxScale = closeUpScale * PINCH_HEADROOM;

  const purpose = useSharedValue<Drag | 'pinch' | null>(null);
  const touchDown = useSharedValue({ x: 0, y: 0 });
  const from = useSharedValue({ scroll: 0, scale: 1, x: 0, y: 0 });
  /** Where the pinch is, from the middle of the frame. */
  const focus = useSharedValue({ x: 0, y: 0 });

  const limitsAt = (scale: number) => {
    'worklet';
    return {
      x: panLimit(fitted.width, frame.width, scale),
      y: panLimit(fitted.height, frame.height, scale),
    };
  };

  const fromMiddle = (x: number, y: number) => {
    'worklet';
    return { x: x - frame.width / 2, y: y - frame.height / 2 };
  };

  const begin = (next: Drag | 'pinch') => {
    'worklet';
    purpose.set(next);
    const { scroll, scale, x, y } = stage;
    from.set({ scroll: scroll.get(), scale: scale.get(), x: x.get(), y: y.get() });
  };

  const settleZoom = (scale: number, around: { x: number; y: number }) => {
    'worklet';
    const ratio = scale / stage.scale.get();
    const limit = limitsAt(scale);
    const x = clamp(zoomAround(around.x, stage.x.get(), ratio), -limit.x, limit.x);
    const y = clamp(zoomAround(around.y, stage.y.get(), ratio), -limit.y, limit.y);
    zoomTo(stage, scale, x, y);
  };

  const callOffDrag = () => {
    'worklet';
    scrollTo(stage, stage.slot.get());
    glide(stage.pullX, 0);
    glide(stage.pullY, 0);
    glide(stage.info, Number(infoOpen));
  };

  const coast = (axis: 'x' | 'y', velocity: number) => {
    'worklet';
    const limit = limitsAt(stage.scale.get())[axis];
    const offset = stage[axis];
    if (Math.abs(offset.get()) >= limit) glide(offset, clamp(offset.get(), -limit, limit));
    else offset.set(withDecay({ velocity, clamp: [-limit, limit] }));
  };

  const drag = Gesture.Pan()
    .minDistance(TAP_SLOP_POINTS)
    .hitSlop({ bottom: -options.reservedHeight })
    .onBegin(({ absoluteX, absoluteY }) => {
      touchDown.set({ x: absoluteX, y: absoluteY });
    })
    .onStart(({ absoluteX, absoluteY }) => {
      if (purpose.get() === 'pinch') return;
      // The translation starts again from nothing here, so it cannot tell the direction.
      const dx = absoluteX - touchDown.get().x;
      const dy = absoluteY - touchDown.get().y;
      const scale = stage.zoomSlot.get() === stage.slot.get() ? stage.scale.get() : 1;
      const limitX = limitsAt(scale).x;
      begin(dragPurpose({ dx, dy, scale, offsetX: stage.x.get(), limitX, infoOpen }));
    })
    .onUpdate(({ translationX, translationY }) => {
      const { scroll, x, y } = from.get();
      const limit = limitsAt(stage.scale.get());
      switch (purpose.get()) {
        case 'turn':
          stage.scroll.set(resist(scroll - translationX / frame.width, firstSlot, lastSlot));
          break;
        case 'move':
          stage.x.set(resist(x + translationX, -limit.x, limit.x));
          stage.y.set(resist(y + translationY, -limit.y, limit.y));
          break;
        case 'close':
          stage.pullX.set(translationX);
          stage.pullY.set(translationY);
          break;
        case 'info':
          stage.info.set(clamp(Number(infoOpen) - translationY / infoHeight, 0, 1));
      }
    })
    .onEnd(({ translationX, translationY, velocityX, velocityY }, released) => {
      if (purpose.get() === 'pinch') return;
      const ended = purpose.get();
      purpose.set(null);
      const turn = released ? turnDirection(translationX, velocityX, frame.width) : 0;
      const pull = released ? pullDirection(translationY, velocityY) : 0;

      if (ended === 'move') {
        coast('x', velocityX);
        coast('y', velocityY);
      } else if (ended === 'turn') {
        const slot = clamp(stage.slot.get() + turn, firstSlot, lastSlot);
        scrollTo(stage, slot);
        scheduleOnRN(onTurn, slot);
      } else if (ended === 'close' && pull === 1) {
        glide(stage.pullY, translationY + frame.height / 4);
        scheduleOnRN(onClose);
      } else if (ended === 'info' && pull === (infoOpen ? 1 : -1)) {
        scheduleOnRN(onInfo, !infoOpen);
      } else {
        callOffDrag();
      }
    });

  const pinch = Gesture.Pinch()
    .enabled(isPhoto && !infoOpen)
    .onStart(({ focalX, focalY }) => {
      callOffDrag();
      begin('pinch');
      stage.zoomSlot.set(stage.slot.get());
      focus.set(fromMiddle(focalX, focalY));
    })
    .onUpdate(({ scale: spread, focalX, focalY, numberOfPointers }) => {
      // With one finger lifted, the focus would jump to the other.
      if (numberOfPointers < 2) return;
      const scale = resist(from.get().scale * spread, 1, maxScale);
      const ratio = scale / stage.scale.get();
      const before = focus.get();
      const now = fromMiddle(focalX, focalY);
      stage.x.set(zoomAround(before.x, stage.x.get(), ratio) + now.x - before.x);
      stage.y.set(zoomAround(before.y, stage.y.get(), ratio) + now.y - before.y);
      stage.scale.set(scale);
      focus.set(now);
    })
    .onEnd(() => {
      purpose.set(null);
      const scale = stage.scale.get();
      settleZoom(isZoomed(scale) ? Math.min(scale, maxScale) : 1, focus.get());
    });

  const doubleTap = Gesture.Tap()
    .enabled(isPhoto && !infoOpen)
    .numberOfTaps(2)
    .maxDelay(DOUBLE_TAP_GAP_MS)
    .maxDistance(DOUBLE_TAP_SLOP_POINTS)
    .onStart(({ x, y }) => {
      if (isZoomed(stage.scale.get())) return zoomOut(stage);
      stage.zoomSlot.set(stage.slot.get());
      settleZoom(closeUpScale, fromMiddle(x, y));
    });

  const tap = Gesture.Tap()
    .enabled(isPhoto)
    .maxDistance(TAP_SLOP_POINTS)
    .onStart(() => {
      scheduleOnRN(onTap);
    });

  const hold = Gesture.LongPress()
    .enabled(isPhoto)
    .onStart(() => {
      scheduleOnRN(onHold);
    });

  // A finger that rests before it moves still drags, so a hold shuts out nothing but the taps.
  return Gesture.Race(Gesture.Simultaneous(drag, pinch, hold), Gesture.Exclusive(doubleTap, tap));
}
