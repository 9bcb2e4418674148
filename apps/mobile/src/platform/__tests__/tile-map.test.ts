import { existsSync, readFileSync } from 'node:fs';
import { createPhone, launch } from './support/phone';

test("on iOS the map shows the app's tiles from a folder, in place of Apple's", async () => {
  const { TileMap } = launch(createPhone('ios')).platform;
  const { createElement, act } = require('react');
  const region = { latitude: 38.7, longitude: -9.1, latitudeDelta: 3, longitudeDelta: 7 };
  const tiles = [{ x: 30, y: 24, png: Buffer.from('a tile').toString('base64') }];

  const tree = await act(async () =>
    require('react-test-renderer').create(
      createElement(TileMap, { tiles, zoom: 6, tilePixels: 512, region }),
    ),
  );
  const { props } = tree.root.findByType('UrlTile');
  expect(tree.root.findByType('MapView').props.region).toEqual(region);
  expect(props).toMatchObject({
    shouldReplaceMapContent: true,
    offlineMode: true,
    maximumNativeZ: 6,
  });
  expect(readFileSync(`${props.tileCachePath}/6/30/24`, 'utf8')).toBe('a tile');

  await act(async () => tree.unmount());
  expect(existsSync(props.tileCachePath)).toBe(false);
});
