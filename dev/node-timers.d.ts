/**
 * Dev code is checked together with both the server and the app, and React Native's timers
 * would hide Node's. A tsconfig's `types` load last, so naming this file there gives Node's back.
 */
declare global {
  function setTimeout(callback: () => void, delayMs?: number): NodeJS.Timeout;
  function setInterval(callback: () => void, delayMs?: number): NodeJS.Timeout;
}

export {};
