import { pointSchema } from '@hearthroll/contracts';
import { DOMParser, type Element, onErrorStopParsing } from '@xmldom/xmldom';
import { compact, isUndefined, omitBy } from 'es-toolkit';
import { decode } from './text';
import type { Sidecar, SidecarReader } from './types';
import { resolveName, type XmpName } from './xmp-names';
import { readDegrees, readTime } from './xmp-values';

export const FAVOURITE_RATING = 5;

/** What some cameras write into every picture's description. */
const CAMERA_BOAST = /^([A-Z ]*DIGITAL (STILL )?CAMERA|SONY DSC)$/;

/** The parser expands no entity that a file declares, and fetches nothing. */
function parse(text: string) {
  try {
    const unpadded = text.replaceAll('\0', '').trim();
    return new DOMParser({ onError: onErrorStopParsing }).parseFromString(unpadded, 'text/xml');
  } catch (cause) {
    throw new Error('It is not well-formed XML, or it is cut short.', { cause });
  }
}

function childrenNamed(parent: Element, name: XmpName): Element[] {
  const [namespace, localName] = resolveName(name);
  return [...parent.children].filter(
    (child) => child.namespaceURI === namespace && child.localName === localName,
  );
}

const textIn = (element: Element) => element.textContent?.trim();

/** Of a text in several languages: the default one, or else the first. */
function valueOf(property: Element): string | undefined {
  const choices = [...property.getElementsByTagNameNS(...resolveName('rdf:li'))].filter(textIn);
  const isDefault = (choice: Element) =>
    choice.getAttribute('xml:lang')?.toLowerCase() === 'x-default';
  return textIn(choices.find(isDefault) ?? choices[0] ?? property);
}

/** Gives a function that finds the values of properties, be they attributes or elements. */
function openProperties(bytes: Uint8Array) {
  const [root] = parse(decode(bytes)).getElementsByTagNameNS(...resolveName('rdf:RDF'));
  if (!root) throw new Error('It is XML, but not XMP.');
  // Those nested deeper describe other things: a face, a preset, a file that was pasted in.
  const descriptions = childrenNamed(root, 'rdf:Description');
  const valuesOf = (name: XmpName) =>
    descriptions.flatMap((description) => [
      description.getAttributeNS(...resolveName(name))?.trim(),
      ...childrenNamed(description, name).map(valueOf),
    ]);
  return (...names: XmpName[]) => compact(names.flatMap(valuesOf));
}

function locationIn(find: ReturnType<typeof openProperties>): Sidecar['location'] {
  const degrees = (name: XmpName) => readDegrees(find(name)[0], find(`${name}Ref`)[0]);
  const { data: point } = pointSchema.safeParse({
    lat: degrees('exif:GPSLatitude'),
    lon: degrees('exif:GPSLongitude'),
  });
  if (point?.lat || point?.lon) return point;
  return find('hearthroll:LocationRemoved')[0] === 'True' ? null : undefined;
}

export const readXmp: SidecarReader = (bytes) => {
  const find = openProperties(bytes);
  const captions = find('dc:description', 'tiff:ImageDescription', 'dc:title');
  const sidecar: Sidecar = {
    time: readTime(find('exif:DateTimeOriginal', 'photoshop:DateCreated', 'xmp:CreateDate')),
    location: locationIn(find),
    caption: captions.find((text) => !CAMERA_BOAST.test(text))?.replace(/\r\n?/g, '\n'),
    favourite: Number(find('xmp:Rating')[0]) === FAVOURITE_RATING || undefined,
    fileName: find('hearthroll:NameInLibrary')[0],
  };
  return omitBy(sidecar, isUndefined);
};
