import { setImmediate } from "node:timers/promises";

export const batchesOf = <Item>(items: Item[], size: number) =>
  Array.from({ length: Math.ceil(items.length / size) }, (_, index) => items.slice(index * size, (index + 1) * size));

/** Lets other work run between batches: the embedded database blocks the process, and `await` alone does not yield. */
export async function* inBatches<Item>(items: Item[], size = 50) {
  for (const batch of batchesOf(items, size)) {
    await setImmediate();
    yield batch;
  }
}
