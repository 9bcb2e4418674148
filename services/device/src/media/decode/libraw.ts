import sharp, { type Sharp } from 'sharp';
import { withMemoryFile } from './memory-file';
import { ProblemError } from './problem';
import { runTool } from './tool';

/** Makes an upright sRGB picture from the sensor's data, with the camera's white balance. */
export async function develop(bytes: Buffer, halfSize: boolean): Promise<Sharp> {
  const options = [...(halfSize ? ['-h'] : ['-q', '2']), '-w', '-g', '2.4', '12.92', '-Z', '-'];
  const output = await withMemoryFile(bytes, (path) => runTool('dcraw_emu', [...options, path]));
  const header = /^P([56])\n(\d+) (\d+)\n255\n/.exec(output.toString('latin1', 0, 32));
  if (!header) throw new ProblemError('DAMAGED');
  const [{ length }, type, width, height] = header;
  return sharp(output.subarray(length), {
    raw: { width: Number(width), height: Number(height), channels: type === '6' ? 3 : 1 },
  });
}
