import { join } from 'node:path';
import type { DeviceTask, FreeTextFailure, FreeTextStatus } from '@hearthroll/contracts';
import pLimit from 'p-limit';
import { z } from 'zod';
import type { Context } from '../../context';
import { Folder } from '../../disks/folder';
import { type FreeTextSource, LookError, type Models } from '../types';
import { downloadModel, MODEL_FILES, ModelError } from './download';

const FILE_NAME = 'free-text.json';
const DOWNLOAD_FOLDER = 'search-model';

const choiceSchema = z.object({
  isOn: z.boolean(),
  /** The folder in which the model has been seen to load. */
  triedIn: z.string().nullable(),
});

/** The owner's switch, which lies on the boot medium, and getting SigLIP 2 ready once it is on. */
export function createFreeTextModel(
  { bootMedium, log }: Context,
  models: Models,
  forgetVectors: () => Promise<void>,
  source: FreeTextSource = {},
) {
  const url = source.folder ? undefined : source.url;
  const folder = new Folder(source.folder ?? join(bootMedium.root, DOWNLOAD_FOLDER));
  const listeners: (() => void)[] = [];
  const inTurn = pLimit(1);
  let choice: z.infer<typeof choiceSchema> = { isOn: false, triedIn: null };
  let failure: FreeTextFailure | null = null;
  let isInDoubt = false;
  let percent = 0;
  let attempt = { stopper: new AbortController(), ended: Promise.resolve() };

  const isReady = () => choice.triedIn === folder.root;
  const announce = () => listeners.forEach((listener) => listener());

  async function save(change: Partial<typeof choice>): Promise<void> {
    await bootMedium.write(FILE_NAME, JSON.stringify({ ...choice, ...change }));
    choice = { ...choice, ...change };
  }

  function showProgress(fraction: number): void {
    const before = percent;
    percent = Math.floor(99 * fraction);
    if (percent !== before) announce();
  }

  async function tryOut(signal: AbortSignal): Promise<void> {
    signal.throwIfAborted();
    await models.tryOut(folder.root).catch(async (error: unknown) => {
      if (error instanceof LookError) return tryOut(signal);
      if (url) await folder.remove(MODEL_FILES);
      throw new ModelError('unusable');
    });
  }

  async function prepare(signal: AbortSignal): Promise<void> {
    try {
      if (url) await downloadModel(url, folder, signal, showProgress);
      await tryOut(signal);
      // Those that another model made mean nothing to this one.
      if (!isReady()) await forgetVectors();
      await save({ triedIn: folder.root });
      isInDoubt = false;
    } catch (error) {
      if (signal.aborted) return;
      log.fault('The search model could not be got ready', error);
      failure = error instanceof ModelError ? error.code : 'downloadFailed';
    }
    announce();
  }

  function state(): FreeTextStatus['state'] {
    if (!source.folder && !url && !isReady()) return 'unavailable';
    if (!choice.isOn) return 'off';
    if (isReady() && !isInDoubt) return 'on';
    return failure ? 'failed' : 'preparing';
  }

  function follow(): void {
    [failure, percent] = [null, 0];
    const stopper = new AbortController();
    if (state() === 'preparing') attempt = { stopper, ended: prepare(stopper.signal) };
    announce();
  }

  function stop(): Promise<void> {
    attempt.stopper.abort();
    return attempt.ended;
  }

  return {
    folder: folder.root,
    isOn: () => state() === 'on',
    status: (): FreeTextStatus => ({
      state: state(),
      failure,
      needsDownload: url !== undefined && !isReady(),
    }),

    /** A download that a restart cut off goes on with the files that it had not finished. */
    async start(): Promise<void> {
      const saved = await bootMedium.read(FILE_NAME);
      if (saved) choice = choiceSchema.parse(JSON.parse(saved.toString()));
      follow();
    },

    /** For a model that no longer loads. It is off until it does, and holds up no other work. */
    doubt(): void {
      if (state() !== 'on') return;
      isInDoubt = true;
      follow();
    },

    switchTo: (isOn: boolean) =>
      inTurn(async () => {
        if (isOn && state() === 'preparing') return;
        await stop();
        await save({ isOn });
        if (!isOn) await forgetVectors();
        follow();
      }),

    tasks: (): DeviceTask[] =>
      state() === 'preparing'
        ? [{ id: 'model', kind: 'model', state: 'running', progress: percent, remaining: 1 }]
        : [],
    onChange: (listener: () => void) => void listeners.push(listener),
    close: stop,
  };
}
