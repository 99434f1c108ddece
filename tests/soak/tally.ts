export const count = (n: number): string => n.toLocaleString('en');

/** Counts what happened, by name. */
export class Tally {
  private readonly counts = new Map<string, number>();

  add(name: string): void {
    this.counts.set(name, this.of(name) + 1);
  }

  of(name: string): number {
    return this.counts.get(name) ?? 0;
  }

  toString(): string {
    return [...this.counts]
      .sort(([, a], [, b]) => b - a)
      .map(([name, times]) => `${count(times)} ${name}`)
      .join(', ');
  }
}
