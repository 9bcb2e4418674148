/** In these templates `${}` is escaped. `!${}` is not, and takes only the result of another. */
import { palettes } from '@hearthroll/design-tokens';
import { html } from 'ghtml';
import { pathOfFile } from '../page-files';
import type { Reader } from '../words/reader';
import { icon, type IconName } from './icons';

export const mark = html`<img class="mark" src="${pathOfFile('mark')}" alt="" />`;

export const frame = ({ language, words }: Reader, title: string, body: string) =>
  html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="noindex, nofollow" />
        <meta name="referrer" content="no-referrer" />
        <meta
          name="theme-color"
          media="(prefers-color-scheme: dark)"
          content="${palettes.dark.page}"
        />
        <meta name="theme-color" content="${palettes.light.page}" />
        <meta property="og:title" content="${title}" />
        <meta property="og:description" content="${words.sharedAlbum}" />
        <title>${title}</title>
        <link rel="icon" href="${pathOfFile('mark')}" />
        <link rel="stylesheet" href="${pathOfFile('styles')}" />
      </head>
      <body>
        !${body}
        <footer>${words.footer}</footer>
      </body>
    </html>`;

/** Fills the space where there is nothing to show. */
export const notice = (name: IconName, heading: string, message: string, action = '') =>
  html`<div class="notice">
    <span class="icon-tile">!${icon(name)}</span>
    !${heading}
    <p>${message}</p>
    !${action}
  </div>`;
