import { setImmediate } from 'node:timers/promises';

/** The scheduler shares the event loop, and each of its queries can wait for one slice. */
const SLICE_DURATION_MS = 4;

/** Calls `visitItem` for each item in order, and yields to the event loop between time slices. */
export async function forEachInSlices<Item>(
  items: Iterable<Item>,
  visitItem: (item: Item) => void,
): Promise<void> {
  let sliceEndTime = performance.now() + SLICE_DURATION_MS;
  for (const item of items) {
    visitItem(item);
    if (performance.now() >= sliceEndTime) {
      await setImmediate();
      sliceEndTime = performance.now() + SLICE_DURATION_MS;
    }
  }
}

export async function mapInSlices<Item, Result>(
  items: Iterable<Item>,
  mapItem: (item: Item) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  await forEachInSlices(items, (item) => results.push(mapItem(item)));
  return results;
}
