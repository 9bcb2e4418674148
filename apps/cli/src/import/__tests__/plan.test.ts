import { posix } from 'node:path';
import { kindOfName } from '@hearthroll/contracts';
import { memoize, partition } from 'es-toolkit';
import { expect, test } from 'vitest';
import { readTakeoutJson } from '../../sidecars/takeout';
import { SIDECAR_NAME } from '../classify';
import { pathOf } from '../entry';
import { planImport } from '../plan';
import { isYearFolder, missingZipNames } from '../takeout-names';

/** Each row is a photo's path, its parts as `role:path`, then its sidecars. A stray is alone. */
function rowsPlannedFrom(rows) {
  const folderAt = memoize((prefix) => ({ prefix, name: posix.basename(prefix) }));
  const entries = [...new Set(rows.flat())].toReversed().map((written, index) => {
    const [, prefix = '', name] = /^(?:\w+:)?(.*\/)?(.*)$/.exec(written);
    const kind = (kindOfName(name) ?? 'video') === 'video' ? 'video' : 'photo';
    return {
      folder: folderAt(prefix),
      name,
      size: 100 + index,
      kind,
      zipped: prefix.includes('.zip/'),
    };
  });
  const [sidecars, media] = partition(entries, ({ name }) => SIDECAR_NAME.test(name));
  const { photos, strays } = planImport(media, sidecars);
  return [
    ...photos.map(({ file, parts, sidecars }) => [
      pathOf(file),
      ...parts.map((part) => `${part.role}:${pathOf(part.file)}`),
      ...sidecars.map(pathOf),
    ]),
    ...strays.map((stray) => [pathOf(stray)]),
  ];
}

const long = (length) => 'Grandma and Grandpa at their golden wedding in Porto'.slice(0, length);

test.each(
  Object.entries({
    numbers: [
      ['A.jpg', 'A.jpg.supplemental-metadata.json'],
      ['A(1).jpg', 'A.jpg.supplemental-metadata(1).json'],
      ['A(12).jpg', 'A.jpg(12).json'],
      ['A(2).jpg'],
      ['B(1).jpg', 'B(1).jpg.json'],
    ],
    'cut names': [
      [`${long(36)}.jpg`, `${long(36)}.jpg.suppl.json`],
      [`${long(41)}.jpg`, `${long(41)}.jpg..json`],
      [`${long(44)}(1).jpg`, `${long(44)}.j(1).json`],
      [`${long(47)}.HEIC`, `motion:${long(47)}.MP4`, `${long(46)}.json`],
      [`${'🎂'.repeat(24)}.jpg`, `${'🎂'.repeat(23)}.json`],
    ],
    'no ending': [
      ['Cake.jpg', 'Cake.supplemental-metadata.json'],
      ['Cake.png', 'Cake.png.json'],
      ['Cake(1).jpg', 'Cake(1).json'],
    ],
    spellings: [
      ['Été.jpg'.normalize('NFD'), 'ÉTÉ.JPG.Supplemental-Metadata.JSON'],
      ['1/2020/A.jpg', '2/2020/A.jpg.json'],
      ['2/2020/A.JPG', '1/2020/A.JPG.json'],
      ['1/Été/B.jpg', '2/Été/B.jpg.json'.normalize('NFD')],
      ['2/Été/C.jpg'.normalize('NFD')],
    ],
    'namesakes in other folders': [
      ['ann/2020/A.jpg', 'ann/2020/A.jpg.json'],
      ['bob/2020/A.jpg', 'bob/2020/A.jpg.json'],
      ['ann/2020/B.jpg'],
      ['ann/2021/B.jpg.json'],
      ['ann/2020/C.jpg'],
      ['bob/2020/C.jpg'],
      ['eve/2020/C.jpg.json'],
    ],
    "two people's Takeouts": ['ann', 'bob'].map((run) => [
      `takeout-${run}-001.zip/Takeout/2020/A.jpg`,
      `edit:takeout-${run}-003/Takeout/2020/A-edited.jpg`,
      `takeout-${run}-002.zip/Takeout/2020/A.jpg.json`,
    ]),
    'folders of only sidecars': [
      ['DCIM/A.JPG'],
      ['Google Photos/Trip/A.JPG.json'],
      ['Takeout/2020/B.JPG'],
      ['Takeout/Party/B.JPG.json'],
      ['all/photo/C.jpg', 'all/sidecar/C.jpg.json'],
      ['all/raw/D.CR2', 'all/raw/xmp/D.xmp'],
    ],
    edits: [
      ['A.HEIC', 'edit:A-edited.jpg', 'A.HEIC.json'],
      ['A(1).HEIC', 'edit:A-modifié(1).HEIC'.normalize('NFD'), 'A.HEIC(1).json'],
      ['B.jpg', 'edit:B-ha editado.jpg', 'B.jpg.json'],
      ['B.png', 'B.png.json'],
      [`${long(42)}.jpg`, `edit:${long(42)}-bear.jpg`, `${long(42)}.jpg.json`],
      ['Alone-編集済み.jpg', 'Alone.jpg.json'],
    ],
    'edits in an unlisted language': ['A', 'B', 'C'].map((stem) => [
      `${stem}.jpg`,
      `edit:${stem}-golygwyd.jpg`,
      `${stem}.jpg.json`,
    ]),
    'what only looks like an edit': [
      ['Beach.jpg', 'Beach.jpg.json'],
      ['Beach-sunset.jpg'],
      ['Beach-edited.jpg', 'Beach-edited.jpg.json'],
      ['plain/A.jpg'],
      ['plain/A-edited.jpg'],
    ],
    clips: [
      ['A.HEIC', 'motion:A.MP4', 'edit:A-edited.HEIC', 'A.HEIC.json'],
      ['A(1).HEIC', 'motion:A(1).MP4', 'A.HEIC(1).json'],
      ['PXL.MP.jpg', 'motion:PXL.MP', 'PXL.MP.jpg.json'],
      ['PXL.MP~2.jpg', 'motion:PXL.MP~2', 'PXL.MP~2.jpg.json'],
    ],
    'videos that may be no clips of their namesakes': [
      ['A.JPG', 'A.JPG.json'],
      ['A.MOV', 'A.MOV.json'],
      ['B.HEIC', 'B.HEIC.json'],
      ['B(1).HEIC', 'B.HEIC(1).json'],
      ['B.MP4'],
      ['1/2020/C.HEIC', '1/2020/C.HEIC.json'],
      ['2/2020/C.JPG', '2/2020/C.JPG.json'],
      ['2/2020/C.MP4'],
    ],
    'videos that were too large for a ZIP': [
      ['A-002.MP4', '1.zip/Takeout/2020/A.MP4.supplemental-metadata.json'],
      ['B-003.MP4'],
      ['B-004.MP4'],
      ['1.zip/Takeout/2020/B.MP4.json'],
    ],
    XMP: [
      ['A.CR2', 'A.XMP'],
      ['A.JPG', 'A.XMP'],
      ['B.CR2', 'b.cr2.xmp'],
      ['B.JPG'],
      ['photos/C.jpg', 'sidecars/C.xmp'],
    ],
    'XMP in folders of one name': [
      ['2015/Christmas/A.CR2', '2015/Christmas/A.xmp'],
      ['2021/Christmas/A.JPG'],
      ['2015/Christmas/B.xmp'],
      ['2021/Christmas/B.CR2'],
      ['1.zip/2015/Easter/C.CR2', '2.zip/2015/Easter/C.xmp'],
      ['2.zip/2021/Easter/C.JPG'],
    ],
  }),
)('%s', (_, rows) => {
  expect(rowsPlannedFrom(rows).sort()).toEqual(rows.toSorted());
});

