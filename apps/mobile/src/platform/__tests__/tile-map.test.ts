import { existsSync, readFileSync } from 'node:fs';
import { createPhone, launch } from './support/phone';

const region = { latitude: 38.7, longitude: -9.1, latitudeDelta: 3, longitudeDelta: 7 };

async function openMap() {
  const { TileMap } = launch(createPhone('ios')).platform;
  const { createElement, act } = require('react');
  const { StyleSheet } = require('react-native');
  const nextFrame = () => act(() => new Promise((resolve) => requestAnimationFrame(resolve)));
  const mapOf = (content: string) => {
    const tiles = [{ x: 30, y: 24, png: Buffer.from(content).toString('base64') }];
    return createElement(TileMap, { tiles, zoom: 6, tilePixels: 512, region });
  };

  // The launch's sweep comes before any screen.
  await nextFrame();
  const tree = await act(async () => require('react-test-renderer').create(mapOf('a tile')));
  const view = () => tree.root.findByType('MapView').props;
  return {
    nextFrame,
    view,
    overlay: () => tree.root.findByType('UrlTile').props,
    isHidden: () => StyleSheet.flatten(view().style).opacity === 0,
    knowsPlace: () => JSON.stringify(tree.toJSON()).includes(String(region.latitude)),
    /** react-native-maps calls this from the commit that mounts the map's children. */
    mountOverlay: () => act(() => void view().onMapReady()),
    changeTiles: () => act(async () => tree.update(mapOf('a dark tile'))),
    close: () => act(async () => tree.unmount()),
  };
}

test("on iOS the map shows the app's tiles from a folder, in place of Apple's", async () => {
  const map = await openMap();
  const overlay = map.overlay();
  // Exactly these: the library logs each tile of a cache, and its offline mode reads only a cache.
  expect(overlay).toEqual({
    urlTemplate: expect.stringMatching(/^file:\/\/\//),
    shouldReplaceMapContent: true,
    maximumNativeZ: 6,
    tileSize: 512,
  });
  const tile = overlay.urlTemplate.replace('file://', '').replace('{z}/{x}/{y}', '6/30/24');
  expect(readFileSync(tile, 'utf8')).toBe('a tile');

  await map.close();
  expect(existsSync(tile)).toBe(false);
});

test('each MapKit view is hidden and has no place until a frame after its overlay', async () => {
  const map = await openMap();
  async function expectPlaceAfterOverlay() {
    await map.nextFrame();
    expect([map.knowsPlace(), map.isHidden()]).toEqual([false, true]);
    map.mountOverlay();
    expect([map.knowsPlace(), map.isHidden()]).toEqual([false, true]);
    await map.nextFrame();
    expect([map.knowsPlace(), map.isHidden()]).toEqual([true, false]);
    expect(map.view().region).toEqual(region);
  }

  await expectPlaceAfterOverlay();
  await map.changeTiles();
  await expectPlaceAfterOverlay();
});
