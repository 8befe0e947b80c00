import { setImmediate } from "node:timers/promises";

/** Lets other work run between batches: the embedded database blocks the process, and `await` alone does not yield. */
export async function* inBatches<Item>(items: Item[], size = 50) {
  for (let start = 0; start < items.length; start += size) {
    await setImmediate();
    yield items.slice(start, start + size);
  }
}
