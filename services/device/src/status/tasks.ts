import type { ProcessingService } from '../processing/service';
import type { UpdateService } from '../updates/service';

export interface Tasks extends Pick<ProcessingService, 'tasksOf'> {
  /** For work that every account sees. An account's own is told by its catalog. */
  onChange?(listener: () => void): void;
}

/** What In progress shows of the device: its work for everyone, then for the one account. */
export function allTasks(processing: ProcessingService, updates: UpdateService): Tasks {
  return {
    tasksOf: async (account) => [...updates.tasks(), ...(await processing.tasksOf(account))],
    onChange: updates.onChange,
  };
}
