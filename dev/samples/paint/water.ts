import { clamp } from 'es-toolkit';
import { mix, pixelLayer, rgb, smooth, WHITE, type Motion, type Rgb, type Stage } from './stage';

const CLIP_UNIT_PX = 1000;

interface Water {
  /** From 0, a mirror, to 1, the open sea. */
  swell: number;
  beach?: boolean;
}

/** Fills the stage below the horizon with water that reflects what is painted above it. */
export function water(stage: Stage, horizon: number, { swell, beach }: Water): Motion {
  const { context, width, height, unit, light, sunX, rough, noise } = stage;
  const above = context.getImageData(0, 0, width, horizon).data;
  const daylight = smooth(-0.15, 0.3, light.sunHeight);
  const deep = mix(mix(light.zenith, rgb(0x02101c), 0.6), rgb(0x047f94), daylight);
  const shallow = mix(light.sky, rgb(0x55e0cf), daylight);
  const sand = mix(light.shade, rgb(0xf3dcb0), daylight);
  const foam = mix(light.haze, WHITE, 0.3 + 0.7 * daylight);
  const sparkle = mix(light.sun, rgb(0xfff6d8), 0.7);
  const glitters = light.sunHeight > 0 && light.sunHeight < 0.5 && swell > 0.5;

  // A clip paints its water for every frame, so it does with fewer pixels.
  const step = unit < CLIP_UNIT_PX ? 2 : 1;

  function reflection(x: number, y: number): Rgb {
    const at =
      4 * (clamp(Math.round(y), 0, horizon - 1) * width + clamp(Math.round(x), 0, width - 1));
    return [above[at] as number, above[at + 1] as number, above[at + 2] as number];
  }

  function withShore(sea: Rgb, inland: number, lace: number): Rgb {
    if (inland > 0)
      return mix(mix(sand, light.sky, 0.35), sand, smooth(0, 0.16, inland + lace * 0.01));
    const surf = smooth(-0.16, 0, inland) + 0.75 * smooth(0.07, 0, Math.abs(inland + 0.3));
    const clear = mix(
      sea,
      mix(shallow, sand, smooth(-0.25, 0.08, inland)),
      0.85 * smooth(-0.7, 0, inland),
    );
    return mix(
      clear,
      foam,
      smooth(0.35, 1, surf - Math.abs(lace) * 1.3 * smooth(0, -0.03, inland)),
    );
  }

  return (seconds) => {
    const { put, show } = pixelLayer(stage, step);
    for (let y = horizon; y < height; y += step) {
      const down = (y - horizon) / unit;
      const distance = 1 / (down + 0.035);
      const depthShare = 0.14 + swell * 0.28 + down * 0.75;
      const sheen = 0.3 * smooth(0.025, 0, down);
      const sway = unit * swell * (0.04 + down * 0.4);
      for (let x = 0; x < width; x += step) {
        const across = ((x - width / 2) / unit) * distance;
        const wave =
          rough(across * 2.2, distance * 4.5 + seconds * 0.5, 2) +
          0.45 * noise(across * 11 + seconds * 0.6, distance * 26 - seconds);
        const mirrored = reflection(
          x + wave * sway * 0.15,
          2 * horizon - y - (wave + swell) * sway,
        );
        let colour = mix(mirrored, deep, clamp(depthShare + wave * swell * 0.3, 0, 1));
        if (beach) {
          const tide =
            0.1 * rough(across * 0.5, distance * 0.4, 4) - 0.04 * Math.sin(seconds * 1.3);
          const inland = (y - horizon) / (height - horizon) - 0.72 + across * 0.08 + tide;
          colour = withShore(colour, inland, rough(across * 7, distance * 9, 3));
        }
        if (glitters) {
          const path = smooth(0.07 + down * 0.5, 0, Math.abs(x - sunX) / unit);
          colour = mix(
            colour,
            sparkle,
            path * (0.15 + 0.85 * smooth(0.05, 0.6, -wave)) * smooth(0.5, 0, down),
          );
        }
        put(x, y, sheen ? mix(colour, light.haze, sheen) : colour);
      }
    }
    show();
  };
}
