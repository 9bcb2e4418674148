import { tiffOf } from '@hearthroll/dev/testing/media-containers';
import { makeDng, makeJpeg, makePng } from '@hearthroll/dev/testing/media-files';
import { describe, expect, it } from 'vitest';
import { guessType } from '..';

const UNKNOWN = 'application/octet-stream';

describe('guessType', () => {
  it('believes the content and not the name', async () => {
    expect(await guessType(await makePng(), 'a.mp4')).toEqual({
      kind: 'photo',
      mimeType: 'image/png',
    });
    expect((await guessType(await makeJpeg(), 'a.nef')).kind).toBe('photo');
    expect((await guessType(await makeDng({ width: 40, height: 30 }), 'a.tif')).kind).toBe('raw');
  });

  it("tells a camera's RAW from a TIFF made of it", async () => {
    const raw = tiffOf({ Make: 'SONY', SubIFDs: { fields: {} } });
    expect((await guessType(raw, 'a')).mimeType).toBe('image/x-sony-arw');
    const tiff = tiffOf({ Make: 'SONY', Photometric: { shorts: [2] }, SubIFDs: { fields: {} } });
    expect((await guessType(tiff, 'a')).mimeType).toBe('image/tiff');
  });

  it('asks the name about a TIFF whose directory is out of sight', async () => {
    const head = (await makeDng()).subarray(0, 65_536);
    expect((await guessType(head, 'a.DNG')).kind).toBe('raw');
    expect((await guessType(head, 'a.tif')).kind).toBe('photo');
  });

  it.each([
    ['', 'a.MOV', 'video'],
    ['nothing known', 'a.cr2', 'raw'],
    ['nothing known', 'a', 'photo'],
    ['<!doctype html><script></script>', 'a.html', 'photo'],
    ['<?xml version="1.0"?><svg xmlns="http://www.w3.org/2000/svg"/>', 'a.svg', 'photo'],
    ['%PDF-1.7', 'a.jpg', 'photo'],
  ])('gives "%s" named %s a type that no browser runs', async (text, name, kind) => {
    expect(await guessType(Buffer.from(text), name)).toEqual({ kind, mimeType: UNKNOWN });
  });
});
