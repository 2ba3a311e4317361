/**
 * Returns a function that queues an item. `processBatch` gets the queued items when the event-loop turn
 * has read all its input, or as soon as there are `maxBatchSize` of them.
 */
export function createBatchQueue<Item>(
  processBatch: (items: Item[]) => void,
  maxBatchSize = Infinity,
): (item: Item) => void {
  const items: Item[] = [];

  function flushItems(): void {
    if (items.length > 0) {
      processBatch(items.splice(0));
    }
  }

  return item => {
    items.push(item);
    if (items.length === maxBatchSize) {
      flushItems();
    } else if (items.length === 1) {
      setImmediate(flushItems);
    }
  };
}
