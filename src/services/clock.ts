/** Milliseconds on a clock that setting the phone's date does not move. */
export function elapsedMs(): number {
  return performance.now();
}

export function sleep(ms: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, ms));
}

/** The server's time of day, carried forward from the last time that the server told it. */
export class ServerClock {
  /** Until then, it goes by the phone's date. */
  isSet = false;
  private offsetMs = Date.now() - elapsedMs();

  set(serverTime: string): void {
    this.isSet = true;
    this.offsetMs = Date.parse(serverTime) - elapsedMs();
  }

  nowMs(): number {
    return this.offsetMs + elapsedMs();
  }
}
