import { range } from 'es-toolkit';
import {
  blurred,
  css,
  glow,
  lerp,
  mix,
  oval,
  polygon,
  radial,
  rgb,
  TURN,
  vertical,
  type Stage,
} from './stage';

function pine({ context, between }: Stage, x: number, foot: number, tall: number) {
  const tiers = Math.round(Math.min(46, 5 + tall / 7));
  const side = (direction: number) =>
    range(tiers).flatMap((tier): [number, number][] => {
      const share = (tier + 1) / tiers;
      const y = foot - tall * (1 - share);
      const reach = direction * tall * 0.19 * share * between(0.55, 1.15);
      return [
        [x + reach, y + tall * between(0, 0.025)],
        [x + reach * 0.3, y],
      ];
    });
  polygon(context, [[x, foot - tall * 1.03], ...side(1), ...side(-1).reverse()]);
}

/** Ridge behind ridge with mist between them, wooded if `treeSize` is above 0. */
export function ridges(stage: Stage, top: number, treeSize: number) {
  const { context, width, height, unit, light, rough, between } = stage;
  const mist = mix(light.haze, light.sky, 0.35);
  const middle = mix(light.shade, rgb(0x1f5c5c), treeSize ? 0.5 : 0);
  const count = 7;
  for (const ridge of range(count)) {
    const near = ridge / (count - 1);
    const base = lerp(top, height * 0.98, near ** 1.45);
    const crest = (x: number) =>
      base + unit * 0.06 * rough((x / unit) * (1.9 - near), ridge * 9, 6);
    const colour = mix(mix(mist, middle, 0.25 + near * 0.75), rgb(0x07141a), near ** 2.2 * 0.92);
    context.fillStyle = vertical(context, base - unit * 0.02, base + unit * (0.1 + near * 0.12), [
      [0, css(colour)],
      [1, css(mix(colour, mist, 0.85 - near * 0.55))],
    ]);
    const outline = range(0, width + 4, 3).map((x): [number, number] => [x, crest(x)]);
    polygon(context, [...outline, [width, height], [0, height]]);

    const tall = unit * treeSize * (0.05 + near ** 2.4);
    for (let x = 0; treeSize && ridge > 1 && x < width; x += tall * between(0.06, 0.3)) {
      pine(stage, x, crest(x) + tall * 0.2, tall * between(0.55, 1.2));
    }
  }
  glow(stage, stage.sunX, top, unit * 0.7, light.sun, 0.45);
}

/** Dark pines at one edge, close to the camera. */
export function framingPines(stage: Stage) {
  const { context, width, height, unit, light, between } = stage;
  context.fillStyle = css(mix(rgb(0x030c0c), light.shade, 0.08));
  for (const tree of range(9)) {
    const inward = unit * tree * 0.036;
    const x = stage.sunX > width / 2 ? inward : width - inward;
    pine(stage, x, height * 1.03, unit * between(0.45, 0.62) * 0.8 ** tree);
  }
}

/** Trunks and leaves against the light. */
export function woods(stage: Stage, leafColours: number[]) {
  const { context, width, height, unit, sunX, between, pick, noise } = stage;
  const leaves = leafColours.map(rgb);
  const air = mix(rgb(0xfff2c8), pick(leaves), 0.25);
  const bark = rgb(0x1e140e);
  const floor = height * 0.68;
  context.fillStyle = vertical(context, 0, height, [
    [0, css(mix(air, pick(leaves), 0.5))],
    [0.64, css(air)],
    [0.78, css(mix(pick(leaves), bark, 0.3))],
    [1, css(bark)],
  ]);
  context.fillRect(0, 0, width, height);

  for (const near of [0.1, 0.22, 0.38, 0.6, 1]) {
    blurred(stage, 0.0022 * (1.1 - near), ({ context: layer }) => {
      const foot = lerp(floor, height * 0.96, near ** 1.5);
      layer.fillStyle = css(mix(air, bark, near ** 0.8));
      for (
        let x = between(0, 0.2) * unit * near;
        x < width;
        x += unit * near * between(0.15, 0.6)
      ) {
        const girth = unit * near * between(0.016, 0.036);
        const lean = between(-0.05, 0.05);
        const edge = (side: number) =>
          range(-12, Math.round(foot), 6).map((y): [number, number] => {
            const flare = 0.65 + (0.35 * y) / foot + 0.7 * (y / foot) ** 24;
            return [
              x + lean * (foot - y) + girth * (0.4 * noise(x, (2 * y) / unit) + side * flare),
              y,
            ];
          });
        polygon(layer, [...edge(-1), ...edge(1).reverse()]);
      }
      for (let leaf = 0; leaf < 9000; leaf++) {
        const x = between(0, width);
        const fallen = leaf % 3 === 0;
        const y = fallen ? foot + unit * near * between(-0.05, 0.17) : between(0, floor);
        const clump = noise((x / unit) * 4 + near * 30, (y / unit) * 8) + between(-0.2, 0.2);
        if (!fallen && clump < (y / floor) * 1.6 - 0.45) continue;
        const colour = mix(
          pick(leaves),
          bark,
          fallen ? near * between(0, 0.5) + Math.max(0, clump) * 0.3 : 0,
        );
        const size = unit * (0.003 + near * 0.007) * between(0.6, 1.2);
        layer.fillStyle = css(mix(air, colour, 0.4 + near * 0.6), 0.92);
        oval(layer, x, y, size, size * 0.5, fallen ? between(-0.5, 0.5) : between(0, TURN));
      }
    });
  }

  const sunY = height * 0.3;
  blurred(stage, 0.006, ({ context: layer }) => {
    layer.fillStyle = radial(layer, sunX, sunY, unit * 0.85, [
      [0, css(air, 0.4)],
      [1, css(air, 0)],
    ]);
    const out = (angle: number): [number, number] => [
      sunX + unit * Math.cos(angle),
      sunY + unit * Math.sin(angle),
    ];
    for (let angle = 0.2; angle < 3; angle += between(0.12, 0.35)) {
      polygon(layer, [[sunX, sunY], out(angle), out(angle + between(0.02, 0.1))]);
    }
  });
  glow(stage, sunX, sunY, unit * 0.45, rgb(0xffecb8), 1);
}
