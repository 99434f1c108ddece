import { Overloaded } from '../refusal';

/** Made once: a stack trace for each would add to the overload. */
const overloaded = new Overloaded();

/** Sheds work past a limit, so that memory stays bounded and the rest keep their speed. */
export class Gate {
  private inside = 0;

  constructor(private readonly capacity: number) {}

  async pass<Result>(work: () => Result | Promise<Result>): Promise<Result> {
    if (this.inside >= this.capacity) throw overloaded;
    this.inside += 1;
    try {
      return await work();
    } finally {
      this.inside -= 1;
    }
  }
}
