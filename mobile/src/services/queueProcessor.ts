/**
 * Returns a function that processes items one at a time until `getNextItem` returns undefined. A call during that
 * does nothing. `processItem` must not reject.
 */
export function createQueueProcessor<Item>(
  getNextItem: () => Item | undefined,
  processItem: (item: Item) => Promise<void>,
): () => void {
  let isProcessing = false;

  async function processQueue(): Promise<void> {
    isProcessing = true;
    for (let item = getNextItem(); item !== undefined; item = getNextItem()) await processItem(item);
    isProcessing = false;
  }

  return () => {
    if (!isProcessing) void processQueue();
  };
}
