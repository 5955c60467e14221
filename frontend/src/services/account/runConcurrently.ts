/**
 * Runs `task` for `items` in order, at most `maxTaskCount` at a time. After a failure it starts no
 * further task, waits for the running ones, and rejects with the first error.
 */
export async function runConcurrently<Item>(
  items: Item[],
  maxTaskCount: number,
  task: (item: Item) => Promise<void>,
): Promise<void> {
  const errors: unknown[] = [];
  let nextIndex = 0;

  async function runWorker(): Promise<void> {
    while (errors.length === 0 && nextIndex < items.length) {
      await task(items[nextIndex++]!).catch((error: unknown) => errors.push(error));
    }
  }

  await Promise.all(Array.from({ length: maxTaskCount }, runWorker));
  if (errors.length > 0) throw errors[0];
}
