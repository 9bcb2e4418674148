/** The browser's counterpart of the app's `index.js`: the same screens, with stand-ins. */
import { App } from '@hearthroll/mobile/src/App';
import { createElement } from 'react';
import { createRoot } from 'react-dom/client';
import { phoneState } from '../stand-ins/browser/phone-state';
import { browserPlatform } from '../stand-ins/browser/platform';
import { takeStorageWrites } from '../stand-ins/browser/storage';
import { activity, runInBackground } from '../stand-ins/browser/system';
import { PHONE_STARTED_EVENT } from './protocol';

document.body.classList.toggle('notch', new URLSearchParams(location.search).has('notch'));

window.devPhone = { state: phoneState, activity, runInBackground, takeStorageWrites };
window.parent.dispatchEvent(new Event(PHONE_STARTED_EVENT));

createRoot(document.getElementById('root') as HTMLElement).render(
  createElement(App, { platform: browserPlatform }),
);
