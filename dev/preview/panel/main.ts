import { palettes } from '@hearthroll/design-tokens';
import { kebabCase, omit } from 'es-toolkit';
import { createElement } from 'react';
import { createRoot } from 'react-dom/client';
import { Preview } from './Preview';

const light = omit(palettes.light, ['backdrop']);
for (const role of Object.keys(light) as (keyof typeof light)[]) {
  const colour = `light-dark(${light[role]}, ${palettes.dark[role]})`;
  document.documentElement.style.setProperty(`--${kebabCase(role)}`, colour);
}

createRoot(document.getElementById('root') as HTMLElement).render(createElement(Preview));
