import { Presets, SingleBar } from 'cli-progress';
import type { Terminal } from './context';

export type ShowProgress = (fraction: number, detail: string) => void;

/** Draws a bar on `stderr` while `work` runs, and nothing where that is not a terminal. */
export async function withProgress<Result>(
  terminal: Terminal,
  label: string,
  work: (show: ShowProgress) => Promise<Result>,
): Promise<Result> {
  const bar = new SingleBar(
    {
      stream: terminal.stderr,
      format: `${label} {bar} {percentage}%  {detail}`,
      barsize: 20,
      clearOnComplete: true,
      // Cuts long lines itself, so an interrupted run leaves the terminal's wrapping as it was.
      linewrap: true,
    },
    Presets.shades_classic,
  );
  bar.start(1, 0, { detail: '' });
  try {
    return await work((fraction, detail) => bar.update(fraction, { detail }));
  } finally {
    bar.stop();
  }
}
