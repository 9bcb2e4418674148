import { occurrences } from './occurrences';

/** What a property or key that holds a place is called, in any namespace. */
export const PLACE_NAME =
  '[\\w.-]*(?:gps|latitude|longt?itude|altitude|location|country)[\\w.-]*|' +
  'city|state|provincestate|worldregion|landmark|creatorcontactinfo|coverage|earthpose';
/** Pictures and makers' notes in base 64, which can hold a place of their own. */
const OPAQUE_NAME = 'thumbnails|hasextendedxmp|\\w*makernote|shot_log_data';

const NAME = `[\\w.-]+:(?:${PLACE_NAME}|${OPAQUE_NAME})|GImage:Data`;
const PROPERTY = new RegExp(
  `<(${NAME})(?=[\\s/>])(?:[^<>]*/>|.*?</\\1\\s*>)|\\s(?:${NAME})\\s*=\\s*(?:"[^"]*"|'[^']*')`,
  'gis',
);

/** Writes spaces over them, where an XML library would change the packet's length. */
export function eraseInXmp(bytes: Buffer): void {
  let end = 0;
  for (const start of occurrences(bytes, '<rdf:RDF')) {
    if (start < end) continue;
    end = bytes.indexOf('</rdf:RDF>', start);
    if (end < 0) return;
    const text = bytes.toString('latin1', start, end);
    for (const { index, 0: property } of text.matchAll(PROPERTY)) {
      bytes.fill(' ', start + index, start + index + property.length);
    }
  }
}
