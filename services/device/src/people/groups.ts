import { randomUUID } from 'node:crypto';

/**
 * The recogniser was trained to keep two faces of one person within 0.6 of each other. This is
 * stricter, because one person shown twice is mended with one merge, and two mixed up are not.
 */
const MAX_DISTANCE = 0.56;

/** Faces that look alike, as the sums from which their mean distance to others follows. */
export interface Group {
  id: string;
  personId: string;
  count: number;
  sum: Float32Array;
  squares: number;
}

function dot(a: Float32Array, b: Float32Array): number {
  let total = 0;
  for (let at = 0; at < a.length; at++) total += (a[at] ?? 0) * (b[at] ?? 0);
  return total;
}

/** A group of one face: a stranger, until it joins another. */
export function lone(
  vector: Float32Array,
  id: string = randomUUID(),
  personId: string = randomUUID(),
): Group {
  return { id, personId, count: 1, sum: vector, squares: dot(vector, vector) };
}

/** The root mean square over every pair of faces, so a chain of look-alikes cannot join two people. */
export function distance(a: Group, b: Group): number {
  const product = dot(a.sum, b.sum) / (a.count * b.count);
  return Math.sqrt(Math.max(0, a.squares / a.count + b.squares / b.count - 2 * product));
}

/** Gives each of `faces` at most one partner that no other has, the closest pairs first. */
export function pairOff(faces: Group[], others: Iterable<Group>, maxDistance = MAX_DISTANCE) {
  const pairs = [];
  for (const other of others) {
    for (const face of faces) {
      const apart = distance(face, other);
      if (apart <= maxDistance && face !== other) pairs.push({ face, other, apart });
    }
  }
  const partners = new Map<Group, Group>();
  const taken = new Set<string>();
  for (const { face, other } of pairs.sort((a, b) => a.apart - b.apart)) {
    if (partners.has(face) || taken.has(other.personId)) continue;
    partners.set(face, other);
    taken.add(other.personId);
  }
  return partners;
}

export type Groups = ReturnType<typeof createGroups>;

/** One account's groups. Placing a face costs one comparison for each, whatever their sizes. */
export function createGroups() {
  const groups = new Map<string, Group>();

  function absorb(into: Group, { id, count, sum, squares }: Group): Group {
    groups.delete(id);
    into.count += count;
    into.squares += squares;
    into.sum = into.sum.map((value, at) => value + (sum[at] ?? 0));
    groups.set(into.id, into);
    return into;
  }

  function add(face: Group): Group {
    const known = groups.get(face.id);
    if (known) return absorb(known, face);
    groups.set(face.id, face);
    return face;
  }

  const without = (personIds: string[]) =>
    [...groups.values()].filter((group) => !personIds.includes(group.personId));

  return {
    add,
    absorb,

    /** Finds a group for each new face of a picture. Nobody is in one picture twice. */
    place(vectors: Float32Array[], presentIds: string[] = []): Group[] {
      const faces = vectors.map((vector) => lone(vector));
      const partners = pairOff(faces, without(presentIds));
      return faces.map((face) => {
        const partner = partners.get(face);
        return partner ? absorb(partner, face) : add(face);
      });
    },

    /** Another person's group, to which this one has grown close enough to be the same. */
    twinOf: (group: Group) => pairOff([group], without([group.personId])).get(group),
  };
}
