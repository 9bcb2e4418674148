import { mapValues } from 'es-toolkit';
import type { Probe, Stream } from '../decode/ffmpeg';
import { afterDates, boxAt, handlerOf, isWide } from '../trim/read-movie';
import { textsByKey } from './apple';
import { findBoxes, readBoxes } from './boxes';

const CODECS: Record<string, string> = { avc1: 'h264', hvc1: 'hevc' };
/** In a video's sample entry. */
const [SIZE_AT, BOXES_AT] = [24, 78];
/** In ITU-T H.273. */
const UNSPECIFIED = '2';
/** By the matrix's cells for x and y, anticlockwise. */
const ROTATIONS: Record<string, number> = {
  '1,0,0,1': 0,
  '0,-1,1,0': 90,
  '0,1,-1,0': -90,
  '-1,0,0,-1': -180,
};
/** From the end of a track's header. */
const MATRIX_AT = -44;
const TEXT_BOXES = { location: '©xyz', date: '©day', make: '©mak', model: '©mod' };
const EPOCH_MS = Date.UTC(1904, 0);

export const isFromPhone = (tags: Record<string, string>) =>
  Boolean(tags['com.apple.quicktime.creationdate'] ?? tags['com.android.version']);

function footageIn(trak: Buffer, index: number): Stream | null {
  const [entry, ...more] = readBoxes(boxAt(trak, 'mdia', 'minf', 'stbl', 'stsd').subarray(8));
  if (!entry || !CODECS[entry.type] || more.length > 0) return null;
  const [colours, shape, fields] = ['colr', 'pasp', 'fiel'].map(
    (type) => findBoxes(entry.body.subarray(BOXES_AT), type)[0],
  );
  if (colours?.toString('latin1', 0, 3) !== 'ncl' || (fields?.readUInt8() ?? 1) !== 1) return null;
  const codes = [4, 6, 8].map((at) => String(colours.readUInt16BE(at)));
  const matrix = boxAt(trak, 'tkhd').subarray(MATRIX_AT);
  const rotation = ROTATIONS[[0, 4, 12, 16].map((at) => matrix.readInt32BE(at) / 0x10000).join()];
  if (rotation === undefined || codes.includes(UNSPECIFIED)) return null;
  return {
    index,
    codec_type: 'video',
    codec_name: CODECS[entry.type],
    width: entry.body.readUInt16BE(SIZE_AT),
    height: entry.body.readUInt16BE(SIZE_AT + 2),
    sample_aspect_ratio: shape && `${shape.readUInt32BE()}:${shape.readUInt32BE(4)}`,
    field_order: 'progressive',
    color_primaries: codes[0],
    color_transfer: codes[1],
    color_space: codes[2],
    side_data_list: [{ rotation }],
  };
}

/**
 * What ffprobe would say, which takes half as long as making the poster. Null unless the clip is a
 * phone's whose index states it all; colours are given by their numbers. A broken index throws.
 */
export function probePhoneClip(index: Buffer): Probe | null {
  const moov = boxAt(index, 'moov');
  // In a clip that ffmpeg has copied, the keys lie in `udta`, after a version.
  const [meta, ...unread] = [
    ...findBoxes(moov, 'meta'),
    ...findBoxes(moov, 'udta', 'meta').map((body) => body.subarray(4)),
  ];
  const keyed = meta ? textsByKey(meta) : {};
  unread.push(...findBoxes(moov, 'mvex'));
  if (!keyed.location) unread.push(...findBoxes(moov, 'udta', 'loci'));
  if (!isFromPhone(keyed) || unread.length > 0) return null;
  const [stream, ...others] = findBoxes(moov, 'trak').flatMap((trak, at) =>
    handlerOf(trak) === 'vide' ? [footageIn(trak, at)] : [],
  );
  const header = boxAt(moov, 'mvhd');
  const [createdSeconds, ticks] = isWide(header)
    ? [Number(header.readBigUInt64BE(4)), Number(header.readBigUInt64BE(24))]
    : [header.readUInt32BE(4), header.readUInt32BE(16)];
  const createdMs = EPOCH_MS + 1000 * createdSeconds;
  if (!stream || others.length > 0 || createdMs <= 0 || ticks === 0) return null;

  const texts = mapValues(TEXT_BOXES, (type) => {
    const [text] = findBoxes(moov, 'udta', type);
    return text?.toString('utf8', 4, 4 + text.readUInt16BE()) ?? '';
  });
  return {
    streams: [stream],
    seconds: ticks / afterDates(header),
    tags: { ...texts, creation_time: new Date(createdMs).toISOString(), ...keyed },
  };
}
