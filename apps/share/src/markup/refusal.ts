import type { IncomingHttpHeaders } from 'node:http';
import type { DeviceErrorCode } from '@hearthroll/contracts';
import { html } from 'ghtml';
import { readerOf } from '../words/reader';
import { frame, mark, notice } from './frame';

const REASONS: Partial<Record<DeviceErrorCode, 'busy' | 'expired' | 'missing'>> = {
  BAD_REQUEST: 'missing',
  LINK_BUSY: 'busy',
  LINK_EXPIRED: 'expired',
  NOT_FOUND: 'missing',
};

export function refusalPage(code: DeviceErrorCode, headers: IncomingHttpHeaders): string {
  const reader = readerOf(headers);
  const reason = REASONS[code] ?? 'broken';
  const { title, message } = reader.words[reason];
  const mayPass = reason === 'busy' || reason === 'broken';
  const action = mayPass ? html`<a class="button" href="">${reader.words.tryAgain}</a>` : '';
  const said = notice(
    reason === 'expired' ? 'clock' : 'alert',
    html`<h1>${title}</h1>`,
    message,
    action,
  );
  return frame(
    reader,
    title,
    html`<header><p class="sender">!${mark} Hearthroll</p></header>
      <main>!${said}</main>`,
  );
}
