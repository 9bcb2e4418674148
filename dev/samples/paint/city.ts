import { range } from 'es-toolkit';
import {
  css,
  glow,
  mix,
  oval,
  polygon,
  rgb,
  smooth,
  TURN,
  vertical,
  WHITE,
  type Motion,
  type Stage,
} from './stage';

const WINDOW_LIGHTS = [0xffd68a, 0xffc060, 0xfff0cc, 0xa8dcff].map(rgb);
const NEON = [0xff4f8b, 0x40d0ff, 0xffb040, 0xa070ff, 0xffd890].map(rgb);

export function skyline(stage: Stage, horizon: number, tallness = 1) {
  const { context, width, unit, light, sunX, between, pick } = stage;
  const cell = unit * 0.0055;
  for (const near of [0.35, 0.65, 1]) {
    for (let x = -cell; x < width;) {
      const columns = Math.round(between(5, 12));
      const wide = columns * cell;
      const downtown = smooth(unit * 0.6, 0, Math.abs(x - sunX));
      const top =
        horizon -
        unit * tallness * (0.03 + between(0.15, 1) ** 2 * (0.09 + downtown * (0.42 - near * 0.16)));
      const wall = mix(light.sky, rgb(0x070b1c), 0.3 + near * 0.62);
      context.fillStyle = vertical(context, top, horizon, [
        [0, css(wall)],
        [1, css(mix(wall, pick(NEON), 0.22))],
      ]);
      context.fillRect(x, top, wide, horizon - top);
      if (horizon - top > unit * 0.2 * tallness) {
        const [middle, tip] = [x + wide / 2, top - unit * between(0.03, 0.07)];
        context.fillRect(x + cell, top - cell * 2, wide - cell * 2, cell * 2 + 1);
        polygon(context, [
          [middle - cell * 0.6, top],
          [middle, tip],
          [middle + cell * 0.6, top],
        ]);
        glow(stage, middle, tip, cell * 2, rgb(0xff5040), 1);
        glow(stage, middle, top, wide * 1.3, pick(NEON), 0.7);
      }
      const lamp = pick(WINDOW_LIGHTS);
      for (let y = top + cell; y < horizon - cell; y += cell * 1.3) {
        const busy = between(0, 0.9);
        for (const column of range(columns - 1)) {
          context.fillStyle = css(lamp, between(0, 1) < busy ? near * between(0.45, 1) : 0.05);
          context.fillRect(x + (column + 0.7) * cell, y, cell * 0.62, cell * 0.62);
        }
      }
      x += wide + cell * between(0, 3);
    }
  }
  for (let x = 0; x < width; x += unit * between(0.008, 0.03)) {
    glow(stage, x, horizon - cell, unit * between(0.015, 0.05), pick(NEON), 0.9);
  }
}

export function fireworks(stage: Stage, horizon: number): Motion {
  const { context, width, unit, between } = stage;
  const bursts = NEON.map((colour, index) => ({
    colour,
    x: width * (0.16 + index * 0.17),
    y: horizon * (index % 2 ? between(0.22, 0.34) : between(0.42, 0.6)),
    radius: unit * between(0.13, 0.24),
    head: between(0.35, 0.65),
    sparks: range(150).map(() => ({
      angle: between(0, TURN),
      speed: Math.sin(between(0.25, 1.57)),
    })),
  }));

  return (seconds) => {
    for (const { colour, x, y, radius, head, sparks } of bursts) {
      const age = (head + seconds / 2.5) % 1;
      const brightness = smooth(1, 0.6, age);
      glow(stage, x, y, radius * 1.9, colour, 0.55 * brightness);
      context.lineWidth = unit * 0.0014;
      context.strokeStyle = css(mix(colour, WHITE, 0.15), 0.7 * brightness);
      context.fillStyle = css(mix(colour, WHITE, 0.75), brightness);
      for (const { angle, speed } of sparks) {
        const at = (time: number): [number, number] => {
          const out = radius * speed * (1 - (1 - time) ** 3);
          return [x + Math.cos(angle) * out, y + Math.sin(angle) * out + radius * 0.4 * time ** 2];
        };
        context.beginPath();
        for (const share of [0.35, 0.5, 0.65, 0.8, 1]) context.lineTo(...at(age * share));
        context.stroke();
        oval(context, ...at(age), unit * 0.0017);
      }
    }
  };
}
