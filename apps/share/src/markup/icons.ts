import { html } from 'ghtml';

/** Lines on a grid of 24. */
const ICONS = {
  alert: 'M12 3a9 9 0 1 0 .01 0ZM12 7.5V13M12 16.5v.01',
  clock: 'M12 3a9 9 0 1 0 .01 0ZM12 7v5l3.5 2',
  close: 'M6 6l12 12M18 6 6 18',
  download: 'M12 4v11M7.5 10.5 12 15l4.5-4.5M4 16v2a2 2 0 0 0 2 2h12a2 2 0 0 0 2-2v-2',
  next: 'M9.5 5.5 16 12l-6.5 6.5',
  picture:
    'M6 4h12a2 2 0 0 1 2 2v12a2 2 0 0 1-2 2H6a2 2 0 0 1-2-2V6a2 2 0 0 1 2-2ZM5 19l9-8 6 5M9 9v.01',
  play: 'M7 4.5v15L19.5 12Z',
  previous: 'M14.5 5.5 8 12l6.5 6.5',
};

export type IconName = keyof typeof ICONS;

export const icon = (name: IconName) =>
  html`<svg class="icon" viewBox="0 0 24 24" aria-hidden="true"><path d="${ICONS[name]}" /></svg>`;
