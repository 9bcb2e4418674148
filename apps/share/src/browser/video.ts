import type { PlaybackStatus } from '@hearthroll/contracts';
import { delay, noop } from 'es-toolkit';
import type { Words } from '../words/en';
import { ask } from './dom';
import { addressOf, type Tile } from './grid';

const ASK_AGAIN_MS = 1500;

/** Resolves to whether there is a picture: a browser that lacks its codec would play the sound alone. */
function load(video: HTMLVideoElement, address: string): Promise<boolean> {
  return new Promise((resolve) => {
    video.onloadedmetadata = () => resolve(video.videoWidth > 0);
    video.onerror = () => resolve(false);
    video.src = address;
  });
}

/** Plays a tile's video until `signal` aborts. `say` gets what there is to tell meanwhile. */
export async function play(
  video: HTMLVideoElement,
  tile: Tile,
  {
    words,
    say,
    signal,
  }: { words: Words['viewer']; say: (text: string) => void; signal: AbortSignal },
): Promise<void> {
  const status = async () =>
    (await (await ask(addressOf(tile, 'playback/status'), { signal })).json()) as PlaybackStatus;

  async function open(): Promise<boolean> {
    let { state, progress } = await status();
    // This browser may have no need of the copy that it would wait for.
    if (state !== 'ready' && (await load(video, tile.href))) return true;
    while (state === 'making') {
      say(`${words.preparing} ${progress}%`);
      await delay(ASK_AGAIN_MS, { signal });
      ({ state, progress } = await status());
    }
    return state === 'ready' && load(video, addressOf(tile, 'playback'));
  }

  signal.addEventListener('abort', () => {
    Object.assign(video, { controls: false, onerror: null });
    video.removeAttribute('src');
    video.load();
    say('');
  });

  say(words.loading);
  const isOpen = await open().catch(() => undefined);
  if (signal.aborted) return;
  if (!isOpen) return say(isOpen === undefined ? words.failed : words.unplayable);
  say('');
  video.onerror = () => say(words.failed);
  video.controls = true;
  // Where the browser wants a tap first, its own play button is showing.
  video.play().catch(noop);
}
