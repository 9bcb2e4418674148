import { range } from 'es-toolkit';
import {
  BLACK,
  blurred,
  css,
  glow,
  mix,
  oval,
  radial,
  rgb,
  smooth,
  TURN,
  vertical,
  WHITE,
  type Rgb,
  type Stage,
} from './stage';

const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));

export const SPECIES = {
  cosmos: {
    petals: 8,
    breadth: 0.4,
    heart: 0.17,
    seeds: 0xd98a10,
    colours: [0xf0529c, 0xff9cc8, 0xd02878],
  },
  daisy: { petals: 24, breadth: 0.13, heart: 0.25, seeds: 0xe09a10, colours: [0xf4f2ff] },
  sunflower: {
    petals: 28,
    breadth: 0.14,
    heart: 0.44,
    seeds: 0x2a1406,
    colours: [0xffb400, 0xffc61a],
  },
};
type Species = (typeof SPECIES)[keyof typeof SPECIES];

function flower(
  { context, height, between, pick }: Stage,
  species: Species,
  x: number,
  y: number,
  size: number,
) {
  const colour = rgb(pick(species.colours));
  const { breadth, heart } = species;
  context.strokeStyle = css(rgb(0x4c7a2a));
  context.lineWidth = size * 0.055;
  context.beginPath();
  context.moveTo(x, y);
  context.quadraticCurveTo(
    x + size * between(-0.6, 0.6),
    (y + height) / 2,
    x + size * between(-1, 1),
    height * 1.1,
  );
  context.stroke();

  context.save();
  context.translate(x, y);
  context.rotate(between(-0.6, 0.6));
  context.scale(size, size * between(0.72, 0.96));
  context.lineWidth = 0.005;
  for (const petal of [...range(0, species.petals, 2), ...range(1, species.petals, 2)]) {
    const tone = mix(colour, BLACK, petal % 2 ? between(0, 0.04) : between(0.06, 0.14));
    context.save();
    context.rotate((petal / species.petals) * TURN + between(-0.04, 0.04));
    context.scale(between(0.9, 1.05), 1);
    context.fillStyle = radial(context, 0, 0, 1, [
      [heart, css(mix(tone, rgb(0x601020), 0.45))],
      [heart + 0.25, css(tone)],
      [1, css(mix(tone, WHITE, 0.4))],
    ]);
    context.strokeStyle = css(mix(tone, BLACK, 0.5), 0.14);
    for (const vein of [1, 0.6, 0.22]) {
      const half = breadth * vein;
      context.beginPath();
      context.moveTo(0, 0);
      context.bezierCurveTo(0.45, -half * 0.8, 0.96, -half * 1.1, 1, 0);
      context.bezierCurveTo(0.96, half * 1.1, 0.45, half * 0.8, 0, 0);
      if (vein === 1) context.fill();
      context.stroke();
    }
    context.restore();
  }
  context.fillStyle = css(mix(rgb(species.seeds), BLACK, 0.25));
  oval(context, 0, 0, heart);
  for (const seed of range(320)) {
    const out = Math.sqrt(seed / 320);
    const [dx, dy] = [Math.cos(seed * GOLDEN_ANGLE) * out, Math.sin(seed * GOLDEN_ANGLE) * out];
    context.fillStyle = css(
      mix(rgb(species.seeds), rgb(0xffd040), (1 - heart * 1.4) * smooth(-0.6, 1.4, out - dy)),
    );
    oval(context, dx * heart, dy * heart, heart * 0.05);
  }
  context.restore();
}

/** A few blooms in focus before a soft garden. */
export function closeUp(stage: Stage, species: Species) {
  const { context, width, height, unit, light, between } = stage;
  context.fillStyle = vertical(context, 0, height, [
    [0, css(light.sky)],
    [0.3, css(light.haze)],
    [0.58, css(rgb(0x7c9c3c))],
    [1, css(rgb(0x14341c))],
  ]);
  context.fillRect(0, 0, width, height);

  for (const [count, size, blur] of [
    [34, 0.05, 0.016],
    [8, 0.09, 0.007],
  ] as const) {
    blurred(stage, blur, (layer) => {
      for (let made = 0; made < count; made++) {
        flower(
          layer,
          species,
          between(0, width),
          height * between(0.4, 1),
          unit * size * between(0.7, 1.3),
        );
      }
    });
  }
  blurred(stage, 0.002, ({ context: layer }) => {
    for (let spot = 0; spot < 36; spot++) {
      layer.fillStyle = css(rgb(0xfff6d0), between(0.05, 0.22));
      oval(layer, between(0, width), height * between(0, 0.55), unit * between(0.015, 0.045));
    }
  });
  glow(stage, stage.sunX, height * 0.12, unit * 0.8, light.sun, 0.9);
  for (const [x, y, size] of [
    [0.78, 0.62, 0.15],
    [0.2, 0.78, 0.12],
    [0.42, 0.42, 0.24],
  ] as const) {
    flower(
      stage,
      species,
      width * (x + between(-0.05, 0.05)),
      height * (y + between(-0.05, 0.05)),
      unit * size,
    );
  }
}

/** Rows of blooms that run to the horizon, each row in the next of `colours`. */
export function field(stage: Stage, horizon: number, colours: number[]) {
  const { context, width, height, unit, light, between } = stage;
  const leaf = rgb(0x24421c);
  context.fillStyle = vertical(context, horizon, height, [
    [0, css(mix(rgb(colours[0] as number), light.haze, 0.55))],
    [0.14, css(mix(leaf, light.haze, 0.2))],
    [1, css(mix(leaf, BLACK, 0.6))],
  ]);
  context.fillRect(0, horizon, width, height);

  for (let down = unit * 0.006; down < (height - horizon) * 1.3; down += 0.5 + down * 0.007) {
    const size = 0.9 + down * 0.011;
    const fog = 0.6 * smooth(unit * 0.14, 0, down);
    for (let x = 0; x < width; x += size * between(1, 7)) {
      const across = ((x - width / 2) / (down + unit * 0.02)) * 1.5 + 1000;
      const mound = Math.sin((across % 1) * Math.PI);
      const isBloom = mound > between(0.4, 0.8) && between(0, 1) > 0.12;
      const own: Rgb = isBloom ? rgb(colours[Math.floor(across) % colours.length] as number) : leaf;
      const lit = mix(
        mix(own, BLACK, (1 - mound) * 0.6 + between(0, 0.2)),
        light.sun,
        between(0, 0.6) ** 2 * mound,
      );
      context.fillStyle = css(mix(lit, light.haze, fog));
      oval(
        context,
        x,
        horizon + down * (1 - mound * between(0.12, 0.2)),
        size * 0.8,
        size * 1.4,
        between(-0.3, 0.3),
      );
    }
  }
  glow(stage, stage.sunX, horizon, unit * 0.5, light.sun, 0.5);
}
