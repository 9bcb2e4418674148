import { captionSchema } from '@hearthroll/contracts';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readXmp } from '../xmp';
import { NAMESPACES } from '../xmp-names';
import { isAsWritten, writeXmp } from '../xmp-write';

const declared = ['rdf', 'dc', 'exif', 'photoshop', 'xmp']
  .map((prefix) => `xmlns:${prefix}="${NAMESPACES[prefix]}"`)
  .join('\n');
const xmp = (attributes, elements = '') => `<?xpacket begin="\ufeff"?>
<x:xmpmeta xmlns:x="adobe:ns:meta/"><rdf:RDF ${declared}>
<rdf:Description ${attributes}/><rdf:Description>${elements}</rdf:Description>
</rdf:RDF></x:xmpmeta>`;
const read = (text) => readXmp(Buffer.from(text));
const inLanguages = (name, texts) =>
  `<${name}><rdf:Alt>${Object.entries(texts)
    .map(([language, text]) => `<rdf:li xml:lang="${language}">${text}</rdf:li>`)
    .join('\n')}</rdf:Alt></${name}>`;

const CLEAN = xmp(
  'exif:DateTimeOriginal="2019-07-14T15:00:00+01:00" xmp:Rating="5" exif:GPSLatitude="38,42.6N"',
  `<exif:GPSLongitude> 9,8,24W </exif:GPSLongitude>
  ${inLanguages('dc:description', { de: 'Oma', 'x-default': 'Avó &amp; 海\nat &#x1F382;' })}`,
);
const utf16 = Buffer.from(`\ufeff${CLEAN}`, 'utf16le');

test.each([
  ['as it is', CLEAN],
  ['with CRLF', CLEAN.replaceAll('\n', '\r\n')],
  ['with CR', CLEAN.replaceAll('\n', '\r')],
  ['with a byte-order mark', `\ufeff${CLEAN}`],
  ['in UTF-16LE', utf16],
  ['in UTF-16BE', Buffer.from(utf16).swap16()],
  ['with padding', `\n<?xml version="1.0"?>${CLEAN}\n  \0\0`],
  ['with other prefixes', CLEAN.replace(/\b(rdf|exif|xmp|dc)(?=[:=])/g, 'my$1')],
  ['with no wrapper', CLEAN.replace(/<\/?x:xmpmeta[^>]*>/g, '')],
])('a sidecar %s says the same', (_, text) => {
  expect(read(text)).toStrictEqual({
    time: { kind: 'zoned', takenAt: '2019-07-14T15:00:00+01:00' },
    location: { lat: 38.71, lon: -9.14 },
    caption: 'Avó & 海\nat 🎂',
    favourite: true,
  });
});

const local = (wallClock) => ({ kind: 'local', wallClock });
const zoned = (takenAt) => ({ kind: 'zoned', takenAt });

test.each([
  ['2015-06-11T10:29:26.69', '', local('2015-06-11T10:29:26.690')],
  ['2015:06:11 10:29:26.000', '', local('2015-06-11T10:29:26')],
  ['2015-06-11T10:29-0730', '', zoned('2015-06-11T10:29:00-07:30')],
  ['2015-06-11T10:29:26Z', '', { kind: 'instant', epochMs: Date.UTC(2015, 5, 11, 10, 29, 26) }],
  ['1975', '2020-02-02T10:00:00', local('1975-01-01T00:00:00')],
  ['2015-06-11', '2015-06-11T10:29:26', local('2015-06-11T10:29:26')],
  ['2015-06-11T10:29:26', '2015-06-11T10:29:26+02:00', zoned('2015-06-11T10:29:26+02:00')],
  ['2015-06-11T10:29:26', '2015-06-11T18:00:00+02:00', local('2015-06-11T10:29:26')],
  ['0000:00:00 00:00:00', '2015-06-11T10:29:26', local('2015-06-11T10:29:26')],
  ['2015-02-30T10:00:00', 'yesterday', undefined],
])('taken %j and created %j', (taken, created, time) => {
  const text = xmp(`photoshop:DateCreated="${taken}" xmp:CreateDate="${created}"`);
  expect(read(text).time).toEqual(time);
});

