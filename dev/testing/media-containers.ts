/** Just enough of TIFF and HEIF to write test files that no installed encoder can. */

function integers(byteLength: number, values: number[]): Buffer {
  const bytes = Buffer.alloc(values.length * byteLength);
  values.forEach((value, index) => bytes.writeUIntBE(value, index * byteLength, byteLength));
  return bytes;
}
const u8 = (...values: number[]) => integers(1, values);
const u16 = (...values: number[]) => integers(2, values);
const u32 = (...values: number[]) => integers(4, values);

/** In the order in which a directory must list them. */
const TIFF_TAGS = {
  InteropIndex: 1,
  GPSLatitudeRef: 1,
  GPSLatitude: 2,
  GPSLongitudeRef: 3,
  GPSLongitude: 4,
  NewSubfileType: 254,
  ImageWidth: 256,
  ImageLength: 257,
  BitsPerSample: 258,
  Compression: 259,
  Photometric: 262,
  Make: 271,
  Model: 272,
  StripOffsets: 273,
  Orientation: 274,
  SamplesPerPixel: 277,
  StripByteCounts: 279,
  SubIFDs: 330,
  CFARepeatPatternDim: 33421,
  CFAPattern: 33422,
  ExposureTime: 33434,
  FNumber: 33437,
  Exif: 34665,
  GPS: 34853,
  ISO: 34855,
  DateTimeOriginal: 36867,
  OffsetTimeOriginal: 36881,
  FocalLength: 37386,
  UserComment: 0x9286,
  MakerNote: 37500,
  PhotoshopLayers: 37724,
  Interop: 40965,
  ImageUniqueID: 42016,
  LensModel: 42036,
  DNGVersion: 50706,
  AsShotNeutral: 50728,
};

type TiffValue =
  | string
  | Buffer
  | { bytes: number[] }
  | { shorts: number[] }
  | { longs: number[] }
  | { ratios: number[] }
  | { pointsTo: Buffer }
  | { fields: TiffFields };

export type TiffFields = { [Name in keyof typeof TIFF_TAGS]?: TiffValue };

const TIFF_HEADER_BYTES = 8;
const DENOMINATOR = 1_000_000;

export function tiffOf(root: TiffFields): Buffer {
  const parts: Buffer[] = [];
  let length = TIFF_HEADER_BYTES;

  function append(bytes: Buffer): number {
    const offset = length;
    const padding = Buffer.alloc(bytes.length % 2);
    parts.push(bytes, padding);
    length += bytes.length + padding.length;
    return offset;
  }

  function encode(value: TiffValue): [type: number, count: number, bytes: Buffer] {
    if (typeof value === 'string') {
      const text = Buffer.from(`${value}\0`);
      return [2, text.length, text];
    }
    if (Buffer.isBuffer(value)) return [7, value.length, value];
    if ('bytes' in value) return [1, value.bytes.length, u8(...value.bytes)];
    if ('shorts' in value) return [3, value.shorts.length, u16(...value.shorts)];
    if ('longs' in value) return [4, value.longs.length, u32(...value.longs)];
    if ('pointsTo' in value) return [4, 1, u32(append(value.pointsTo))];
    if ('fields' in value) return [4, 1, u32(directory(value.fields))];
    const pairs = value.ratios.flatMap((ratio) => [Math.round(ratio * DENOMINATOR), DENOMINATOR]);
    return [5, value.ratios.length, u32(...pairs)];
  }

  function directory(fields: TiffFields): number {
    const entries = Object.entries(TIFF_TAGS).flatMap(([name, tag]) => {
      const value = fields[name as keyof TiffFields];
      if (value === undefined) return [];
      const [type, count, bytes] = encode(value);
      const content = bytes.length > 4 ? u32(append(bytes)) : Buffer.concat([bytes], 4);
      return [Buffer.concat([u16(tag, type), u32(count), content])];
    });
    return append(Buffer.concat([u16(entries.length), ...entries, u32(0)]));
  }

  const first = directory(root);
  return Buffer.concat([Buffer.from('MM\0*'), u32(first), ...parts]);
}

export function box(type: string, ...content: (Buffer | string)[]): Buffer {
  const rest = Buffer.concat([type, ...content].map((part) => Buffer.from(part)));
  return Buffer.concat([u32(rest.length + 4), rest]);
}

