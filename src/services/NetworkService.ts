/** Reads the phone's connection state without sending a request. */
export interface NetworkService {
  isOnline(): Promise<boolean>;
  /** Returns the function that unsubscribes. */
  subscribeToConnectivity(listener: (isOnline: boolean) => void): () => void;
}
