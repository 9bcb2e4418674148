/** Draws both systems' icons and launch colours from the mark and the design tokens. */
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { brand, MARK, onPhoto, palettes, type Scheme } from '@hearthroll/design-tokens';
import sharp from 'sharp';
import { inApp } from './app-dir';

const RES = 'android/app/src/main/res';
const ASSETS = 'ios/Hearthroll/Images.xcassets';
const DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const LAUNCH_MARK_POINTS = 96;

const WHOLE = '0 0 100 100';
/** A launcher shows the middle 72 of an adaptive icon's 108 points. */
const ADAPTIVE = '-25 -25 150 150';
const HOUSE_ONLY = '15 13.5 70 70';

const house = `<path d="${MARK.house}" fill="${onPhoto.text}" stroke="${onPhoto.text}"
  stroke-width="${MARK.houseStrokeWidth}" stroke-linejoin="round"/>`;
const emblem = `${house}<path d="${MARK.flame}" fill="${brand.ember}"/>
  <path d="${MARK.glow}" fill="${brand.glow}"/>`;
const tile = (radius: number) => `<rect width="100" height="100" rx="${radius}" fill="url(#sky)"/>`;
const mark = tile(MARK.cornerRadius) + emblem;
const silhouette = `<g mask="url(#hearth)">${house}</g>`;

const draw = (shapes: string, viewBox: string, px: number) =>
  sharp(
    Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="${px}" height="${px}" viewBox="${viewBox}">
      <linearGradient id="sky" x1="0" y1="0" x2="1" y2="1">
        <stop offset="0" stop-color="${brand.sky}"/><stop offset="1" stop-color="${brand.blue}"/>
      </linearGradient>
      <mask id="hearth"><rect width="100" height="100" fill="white"/><path d="${MARK.flame}"/></mask>
      ${shapes}
    </svg>`),
  ).png({ compressionLevel: 9 });

async function write(file: string, content: string | Promise<Buffer>) {
  await mkdir(path.dirname(inApp(file)), { recursive: true });
  await writeFile(inApp(file), await content);
}

async function writeAndroid() {
  const pictures = [
    ['mipmap', 'ic_launcher', mark, '-4 -4 108 108', 48],
    ['mipmap', 'ic_launcher_background', tile(0), WHOLE, 108],
    ['mipmap', 'ic_launcher_foreground', emblem, ADAPTIVE, 108],
    ['mipmap', 'ic_launcher_monochrome', silhouette, ADAPTIVE, 108],
    ['drawable', 'ic_notification', silhouette, HOUSE_ONLY, 24],
    ['drawable', 'launch_mark', mark, WHOLE, LAUNCH_MARK_POINTS],
  ] as const;
  for (const [density, scale] of Object.entries(DENSITIES)) {
    for (const [kind, name, shapes, viewBox, points] of pictures) {
      const picture = draw(shapes, viewBox, points * scale);
      await write(`${RES}/${kind}-${density}/${name}.png`, picture.toBuffer());
    }
  }

  const colors = (scheme: Scheme) => `<!-- Made by \`npm run icons\`. -->
<resources>
    <color name="page">${palettes[scheme].page}</color>
    <color name="button">${palettes[scheme].button}</color>
</resources>
`;
  await write(`${RES}/values/colors.xml`, colors('light'));
  await write(`${RES}/values-night/colors.xml`, colors('dark'));
}

async function writeIos() {
  const describe = (set: string, contents: object) =>
    write(
      `${ASSETS}/${set}/Contents.json`,
      `${JSON.stringify({ ...contents, info: { author: 'xcode', version: 1 } }, null, 2)}\n`,
    );
  const idiom = 'universal';

  // The App Store refuses an icon with an alpha channel.
  const icon = draw(tile(0) + emblem, WHOLE, 1024).removeAlpha();
  await write(`${ASSETS}/AppIcon.appiconset/icon.png`, icon.toBuffer());
  await describe('AppIcon.appiconset', {
    images: [{ filename: 'icon.png', idiom, platform: 'ios', size: '1024x1024' }],
  });

  const images = [];
  for (const scale of [2, 3]) {
    const filename = `mark@${scale}x.png`;
    const picture = draw(mark, WHOLE, LAUNCH_MARK_POINTS * scale);
    await write(`${ASSETS}/LaunchMark.imageset/${filename}`, picture.toBuffer());
    images.push({ filename, idiom, scale: `${scale}x` });
  }
  await describe('LaunchMark.imageset', { images });

  const page = (scheme: Scheme) => {
    const [red, green, blue] = [1, 3, 5].map(
      (at) => `0x${palettes[scheme].page.slice(at, at + 2)}`,
    );
    return {
      idiom,
      color: { 'color-space': 'srgb', components: { red, green, blue, alpha: '1.000' } },
    };
  };
  const appearances = [{ appearance: 'luminosity', value: 'dark' }];
  await describe('Page.colorset', { colors: [page('light'), { appearances, ...page('dark') }] });
}

await writeAndroid();
await writeIos();
