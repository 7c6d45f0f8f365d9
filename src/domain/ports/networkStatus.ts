export interface NetworkStatus {
  /** Asks the operating system and sends no request. An unknown state counts as online. */
  isOffline(): Promise<boolean>;
}
