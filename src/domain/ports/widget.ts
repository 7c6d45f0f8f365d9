export interface Widget {
  /** Redraws the Android home-screen widget from stored data. */
  requestUpdate(): Promise<void>;
}
