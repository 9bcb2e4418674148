import { readFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { range } from 'es-toolkit';
import type { Locator } from 'playwright-core';
import { expect, test } from './support';
import { tileOf, viewerOf } from './viewer-screen';

const { CORPUS_DIR } = process.env;
const TIMEOUT_MS = 900_000;
/** Cameras and decoders differ on how much of a sensor's margin is picture. */
const SHAPE_TOLERANCE = 0.05;

/** The shape of the one picture left in there once it has loaded and the blur has gone. */
const shapeIn = (place: Locator) =>
  place.locator('img').evaluateAll(([image, ...others]) => {
    const isLoaded = image && others.length === 0 && !image.src.startsWith('data:');
    return isLoaded ? image.naturalWidth / image.naturalHeight : 0;
  });

test.runIf(CORPUS_DIR)(
  "real cameras' photos, RAW files and videos each show, in their shape, in the grid and the viewer",
  { timeout: TIMEOUT_MS },
  async ({ newPhone }) => {
    const entries = JSON.parse(await readFile(join(CORPUS_DIR, 'expected.json'), 'utf8'));
    const files = entries.filter(({ kind }) => kind !== 'sidecar');
    const camera = await newPhone();
    const { account } = camera;
    await camera.roll.add(
      files.map(({ file }) => ({ fileName: basename(file), content: join(CORPUS_DIR, file) })),
    );
    await camera.signIn();
    const finished = async () =>
      (await account.media.lookUp(files.map(({ sha256 }) => sha256))).filter(
        ({ state }) => state === 'ready',
      );
    await expect.poll(finished, { timeout: TIMEOUT_MS, interval: 1000 }).toHaveLength(files.length);
    await camera.kill();
    const { assets } = await account.media.listAssets();
    expect(assets.flatMap((asset) => [asset, ...asset.parts])).toHaveLength(files.length);

    // This phone has none of the files, so every picture is the device's. Its grid shows them all.
    const phone = await newPhone({ account, height: 9000 });
    await phone.signIn();
    async function expectPicture(place: Locator, { contentHash, fileName }) {
      const { width, height } = files.find(({ sha256 }) => sha256 === contentHash);
      const error = async () => Math.abs((await shapeIn(place)) / (width / height) - 1);
      await expect.poll(error, { message: fileName }).toBeLessThan(SHAPE_TOLERANCE);
    }
    for (const asset of assets) await expectPicture(tileOf(phone, asset.fileName), asset);

    await tileOf(phone, assets[0].fileName).click();
    await phone.page.setViewportSize({ width: 390, height: 844 });
    const { screen, figure, button } = viewerOf(phone);
    for (const index of range(assets.length)) {
      const asset = assets[index];
      if (index > 0) await button('Next').click();
      await screen.getByText(asset.fileName, { exact: true }).waitFor({ state: 'attached' });
      const isPreview = ({ path, status }) =>
        path.endsWith(`${asset.currentVersionId}/preview`) && status === 200;
      await expect
        .poll(() => phone.requests.some(isPreview), { message: asset.fileName })
        .toBe(true);
      await expectPicture(figure, asset);
    }
  },
);
