/** By the prefixes that we write. Another tool's file may give them any other. */
export const NAMESPACES = {
  x: 'adobe:ns:meta/',
  rdf: 'http://www.w3.org/1999/02/22-rdf-syntax-ns#',
  xml: 'http://www.w3.org/XML/1998/namespace',
  xmlns: 'http://www.w3.org/2000/xmlns/',
  dc: 'http://purl.org/dc/elements/1.1/',
  exif: 'http://ns.adobe.com/exif/1.0/',
  photoshop: 'http://ns.adobe.com/photoshop/1.0/',
  tiff: 'http://ns.adobe.com/tiff/1.0/',
  xmp: 'http://ns.adobe.com/xap/1.0/',
  hearthroll: 'urn:hearthroll:xmp/1.0/',
};

type Prefix = keyof typeof NAMESPACES;
export type XmpName = `${Prefix}:${string}`;

export function resolveName(name: XmpName): [namespace: string, localName: string] {
  const [prefix, localName] = name.split(':') as [Prefix, string];
  return [NAMESPACES[prefix], localName];
}
