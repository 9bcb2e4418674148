import { meanBy, uniq } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createGroups, distance, lone } from '../groups';

const face = (...values) => Float32Array.from(values);
const anyFace = fc.float32Array({ min: -1, max: 1, noNaN: true, minLength: 2, maxLength: 2 });
const someFaces = fc.array(anyFace, { minLength: 1, maxLength: 6 });
const SEEDED = { seed: 6, numRuns: 60 };

test('the distance between groups is that between their faces, pair by pair', () => {
  const groupOf = (faces) => {
    const groups = createGroups();
    return faces.map((vector) => groups.add(lone(vector, 'group', 'person'))).at(-1);
  };
  const squared = ([a, b]) => (a[0] - b[0]) ** 2 + (a[1] - b[1]) ** 2;
  const property = fc.property(someFaces, someFaces, (ones, others) => {
    const pairs = ones.flatMap((one) => others.map((other) => [one, other]));
    expect(distance(groupOf(ones), groupOf(others)) ** 2).toBeCloseTo(meanBy(pairs, squared), 4);
  });
  fc.assert(property, SEEDED);
});

test('the faces of one picture go to different people, also where a person has several groups', () => {
  const property = fc.property(someFaces, fc.array(someFaces), (merged, pictures) => {
    const groups = createGroups();
    for (const vector of merged) groups.add(lone(vector, undefined, 'merged'));
    for (const faces of [merged, ...pictures]) {
      expect(uniq(groups.place(faces).map((group) => group.personId))).toHaveLength(faces.length);
    }
  });
  fc.assert(property, SEEDED);
});

test('a chain of look-alikes does not join two people', () => {
  const groups = createGroups();
  const chain = [0, 0.3, 0.6, 0.9, 1.2].flatMap((at) => groups.place([face(at)]));
  expect(chain[0].personId).not.toBe(chain[4].personId);
  expect(groups.twinOf(chain[0])).toBeUndefined();
});

test('two odd first photos of a person are found to be one once there are more', () => {
  const groups = createGroups();
  const [left, right] = [-0.3, 0.3].flatMap((at) => groups.place([face(at)]));
  expect(groups.twinOf(left)).toBeUndefined();
  groups.place([face(-0.05)]);
  expect(groups.twinOf(left)).toBe(right);
});
