import { fireEvent, render, screen } from '@testing-library/react-native';
import { Image } from 'react-native';
import { PictureStack } from '../PictureStack';

const stack = (...uris) => (
  <PictureStack id="photo" layers={uris.map((uri) => uri && { uri })} resizeMode="contain" />
);
const drawn = () => screen.UNSAFE_queryAllByType(Image).map(({ props }) => props.source.uri);

it('never lays a blurrier picture over the one on screen, but does lay a newer version', () => {
  render(stack(null, 'sharp'));
  fireEvent(screen.UNSAFE_getByType(Image), 'load');

  screen.rerender(stack('small', null));
  expect(drawn()).toEqual(['sharp']);
  screen.rerender(stack('small', 'edited'));
  expect(drawn()).toEqual(['sharp', 'edited']);
});

it('drops a picture that will not load', () => {
  render(stack('small', 'broken'));
  fireEvent(screen.UNSAFE_getAllByType(Image)[1], 'error');
  expect(drawn()).toEqual(['small']);
});
