/** For a screen that someone waits on. A wait that a new one overtakes ends with `none`. */
export function createScreenAnswer<Answer>(none: Answer) {
  let waiting: ((answer: Answer) => void) | undefined;

  function give(answer: Answer): void {
    waiting?.(answer);
    waiting = undefined;
  }

  const waitAfter = (openScreen: () => void) =>
    new Promise<Answer>((resolve) => {
      give(none);
      waiting = resolve;
      openScreen();
    });

  return { give, waitAfter };
}
