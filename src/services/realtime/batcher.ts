type Batcher<Item> = { add: (item: Item) => void; cancel: () => void };

/** Collects items, and passes them to `onBatch` `delayMs` after the first one. */
export function createBatcher<Item>(
  delayMs: number,
  onBatch: (items: Item[]) => void,
): Batcher<Item> {
  const items: Item[] = [];
  let timer: ReturnType<typeof setTimeout> | undefined;

  return {
    add(item) {
      if (items.length === 0) {
        timer = setTimeout(() => onBatch(items.splice(0)), delayMs);
      }
      items.push(item);
    },
    cancel() {
      clearTimeout(timer);
      items.length = 0;
    },
  };
}
