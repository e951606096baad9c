import { NumberList } from './numberList.ts';

export const MISSING_INDEX = -1;

/** Maps element ids to their insertion index. A `Map` needs several times the memory and fails at 2^24 entries. */
export class IdIndex {
  private readonly ids = new NumberList(Float64Array);
  private isSorted = true;
  /** Insertion indexes in id order; needed only when the ids were added in another order. */
  private sortedIndexes: Uint32Array | null = null;

  addId(id: number): void {
    if (this.ids.length > 0 && id < this.ids.get(this.ids.length - 1)) this.isSorted = false;
    this.ids.push(id);
    this.sortedIndexes = null;
  }

  findIndex(id: number): number {
    let low = 0;
    let high = this.ids.length - 1;
    while (low <= high) {
      const middle = (low + high) >>> 1;
      const index = this.isSorted ? middle : this.getSortedIndexes()[middle];
      const middleId = this.ids.get(index);
      if (middleId === id) return index;
      if (middleId < id) low = middle + 1;
      else high = middle - 1;
    }
    return MISSING_INDEX;
  }

  private getSortedIndexes(): Uint32Array {
    this.sortedIndexes ??= new Uint32Array(this.ids.length)
      .map((_value, index) => index)
      .sort((first, second) => this.ids.get(first) - this.ids.get(second));
    return this.sortedIndexes;
  }
}