interface HeifContent {
  /** One HEVC picture with start codes: 8 bits, 4:2:0, full range. */
  stream: Buffer;
  exif: Buffer;
  width: number;
  height: number;
  quarterTurns: number;
  /** The size of a grid that repeats the picture as its tiles. */
  tiledTo?: { width: number; height: number };
  colourSpace: Buffer | [primaries: number, transfer: number];
}

const FIRST_PARAMETER_SET_TYPE = 32;
/** Main profile, 8 bits, 4:2:0, four-byte lengths. */
const HEVC_CONFIGURATION = Buffer.from('0101600000009000000000005df000fcfdf8f800000f', 'hex');

export function heifOf(content: HeifContent) {
  const { stream, exif, width, height, quarterTurns, colourSpace, tiledTo } = content;
  const units = stream
    .toString('latin1')
    .replaceAll('\0\0\0\x01', '\0\0\x01')
    .split('\0\0\x01')
    .slice(1)
    .map((unit) => Buffer.from(unit, 'latin1'));
  const typeOf = (unit: Buffer) => unit.readUInt8() >> 1;
  const sets = units.filter((unit) => typeOf(unit) >= FIRST_PARAMETER_SET_TYPE);
  const picture = Buffer.concat(
    units.filter((unit) => !sets.includes(unit)).flatMap((unit) => [u32(unit.length), unit]),
  );
  const exifItem = Buffer.concat([u32(6), exif]);

  const whole = tiledTo ?? content;
  const [rows, columns] = [Math.ceil(whole.height / height), Math.ceil(whole.width / width)];
  const tileIds = Array.from({ length: tiledTo ? rows * columns : 0 }, (_, index) => 3 + index);
  const grid = Buffer.concat(
    tiledTo ? [u8(0, 0, rows - 1, columns - 1), u16(whole.width, whole.height)] : [],
  );

  const properties = [
    box(
      'hvcC',
      HEVC_CONFIGURATION,
      u8(sets.length),
      ...sets.flatMap((set) => [u8(0x80 | typeOf(set)), u16(1, set.length), set]),
    ),
    box('ispe', u32(0, width, height)),
    Buffer.isBuffer(colourSpace)
      ? box('colr', 'prof', colourSpace)
      : box('colr', 'nclx', u16(...colourSpace, 6), u8(0x80)),
    box('irot', u8(quarterTurns)),
    ...(tiledTo ? [box('ispe', u32(0, whole.width, whole.height))] : []),
  ];
  const item = (id: number, type: string) => box('infe', u8(2, 0, 0, 0), u16(id, 0), `${type}\0`);
  const extent = (id: number, at: number, { length }: Buffer) => [u16(id, 0, 1), u32(at, length)];
  const header = (dataAt: number) =>
    Buffer.concat([
      box('ftyp', 'heic', u32(0), 'mif1heic'),
      box(
        'meta',
        u32(0),
        box('hdlr', u32(0, 0), 'pict', u32(0, 0, 0), u8(0)),
        box('pitm', u32(0), u16(1)),
        box(
          'iloc',
          u32(0),
          u16(0x4400, 2 + tileIds.length),
          ...(tiledTo
            ? extent(1, dataAt + picture.length + exifItem.length, grid)
            : extent(1, dataAt, picture)),
          ...extent(2, dataAt + picture.length, exifItem),
          ...tileIds.flatMap((id) => extent(id, dataAt, picture)),
        ),
        box(
          'iinf',
          u32(0),
          u16(2 + tileIds.length),
          item(1, tiledTo ? 'grid' : 'hvc1'),
          item(2, 'Exif'),
          ...tileIds.map((id) => item(id, 'hvc1')),
        ),
        box(
          'iref',
          u32(0),
          box('cdsc', u16(2, 1, 1)),
          tiledTo ? box('dimg', u16(1, tileIds.length, ...tileIds)) : '',
        ),
        box(
          'iprp',
          box('ipco', ...properties),
          box(
            'ipma',
            u32(0, 1 + tileIds.length),
            u16(1),
            tiledTo ? u8(3, 5, 3, 0x84) : u8(4, 0x81, 2, 3, 0x84),
            ...tileIds.flatMap((id) => [u16(id), u8(3, 0x81, 2, 3)]),
          ),
        ),
      ),
    ]);
  return Buffer.concat([header(header(0).length + 8), box('mdat', picture, exifItem, grid)]);
}
