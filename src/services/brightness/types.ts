/** Calls take effect in the order made, and repeating one changes nothing. */
export interface Brightness {
  maximise(): Promise<void>;
  restore(): Promise<void>;
}