test.each([
  ['33.5', '70.25', 'S', 'W', { lat: -33.5, lon: -70.25 }],
  ['-33.5', '-70.25', 'S', '', { lat: -33.5, lon: -70.25 }],
  ['33/1 30/1 0/1', "70° 15' w", 'North', '', { lat: 33.5, lon: -70.25 }],
  ['0,0.0N', '32,30E', '', '', { lat: 0, lon: 32.5 }],
  ['0,0.0N', '0,0.0E', '', '', undefined],
  ['91,0N', '1,0E', '', '', undefined],
  ['48,408376', '3,090590', '', '', undefined],
  ['0/0 0/0 0/0', '1,0E', '', '', undefined],
  ['33,30N', '', '', '', undefined],
])('coordinates %j %j %j %j', (lat, lon, latSide, lonSide, location) => {
  const text = xmp(`exif:GPSLatitude="${lat}" exif:GPSLatitudeRef="${latSide}"
    exif:GPSLongitude="${lon}" exif:GPSLongitudeRef="${lonSide}"`);
  expect(read(text).location).toEqual(location);
});

test('a caption is the description in any language, or else the title', () => {
  const title = '<dc:title>Cake</dc:title>';
  const captionOf = (texts) => read(xmp('', title + inLanguages('dc:description', texts))).caption;
  expect(captionOf({ 'x-default': ' ', fr: 'Gâteau' })).toBe('Gâteau');
  expect(captionOf({ 'x-default': 'OLYMPUS DIGITAL CAMERA   ' })).toBe('Cake');
  expect(captionOf({})).toBe('Cake');
});

test('what is said of other things, and fewer than five stars, count for nothing', () => {
  const nested = '<xmp:Pantry><rdf:Description xmp:CreateDate="2001" xmp:Rating="5"/></xmp:Pantry>';
  expect(read(xmp('xmp:Rating="4" xmp:ModifyDate="2020-01-01"', nested))).toStrictEqual({});
});

test.each([
  ['', 'not well-formed'],
  [CLEAN.slice(0, -30), 'not well-formed'],
  [`<!DOCTYPE x [<!ENTITY a "ha">]>${xmp('', '<dc:title>&a;</dc:title>')}`, 'not well-formed'],
  ['<plist/>', 'not XMP'],
  [Buffer.from(xmp('dc:title="Café"'), 'latin1'), 'neither UTF-8 nor UTF-16'],
])('broken sidecar %# is refused with its reason', (text, reason) => {
  expect(() => read(text)).toThrow(reason);
});

test('whatever is written reads back, and any change to it shows', () => {
  const degrees = (max) => fc.integer({ min: -max * 1e7, max: max * 1e7 }).map((n) => n / 1e7 || 1);
  const text = fc
    .string({
      unit: fc.oneof(
        fc.string({ unit: 'grapheme', maxLength: 1 }),
        fc.constantFrom(...'<&"\n$', ']]>'),
      ),
    })
    .map((typed) => captionSchema.parse(`a${typed}`).replace(/[\ufffe\uffff]/g, 'a'));
  const facts = fc.record({
    location: fc.option(fc.record({ lat: degrees(90), lon: degrees(180) })),
    caption: text,
    fileName: text,
  });
  const takenAt = '1999-12-31T23:59:59.120-03:30';
  const property = fc.property(facts, (given) => {
    const written = writeXmp({ ...given, takenAt, albumTitles: [given.caption] });
    expect(read(written)).toEqual({ ...given, time: zoned(takenAt) });
    expect([written, written.replace('1999', '1998')].map(isAsWritten)).toEqual([true, false]);
  });
  fc.assert(property, { seed: 3, numRuns: 200 });
});
