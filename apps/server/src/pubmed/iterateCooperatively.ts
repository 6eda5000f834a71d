import { setImmediate } from "node:timers/promises";

const TIME_SLICE_MS = 5;

/** Passes `items` through, and yields the event loop to requests after every `TIME_SLICE_MS`. */
export async function* iterateCooperatively<Item>(
  items: AsyncIterable<Item> | Iterable<Item>,
): AsyncGenerator<Item> {
  let sliceStart = performance.now();
  for await (const item of items) {
    yield item;
    if (performance.now() - sliceStart < TIME_SLICE_MS) continue;
    await setImmediate();
    sliceStart = performance.now();
  }
}
