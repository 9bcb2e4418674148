import alea from 'alea';

export type Rgb = [red: number, green: number, blue: number];

const SEED = 1;
let random = alea(SEED);

/** A picture's colour decides its file's size, so each test file gets the same ones in every run. */
export function restartColours(): void {
  random = alea(SEED);
}

/** Never near white. */
export function nextColour(): Rgb {
  const level = () => Math.floor(200 * random());
  return [level(), level(), level()];
}
