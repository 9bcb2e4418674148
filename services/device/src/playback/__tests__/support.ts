import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { execa } from 'execa';

async function inScratch(work) {
  const cwd = await mkdtemp(join(tmpdir(), 'hearthroll-playback-'));
  return work(cwd).finally(() => rm(cwd, { recursive: true }));
}

/** Runs ffmpeg once for each line of options, and gives the file that the last one names. */
export const film = (...lines) =>
  inScratch(async (cwd) => {
    const runs = lines.map((line) => line.split(/\s+/));
    for (const args of runs) await execa('ffmpeg', ['-v', 'error', ...args], { cwd });
    return readFile(join(cwd, runs.at(-1).at(-1)));
  });

/** What ffprobe makes of a video once it has decoded all of it, and its frame at `seconds` as 2 × 2 colours. */
export const inspect = (bytes, seconds = 0) =>
  inScratch(async (cwd) => {
    await writeFile(join(cwd, 'in'), bytes);
    const probe = await execa({
      cwd,
    })`ffprobe -v error -count_frames -show_format -show_streams -of json in`;
    const { stdout } = await execa({
      cwd,
      encoding: 'buffer',
      stripFinalNewline: false,
    })`ffmpeg -v error -ss ${seconds} -i in
      -frames:v 1 -vf format=rgb24,scale=2:2:flags=neighbor+full_chroma_inp -f rawvideo -`;
    const { format, streams } = JSON.parse(probe.stdout);
    const [video, audio] = ['video', 'audio'].map((type) =>
      streams.find((stream) => stream.codec_type === type),
    );
    const quarters = [0, 3, 6, 9].map((at) => [...stdout.subarray(at, at + 3)]);
    return { format, video, audio, complaints: probe.stderr, quarters };
  });
