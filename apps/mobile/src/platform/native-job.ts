import { NativeHearthroll, type JobProgress } from '../../specs/NativeHearthroll';
import { callNative, untilAborted } from './faults';

let jobCount = 0;

/** Runs one of the module's long calls, which take a job id to report and be cancelled by. */
export async function runJob<Result>(
  signal: AbortSignal,
  call: (job: string) => Promise<Result>,
  onProgress?: (progress: JobProgress) => void,
): Promise<Result> {
  const job = String(++jobCount);
  const subscription = NativeHearthroll.onProgress((progress) => {
    if (progress.job === job) onProgress?.(progress);
  });
  try {
    return await callNative('INTERNAL', () =>
      untilAborted(signal, () => ({ result: call(job), stop: () => NativeHearthroll.cancel(job) })),
    );
  } finally {
    subscription.remove();
  }
}
