/** The design tokens in the forms that a browser reads. */
import {
  BACKDROP_OFFSETS,
  brand,
  MARK,
  onPhoto,
  palettes,
  radii,
  type Scheme,
  shadows,
  sizes,
  spacing,
  typeScale,
} from '@hearthroll/design-tokens';
import { kebabCase, mapValues } from 'es-toolkit';

/** Type is set in rem, so that it follows the size chosen in the browser. */
const POINTS_PER_REM = 16;

const declare = (group: string, values: Record<string, string | number>, unit = '') =>
  Object.entries(values)
    .map(([name, value]) => `--${group}-${kebabCase(name)}:${value}${unit};`)
    .join('');

function colorsOf(scheme: Scheme): string {
  const { backdrop, ...colors } = palettes[scheme];
  const stops = BACKDROP_OFFSETS.map((offset, index) => `${backdrop[index]} ${100 * offset}%`);
  return (
    declare('color', { ...colors, backdrop: `linear-gradient(135deg,${stops.join()})` }) +
    declare('shadow', { card: shadows[scheme].card ?? 'none' })
  );
}

const fonts = mapValues(
  typeScale,
  ({ fontWeight, fontSize, lineHeight }) =>
    `${fontWeight} ${fontSize / POINTS_PER_REM}rem/${lineHeight / POINTS_PER_REM}rem system-ui,sans-serif`,
);

const inBothSchemes = [
  declare('on-photo', onPhoto),
  declare('radius', radii, 'px'),
  declare('space', spacing, 'px'),
  declare('size', sizes, 'px'),
  declare('font', fonts),
].join('');

export const tokensCss =
  `:root{${inBothSchemes}${colorsOf('light')}}` +
  `@media(prefers-color-scheme:dark){:root{${colorsOf('dark')}}}`;

export const markSvg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">
<linearGradient id="sky" x2="1" y2="1">
<stop stop-color="${brand.sky}"/><stop offset="1" stop-color="${brand.blue}"/>
</linearGradient>
<rect width="100" height="100" rx="${MARK.cornerRadius}" fill="url(#sky)"/>
<path d="${MARK.house}" fill="${onPhoto.text}" stroke="${onPhoto.text}"
stroke-width="${MARK.houseStrokeWidth}" stroke-linejoin="round"/>
<path d="${MARK.flame}" fill="${brand.ember}"/>
<path d="${MARK.glow}" fill="${brand.glow}"/>
</svg>`;
