import { createCanvas, type SKRSContext2D } from '@napi-rs/canvas';
import alea from 'alea';
import { createNoise2D } from 'simplex-noise';

export type Rgb = readonly [number, number, number];

export const rgb = (hex: number): Rgb => [hex >> 16, (hex >> 8) & 255, hex & 255];
export const WHITE = rgb(0xffffff);
export const BLACK = rgb(0x000000);
export const TURN = 2 * Math.PI;

export const lerp = (from: number, to: number, share: number) => from + (to - from) * share;
export const mix = (a: Rgb, b: Rgb, share: number): Rgb => [
  lerp(a[0], b[0], share),
  lerp(a[1], b[1], share),
  lerp(a[2], b[2], share),
];
export const css = (colour: Rgb, alpha = 1) =>
  `rgba(${colour.map(Math.round).join()},${alpha.toFixed(3)})`;

/** Eases from 0 at `from` to 1 at `to`. */
export function smooth(from: number, to: number, value: number): number {
  const share = Math.min(1, Math.max(0, (value - from) / (to - from)));
  return share * share * (3 - 2 * share);
}

const light = (
  zenith: number,
  sky: number,
  haze: number,
  sun: number,
  shade: number,
  sunHeight: number,
) => ({
  zenith: rgb(zenith),
  sky: rgb(sky),
  haze: rgb(haze),
  sun: rgb(sun),
  shade: rgb(shade),
  sunHeight,
});

const LIGHTS = {
  dawn: light(0x3f62a8, 0xc9a3c8, 0xffd2b0, 0xffc0a0, 0x5f6398, 0.07),
  day: light(0x0f52b8, 0x4f9fe8, 0xcfe8f8, 0xfffaf0, 0x6f90c0, 0.9),
  golden: light(0x2a6aa8, 0x9fc0cc, 0xffdc9a, 0xffd48a, 0x5c6c8c, 0.14),
  sunset: light(0x27306e, 0xc2557c, 0xffa24d, 0xff9650, 0x4f3868, 0.04),
  dusk: light(0x0b1442, 0x44408f, 0xf08a78, 0xe0809a, 0x2a2a5c, -0.1),
  night: light(0x030716, 0x0a1a3c, 0x1f4468, 0x4f7098, 0x142440, -0.6),
};
export type TimeOfDay = keyof typeof LIGHTS;

export type Stage = ReturnType<typeof createStage>;

/** What moves in a scene. It paints over the still part. */
export type Motion = (seconds: number) => void;

/** A canvas with its light and its dice. The same seed paints the same picture. */
export function createStage(width: number, height: number, time: TimeOfDay, seed: string) {
  const random = alea(seed);
  const noise = createNoise2D(random);
  const between = (low: number, high: number) => lerp(low, high, random());
  return {
    context: createCanvas(width, height).getContext('2d'),
    width,
    height,
    /** Sizes are shares of this, so that a scene suits any shape of picture. */
    unit: Math.sqrt(width * height),
    light: LIGHTS[time],
    isNight: time === 'night',
    sunX: width * between(0.25, 0.75),
    between,
    pick: <T>(choices: readonly T[]) => choices[Math.floor(random() * choices.length)] as T,
    noise,
    /** Noise with finer noise on top, between about -1 and 1. */
    rough: (x: number, y: number, octaves: number) => {
      let sum = 0;
      for (let octave = 0, scale = 1; octave < octaves; octave++, scale *= 2.03) {
        sum += noise(x * scale + octave * 17, y * scale) / scale;
      }
      return sum * 0.6;
    },
  };
}

type Stops = [offset: number, colour: string][];

export function vertical(context: SKRSContext2D, top: number, bottom: number, stops: Stops) {
  const gradient = context.createLinearGradient(0, top, 0, bottom);
  for (const stop of stops) gradient.addColorStop(...stop);
  return gradient;
}

export function radial(context: SKRSContext2D, x: number, y: number, radius: number, stops: Stops) {
  const gradient = context.createRadialGradient(x, y, 0, x, y, radius);
  for (const stop of stops) gradient.addColorStop(...stop);
  return gradient;
}

export function oval(context: SKRSContext2D, x: number, y: number, rx: number, ry = rx, tilt = 0) {
  context.beginPath();
  context.ellipse(x, y, rx, ry, tilt, 0, TURN);
  context.fill();
}

export function polygon(context: SKRSContext2D, points: [number, number][]) {
  context.beginPath();
  for (const point of points) context.lineTo(...point);
  context.fill();
}

export function glow(
  { context }: Stage,
  x: number,
  y: number,
  radius: number,
  colour: Rgb,
  strength: number,
) {
  const stops = [0, 0.1, 0.25, 0.45, 0.7, 1].map((at): Stops[number] => [
    at,
    css(colour, strength * (1 - at) ** 3),
  ]);
  context.save();
  context.globalCompositeOperation = 'screen';
  context.fillStyle = radial(context, x, y, radius, stops);
  oval(context, x, y, radius);
  context.restore();
}

/** Lays a picture that is made pixel by pixel over the stage. A soft one can use fewer pixels. */
export function pixelLayer(stage: Stage, coarseness = 1) {
  const canvas = createCanvas(
    Math.ceil(stage.width / coarseness),
    Math.ceil(stage.height / coarseness),
  );
  const { width, height } = canvas;
  const image = canvas.getContext('2d').createImageData(width, height);
  const { data } = image;
  return {
    put: (x: number, y: number, colour: Rgb, alpha = 1) => {
      const at = 4 * ((y / coarseness) * width + x / coarseness);
      data[at] = colour[0];
      data[at + 1] = colour[1];
      data[at + 2] = colour[2];
      data[at + 3] = alpha * 255;
    },
    show: () => {
      canvas.getContext('2d').putImageData(image, 0, 0);
      stage.context.drawImage(canvas, 0, 0, stage.width, stage.height);
    },
  };
}

/** Paints something out of focus. */
export function blurred(stage: Stage, radius: number, paint: (layer: Stage) => void) {
  const context = createCanvas(stage.width, stage.height).getContext('2d');
  paint({ ...stage, context });
  stage.context.save();
  stage.context.filter = `blur(${(radius * stage.unit).toFixed(1)}px)`;
  stage.context.drawImage(context.canvas, 0, 0);
  stage.context.restore();
}

export function vignette({ context, width, height }: Stage) {
  context.fillStyle = radial(context, width / 2, height / 2, Math.hypot(width, height) / 2, [
    [0.55, css(BLACK, 0)],
    [1, css(BLACK, 0.22)],
  ]);
  context.fillRect(0, 0, width, height);
}
