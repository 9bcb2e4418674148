import { delay } from 'es-toolkit';
import type { TestLogin } from '../../logins';

const STEP_MS = 400;
const MAX_STEPS = 40;

/** Works the app's own sign-in screens, from whichever of them is showing. */
export async function typeSignIn(phone: Window, deviceAddress: string, login: TestLogin) {
  const showing = <Found extends HTMLElement>(selector: string) =>
    [...phone.document.querySelectorAll<Found>(selector)].find(
      (element) => element.checkVisibility() && !element.closest('[aria-hidden=true], [inert]'),
    );
  const field = (label: string) => showing<HTMLInputElement>(`input[aria-label="${label}"]`);
  const button = (label: string) => showing(`[role=button][aria-label="${label}"]`);

  async function fill(label: string, text: string) {
    const input = field(label);
    if (!input || input.value === text) return;
    // React notices only a value that is set as the browser itself would set it.
    Reflect.set(Object.getPrototypeOf(input) as object, 'value', text, input);
    input.dispatchEvent(new Event('input', { bubbles: true }));
    await delay(STEP_MS);
  }

  for (let step = 0; step < MAX_STEPS; step++) {
    if (phone.document.querySelector('[role=tab]')) {
      throw new Error('Someone is signed in. Sign out in the app’s Settings first.');
    }
    if (field('Username')) {
      await fill('Username', login.username);
      await fill('Password', login.password);
      button('Sign in')?.click();
      return;
    }
    if (field('Device address')) {
      await fill('Device address', deviceAddress);
      button('Continue')?.click();
    } else {
      button('Connect to an existing device')?.click();
    }
    await delay(STEP_MS);
  }
  throw new Error(
    'The app did not reach its sign-in form. Carry on from the screen that it shows.',
  );
}
