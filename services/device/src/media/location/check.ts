import { askExiftool } from '../metadata/exiftool';

/** ExifTool's group also holds the camera's tilt and the like. */
const PLACE_TAG =
  /GPS(?!Version)|Latitude|Longitude|[Ll]ocation(?!InfoVersion)|Locality|City|State|Country|Landmark|Address|Postal|MCC|TiePoint|UTM/;
const BLANK = /^[\s\0.0-]*$/;

/** A second opinion, from the reader that knows the most makers' tags. */
export async function namesAPlace(bytes: Buffer): Promise<boolean> {
  const asked = ['--printConv', '-extractEmbedded', '-location:all', '-*GPSLatitude'];
  return Object.entries(await askExiftool(bytes, asked)).some(
    ([name, value]) => PLACE_TAG.test(name) && !BLANK.test(String(value)),
  );
}
