const BATCH_SIZE = 1000;

/**
 * An append-only list stored as JSON outside the JavaScript heap. V8 lets its heap grow to several times the size of
 * the live objects, so keeping a million features as objects costs hundreds of megabytes more.
 */
export class SerializedList<Item> {
  length = 0;
  private readonly batches: Buffer[] = [];
  private pendingItems: Item[] = [];

  push(item: Item): void {
    this.length += 1;
    this.pendingItems.push(item);
    if (this.pendingItems.length < BATCH_SIZE) return;
    this.batches.push(Buffer.from(JSON.stringify(this.pendingItems)));
    this.pendingItems = [];
  }

  *[Symbol.iterator](): Generator<Item> {
    for (const batch of this.batches) yield* JSON.parse(batch.toString()) as Item[];
    yield* this.pendingItems;
  }
}
