import { fireworks, skyline } from './paint/city';
import { balloons, sailboat } from './paint/craft';
import { closeUp, field, SPECIES } from './paint/flowers';
import { aurora, clouds, milkyWay, sky } from './paint/sky';
import type { Motion, Stage } from './paint/stage';
import { dunes, mountains } from './paint/terrain';
import { framingPines, ridges, woods } from './paint/trees';
import { water } from './paint/water';

/** Paints the sky down to a share of the picture's height, and gives that line, on an even row. */
function openSky(stage: Stage, share: number, cloudCover: number): number {
  const horizon = 2 * Math.round((stage.height * share) / 2);
  sky(stage, horizon);
  if (cloudCover && stage.isNight) milkyWay(stage, horizon);
  else if (cloudCover) clouds(stage, horizon, cloudCover);
  return horizon;
}

function flowerField(stage: Stage, colours: number[]) {
  const horizon = openSky(stage, 0.44, 0.5);
  mountains(stage, horizon, 9, 0.14);
  field(stage, horizon, colours);
}

/** Each paints what stands still, and gives what moves. */
export const SCENES = {
  lake(stage) {
    const horizon = openSky(stage, 0.58, 0.5);
    mountains(stage, horizon, 1.1);
    return [water(stage, horizon, { swell: 0.06 })];
  },
  lakeShore(stage) {
    const horizon = openSky(stage, 0.66, 0.45);
    mountains(stage, horizon, 1, 1.2);
    const ripples = water(stage, horizon, { swell: 0.12 });
    ripples(0);
    framingPines(stage);
  },
  aurora(stage) {
    const horizon = openSky(stage, 0.7, 0);
    aurora(stage, horizon);
    mountains(stage, horizon, -1, 0.5);
    return [water(stage, horizon, { swell: 0.08 })];
  },
  sailing(stage) {
    const horizon = openSky(stage, 0.6, 0.58);
    return [water(stage, horizon, { swell: 0.9 }), sailboat(stage, horizon)];
  },
  beach: (stage) => [water(stage, openSky(stage, 0.44, 0.52), { swell: 0.8, beach: true })],
  desert(stage) {
    dunes(stage, openSky(stage, stage.isNight ? 0.68 : 0.36, 0.3));
  },
  city(stage) {
    const horizon = openSky(stage, 0.64, stage.isNight ? 0 : 0.5);
    skyline(stage, horizon);
    return [water(stage, horizon, { swell: 0.2 })];
  },
  fireworks(stage) {
    const horizon = openSky(stage, 0.8, 0);
    skyline(stage, horizon, 0.45);
    water(stage, horizon, { swell: 0.2 })(0);
    return [fireworks(stage, horizon)];
  },
  balloons(stage) {
    ridges(stage, openSky(stage, 0.68, 0.4), 0);
    return [balloons(stage)];
  },
  forest: (stage) => ridges(stage, openSky(stage, 0.4, 0.4), 0.22),
  autumnWoods: (stage) => woods(stage, [0xe8701a, 0xf5a623, 0xc43c14, 0xffc83c]),
  springWoods: (stage) => woods(stage, [0x5c9e2c, 0x9ccc3c, 0x2f7030, 0xc4e04c]),
  tulips: (stage) => flowerField(stage, [0xf02838, 0xffc820, 0xff70a8, 0xff7a20, 0xfff0f0]),
  lavender: (stage) => flowerField(stage, [0x8a5ce0, 0x9c6cf0]),
  cosmos: (stage) => closeUp(stage, SPECIES.cosmos),
  daisies: (stage) => closeUp(stage, SPECIES.daisy),
  sunflowers: (stage) => closeUp(stage, SPECIES.sunflower),
} satisfies Record<string, (stage: Stage) => Motion[] | void>;

export type SceneName = keyof typeof SCENES;
