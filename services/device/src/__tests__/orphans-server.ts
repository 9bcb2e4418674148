/** Starts each kind of process that the device does, with tools from the folder that it is given. */
import { subscribe } from 'node:diagnostics_channel';
import { makeDng, makeVideo } from '@hearthroll/dev/testing/media-files';
import { noop } from 'es-toolkit';
import { getOneMessage, sendMessage } from 'execa';
import { streamTool } from '../media/decode/tool';
import { createMediaProcessor } from '../media/processor';
import { createPassphraseWorker } from '../vault/passphrase-worker';
import { createModels } from '../vision/models';

const [raw, video] = [await makeDng(), await makeVideo()].map((bytes) => ({
  size: bytes.length,
  async *read(start, end) {
    yield bytes.subarray(start, end);
  },
}));
process.env.PATH = `${process.argv[2]}:${process.env.PATH}`;
const children = [];
subscribe('child_process', (started) => children.push(started.process));

const media = createMediaProcessor({ concurrency: 1, now: Date.now });
await media.analyse(raw, { filename: 'a.dng' });
media.analyse(video, { filename: 'a.mp4' }).catch(noop);
streamTool('ffmpeg', [], new AbortController().signal).next().catch(noop);
await sendMessage('decoding');

await getOneMessage();
createPassphraseWorker().assertStrong('walnut').catch(noop);
createModels().findObjects(new Uint8Array()).catch(noop);
await new Promise(setImmediate);
// Like one in an endless loop, a stopped worker hears of nothing.
for (const child of children) if (/tinypool/.test(child.spawnargs)) child.kill('SIGSTOP');
await sendMessage('started');
await getOneMessage();
