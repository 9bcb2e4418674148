import { join } from 'node:path';
import { palettes, sizes, type Scheme } from '@hearthroll/design-tokens';
import axe from 'axe-core';
import type { Page } from 'playwright-core';
import { expect } from 'vitest';
import * as inPage from './in-page';

const { SCREENS_DIR } = process.env;
const LARGE_TEXT = 2;
const TALLEST_PICTURE = 1400;
const REDRAW_MS = 120;

export const SMALL_PHONE = { width: 320, height: 690 };
const LARGE_PHONE = { width: 430, height: 932 };

const PICTURES = {
  'light-320': { size: SMALL_PHONE, scheme: 'light', language: 'en', isWhole: true },
  'large-320': { size: SMALL_PHONE, scheme: 'light', language: 'en', isWhole: true, isLarge: true },
  'dark-430': { size: LARGE_PHONE, scheme: 'dark', language: 'en', isChecked: true },
  'zh-Hans-320': { size: SMALL_PHONE, scheme: 'dark', language: 'zh-CN' },
  'zh-Hant-430': { size: LARGE_PHONE, scheme: 'light', language: 'zh-TW' },
};

/** How the app and the share page differ. */
interface Subject {
  /** The selector of what has the page's colour. */
  ground: string;
  axe: { context: axe.ElementContext; rules?: axe.RuleObject };
  /** CSS that holds only in pictures. */
  pictureStyle?: string;
  enlarge: (scale: number) => () => void;
  speak: (language: string) => Promise<unknown>;
}

/** Gives the check of whatever a page shows. With `SCREENS_DIR` it also saves pictures there. */
export function inspectorOf(page: Page, subject: Subject) {
  let scheme: Scheme = 'light';

  async function setScheme(colorScheme: Scheme) {
    scheme = colorScheme;
    await page.emulateMedia({ colorScheme });
    await page.waitForFunction(inPage.hasBackground, [subject.ground, palettes[scheme].page]);
  }

  async function inLargeText<Result>(look: () => Promise<Result>) {
    const undo = await page.evaluateHandle(subject.enlarge, LARGE_TEXT);
    return look().finally(() => undo.evaluate((shrink) => shrink()));
  }

  const violations = (options: axe.RunOptions) =>
    page.evaluate(inPage.findViolations, { context: subject.axe.context, options });

  async function findFaults() {
    if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
    const inOneScheme = await violations({ rules: subject.axe.rules });
    await setScheme(scheme === 'light' ? 'dark' : 'light');
    const whenLarge = await inLargeText(async () => [
      ...(await page.evaluate(inPage.findOverflow)),
      ...(await page.evaluate(inPage.findBrokenWords)),
    ]);
    return [
      ...inOneScheme,
      ...(await violations({ runOnly: ['color-contrast'] })),
      ...(await page.evaluate(inPage.findSmallTargets, sizes.touchTarget)),
      ...(await page.evaluate(inPage.findOverflow)),
      ...whenLarge.map((fault) => `In large text: ${fault}`),
    ];
  }

  async function savePicture(path: string, { size, isWhole }) {
    await page.evaluate(inPage.whenLaidOut);
    await page.waitForTimeout(REDRAW_MS);
    const more = isWhole ? await page.evaluate(inPage.heightOutOfView) : 0;
    if (more > 0) {
      await page.setViewportSize({
        ...size,
        height: Math.min(size.height + more, TALLEST_PICTURE),
      });
      await page.waitForTimeout(REDRAW_MS);
    }
    await page.screenshot({ path, quality: 90, style: subject.pictureStyle });
  }

  async function savePictures(name: string, setLanguage: Subject['speak']) {
    const countWaits = () => page.getByRole('progressbar').count();
    const waitCount = await countWaits();
    /** Some lists are fetched again for each language. */
    async function speak(language: string) {
      await setLanguage(language);
      await page.waitForTimeout(REDRAW_MS);
      await expect.poll(countWaits).toBeLessThanOrEqual(waitCount);
    }

    for (const [variant, picture] of Object.entries(PICTURES)) {
      await page.setViewportSize(picture.size);
      await setScheme(picture.scheme);
      if (picture.language !== 'en') await speak(picture.language);
      const save = () => savePicture(join(SCREENS_DIR, variant, `${name}.jpg`), picture);
      await (picture.isLarge ? inLargeText(save) : save());
      if (picture.isChecked) {
        const message = `${name}, ${variant}`;
        await expect.poll(() => page.evaluate(inPage.findOverflow), { message }).toEqual([]);
      }
    }
    await page.setViewportSize(SMALL_PHONE);
    await speak('en');
  }

  return async function inspect(name: string, speak = subject.speak) {
    // What is still fading in has too little contrast, so a fault counts only if it lasts.
    await expect.poll(findFaults, { message: name }).toEqual([]);
    if (SCREENS_DIR) await savePictures(name, speak);
  };
}
