import {
  keptPixels,
  MIN_TRIM_MS,
  sizeAfterTurn,
  trimOf,
  WHOLE_PICTURE,
} from '@hearthroll/contracts';
import fc from 'fast-check';
import { ENDS, moveEnd, stepEnd } from '../../trimmer/trim';
import { moveCrop, placePicture, ratioOf, reshapeCrop, resizeCrop, turnCrop } from '../crop';

const SEEDED = { seed: 5 };
const side = fc.constantFrom(-1, 0, 1);
const distance = fc.integer({ min: -150, max: 150 }).map((percent) => percent / 100);
const edge = fc.integer({ min: 1, max: 16_000 });

test('whatever is done to the frame, it can be saved, is on the stage, and keeps a fixed shape', () => {
  const stage = { width: 334, height: 500 };
  const step = fc.record({
    action: fc.constantFrom('move', 'resize', 'turn', 'reshape'),
    grip: fc.record({ x: side, y: side }),
    by: fc.record({ x: distance, y: distance }),
    keepsShape: fc.boolean(),
    ratio: fc.constantFrom(1, 16 / 9, 2 / 3),
  });
  fc.assert(
    fc.property(fc.record({ width: edge, height: edge }), fc.array(step), (upright, steps) => {
      let [picture, crop] = [upright, WHOLE_PICTURE];
      for (const { action, grip, by, keepsShape, ratio } of steps) {
        const before = ratioOf(crop, picture);
        const rules = { keepsShape, picture, least: { w: 0.03, h: 0.03 } };
        if (action === 'move') crop = moveCrop(crop, by);
        if (action === 'resize') crop = resizeCrop(crop, grip, by, rules);
        if (action === 'reshape') crop = reshapeCrop(crop, ratio, picture);
        if (action === 'turn') [picture, crop] = [sizeAfterTurn(picture, 90), turnCrop(crop)];

        const kept = keptPixels({ crop }, picture);
        const wanted = action === 'reshape' ? ratio : action === 'turn' ? 1 / before : before;
        if ((action !== 'resize' || keepsShape) && Math.min(kept.width, kept.height) > 1) {
          expect(ratioOf(crop, picture) / wanted).toBeCloseTo(1, 6);
        }
        const { left, top, width, height } = placePicture(picture, stage, crop);
        expect(Math.min(left + crop.x * width, top + crop.y * height)).toBeGreaterThan(-0.01);
        expect(left + (crop.x + crop.w) * width).toBeLessThan(stage.width + 0.01);
        expect(top + (crop.y + crop.h) * height).toBeLessThan(stage.height + 0.01);
      }
    }),
    { ...SEEDED, numRuns: 500 },
  );
});

test('wherever the trim handles go, the trim is valid and starts at a keyframe', () => {
  const footage = { durationMs: 4933, keyframesMs: [0, 933, 1867, 3000, 4667] };
  const step = fc.tuple(
    fc.constantFrom(...ENDS),
    fc.integer({ min: -9000, max: 9000 }),
    fc.boolean(),
  );
  fc.assert(
    fc.property(fc.array(step), (steps) => {
      let trim = trimOf({}, footage.durationMs);
      for (const [end, toMs, isDragged] of steps) {
        trim = isDragged
          ? moveEnd(trim, end, toMs, footage)
          : stepEnd(trim, end, toMs < 0 ? -1 : 1, footage);
        expect(footage.keyframesMs).toContain(trim.trimStartMs);
        expect(trim.trimEndMs).toBeGreaterThanOrEqual(trim.trimStartMs + MIN_TRIM_MS);
        expect(trim.trimEndMs).toBeLessThanOrEqual(footage.durationMs);
      }
    }),
    SEEDED,
  );
});
