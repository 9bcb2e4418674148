import { isLoopback } from '@hearthroll/dev/loopback';
import type { BrowserContext } from 'playwright-core';

/** Chromium logs every refused or dropped request, which the app is expected to meet. */
const NETWORK_NOISE = /^Failed to load resource|^WebSocket connection to/;

/** Collects console errors, uncaught errors and requests that would leave this computer. */
export function watchForProblems(context: BrowserContext): string[] {
  const problems: string[] = [];

  function checkAddress(request: { url(): string }) {
    const { protocol, hostname, origin } = new URL(request.url());
    if (/^(http|ws)s?:$/.test(protocol) && !isLoopback(hostname)) {
      problems.push(`A request to another computer: ${origin}`);
    }
  }

  context.on('console', (message) => {
    if (message.type() === 'error' && !NETWORK_NOISE.test(message.text())) {
      problems.push(`Console error: ${message.text()}`);
    }
  });
  context.on('weberror', (event) =>
    problems.push(`Uncaught: ${event.error().stack || event.error().message}`),
  );
  context.on('request', checkAddress);
  context.on('page', (page) => page.on('websocket', checkAddress));
  return problems;
}
