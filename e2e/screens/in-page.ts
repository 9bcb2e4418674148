/** Each of these runs in the browser, so it can use nothing from outside itself. */

/** As a phone's setting does, within each text's own limit. Gives what undoes it. */
export function enlargeText(scale: number) {
  const growth = [...document.querySelectorAll('body *')]
    .filter((element) => element.matches('input, textarea, [dir], [dir] span'))
    .map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      const by = Math.min(scale, Number(element.dataset.maxScale ?? scale));
      const grown = (size) => (size === 'normal' ? size : `${parseFloat(size) * by}px`);
      return { element, to: { fontSize: grown(fontSize), lineHeight: grown(lineHeight) } };
    });
  const held = growth.map(({ element, to }) => element.animate(to, { fill: 'forwards' }));
  return () => held.forEach((animation) => animation.cancel());
}

/** As a browser's setting does, for a page that is set in rem. */
export function enlargeRem(scale: number) {
  const held = document.documentElement.animate({ fontSize: `${scale}rem` }, { fill: 'forwards' });
  return () => held.cancel();
}

/** Words that stick out sideways from what holds them, and controls that leave the screen. */
export function findOverflow(): string[] {
  const holdersOf = (element) => (element ? [element, ...holdersOf(element.parentElement)] : []);
  const scrollsSideways = (element) => getComputedStyle(element).overflowX === 'auto';

  return [...document.querySelectorAll('body *')].flatMap((element) => {
    const isText = [...element.childNodes].some((node) => node.nodeValue?.trim());
    if (!isText && !element.matches('a, button, input, textarea, [tabindex="0"]')) return [];
    if (element.closest('[aria-hidden="true"]') || !element.checkVisibility()) return [];
    const holders = holdersOf(element.parentElement);
    if (holders.some(scrollsSideways)) return [];

    const { left, right } = element.getBoundingClientRect();
    const sticksOut = (isText ? holders : [document.documentElement])
      .map((holder) => holder.getBoundingClientRect())
      .some((room) => room.width > 0 && (left < room.left - 1 || right > room.right + 1));
    const isCut =
      isText &&
      element.scrollWidth > element.clientWidth + 1 &&
      getComputedStyle(element).textOverflow !== 'ellipsis';
    return sticksOut || isCut ? `Overflows: ${element.ariaLabel ?? element.textContent}` : [];
  });
}

/** Only a far too narrow column breaks a word this short, a code's group, or a number from its unit. */
export function findBrokenWords(): string[] {
  const texts = [...document.querySelectorAll('body *:not([aria-hidden="true"] *)')]
    .flatMap((element) => [...element.childNodes])
    .filter((node) => node instanceof Text);
  const words = /(?<=^|\s)(([\d:.]+\u00A0)?[a-z]{2,8}|\w{4})\b/gi;
  return texts.flatMap((text) =>
    [...text.data.matchAll(words)].flatMap(({ 0: word, index }) => {
      const range = new Range();
      range.setStart(text, index);
      range.setEnd(text, index + word.length);
      const lines = new Set(
        [...range.getClientRects()].filter(({ width }) => width > 0).map(({ top }) => top),
      );
      return lines.size > 1 ? `Broken in two: ${word}` : [];
    }),
  );
}

export function findSmallTargets(least: number): string[] {
  const roles = ['button', 'checkbox', 'radio', 'switch', 'tab'].map((role) => `[role=${role}]`);
  return [...document.querySelectorAll(`a, button, ${roles}`)]
    .filter((target) => target.checkVisibility() && !target.closest('[aria-hidden="true"]'))
    .filter((target) => Math.min(target.offsetWidth, target.offsetHeight) < least)
    .map((target) => `Too small for a thumb: ${target.ariaLabel ?? target.textContent}`);
}

export async function findViolations({ context, options }): Promise<string[]> {
  const { violations } = await axe.run(context, { ...options, resultTypes: ['violations'] });
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${html}\n${failureSummary}`),
  );
}

export function hasBackground([selector, colour]: string[]): boolean {
  const wanted = Object.assign(document.createElement('i').style, { color: colour }).color;
  return getComputedStyle(document.querySelector(selector)).backgroundColor === wanted;
}

/** What measures itself takes a new size only after a frame and the tasks that follow from it. */
export async function whenLaidOut() {
  const widths = () => [...document.querySelectorAll('div')].map((box) => box.offsetWidth).join();
  for (let before; before !== widths();) {
    before = widths();
    // Unlike an animation frame, this keeps its place when a test sets the page's clock.
    await new Promise((resolve) =>
      new ResizeObserver((_, observer) => resolve(observer.disconnect())).observe(document.body),
    );
    await new Promise((resolve) => setTimeout(resolve));
    await scheduler.postTask(() => {}, { priority: 'background' });
  }
}

/** How much taller the window would have to be for nothing to scroll. A dialog is left as it is. */
export function heightOutOfView(): number {
  const inFront = [...document.querySelectorAll('div')].filter(
    (element) => !element.closest('[aria-hidden="true"]'),
  );
  if (inFront.some((element) => element.ariaModal)) return 0;
  const scrolling = inFront.filter((element) => getComputedStyle(element).overflowY === 'auto');
  return Math.max(0, ...scrolling.map((view) => view.scrollHeight - view.clientHeight));
}

/** As when the phone's language is changed while the app is in the background. */
export function setPhoneLanguages(languages: string[] | null) {
  Object.defineProperty(navigator, 'languages', { value: languages, configurable: true });
  document.dispatchEvent(new Event('visibilitychange'));
}
