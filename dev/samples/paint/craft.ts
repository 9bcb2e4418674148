import { range } from 'es-toolkit';
import {
  css,
  glow,
  mix,
  polygon,
  radial,
  rgb,
  smooth,
  WHITE,
  type Motion,
  type Rgb,
  type Stage,
} from './stage';

const FABRICS = [
  [0xe63946, 0xfff1d6],
  [0x1d7fd6, 0xffd23f],
  [0x0fa3a3, 0xfff1d6, 0xff7b39],
  [0x8a3ffc, 0xff6fa5, 0xffd23f],
  [0xe63946, 0xff8c2b, 0xffd23f, 0x3fb568, 0x1d7fd6, 0x7a45c9],
].map((fabric) => fabric.map(rgb));
const GORES = 12;

function balloon(stage: Stage, x: number, y: number, size: number, fabric: Rgb[]) {
  const { context, light, unit } = stage;
  const inAir = (colour: Rgb) => css(mix(colour, light.haze, 0.5 * smooth(unit * 0.08, 0, size)));
  function envelope(left: number, right: number) {
    context.beginPath();
    context.moveTo(0, -1);
    context.bezierCurveTo(left * 0.6, -1, left, -0.6, left, -0.08);
    context.bezierCurveTo(left, 0.5, left * 0.45, 0.9, left * 0.17, 1.28);
    context.lineTo(right * 0.17, 1.28);
    context.bezierCurveTo(right * 0.45, 0.9, right, 0.5, right, -0.08);
    context.bezierCurveTo(right, -0.6, right * 0.6, -1, 0, -1);
    context.fill();
  }

  context.save();
  context.translate(x, y);
  context.scale(size, size);
  for (const gore of range(GORES)) {
    context.fillStyle = inAir(fabric[gore % fabric.length] as Rgb);
    envelope(-Math.cos((gore / GORES) * Math.PI), 1);
  }
  context.fillStyle = radial(context, x < stage.sunX ? 0.45 : -0.45, -0.35, 1.65, [
    [0, css(mix(light.sun, WHITE, 0.5), 0.45)],
    [0.4, css(light.sun, 0.05)],
    [1, css(mix(light.shade, rgb(0x100820), 0.6), 0.75)],
  ]);
  envelope(-1, 1);
  context.fillStyle = inAir(rgb(0x3a2416));
  for (const side of [-1, 1]) {
    polygon(context, [
      [side * 0.17, 1.28],
      [side * 0.15, 1.28],
      [side * 0.08, 1.48],
      [side * 0.095, 1.48],
    ]);
  }
  polygon(context, [
    [-0.11, 1.47],
    [0.11, 1.47],
    [0.09, 1.63],
    [-0.09, 1.63],
  ]);
  context.restore();
  glow(stage, x, y + size * 1.27, size * 0.5, rgb(0xffb040), 1);
}

export function balloons(stage: Stage): Motion {
  const { width, height, unit, between, pick } = stage;
  const start = between(0.3, 0.7);
  const fleet = range(11).map((rank) => ({
    // Stepping by the golden ratio spreads them without a pattern.
    x: width * (0.06 + 0.88 * ((start + rank * 0.618) % 1)),
    y: height * (rank ? between(0.14, 0.58) : 0.34),
    size: (unit * 0.15) / (1 + rank * 1.05),
    fabric: pick(FABRICS),
  }));
  return (seconds) => {
    for (const { x, y, size, fabric } of fleet.toReversed()) {
      balloon(stage, x + size * seconds * 0.14, y - size * seconds * 0.1, size, fabric);
    }
  };
}

export function sailboat({ context, width, unit, light, sunX }: Stage, horizon: number): Motion {
  const dark = rgb(0x181428);
  return (seconds) => {
    context.save();
    context.translate(
      sunX + unit * ((sunX < width / 2 ? 0.22 : -0.22) + seconds * 0.008),
      horizon + unit * 0.045,
    );
    context.rotate(0.03 * Math.cos(seconds * 1.6));
    context.scale(unit * 0.17, unit * 0.17);
    context.fillStyle = css(mix(dark, WHITE, smooth(0, 0.2, light.sunHeight)));
    polygon(context, [
      [-0.015, -1],
      [-0.015, -0.14],
      [-0.4, -0.15],
      [-0.24, -0.6],
    ]);
    polygon(context, [
      [0.015, -0.9],
      [0.24, -0.5],
      [0.37, -0.11],
      [0.05, -0.14],
    ]);
    context.fillStyle = css(dark);
    context.fillRect(-0.008, -1.04, 0.016, 1);
    polygon(context, [
      [-0.42, -0.08],
      [0.44, -0.1],
      [0.32, 0.01],
      [-0.38, 0.01],
    ]);
    context.restore();
  };
}
