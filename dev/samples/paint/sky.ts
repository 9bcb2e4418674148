import {
  css,
  glow,
  mix,
  oval,
  pixelLayer,
  rgb,
  smooth,
  vertical,
  WHITE,
  type Stage,
} from './stage';

export function sky(stage: Stage, horizon: number) {
  const { context, width, height, unit, light, sunX, between, pick } = stage;
  context.fillStyle = vertical(context, 0, horizon, [
    [0, css(light.zenith)],
    [0.58, css(light.sky)],
    [1, css(light.haze)],
  ]);
  context.fillRect(0, 0, width, height);

  const sunY = horizon - light.sunHeight * unit;
  glow(stage, sunX, sunY, unit * 0.8, light.sun, 0.7);
  if (light.sunHeight > 0) {
    glow(stage, sunX, sunY, unit * 0.2, rgb(0xfff0c8), 1);
    context.fillStyle = css(rgb(0xfffcee));
    oval(context, sunX, sunY, unit * 0.019);
  }

  for (let star = 0; stage.isNight && star < 2200; star++) {
    const size = between(0, 1) ** 9;
    context.fillStyle = css(
      pick([WHITE, rgb(0xbcd4ff), rgb(0xffe6c4)]),
      between(0.2, 0.7) + size * 0.3,
    );
    oval(context, between(0, width), between(0, horizon), unit * (0.0005 + size * 0.0013));
  }
}

/** A flat deck of cloud, seen in perspective. `cover` runs from 0 to 1. */
export function clouds(stage: Stage, horizon: number, cover: number) {
  const { width, unit, light, sunX, rough } = stage;
  const { put, show } = pixelLayer(stage, 2);
  const shaded = mix(light.shade, light.haze, light.sunHeight > 0.5 ? 0.65 : 0.2);
  for (let y = 0; y < horizon; y += 2) {
    const up = (horizon - y) / unit;
    const distance = 1 / (up + 0.13);
    for (let x = 0; x < width; x += 2) {
      const across = ((x - width / 2) / unit) * distance * 0.9;
      const density = rough(across + 40, distance * 1.1, 7) + cover - 0.55;
      if (density <= 0) continue;
      const behind = rough(across + 40, distance * 1.1 + 0.07, 4) + cover - 0.55;
      const nearSun = smooth(0.7, 0, Math.hypot((x - sunX) / unit, up - light.sunHeight));
      const lit = mix(light.sun, WHITE, nearSun * 0.55);
      const colour = mix(shaded, lit, smooth(-0.4, 0.2, density * 0.6 - behind));
      put(x, y, colour, smooth(0, 0.42, density) * smooth(0, 0.13, up) * 0.95);
    }
  }
  show();
}

export function aurora(stage: Stage, horizon: number) {
  const { context, width, unit, noise, rough, between } = stage;
  const [green, violet] = [rgb(0x3dffa0), rgb(0xa040ff)];
  context.save();
  context.globalCompositeOperation = 'screen';
  for (const level of [0.36, 0.55, 0.72]) {
    const { put, show } = pixelLayer(stage, 4);
    const slope = between(-0.3, 0.3);
    for (let y = 0; y < horizon; y += 4) {
      for (let x = 0; x < width; x += 4) {
        // The rays meet far overhead.
        const ray = (x - width / 2) / (unit * 0.75 + y * 0.6);
        const hem = horizon * level + unit * (ray * slope + 0.1 * rough(ray * 1.2, level * 30, 3));
        const above = (hem - y) / unit;
        const reach = 0.11 + 0.04 * rough(ray * 14, level * 50, 3);
        const strength = smooth(-0.025, 0.012, above) * Math.exp(-Math.max(0, above) / reach);
        const patch = smooth(-1.1, 0.6, noise(ray * 1.5, level * 70));
        put(x, y, mix(green, violet, smooth(0.04, 0.26, above)), strength * patch);
      }
    }
    show();
  }
  context.restore();
}

export function milkyWay(stage: Stage, horizon: number) {
  const { width, unit, rough, sunX } = stage;
  const { put, show } = pixelLayer(stage, 2);
  const [rim, core] = [rgb(0x6a5cd0), rgb(0xffdcc0)];
  for (let y = 0; y < horizon; y += 2) {
    for (let x = 0; x < width; x += 2) {
      const off = (x - sunX + (y - horizon * 0.6) * 0.6) / unit;
      const mottle = rough((x / unit) * 7, (y / unit) * 7, 6);
      const band = Math.exp(-((off / 0.17) ** 2)) * (0.7 + 0.3 * mottle);
      const dust = Math.exp(-(((off + mottle * 0.06) / 0.03) ** 2));
      put(x, y, mix(rim, core, band), band * (1 - dust * 0.75) * (0.45 + (0.5 * y) / horizon));
    }
  }
  show();
}
