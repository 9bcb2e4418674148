import { chunk, delay } from 'es-toolkit';

const ITEMS_PER_SLICE = 1000;

/** Visits a long list, letting taps and frames through between slices of it. */
export async function visitInSlices<Item>(
  items: Item[],
  signal: AbortSignal,
  visit: (item: Item) => void,
): Promise<void> {
  for (const slice of chunk(items, ITEMS_PER_SLICE)) {
    await delay(0, { signal });
    for (const item of slice) visit(item);
  }
}
