import { crc32, deflateSync, inflateSync } from 'node:zlib';
import { eraseInIptc } from './iptc';
import { eraseInTags } from './tags';
import { PLACE_NAME } from './xmp';

const SIGNATURE_BYTES = 8;
const MAX_TEXT_BYTES = 64 * 1024 * 1024;
const PLACE_KEYWORD = new RegExp(`(^|:)(${PLACE_NAME}|makernote)$`, 'i');

/** ImageMagick and GIMP keep EXIF, XMP and IPTC in hex, after a name and a length. */
function eraseInProfile(text: Buffer): Buffer {
  const [head = ''] = /^\s*\S.*\n\s*\d+\n/.exec(text.toString('latin1')) ?? [];
  const tags = Buffer.from(text.toString('latin1', head.length).replace(/\s/g, ''), 'hex');
  eraseInIptc(eraseInTags(tags));
  return Buffer.from(head + tags.toString('hex').replace(/.{1,72}/g, '$&\n'), 'latin1');
}

function eraseInText(type: string, content: Buffer): Buffer | null {
  const after = (at: number) => content.indexOf(0, at) + 1;
  const keywordEnd = after(0);
  const keyword = content.toString('latin1', 0, keywordEnd - 1);
  if (PLACE_KEYWORD.test(keyword)) return null;

  const isPacked = type === 'zTXt' || (type === 'iTXt' && content[keywordEnd] === 1);
  const start = type === 'iTXt' ? after(after(keywordEnd + 2)) : keywordEnd + Number(isPacked);
  const stored = content.subarray(start);
  const text = isPacked ? inflateSync(stored, { maxOutputLength: MAX_TEXT_BYTES }) : stored;
  const erased = keyword.startsWith('Raw profile type') ? eraseInProfile(text) : eraseInTags(text);
  return Buffer.concat([content.subarray(0, start), isPacked ? deflateSync(erased) : erased]);
}

function chunkOf(type: string, content: Buffer): Buffer {
  const chunk = Buffer.concat([Buffer.alloc(4), Buffer.from(type), content, Buffer.alloc(4)]);
  chunk.writeUInt32BE(content.length);
  chunk.writeUInt32BE(crc32(chunk.subarray(4, -4)), chunk.length - 4);
  return chunk;
}

/** A PNG's tags are checksummed and may be packed, so their chunks are made anew. */
export function pngWithoutLocation(png: Buffer): Buffer {
  const chunks = [png.subarray(0, SIGNATURE_BYTES)];
  for (let at = SIGNATURE_BYTES, type = ''; at + 12 <= png.length && type !== 'IEND';) {
    const chunk = png.subarray(at, (at += 12 + png.readUInt32BE(at)));
    type = chunk.toString('latin1', 4, 8);
    const content = chunk.subarray(8, -4);
    if (['tEXt', 'zTXt', 'iTXt'].includes(type)) {
      const erased = eraseInText(type, content);
      if (erased) chunks.push(chunkOf(type, erased));
    } else if (type.toLowerCase() === 'exif') chunks.push(chunkOf(type, eraseInTags(content)));
    else if (type !== 'caBX') chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}
