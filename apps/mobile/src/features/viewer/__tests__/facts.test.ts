import { EMPTY_EXIF } from '@hearthroll/contracts';
import { itemOf, sampleAsset } from '../../pictures/__tests__/sample-asset';
import { formatOffset } from '../../../utils/format';
import { cameraName, factsOf, formatCoordinates } from '../facts';
import { closeUpRendition, mayBeAnimated } from '../showing';

const lines = (item) =>
  factsOf(item).map(({ title, detail, figures = [] }) =>
    [title, detail, ...figures.map(({ value }) => value)].join(' | ').replace(/\s/g, ' '),
  );

describe('the info panel', () => {
  it('gives everything that a photo states', () => {
    const asset = sampleAsset('a', {
      fileName: 'IMG_4394.HEIC',
      byteSize: 2_085_448,
      lat: 41.2203,
      lon: -96.071625,
      exif: {
        make: 'Apple',
        model: 'iPhone 15 Pro',
        lens: 'Back camera',
        exposure: '1/250',
        fNumber: 1.7799999,
        iso: 80,
        focalMm: 6.764999,
      },
      parts: [{ id: 'clip', role: 'motion', fileName: 'IMG_4394.MOV', byteSize: 3_000_000 }],
    });
    expect(lines(itemOf(asset))).toEqual([
      'Saturday, December 9, 2023 | 8:45 PM · UTC−08:00',
      'IMG_4394.HEIC | 12.2 MP · 4032 × 3024 · 2.09 MB',
      'Apple iPhone 15 Pro | Back camera | 1/250 s | ƒ/1.78 | 80 | 6.76 mm',
      'Location | 41.22030° N, 96.07162° W',
      'IMG_4394.MOV | Live Photo clip · 3 MB',
      'Backed up | The original is on your home device.',
    ]);
  });

  it('gives an edited photo the size of its edit, as it does the pixels', () => {
    const parts = [{ id: 'cropped', role: 'edit', fileName: 'a.jpg', byteSize: 300_000 }];
    const asset = sampleAsset('a', { width: 900, height: 900, parts, currentPartId: 'cropped' });
    expect(lines(itemOf(asset))[1]).toMatch(/900 × 900 · 300 kB$/);
  });

  it('says of a video on the phone only what is known, and why it is not backed up', () => {
    const local = {
      kind: 'video',
      fileName: 'a.mov',
      byteSize: null,
      durationMs: 7000,
      fault: { code: 'FILE_MISSING' },
    };
    const item = { takenAt: '2024-01-01T09:00:00Z', uploadState: 'failed', asset: null, local };
    expect(lines(item)).toEqual([
      'Monday, January 1, 2024 | 9:00 AM · UTC',
      'a.mov | 0:07',
      'Backup failed | This phone lists the item, but its file is missing.',
    ]);
  });

  it.each([
    ['NIKON CORPORATION', 'NIKON D70', 'NIKON D70'],
    ['Canon', 'Canon EOS R3', 'Canon EOS R3'],
    ['SONY', 'ILCE-7M3', 'SONY ILCE-7M3'],
    [null, 'Pixel 8a', 'Pixel 8a'],
    ['Google', null, 'Google'],
  ])('names the maker once: %s, %s', (make, model, name) => {
    expect(cameraName({ make, model })).toBe(name);
  });

  it('keeps the minutes of an offset, and the hemisphere of a place near the equator', () => {
    expect(formatOffset('2024-05-01T10:00:00.120+05:45')).toBe('UTC+05:45');
    expect(formatOffset('2024-05-01T10:00:00+10:00')).toBe('UTC+10:00');
    expect(formatOffset('2024-05-01T10:00:00+00:00')).toBe('UTC');
    expect(formatCoordinates(-0.3713, 36.0564)).toBe('0.37130° S, 36.05640° E');
  });
});

describe('the picture', () => {
  it.each([
    [1920, 1080, 'ios', null],
    [5712, 4284, 'android', 'full'],
    [8064, 6048, 'ios', 'full'],
    [8064, 6048, 'android', 'large'],
    [16320, 12240, 'ios', 'large'],
  ])('of %d × %d on %s zooms into %s', (width, height, system, rendition) => {
    expect(closeUpRendition({ width, height }, system)).toBe(rendition);
  });

  it.each([
    [{ mimeType: 'image/gif' }, true],
    [{ mimeType: 'image/webp' }, true],
    [{ mimeType: 'image/webp', exif: { ...EMPTY_EXIF, make: 'Apple' } }, false],
    [{ mimeType: 'image/gif', currentVersionId: 'edited' }, false],
    [{ mimeType: 'image/gif', width: 20_000, height: 20_000 }, false],
    [{ mimeType: 'image/png' }, false],
  ])('is the file itself only where that may move: %j', (change, moves) => {
    expect(mayBeAnimated(sampleAsset('a', { width: 320, height: 240, ...change }))).toBe(moves);
  });
});
