import { range } from 'es-toolkit';
import type { Locator } from 'playwright-core';
import type { Phone } from './support';

type Point = [x: number, y: number];
type Path = [from: Point, to: Point];

const MOVES = 12;
const FRAME_MS = 16;

export const tileOf = ({ page }: Phone, fileName: string) =>
  page.locator(`[role="button"][aria-label^="${fileName},"]`);

/** The pixel width of the sharpest picture that has loaded in there; 0 for none or only a blur. */
export const pictureWidth = (place: Locator) =>
  place
    .locator('img:not([src^="data:"])')
    .evaluateAll((images) => Math.max(0, ...images.map((image) => image.naturalWidth)));

export function viewerOf({ page }: Phone) {
  const screen = page.getByRole('dialog', { name: 'Viewer' });
  const button = (name: string) => screen.getByRole('button', { name, exact: true });
  return {
    screen,
    button,
    title: screen.getByRole('heading'),
    /** The open page; its neighbours are hidden from this. */
    figure: screen.getByRole('figure'),
    info: screen.getByRole('region', { name: 'Info' }),
    async close() {
      await button('Back').click();
      await screen.waitFor({ state: 'detached' });
    },
  };
}

/** Real touches, which Playwright offers only as single taps. */
export async function fingersOn({ page }: Phone) {
  const chromium = await page.context().newCDPSession(page);
  // A slide's moves are stamped a frame apart, so that a busy machine cannot slow it down.
  let clockMs = 0;
  const catchUp = () => (clockMs = Math.max(clockMs, Date.now()));
  const send = (type: string, points: Point[], atMs = clockMs) =>
    chromium.send('Input.dispatchTouchEvent', {
      type,
      timestamp: atMs / 1000,
      touchPoints: points.map(([x, y], id) => ({ x, y, id })),
    });

  const press = (...points: Point[]) => send('touchStart', points, catchUp());
  const lift = () => send('touchEnd', []);

  /** Moves one finger for each path, all together. */
  async function slide(...paths: Path[]) {
    catchUp();
    for (const move of range(1, MOVES + 1)) {
      const along = (from: number, to: number) => from + ((to - from) * move) / MOVES;
      const points = paths.map(([from, to]) => [along(from[0], to[0]), along(from[1], to[1])]);
      await send('touchMove', points, (clockMs += FRAME_MS));
    }
  }

  return {
    press,
    slide,
    lift,
    /** Takes one finger there in a single move. */
    leap: (to: Point) => send('touchMove', [to], (clockMs += FRAME_MS)),

    async drag(...paths: Path[]) {
      await press(...paths.map(([from]) => from));
      await slide(...paths);
      await lift();
    },

    /** Sent in one go, so that a busy machine cannot stretch them into a hold or two taps. */
    async tap(at: Point, times = 1) {
      await Promise.all(range(times).flatMap(() => [press(at), lift()]));
    },
  };
}
