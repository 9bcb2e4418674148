/** Turns a planned shot into the files that its camera would have written. Runs in a worker. */
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { Readable } from 'node:stream';
import { execa } from 'execa';
import sharp from 'sharp';
import type { NewRollItem } from '../preview/server/camera-roll';
import { makeDng } from '../testing/media-files';
import { createStage, vignette, type TimeOfDay } from './paint/stage';
import { SCENES } from './scenes';
import type { Shot } from './trips';

type Size = readonly [width: number, height: number];

const SIZES = {
  wide: [1600, 1200],
  tall: [1200, 1600],
  live: [1600, 1200],
  raw: [1600, 1200],
  clip: [960, 540],
} as const;
const LIVE_CLIP_SIZE = [800, 600] as const;
const CLIP_SECONDS = 4;
const LIVE_CLIP_SECONDS = 2;
const FRAMES_PER_SECOND = 24;

const EXPOSURES: Record<TimeOfDay, [seconds: string, iso: string]> = {
  dawn: ['1/160', '200'],
  day: ['1/1250', '100'],
  golden: ['1/500', '100'],
  sunset: ['1/250', '160'],
  dusk: ['1/30', '800'],
  night: ['8/1', '3200'],
};

/** Gives the scene's RGBA pixels at any moment. */
export function film({ scene, time, seed }: Shot, [width, height]: Size) {
  const stage = createStage(width, height, time, seed);
  const motions = SCENES[scene](stage) ?? [];
  const still = stage.context.getImageData(0, 0, width, height);
  return (seconds: number) => {
    stage.context.reset();
    stage.context.putImageData(still, 0, 0);
    for (const move of motions) move(seconds);
    vignette(stage);
    return Buffer.from(stage.context.getImageData(0, 0, width, height).data);
  };
}

const rational = (value: number) => `${Math.round(value * 1000)}/1000`;

function degrees(signed: number): string {
  const value = Math.abs(signed);
  const minutes = (value % 1) * 60;
  return `${Math.floor(value)}/1 ${Math.floor(minutes)}/1 ${rational((minutes % 1) * 60)}`;
}

async function writePhoto(shot: Shot, file: string) {
  const { camera, takenAt, lat, lon } = shot;
  const [width, height] = SIZES[shot.form];
  const [exposure, iso] = EXPOSURES[shot.time];
  await sharp(film(shot, [width, height])(0), { raw: { width, height, channels: 4 } })
    .withExif({
      IFD0: { Make: camera.make, Model: camera.model },
      IFD2: {
        DateTimeOriginal: takenAt.slice(0, 19).replaceAll('-', ':').replace('T', ' '),
        OffsetTimeOriginal: takenAt.slice(19),
        LensModel: camera.lens,
        FocalLength: rational(camera.focalMm),
        FNumber: rational(camera.fNumber),
        ExposureTime: exposure,
        ISOSpeedRatings: iso,
      },
      IFD3: {
        GPSLatitudeRef: lat < 0 ? 'S' : 'N',
        GPSLatitude: degrees(lat),
        GPSLongitudeRef: lon < 0 ? 'W' : 'E',
        GPSLongitude: degrees(lon),
      },
    })
    .jpeg({ quality: 92 })
    .toFile(file);
}

async function writeClip(shot: Shot, file: string, size: Size, seconds: number) {
  const frameAt = film(shot, size);
  function* frames() {
    for (let frame = 0; frame < seconds * FRAMES_PER_SECOND; frame++)
      yield frameAt(frame / FRAMES_PER_SECOND);
  }
  const signed = (value: number, chars: number) =>
    (value < 0 ? '-' : '+') + Math.abs(value).toFixed(4).padStart(chars, '0');
  const tags = Object.entries({
    make: shot.camera.make,
    model: shot.camera.model,
    creationdate: shot.takenAt.replace(/:(\d\d)$/, '$1'),
    'location.ISO6709': `${signed(shot.lat, 7)}${signed(shot.lon, 8)}/`,
  }).flatMap(([key, value]) => ['-metadata', `com.apple.quicktime.${key}=${value}`]);

  await execa({ input: Readable.from(frames(), { objectMode: false }) })`ffmpeg -v error -y
    -f rawvideo -pix_fmt rgba -s ${size.join('x')} -r ${FRAMES_PER_SECOND} -i -
    -c:v libx264 -preset veryfast -crf 21 -pix_fmt yuv420p -g ${FRAMES_PER_SECOND}
    -movflags +faststart+use_metadata_tags ${tags} ${file}`;
}

async function writeRaw({ camera, takenAt, lat, lon }: Shot, picture: string, file: string) {
  const [width, height] = SIZES.raw;
  const time = { takenAt: takenAt.slice(0, 19), offset: takenAt.slice(19) };
  const tags = { ...camera, ...time, gps: { lat, lon }, orientation: 1 };
  await writeFile(file, await makeDng({ picture, width, height, ...tags }));
}

export async function encode({ shot, dir }: { shot: Shot; dir: string }): Promise<NewRollItem> {
  const named = (extension: string) => ({
    fileName: shot.name + extension,
    content: path.join(dir, shot.name + extension),
  });
  const [photo, clip, raw] = [named('.JPG'), named('.MOV'), named('.DNG')];
  const timeMs = Date.parse(shot.takenAt);
  const album = shot.camera.make === 'Apple' ? 'Camera' : 'Imports';
  const details = { libraryTimeMs: timeMs, modifiedMs: timeMs, album };

  if (shot.form === 'clip') {
    await writeClip(shot, clip.content, SIZES.clip, CLIP_SECONDS);
    return { ...clip, ...details, durationMs: CLIP_SECONDS * 1000 };
  }
  await writePhoto(shot, photo.content);
  if (shot.form === 'raw') {
    await writeRaw(shot, photo.content, raw.content);
    return { ...photo, ...details, parts: [{ role: 'alternate', ...raw }] };
  }
  if (shot.form !== 'live') return { ...photo, ...details };
  await writeClip(shot, clip.content, LIVE_CLIP_SIZE, LIVE_CLIP_SECONDS);
  return { ...photo, ...details, parts: [{ role: 'motion', ...clip }] };
}
