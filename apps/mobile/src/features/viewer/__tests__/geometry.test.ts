import {
  doubleTapScale,
  dragPurpose,
  fitWithin,
  panLimit,
  pullDirection,
  resist,
  turnDirection,
  zoomAround,
} from '../geometry';

const PHONE = { width: 400, height: 800 };

describe('zoom', () => {
  it('fits wide and tall photos whole', () => {
    expect(fitWithin({ width: 4000, height: 3000 }, PHONE)).toEqual({ width: 400, height: 300 });
    expect(fitWithin({ width: 1000, height: 4000 }, PHONE)).toEqual({ width: 200, height: 800 });
  });

  it('goes to one pixel per pixel on a double tap, and still enlarges a small picture', () => {
    expect(doubleTapScale({ width: 6000, height: 4000 }, PHONE, 3)).toBe(5);
    expect(doubleTapScale({ width: 320, height: 240 }, PHONE, 3)).toBe(2.5);
  });

  it('keeps what is under the fingers in place', () => {
    const [focus, offset, scale, ratio] = [120, -35, 2, 1.7];
    const pointOfPhoto = (focus - offset) / scale;
    expect(zoomAround(focus, offset, ratio) + pointOfPhoto * scale * ratio).toBeCloseTo(focus);
  });

  it('lets a photo move only along a side that overflows the screen', () => {
    expect(panLimit(400, 400, 2)).toBe(200);
    expect(panLimit(300, 800, 2)).toBe(0);
  });

  it('gives way only a little beyond a bound', () => {
    expect([-10, 5, 20].map((value) => resist(value, 0, 10))).toEqual([-3, 5, 13]);
  });
});

describe('a drag', () => {
  const whole = { dx: 0, dy: 0, scale: 1, offsetX: 0, limitX: 0, infoOpen: false };
  const zoomed = { ...whole, scale: 3, limitX: 400 };

  it.each([
    ['sideways', { ...whole, dx: -12, dy: 5 }, 'turn'],
    ['down', { ...whole, dx: 5, dy: 12 }, 'close'],
    ['up', { ...whole, dy: -12 }, 'info'],
    ['down with the panel up', { ...whole, dy: 12, infoOpen: true }, 'info'],
    ['down on a zoomed photo', { ...zoomed, dy: 12 }, 'move'],
    ['sideways on a zoomed photo', { ...zoomed, dx: -12 }, 'move'],
    ['past the edge of a zoomed photo', { ...zoomed, dx: -12, offsetX: -400 }, 'turn'],
    ['back from that edge', { ...zoomed, dx: 12, offsetX: -400 }, 'move'],
  ])('%s', (_name, start, purpose) => {
    expect(dragPurpose(start)).toBe(purpose);
  });

  it('turns the page when it is long or quick, unless it is flicked back', () => {
    expect(turnDirection(-200, 0, 400)).toBe(1);
    expect(turnDirection(30, 900, 400)).toBe(-1);
    expect(turnDirection(-60, 0, 400)).toBe(0);
    expect(turnDirection(-200, 3000, 400)).toBe(0);
  });

  it('closes when it is long or quick, unless it is flicked back', () => {
    expect(pullDirection(150, 0)).toBe(1);
    expect(pullDirection(30, 900)).toBe(1);
    expect(pullDirection(40, 0)).toBe(0);
    expect(pullDirection(200, -900)).toBe(0);
  });
});
