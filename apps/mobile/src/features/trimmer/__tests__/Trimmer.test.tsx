import { act, screen } from '@testing-library/react-native';
import { fakeSession } from '../../../__tests__/support/fake-services';
import { renderScreen } from '../../../__tests__/support/render-screen';
import { sampleAsset } from '../../pictures/__tests__/sample-asset';
import { Timeline } from '../Timeline';
import { Trimmer } from '../Trimmer';

jest.useFakeTimers();

test('an end that goes and comes back between two renders rests where it came back to', async () => {
  const subject = { base: sampleAsset('a', { kind: 'video' }), edit: null, copyCount: 1 };
  const footage = { durationMs: 10_000, keyframesMs: [0] };
  const session = fakeSession({ media: { get: async () => ({ url: 'video', headers: {} }) } });
  await renderScreen(() => <Trimmer subject={subject} footage={footage} />, { session });

  function dragThrough(...endsMs: number[]) {
    const { onTrim } = screen.UNSAFE_getByType(Timeline).props;
    act(() => endsMs.forEach((trimEndMs) => onTrim({ trimStartMs: 0, trimEndMs }, 'trimEndMs')));
  }
  dragThrough(6000);
  dragThrough(5900, 6000);

  expect(screen.getByText('Keeps 6.0 s')).toBeOnTheScreen();
});
