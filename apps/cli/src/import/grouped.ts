/** Groups in a `Map`, since a file may be called `constructor`. An item may have several keys. */
export function grouped<Item, Key>(items: Iterable<Item>, keysOf: (item: Item) => Key[]) {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    for (const key of keysOf(item)) {
      const group = groups.get(key);
      if (group) group.push(item);
      else groups.set(key, [item]);
    }
  }
  return groups;
}
