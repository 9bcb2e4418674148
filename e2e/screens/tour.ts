import { API_PREFIX, HOUR_MS } from '@hearthroll/contracts';
import type { RootRoutes, TabRoutes } from '@hearthroll/mobile/src/navigation/routes';
import { kebabCase } from 'es-toolkit';
import type { Locator, Route } from 'playwright-core';
import { expect, type Phone } from '../support';
import { enlargeText, setPhoneLanguages } from './in-page';
import { inspectorOf, SMALL_PHONE } from './inspector';

type RouteName = keyof RootRoutes | keyof TabRoutes;

/** Where it is now between ten and eleven in the morning, which is when a time is at its widest. */
const hoursBehind = ((new Date().getUTCHours() + 2) % 24) - 12;
const timeZone = `Etc/GMT${hoursBehind < 0 ? '' : '+'}${hoursBehind}`;

export const TOUR_PHONE = { ...SMALL_PHONE, notch: true, timeZone };
/** For a walk that shows only fixed dates, which that zone would move from run to run. */
export const TOUR_PHONE_IN_UTC = { ...TOUR_PHONE, timeZone: 'UTC' };
/** By the clock of `TOUR_PHONE`. */
export const tenOClockOn = (day: string) => Date.parse(day) + (10 + hoursBehind) * HOUR_MS;

/** These concern a web page's outline and its Tab key, which a phone's screen does not have. */
const WEB_PAGE_RULES = [
  'landmark-one-main',
  'page-has-heading-one',
  'region',
  'scrollable-region-focusable',
];
/** What is hidden, a sheet under a dialog, and react-native-web's own focus trap. */
const NOT_ON_A_PHONE = [
  '[aria-hidden="true"]',
  '[aria-modal]:not([role])',
  '[role="presentation"][tabindex]:empty',
];
/** axe judges no text over a gradient, so that shows only in pictures. The tokens' test covers it. */
const PLAIN_PAGE = '[data-testid="backdrop"] { display: var(--backdrop, none) !important }';

/** A connection that ends early is opened again, but the browser and Firestore both warn of it. */
const DROPPED_STREAM = /WebChannelConnection|^WebSocket connection to/;

/** Keeps whatever awaits `passed` waiting until it is opened. */
export function createGate() {
  let open: () => void;
  const passed = new Promise<void>((resolve) => (open = resolve));
  return { passed, open };
}

export const addressOf = (path: string) =>
  new RegExp(`${API_PREFIX}${path.replaceAll('*', '[^/]+')}(\\?|$)`);

/** Opens the app, and gives the steps of a walk through its screens. */
export async function tourOf(phone: Phone) {
  const { page } = phone;
  page.on('console', (message) => {
    if (message.type() !== 'warning' || DROPPED_STREAM.test(message.text())) return;
    phone.problems.push(`Console warning: ${message.text()}`);
  });
  await page.addInitScript((css) => {
    document.adoptedStyleSheets = [new CSSStyleSheet()];
    document.adoptedStyleSheets[0].replaceSync(css);
  }, PLAIN_PAGE);
  await phone.launch();

  const screen = (route: RouteName) =>
    page.locator(`[data-testid="screen-${route}"]:not([aria-hidden="true"] *)`);
  const button = (name: string | RegExp) => page.getByRole('button', { name }).first();
  const loading = page.getByRole('progressbar', { name: /^Loading/ });

  const inspect = inspectorOf(page, {
    ground: '#root > div',
    axe: {
      context: { exclude: NOT_ON_A_PHONE },
      rules: Object.fromEntries(WEB_PAGE_RULES.map((rule) => [rule, { enabled: false }])),
    },
    pictureStyle: ':root { --backdrop: flex }',
    enlarge: enlargeText,
    speak: (language) => page.evaluate(setPhoneLanguages, [language]),
  });

  /** Checks the screen in front, once it shows `sign`: some of its words, or a part of it. */
  async function stop(route: RouteName, state: string, sign: string | RegExp | Locator) {
    const shown = sign.waitFor ? sign : screen(route).getByText(sign).filter({ visible: true });
    await screen(route).waitFor();
    await shown.first().waitFor();
    await inspect(`${route}-${kebabCase(state)}`);
  }

  /** Checks a sheet or a dialog, and gives the answer or closes it. */
  async function stopAtDialog(route: RouteName, title: string, answer?: string | RegExp) {
    const dialog = page.getByRole('dialog', { name: title });
    const shown = await dialog.elementHandle();
    await page.waitForFunction((element) => getComputedStyle(element).opacity === '1', shown);
    await stop(route, title, dialog);
    const name = answer ?? /^(Close|Cancel)$/;
    await dialog.getByRole('button', { name, exact: true }).first().click();
    await page.waitForFunction((element) => !element.isConnected, shown);
  }

  /** Checks what `open` shows while the device is slow to answer at `path`, and when it fails to. */
  async function stopWhileLoading(route: RouteName, path: string, open: () => Promise<unknown>) {
    const tryAgain = page.getByRole('button', { name: 'Try again' });
    const failure = createGate();
    let isMended = false;
    await page.route(addressOf(path), async (request: Route) => {
      await failure.passed;
      const json = { code: 'INTERNAL', message: 'A fault for the tour', params: {} };
      await (isMended ? request.fallback() : request.fulfill({ status: 500, json }));
    });

    await open();
    await stop(route, `${path} loading`, loading);
    failure.open();
    await stop(route, `${path} failed`, tryAgain);
    isMended = true;
    // The app may also ask again by itself, so the button can go at any moment.
    await expect
      .poll(async () => {
        await tryAgain.evaluateAll((buttons) => buttons.forEach((each) => each.click()));
        return tryAgain.or(loading).count();
      })
      .toBe(0);
  }

  return {
    page,
    inspect,
    stop,
    stopAtDialog,
    stopWhileLoading,
    button,
    press: phone.press,
    /** Presses the first button whose name has these words. */
    choose: (name: string | RegExp) => button(name).click(),
    tick: (role: 'checkbox' | 'radio' | 'switch', name: string | RegExp) =>
      page.getByRole(role, { name }).first().click(),
    openTab: (name: keyof TabRoutes) => page.getByRole('tab', { name }).click(),
    async fill(values: Record<string, string>) {
      for (const [name, value] of Object.entries(values)) {
        await page.getByRole('textbox', { name, exact: true }).fill(value);
      }
    },
    /** Goes back from each of these screens in turn. */
    async leave(...routes: RouteName[]) {
      for (const route of routes) {
        await screen(route).getByRole('button', { name: 'Back', exact: true }).click();
        await page.getByTestId(`screen-${route}`).waitFor({ state: 'detached' });
      }
    },
  };
}