const CLEAN = {
  title: 'A.jpg',
  description: 'Crème\nbrûlée',
  photoTakenTime: { timestamp: '-86400' },
  geoData: { latitude: 38.7, longitude: 0 },
  favorited: true,
};
const written = (change = {}) => JSON.stringify({ ...CLEAN, ...change }, null, 2);

test.each([
  ['as Google saves it', written()],
  ['with a mark and CRLF', `\ufeff${written().replaceAll('\n', '\r\n').replace('\\n', '\\r\\n')}`],
  ['in UTF-16', Buffer.from(`\ufeff${written()}`, 'utf16le')],
  ['with keys in capitals', written().replace(/"\w+":/g, (key) => key.toUpperCase())],
  ['with other types', written({ photoTakenTime: { timestamp: -86400 }, favorited: 'True' })],
  ['with nulls', written({ trashed: null, creationTime: null })],
  ['with no geoData', written({ geoData: undefined, geoDataExif: CLEAN.geoData })],
  ['with zeros', written({ geoData: { latitude: 0, longitude: 0 }, geoDataExif: CLEAN.geoData })],
])('a sidecar %s', (_, content) => {
  expect(readTakeoutJson(Buffer.from(content))).toEqual({
    fileName: 'A.jpg',
    caption: 'Crème\nbrûlée',
    time: { kind: 'instant', epochMs: Date.parse('1969-12-31T00:00Z') },
    location: { lat: 38.7, lon: 0 },
    favourite: true,
  });
});

test.each([
  [written().slice(0, 40), 'It is not valid JSON.'],
  ['[]', 'It is not from Google Takeout.'],
  [written({ geoData: { latitude: 91 } }), 'Its geodata.latitude is not valid.'],
  [written({ photoTakenTime: { timestamp: 'May' } }), 'Its phototakentime.timestamp is not valid.'],
])('a broken sidecar names its fault: %#', (content, message) => {
  expect(() => readTakeoutJson(Buffer.from(content))).toThrow(message);
});

test('a year folder is no album, and a gap among the ZIPs is found', () => {
  const titles = ['Photos from 2019', 'Fotos von 2019', '2019 年の写真', 'Lisbon 2019'];
  expect(titles.filter((title) => !isYearFolder(title))).toEqual(['Lisbon 2019']);
  expect(missingZipNames(['a/takeout-X-003.zip', 'takeout-X-001.zip', 'trip-007.zip'])).toEqual([
    'takeout-X-002.zip',
  ]);
  expect(missingZipNames(['takeout-X-003.zip'], ['A-002.MP4'])).toEqual(['takeout-X-001.zip']);
});
