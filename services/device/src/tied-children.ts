/**
 * A process that is killed cannot end its children, and a child that hangs would not notice its
 * loss. So a shell waits beside them, on a pipe that closes however this process ends.
 */
import { type ChildProcess, spawn } from 'node:child_process';
import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { noop } from 'es-toolkit';

/** Each line lists the children that are then alive. */
const KILL_THE_LAST_LISTED = 'while read -r line; do pids=$line; done; kill -KILL $pids';

const pids = new Set<number>();
let watcher: ChildProcess | undefined;

function startWatcher(): ChildProcess {
  const shell = spawn('/bin/sh', ['-c', KILL_THE_LAST_LISTED], {
    stdio: ['pipe', 'ignore', 'ignore'],
    env: {},
  }) as ChildProcess;
  shell.on('error', noop).on('close', () => (watcher = undefined));
  shell.stdin?.on('error', noop);
  shell.unref();
  return shell;
}

const tellWatcher = () => watcher?.stdin?.write(`${[...pids].join(' ')}\n`);

function tie(child: ChildProcess): void {
  const { pid } = child;
  if (pid === undefined) return;
  pids.add(pid);
  tellWatcher();
  child.once('exit', () => {
    pids.delete(pid);
    tellWatcher();
  });
}

/** Any process that `start` has started by the time it returns is killed when this one ends. */
export function withTiedChildren<Result>(start: () => Result): Result {
  watcher ??= startWatcher();
  // A worker pool does not hand out its processes, but Node announces them.
  const children: ChildProcess[] = [];
  const note = (message: unknown) => children.push((message as { process: ChildProcess }).process);
  subscribe('child_process', note);
  try {
    return start();
  } finally {
    unsubscribe('child_process', note);
    children.forEach(tie);
  }
}
