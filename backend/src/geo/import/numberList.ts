type NumberArray = Float64Array | Int32Array;

/** A growable typed array. It keeps the millions of numbers of an extract outside the JavaScript heap. */
export class NumberList {
  length = 0;
  private values: NumberArray;

  constructor(private readonly ArrayType: new (length: number) => NumberArray) {
    this.values = new ArrayType(1024);
  }

  push(value: number): void {
    if (this.length === this.values.length) {
      const grownValues = new this.ArrayType(2 * this.length);
      grownValues.set(this.values);
      this.values = grownValues;
    }
    this.values[this.length] = value;
    this.length += 1;
  }

  get(index: number): number {
    return this.values[index];
  }
}
