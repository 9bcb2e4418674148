import { usePreventRemove } from '@react-navigation/native';
import { dropRightWhile } from 'es-toolkit';
import { useState } from 'react';

/** The steps of one screen. Every way of going back retraces them before it leaves the screen. */
export function useSteps<Step extends { name: string }>(first: Step) {
  const [trail, setTrail] = useState([first]);
  usePreventRemove(trail.length > 1, () => setTrail(trail.slice(0, -1)));
  return {
    step: trail.at(-1) ?? first,
    /** Does nothing if the person left this step while the device was answering. */
    advance: (next: Step) => setTrail((now) => (now === trail ? [...trail, next] : now)),
    backTo: (name: Step['name']) => setTrail(dropRightWhile(trail, (step) => step.name !== name)),
    /** From here, going back leaves the screen. */
    finishAt: (last: Step) => setTrail([last]),
  };
}
