import { screen, within } from '@testing-library/react-native';
import { Image } from 'react-native';
import { renderScreen } from '../../../__tests__/support/render-screen';
import { sampleAsset } from '../../pictures/__tests__/sample-asset';
import { CategoryCards } from '../CategoryCards';
import { useCategoryList } from '../queries';

jest.mock('../queries', () => ({ useCategoryList: jest.fn() }));

const picturesOn = (name) =>
  within(screen.getByRole('button', { name }))
    .UNSAFE_getAllByType(Image)
    .map(({ props }) => props.source.uri);

test('the cover of Screenshots is only a blur, and the others are sharp', async () => {
  const categories = ['video', 'screenshot'].map((category) => ({
    category,
    count: 1,
    cover: sampleAsset(category),
  }));
  const places = { countryCount: 0, townCount: 0, cover: null };
  useCategoryList.mockReturnValue({ data: { categories, places } });
  const pictures = {
    watch: () => () => {},
    stepOf: () => 'found',
    uriOf: ({ assetId, rendition }) => `${assetId}/${rendition}`,
  };
  await renderScreen(() => <CategoryCards columns={2} />, { pictures });

  expect(picturesOn(/^Videos/)).toEqual(['video/thumbnail', 'video/preview']);
  expect(picturesOn(/^Screenshots/)).toEqual([expect.stringMatching(/^data:image\/png/)]);
});
