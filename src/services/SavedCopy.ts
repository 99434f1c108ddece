import { storage } from './storage';

interface Saved<Value> {
  owner: string | null;
  value: Value;
}

/**
 * The server's last answer, to show at the next launch until it answers again. It is only a copy,
 * so a storage failure means no more than waiting for the server.
 */
export class SavedCopy<Value> {
  private isForgotten = false;

  /** A copy that has an owner is never read as anybody else's. */
  constructor(
    private readonly key: string,
    private readonly owner: string | null = null,
  ) {}

  async read(): Promise<Value | null> {
    const saved = await storage.read<Saved<Value>>(this.key).catch(() => null);
    return saved?.owner === this.owner ? saved.value : null;
  }

  write(value: Value): void {
    if (this.isForgotten) return;
    void Promise.allSettled([storage.write(this.key, { owner: this.owner, value })]);
  }

  /** For good: an answer that is still on its way is not written either. */
  forget(): void {
    this.isForgotten = true;
    void storage.remove(this.key);
  }
}
