export interface Clock {
  /** Epoch milliseconds. Follows changes to the phone's clock. */
  getTime(): number;
  /** Milliseconds from an arbitrary origin. Ignores clock changes, and stops while the phone sleeps. */
  getMonotonicTime(): number;
}
