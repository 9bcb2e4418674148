import { UPDATE_STEP_STARTS } from '@hearthroll/contracts';

export function updateStepAt(progress: number): keyof typeof UPDATE_STEP_STARTS {
  if (progress >= UPDATE_STEP_STARTS.restarting) return 'restarting';
  return progress >= UPDATE_STEP_STARTS.unpacking ? 'unpacking' : 'downloading';
}
