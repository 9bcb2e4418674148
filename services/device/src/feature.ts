import type { DeviceEvent, DeviceTask } from '@hearthroll/contracts';
import type { Sharer } from './downloads/service';
import type { Api } from './http/api';
import type { JobHandlers } from './jobs/runner';

/** What one concern of the device adds to it. */
export interface Feature extends Sharer {
  routes?(api: Api): void;
  /** What browsers may open, with no account. */
  pages?(site: Api): void;
  jobs?: Partial<JobHandlers>;
  /** Its work, as In progress shows it to one account. */
  tasksOf?(account: { accountId: string }): Promise<DeviceTask[]>;
  /** What else an account's phones are told, along with its tasks. */
  newsOf?(account: { accountId: string }): Promise<DeviceEvent>;
  /**
   * For tasks or news that move on without a commit, which tells an account's phones by itself.
   * Unless the listener is given an account, everyone's phones are told.
   */
  onTasksChange?(listener: (accountId?: string) => void): void;
  /** Before the device answers anyone, so it must be quick. It may write to the disks. */
  start?(): Promise<void>;
  /** Once a night. */
  tidy?(): Promise<void>;
  /** Cuts short whatever its jobs are waiting for. */
  close?(): Promise<void>;
}
