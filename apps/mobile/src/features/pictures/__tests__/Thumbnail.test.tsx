import { act, fireEvent, screen } from '@testing-library/react-native';
import ImageOff from 'lucide-react-native/icons/image-off';
import { Image } from 'react-native';
import { create } from 'zustand';
import { fakePlatform } from '../../../__tests__/support/fake-platform';
import { fakeSession } from '../../../__tests__/support/fake-services';
import { renderScreen } from '../../../__tests__/support/render-screen';
import { Thumbnail } from '../Thumbnail';
import { createMemoryFileCache } from './memory-file-cache';
import { itemOf, sampleAsset } from './sample-asset';

const images = () => screen.UNSAFE_queryAllByType(Image);
/** From the lowest layer to the top one. */
const layers = () =>
  images().map(({ props }) =>
    props.source.uri
      .replace(/^data:.*/, 'blur')
      .split('/')
      .at(-1),
  );
const loadTop = () => fireEvent(images().at(-1), 'load');

async function settle(change = () => {}) {
  await act(async () => change());
  await act(() => jest.advanceTimersByTimeAsync(0));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function showCell(first) {
  const useCell = create(() => ({ item: first }));
  const Cell = () => <Thumbnail item={useCell().item} size={100} />;
  const cache = Object.assign(createMemoryFileCache(), { holding: true });
  const session = fakeSession({ media: { get: async (id) => ({ url: id }) } });
  await renderScreen(Cell, { platform: fakePlatform({ cache }), session });
  await settle();
  return {
    become: (item) => settle(() => useCell.setState({ item })),
    finishDownload: () => settle(cache.releaseOne),
  };
}

it('shows the blur until the thumbnail has loaded, and nothing of it once recycled', async () => {
  const cell = await showCell(itemOf(sampleAsset('a')));
  expect(layers()).toEqual(['blur']);
  await cell.finishDownload();
  expect(layers()).toEqual(['blur', 'a-1.picture']);
  loadTop();
  expect(layers()).toEqual(['a-1.picture']);

  await cell.become(itemOf(sampleAsset('b')));
  expect(layers()).toEqual(['blur']);
});

it("keeps the phone's own picture on screen until the device's has loaded over it", async () => {
  const backedUp = { ...itemOf(sampleAsset('a')), local: { localId: 'on-phone', kind: 'photo' } };
  const cell = await showCell({ ...backedUp, asset: null });
  loadTop();

  await cell.become(backedUp);
  expect(layers()).toEqual(['on-phone']);
  await cell.finishDownload();
  expect(layers()).toEqual(['on-phone', 'a-1.picture']);
  loadTop();
  expect(layers()).toEqual(['a-1.picture']);
});

it('shows a placeholder for a file that has no picture', async () => {
  await showCell(itemOf(sampleAsset('a', { pictureState: 'failed', thumbHash: null })));
  expect(layers()).toEqual([]);
  expect(screen.UNSAFE_queryAllByType(ImageOff)).toHaveLength(1);
});
