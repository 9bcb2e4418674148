import { mix, pixelLayer, rgb, smooth, type Rgb, type Stage } from './stage';

interface Land {
  eyeHeight: number;
  near: number;
  far: number;
  haze: number;
  heightAt: (x: number, z: number) => number;
  /** `level` is 1 on flat ground and 0 on a cliff. */
  colourAt: (x: number, y: number, z: number, level: number) => Rgb;
}

const SLICES_PER_PX = 0.45;
const SUN_SLOPE = 0.42;

/** Draws a height field slice by slice, near to far. Light from the side casts shadows along each. */
function drawLand(stage: Stage, horizon: number, land: Land) {
  const { width, height, unit, light } = stage;
  const { sun, shade } = light;
  const { put, show } = pixelLayer(stage);
  const skyline = new Int32Array(width).fill(height);
  const away = stage.sunX < width / 2 ? 1 : -1;
  const air = mix(light.haze, light.sky, 0.5);
  const growth = (land.far / land.near) ** (1 / (unit * SLICES_PER_PX));
  const nearer = new Float64Array(width);

  for (let z = land.near; z < land.far; z *= growth) {
    const step = z / unit;
    const fog = land.haze * ((z - land.near) / (land.far - land.near));
    let shadowTop = -Infinity;
    let beside = NaN;
    for (let column = away > 0 ? 0 : width - 1; column >= 0 && column < width; column += away) {
      const x = (column - width / 2) * step;
      const y = land.heightAt(x, z);
      shadowTop = Math.max(shadowTop - SUN_SLOPE * step, y);
      const top = Math.max(0, Math.round(horizon - (y - land.eyeHeight) / step));
      const bottom = skyline[column] as number;
      if (top < bottom) {
        const rise = (y - beside) / step || 0;
        const tilt = (y - (nearer[column] as number)) / (z - z / growth) - (rise * away * x) / z;
        const level = 1 / Math.sqrt(1 + rise * rise + tilt * tilt);
        const direct = Math.max(0, (rise * 0.9 + 0.7) * level) * smooth(0.03, 0, shadowTop - y);
        const ambient = 0.55 + 0.45 * level;
        const ground = land.colourAt(x, y, z, level);
        const lit: Rgb = [
          (ground[0] * (sun[0] * direct + shade[0] * ambient)) / 255,
          (ground[1] * (sun[1] * direct * 0.92 + shade[1] * ambient)) / 255,
          (ground[2] * (sun[2] * direct * 0.8 + shade[2] * ambient)) / 255,
        ];
        const colour = mix(lit, air, fog);
        for (let row = top; row < bottom; row++) put(column, row, colour);
        skyline[column] = top;
      }
      nearer[column] = beside = y;
    }
  }
  show();
}

/** Peaks around a valley. Snow lies above `snowLine`, from 0 at the shore to about 2. */
export function mountains(stage: Stage, horizon: number, snowLine: number, tallness = 1) {
  const { noise } = stage;
  const [forest, meadow, rock, snow] = [rgb(0x2c5434), rgb(0x6f8c3c), rgb(0x94867c), rgb(0xffffff)];
  drawLand(stage, horizon, {
    eyeHeight: 0,
    near: 3,
    far: 11,
    haze: 0.5,
    heightAt(x, z) {
      let sum = 0;
      for (let octave = 0, scale = 0.17, weight = 1; octave < 8; octave++, scale *= 2.1) {
        const ridge = (1 - Math.abs(noise(x * scale + 9 * octave + 5, z * scale))) ** 2;
        sum += ridge * weight;
        weight *= 0.33 + 0.15 * ridge;
      }
      const walls = smooth(3, 4.6, z) * smooth(0, 3.4, Math.abs(x)) * 0.7;
      return (sum + 0.55) * tallness * Math.max(walls, 1.3 * smooth(3.6, 8.5, z));
    },
    colourAt(x, y, z, level) {
      const patch = noise(x * 5, z * 5) * 0.12 + noise(x * 60, z * 60) * 0.08;
      const green = mix(forest, meadow, smooth(0.1, 0.6, y + patch * 2));
      const bare = mix(green, rock, smooth(0.5, 1, y + patch + (0.7 - level)));
      return mix(bare, snow, smooth(0, 0.12, y + patch * 2 - snowLine) * smooth(0.36, 0.52, level));
    },
  });
}

export function dunes(stage: Stage, horizon: number) {
  const { noise } = stage;
  const [sand, paleSand] = [rgb(0xdc8648), rgb(0xe8a464)];
  drawLand(stage, horizon, {
    eyeHeight: 0.95,
    near: 0.6,
    far: 26,
    haze: 0.75,
    heightAt(x, z) {
      const wind = x * 1.25 + z * 0.55 + noise(x * 0.25, z * 0.36) * 1.15;
      const crest = 1 - Math.abs(Math.sin(wind));
      const ripple = Math.sin(wind * 130 + noise(x * 7, z * 7) * 3) * 0.0007 * smooth(4, 1, z);
      return crest * (0.4 + 0.2 * noise(x * 0.3 + 7, z * 0.3)) + ripple + z * 0.03;
    },
    colourAt: (x, y, z) => mix(sand, paleSand, smooth(-1, 1.5, noise(x, z) + y)),
  });
}
