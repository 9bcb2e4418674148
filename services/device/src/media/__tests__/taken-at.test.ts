import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { guessTakenAt } from '..';
import { NOW_MS, written } from './support';

const guess = (hints) => written(guessTakenAt({ filename: 'a.jpg', ...hints }, NOW_MS));
const NOW = '2026-06-01T10:00:00+00:00';

describe('the date of a file that states none', () => {
  it.each([
    ['IMG-20200914-WA0003.jpg', '2020-09-14T12:00:00'],
    ['IMG_20200914_201112.jpg', '2020-09-14T20:11:12'],
    ['20200914_201112(0).heic', '2020-09-14T20:11:12'],
    ['DJI_20200914201112_0001_D.JPG', '2020-09-14T20:11:12'],
    ['PXL_20200914_231112345.MP.jpg', '2020-09-15T01:11:12'],
    ['Screenshot 2024-07-08 at 9.41.05\u202fPM.png', '2024-07-08T21:41:05'],
    ['Screenshot 2024-07-08 at 12.41.05 AM.png', '2024-07-08T00:41:05'],
    ['Screenshot 2024-07-08 214105.png', '2024-07-08T21:41:05'],
    ['Screenshot_2024-07-08-21-41-05-123_com.app.jpg', '2024-07-08T21:41:05'],
    ['Capture d’écran 2024-07-08 à 21.41.05.png', '2024-07-08T21:41:05'],
    ['WhatsApp Image 2020-09-14 at 20.11.12 (1).jpeg', '2020-09-14T20:11:12'],
    ['FB_IMG_1600107072000.jpg', '2020-09-14T20:11:12'],
    ['1987-06-20 wedding.tif', '1987-06-20T12:00:00'],
    ['IMG_20200914_996112.jpg', '2020-09-14T12:00:00'],
  ])('comes from the name %s before the file time', (filename, local) => {
    expect(guess({ filename, timeZone: 'Europe/Paris', fileTimeMs: NOW_MS })).toBe(
      `${local}+02:00`,
    );
  });

  it.each([
    'IMG_2019.JPG',
    'IMG_20200231_101112.jpg',
    '20991231.jpg',
    '20200914-1a2b-4c3d-8e4f-0123456789ab.jpg',
    '120200914_n.jpg',
  ])('does not come from the name %s', (filename) => {
    expect(guess({ filename })).toBe(NOW);
  });

  it("comes from the phone's library before the name, in the phone's zone", () => {
    const libraryTimeMs = Date.parse('2025-03-08T14:00:00Z');
    expect(guess({ filename: '20200914.png', libraryTimeMs, timeZone: '+08:00' })).toBe(
      '2025-03-08T22:00:00+08:00',
    );
  });

  it('takes its time of day from the file time when that is on the named day', () => {
    const fileTimeMs = Date.parse('2020-09-14T19:30:00Z');
    expect(guess({ filename: 'IMG-20200914-WA0003.jpg', fileTimeMs })).toBe(
      '2020-09-14T19:30:00+00:00',
    );
  });

  it('has the offset that the zone had then', () => {
    const fileTimeMs = Date.parse('2024-01-15T20:00:00Z');
    expect(guess({ fileTimeMs, timeZone: 'America/Los_Angeles' })).toBe(
      '2024-01-15T12:00:00-08:00',
    );
  });

  it.each([0, -3_600_000, Date.UTC(1904, 0), NaN, 8e15, -8e15])('ignores the time %d', (ms) => {
    expect(guess({ libraryTimeMs: ms, fileTimeMs: ms })).toBe(NOW);
  });

  it.each(['', 'Mars/Olympus', '+99:00', 'local'])('ignores the zone "%s"', (timeZone) => {
    expect(guess({ timeZone })).toBe(NOW);
  });

  it('is always one that can be stored and written', () => {
    const time = fc.option(fc.oneof(fc.double(), fc.integer({ min: -5e12, max: 8e12 })), {
      nil: undefined,
    });
    const hints = fc.record({
      filename: fc.oneof(fc.string(), fc.stringMatching(/^(19|20)\d\d0\d[0-2]\d_\d{6}$/)),
      timeZone: fc.oneof(fc.string(), fc.constantFrom('Asia/Manila', 'Africa/Monrovia', '-00:00')),
      libraryTimeMs: time,
      fileTimeMs: time,
    });
    fc.assert(
      fc.property(hints, (hint) => {
        const takenAt = guessTakenAt(hint, NOW_MS);
        expect(Object.values(takenAt).every(Number.isInteger)).toBe(true);
        expect(written(takenAt) > '1826' && written(takenAt) < '2201').toBe(true);
      }),
      { seed: 1, numRuns: 300 },
    );
  });
});
