import { createHash } from 'node:crypto';
import { DOMImplementation, type Element, XMLSerializer } from '@xmldom/xmldom';
import { compact, uniq } from 'es-toolkit';
import type { Sidecar } from './types';
import { FAVOURITE_RATING } from './xmp';
import { NAMESPACES, resolveName, type XmpName } from './xmp-names';
import { formatDegrees } from './xmp-values';

export interface XmpFacts extends Omit<Sidecar, 'time'> {
  takenAt?: string;
  albumTitles: string[];
}

const DECLARATION = '<?xml version="1.0" encoding="UTF-8"?>';
const PREFIXES = ['dc', 'exif', 'photoshop', 'xmp', 'hearthroll'] as const;
const NOT_IN_XML = /[^\P{Cc}\n\t]|[\p{Cs}\ufffe\uffff]/gu;
/** The name of the tool that wrote the file, which holds a hash of all the rest. */
const SIGNATURE = /(?<=x:xmptk="Hearthroll)[^"]*/;

function sign(text: string): string {
  const hash = createHash('sha256').update(text.replace(SIGNATURE, '')).digest('hex');
  return text.replace(SIGNATURE, ` ${hash.slice(0, 16)}`);
}

/** Whether `writeXmp` wrote this, and nobody has changed it since. */
export const isAsWritten = (text: string) => SIGNATURE.test(text) && sign(text) === text;

/** The same facts always give the same text. */
export function writeXmp(facts: XmpFacts): string {
  const { takenAt, location, caption, favourite, fileName, albumTitles } = facts;
  const document = new DOMImplementation().createDocument(null, '');

  function element(name: XmpName, content: string | Element[], attributes = {}): Element {
    const made = document.createElementNS(resolveName(name)[0], name);
    const addText = (text: string) => made.appendChild(document.createTextNode(text));
    for (const [key, value] of Object.entries<string>(attributes)) {
      made.setAttributeNS(resolveName(key as XmpName)[0], key, value);
    }
    addText(typeof content === 'string' ? content.replace(NOT_IN_XML, '_') : '\n');
    for (const child of typeof content === 'string' ? [] : content) {
      made.appendChild(child);
      addText('\n');
    }
    return made;
  }

  const inAnyLanguage = (text: string) => element('rdf:li', text, { 'xml:lang': 'x-default' });
  const keywords = uniq(albumTitles).map((title) => element('rdf:li', title));
  const properties = compact([
    takenAt && element('exif:DateTimeOriginal', takenAt),
    takenAt && element('photoshop:DateCreated', takenAt),
    takenAt && element('xmp:CreateDate', takenAt),
    location && element('exif:GPSLatitude', formatDegrees(location.lat, 'NS')),
    location && element('exif:GPSLongitude', formatDegrees(location.lon, 'EW')),
    location === null && element('hearthroll:LocationRemoved', 'True'),
    caption && element('dc:description', [element('rdf:Alt', [inAnyLanguage(caption)])]),
    favourite && element('xmp:Rating', String(FAVOURITE_RATING)),
    keywords.length > 0 && element('dc:subject', [element('rdf:Bag', keywords)]),
    fileName && element('hearthroll:NameInLibrary', fileName),
  ]);
  const description = element('rdf:Description', properties, {
    'rdf:about': '',
    ...Object.fromEntries(PREFIXES.map((prefix) => [`xmlns:${prefix}`, NAMESPACES[prefix]])),
  });
  const root = element('x:xmpmeta', [element('rdf:RDF', [description])], {
    'x:xmptk': 'Hearthroll',
  });
  return sign(`${DECLARATION}\n${new XMLSerializer().serializeToString(root)}\n`);
}
