/** Spends fast-check's numbers on choices. */
export class Chooser {
  private used = 0;
  constructor(private readonly numbers: number[]) {}

  below(count: number): number {
    return this.numbers[this.used++ % this.numbers.length] % count;
  }

  oneIn(count: number): boolean {
    return this.below(count) === 0;
  }

  among<Item>(items: readonly Item[]): Item {
    return items[this.below(items.length)];
  }

  /** Mostly an edge or one more; otherwise anything up to `ordinary`. */
  near(edges: number[], ordinary: number): number {
    if (this.oneIn(3)) return 1 + this.below(ordinary);
    return Math.max(1, this.among(edges) + this.among([0, 0, 1, 1, -1]));
  }
}
